import { SECOND_MS, type RideUpdate } from '@kitna/core';
import { ignoreCode } from '../../../platform/ignoreCode';
import type { Request } from '../mapping/envelope';
import { getPricedUpdate } from '../mapping/fare';
import { createStatusRequest, createTransactionStatusRequest } from '../mapping/requests';
import { ERROR_CODES } from '../protocol';
import type { Session } from './session';

/** Short, so that the next `track` is not held up. A later `on_status` is still applied. */
const STATUS_TIMEOUT_MS = 5 * SECOND_MS;

/** Returns undefined until the seller is known to hold an order. */
export const getKnownOrderId = ({ state, ride }: Session): string | undefined =>
  state.orderId ?? ride.partnerRideId;

/** Some sellers never name the order, and identify it by its transaction. */
export const resolveOrderId = ({ state }: Session, update: RideUpdate): string =>
  update.partnerRideId ?? state.ids.orderId ?? state.transaction.transactionId;

const fetchStatus = async (session: Session, request: Request): Promise<RideUpdate | null> => {
  const answer = await session
    .fetchAnswer(request, STATUS_TIMEOUT_MS)
    .catch(ignoreCode(ERROR_CODES.noSuchOrder));
  if (!answer) return null;
  const update = getPricedUpdate(answer, session.state.quotedFare);
  if (!update) throw new Error('The on_status callback has no message.order');
  return { ...update, partnerRideId: resolveOrderId(session, update) };
};

/** Some sellers find an order only by the id from `on_init`, and others only by its transaction. */
const findUnconfirmedOrder = async (session: Session): Promise<RideUpdate | null> => {
  const { ids, transaction } = session.state;
  const requests = [
    ...(ids.orderId ? [createStatusRequest(ids.orderId)] : []),
    createTransactionStatusRequest(transaction.transactionId),
  ];
  const lookups = requests.map(request => fetchStatus(session, request));
  for (const result of await Promise.allSettled(lookups)) {
    if (result.status === 'fulfilled' && result.value) return result.value;
  }
  // Rejects if a lookup failed, because the order may then still exist.
  await Promise.all(lookups);
  return null;
};

/** Returns the order's current state, or null if the seller has no such order. */
export const findOrder = async (session: Session): Promise<RideUpdate | null> => {
  if (!session.state.confirmSent) return null;
  const orderId = getKnownOrderId(session);
  return orderId
    ? fetchStatus(session, createStatusRequest(orderId))
    : findUnconfirmedOrder(session);
};
