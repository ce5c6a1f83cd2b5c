import type { HttpsFunction } from 'firebase-functions/https';
import { callable } from '../platform/callable';
import { db } from '../platform/firestore';
import { refusal } from '../platform/refusal';
import { findUnsettledReason } from '../rides/unsettledRide';
import { revokeLink } from './linkStore';

/** Refused while the token is still needed to follow or cancel a ride. */
export const unlinkPartner: HttpsFunction = callable(
  'unlinkPartner',
  {},
  ({ partnerId }, { riderId }) =>
    db().runTransaction(async transaction => {
      const reason = await findUnsettledReason(riderId, transaction, partnerId);
      if (reason) throw refusal(reason);
      await revokeLink(transaction, riderId, partnerId);
      return {};
    }),
);
