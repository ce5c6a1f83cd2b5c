import { SECOND_MS } from '@kitna/core';
import { withDeadline } from '../../platform/deadline';
import { ignoreCode } from '../../platform/ignoreCode';
import type { RideUpdate } from '../adapter';
import { statusRequest } from './messages';
import { ERROR_CODES } from './protocol';
import type { Answer } from './readers/callback';
import type { RideNotes, Session } from './session';

const REF_ID_STATUS_TIMEOUT_MS = 4 * SECOND_MS;

/** Some sellers never name the order, and go by its transaction. */
export const orderIdOf = (notes: RideNotes, update: RideUpdate): string =>
  update.partnerRideId ?? notes.ids.orderId ?? notes.transaction.transactionId;

/** Without a confirmed order id, queries by `ref_id` and falls back to the id from `on_init`. */
const requestStatus = ({ notes, ask }: Session): Promise<Answer> => {
  const { transactionId } = notes.transaction;
  const request = statusRequest(transactionId, notes.orderId);
  if (notes.orderId || !notes.ids.orderId) return ask(request);
  return withDeadline(REF_ID_STATUS_TIMEOUT_MS, signal => ask(request, signal)).catch(() =>
    ask(statusRequest(transactionId, notes.ids.orderId)),
  );
};

/** Returns the order's current state, or null if the seller has no such order. */
export const findOrder = async (session: Session): Promise<RideUpdate | null> => {
  if (!session.notes.confirmSent) return null;
  const answer = await requestStatus(session).catch(ignoreCode(ERROR_CODES.noSuchOrder));
  if (!answer) return null;
  if (!answer.update) throw new Error('The on_status callback has no message.order');
  return answer.update;
};
