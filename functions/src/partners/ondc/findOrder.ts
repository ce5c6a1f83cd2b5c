import { ignoreCode } from '../../platform/ignoreCode';
import type { RideUpdate } from '../adapter';
import { statusRequest } from './messages';
import { ERROR_CODES } from './protocol';
import type { RideNotes, Session } from './session';

/** Some sellers never name the order, and go by its transaction. */
export const orderIdOf = (notes: RideNotes, update: RideUpdate): string =>
  update.partnerRideId ?? notes.ids.orderId ?? notes.transaction.transactionId;

/** The order as it stands, or null if the seller holds none. */
export const findOrder = async ({ notes, ask }: Session): Promise<RideUpdate | null> => {
  if (!notes.confirmSent) return null;
  const request = statusRequest(notes.transaction.transactionId, notes.orderId);
  const answer = await ask(request).catch(ignoreCode(ERROR_CODES.noSuchOrder));
  if (!answer) return null;
  if (!answer.update) throw new Error('The answer to status holds no order');
  return answer.update;
};
