import type { City, Partner } from '@kitna/core';
import { vi } from 'vitest';
import type { Backend } from '../../../functions/src/backend';
import * as catalog from '../../../functions/src/catalog/loadCatalog';
import type { PartnerAdapter } from '../../../functions/src/partners/adapter';
import { backendWith } from '../support/callDirectly';
import { aCity, aPartner } from '../support/samples';

type Unchecked<Name extends 'quote' | 'nearby'> = (
  ...call: Parameters<NonNullable<PartnerAdapter[Name]>>
) => unknown;

/** A partner's document and its adapter in one. It may answer with anything at all. */
export type Seller = Partial<Partner> & {
  quote?: Unchecked<'quote'>;
  nearby?: Unchecked<'nearby'>;
};

/** Makes these the only partners, in a catalog of one city. */
export const openMarket = (sellers: Record<string, Seller>, city: Partial<City> = {}): Backend => {
  vi.spyOn(catalog, 'loadCatalog').mockResolvedValue({
    cities: [aCity({ enabledPartnerIds: Object.keys(sellers), ...city })],
    partners: Object.entries(sellers).map(([id, seller]) => aPartner(id, seller)),
  });
  return backendWith(sellers);
};

export const after = (ms: number, answer: unknown) => (): Promise<unknown> =>
  new Promise(resolve => setTimeout(resolve, ms, answer));

export const never = (): Promise<never> => new Promise(() => {});
