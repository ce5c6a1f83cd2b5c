import { partnerSchema, type City, type Partner, type PartnerSupport } from '@kitna/core';
import type { Firestore } from 'firebase-admin/firestore';
import { applyChanges, type Change } from '../../functions/src/ops/catalogStore';
import { newCity } from '../../functions/src/ops/cities';
import { readCityFile } from '../../functions/src/places/cityFile';
import { SHIPPED_CITY_FILE } from '../../functions/tools/places/dataFiles';
import { ONDC_PARTNERS } from '../ondc/partners';
import { chance } from '../partners/chance';
import { ROSTER, STAND_IN_ADAPTER } from '../partners/roster';

/** Where the test rider starts, so every partner serves it. */
const HOME_CITY = 'bengaluru';

/** `reach` is the share of the other cities that a partner serves. */
const PARTNERS: (Partner & { reach: number })[] = [
  ...ROSTER.map(profile => ({ ...profile, active: true, adapter: STAND_IN_ADAPTER })),
  ...ONDC_PARTNERS,
];

const partnerIdsIn = (cityId: string): string[] =>
  PARTNERS.filter(({ id, reach }) => cityId === HOME_CITY || chance(cityId + id) < reach).map(
    ({ id }) => id,
  );

/** The phone number is invalid, so that a real phone reaches nobody. */
const createSupport = (partnerId: string): PartnerSupport => ({
  phone: '+910000000000',
  email: `help@${partnerId}.example`,
  url: `https://${partnerId}.example/help`,
});

export const seedPartners = (): Partner[] =>
  PARTNERS.map(partner => partnerSchema.parse({ ...partner, support: createSupport(partner.id) }));

export const seedCities = (): City[] =>
  readCityFile(SHIPPED_CITY_FILE).map(row => ({
    ...newCity(row),
    enabledPartnerIds: partnerIdsIn(row.id),
  }));

const seeding = (collection: string, documents: (City | Partner)[]): Change[] =>
  documents.map(fields => ({ path: `${collection}/${fields.id}`, write: 'replace', fields }));

export const seedCatalog = (db: Firestore): Promise<void> =>
  applyChanges(db, [...seeding('cities', seedCities()), ...seeding('partners', seedPartners())]);
