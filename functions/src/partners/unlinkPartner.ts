import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { callable } from '../platform/callable';
import { db } from '../platform/firestore';
import { refusal } from '../platform/refusal';
import { findUnsettledReason } from '../rides/unsettledRide';
import { listSecrets } from './adapter';
import { revokeLink } from './linkStore';
import { revokeToken } from './revokeTokens';

/** Refused while the token is still needed to follow or cancel a ride. */
export const unlinkPartner = ({ adapters }: Backend): HttpsFunction =>
  callable(
    'unlinkPartner',
    { secrets: listSecrets(adapters) },
    async ({ partnerId }, { riderId }) => {
      const token = await db().runTransaction(async transaction => {
        const reason = await findUnsettledReason(riderId, transaction, partnerId);
        if (reason) throw refusal(reason);
        return revokeLink(transaction, riderId, partnerId);
      });
      if (token) await revokeToken({ riderId, partnerId, token }, adapters);
      return {};
    },
  );
