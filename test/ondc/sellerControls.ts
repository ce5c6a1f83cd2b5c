import type { Partner } from '@kitna/core';
import type { SellerActivity, SellerOptions } from '../../dev/ondc/network';
import { plainSeller, sellers } from '../../dev/ondc/sellers';
import { ADAPTER_NAME } from '../../functions/src/partners/ondc/protocol';
import { aPartner } from '../functions/support/samples';
import { db } from '../support/admin';
import { control } from '../support/partners';

/** Shared by all sellers. It is the concurrency of one deployed `ondc` instance. */
const CONNECTION_COUNT = 1000;

export const getSellerActivity = (uid: string): Promise<SellerActivity> =>
  control('GET', `/ondc/activity/${uid}`);

/** Adds a seller to the stand-in network and to Kitna's partners. It is enabled in no city. */
export const addSeller = async (
  { id, ...partnerFields }: Pick<Partner, 'id'> & Partial<Partner>,
  options: SellerOptions = {},
): Promise<void> => {
  await control('PUT', `/ondc/registry/sellers/${id}`, options);
  const externalId = options.subscriberId ?? plainSeller(id).subscriberId;
  const partner = aPartner(id, { adapter: ADAPTER_NAME, externalId, ...partnerFields });
  await db.doc(`partners/${id}`).set(partner);
};

/** By default a seller sends one callback at a time, so under load its own queue makes them late. */
export const enableConcurrentCallbacks = (): Promise<unknown> =>
  control('PUT', '/ondc/registry/sellers', {
    connectionCount: Math.floor(CONNECTION_COUNT / sellers.size),
  });

/** Makes these sellers the city's only partners. They replace the usual stand-in sellers. */
export const staffBengaluruWithSellers = async (sellerCount: number): Promise<string[]> => {
  const usualIds = [...sellers.keys()];
  const ids = Array.from(
    { length: sellerCount },
    (_, index) => usualIds[index] ?? `seller-${index}`,
  );
  const connectionCount = Math.floor(CONNECTION_COUNT / sellerCount);
  await Promise.all(ids.map(id => addSeller({ id }, { connectionCount })));
  await db.doc('cities/bengaluru').update({ enabledPartnerIds: ids });
  return ids;
};
