import { isDeepStrictEqual } from 'node:util';
import type { Partner } from '@kitna/core';
import { FieldValue } from 'firebase-admin/firestore';
import type { Plan, StoredCatalog } from './catalogStore';
import { onOrOff, pickCities } from './cities';
import { applySettings, type PartnerSettings } from './partnerSettings';
import { pickOne } from './typedNames';

const pickPartner = (typed: string[], { partners }: StoredCatalog): Partner =>
  pickOne(typed, {
    noun: 'partner',
    items: partners,
    namesOf: ({ id, name }) => [id, name],
    hint: 'See "partners list".',
  });

export const describePartner = (partner: Partner): string =>
  [
    `${partner.name} (${partner.id}): ${partner.rideTypes.join(', ')}`,
    `takes ${partner.paymentMethods.join(', ')}`,
    ...(partner.needsLink ? ['needs a link'] : []),
    ...(partner.takesScheduledRides ? ['takes scheduled rides'] : []),
    `through ${partner.adapter}${partner.externalId ? ` as ${partner.externalId}` : ''}`,
    ...(partner.support ? [`support at ${Object.values(partner.support).join(', ')}`] : []),
  ].join('; ');

const requireOwnExternalId = ({ id, adapter, externalId }: Partner, partners: Partner[]): void => {
  const twin = partners.find(
    other => other.id !== id && other.adapter === adapter && other.externalId === externalId,
  );
  if (externalId && twin)
    throw new Error(`${twin.name} already has the external id ${externalId}.`);
};

export interface AddOptions extends PartnerSettings {
  replace?: boolean;
}

export const addPartner =
  (definition: Partner, { replace, ...settings }: AddOptions = {}): Plan =>
  ({ partners, malformed }) => {
    const path = `partners/${definition.id}`;
    const stored = partners.find(({ id }) => id === definition.id);
    const partner = applySettings(
      { support: stored?.support, takesScheduledRides: stored?.takesScheduledRides, ...definition },
      settings,
    );
    requireOwnExternalId(partner, partners);
    if (!stored && !malformed.has(path)) {
      const words = `Add ${describePartner(partner)}; switched off`;
      return [{ words, path, write: 'create', fields: partner }];
    }

    const fields = { ...partner, active: stored?.active ?? false };
    if (isDeepStrictEqual(fields, stored)) return [];
    if (!replace)
      throw new Error(`The id ${partner.id} is taken. Use --replace to change that partner.`);
    return [{ words: `Replace ${describePartner(partner)}`, path, write: 'replace', fields }];
  };

export const setPartner =
  (typed: string[], settings: PartnerSettings): Plan =>
  catalog => {
    if (Object.keys(settings).length === 0)
      throw new Error('Give at least one option. See "partners set --help".');
    const stored = pickPartner(typed, catalog);
    const partner = applySettings(stored, settings);
    if (isDeepStrictEqual(partner, stored)) return [];

    // A merge keeps the fields that it does not name, nested ones included.
    const deleted = FieldValue.delete();
    const { support, takesScheduledRides = deleted } = partner;
    const fields = {
      support: support ? { phone: deleted, email: deleted, url: deleted, ...support } : deleted,
      takesScheduledRides,
    };
    const words = `Set ${describePartner(partner)}`;
    return [{ words, path: `partners/${partner.id}`, write: 'merge', fields }];
  };

export const switchPartner =
  (typed: string[], active: boolean): Plan =>
  catalog => {
    const partner = pickPartner(typed, catalog);
    if (partner.active === active) return [];
    const words = `Switch ${partner.name} ${onOrOff(active)}`;
    return [{ words, path: `partners/${partner.id}`, write: 'merge', fields: { active } }];
  };

export const enablePartner =
  (typed: string[], typedCities: string[], enabled: boolean): Plan =>
  catalog => {
    const { id, name } = pickPartner(typed, catalog);
    // Not the whole list, which would undo a colleague's change made at the same moment.
    const enabledPartnerIds = enabled ? FieldValue.arrayUnion(id) : FieldValue.arrayRemove(id);
    return pickCities(typedCities, catalog)
      .filter(city => city.enabledPartnerIds.includes(id) !== enabled)
      .map(city => ({
        words: `${enabled ? 'Enable' : 'Disable'} ${name} in ${city.name}`,
        path: `cities/${city.id}`,
        write: 'merge',
        fields: { enabledPartnerIds },
      }));
  };
