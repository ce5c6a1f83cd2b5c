import type { Partner } from '@kitna/core';
import { loadCatalog } from '../catalog/loadCatalog';
import type { Adapters } from '../partners/adapter';
import type { ComplaintAdapter } from '../partners/complaintAdapter';

interface Recipient {
  partner: Partner;
  adapter: ComplaintAdapter;
}

/** Undefined if the partner's adapter takes no complaints. A partner that is switched off counts. */
export const findRecipient = async (
  partnerId: string,
  adapters: Adapters,
): Promise<Recipient | undefined> => {
  const { partners } = await loadCatalog();
  const partner = partners.find(({ id }) => id === partnerId);
  const adapter = partner && adapters[partner.adapter]?.complaints;
  return adapter && { partner, adapter };
};
