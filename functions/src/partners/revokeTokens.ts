import { PARTNER_TIMEOUT_MS } from '@kitna/core';
import * as logger from 'firebase-functions/logger';
import { findPartner } from '../catalog/loadCatalog';
import { getAdapter, type Adapters } from './adapter';
import { listTokens, type RiderToken } from './linkStore';
import { runPartnerCall } from './partnerCall';

/** Never rejects, because Kitna deletes its copy of `token` whatever the partner answers. */
export const revokeToken = async (
  { riderId, partnerId, token }: RiderToken,
  adapters: Adapters,
): Promise<void> => {
  try {
    const partner = await findPartner(partnerId);
    if (!partner) return;
    await runPartnerCall({ partner, riderId, timeoutMs: PARTNER_TIMEOUT_MS }, async call =>
      getAdapter(partner, adapters).link?.revokeToken?.(call, token),
    );
  } catch {
    logger.warn('A partner did not confirm the revocation of a token', { partnerId });
  }
};

export const revokeAllTokens = async (riderId: string, adapters: Adapters): Promise<void> => {
  const tokens = await listTokens(riderId);
  await Promise.all(tokens.map(token => revokeToken(token, adapters)));
};
