import { PARTNER_TIMEOUT_MS } from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { Backend } from '../backend';
import { loadCatalog } from '../catalog/loadCatalog';
import { callable } from '../platform/callable';
import { db } from '../platform/firestore';
import { refusal } from '../platform/refusal';
import { findUnsettledReason } from '../rides/unsettledRide';
import { getAdapter, secretsOf, type Adapters } from './adapter';
import { revokeLink } from './linkStore';
import { runPartnerCall } from './partnerCall';

interface DeletedToken {
  riderId: string;
  partnerId: string;
  token: string;
}

/** Never rejects: Kitna's copy of the token is already gone, so the rider is unlinked either way. */
const revokeAtPartner = async (
  { riderId, partnerId, token }: DeletedToken,
  adapters: Adapters,
): Promise<void> => {
  try {
    const partner = (await loadCatalog()).partners.find(({ id }) => id === partnerId);
    if (!partner) return;
    await runPartnerCall({ partner, riderId, timeoutMs: PARTNER_TIMEOUT_MS }, async call =>
      getAdapter(partner, adapters).link?.revokeToken?.(call, token),
    );
  } catch {
    logger.warn('A partner did not confirm the revocation of a token', { partnerId });
  }
};

/** Refused while the token is still needed to follow or cancel a ride. */
export const unlinkPartner = ({ adapters }: Backend): HttpsFunction =>
  callable(
    'unlinkPartner',
    { secrets: secretsOf(adapters) },
    async ({ partnerId }, { riderId }) => {
      const token = await db().runTransaction(async transaction => {
        const reason = await findUnsettledReason(riderId, transaction, partnerId);
        if (reason) throw refusal(reason);
        return revokeLink(transaction, riderId, partnerId);
      });
      if (token) await revokeAtPartner({ riderId, partnerId, token }, adapters);
      return {};
    },
  );
