import { SECOND_MS } from '@kitna/core';
import { withDeadline } from '../../platform/deadline';
import { PartnerRefusal, type CancelCause, type RideUpdate } from '../adapter';
import { findOrder, orderIdOf } from './findOrder';
import { cancelRequest } from './messages';
import type { Session } from './session';

const SOFT_CANCEL_TIMEOUT_MS = 5 * SECOND_MS;

const isOff = (update?: RideUpdate): boolean =>
  update?.status === 'cancelled' || update?.status === 'no_driver';

const heldOrderId = async (session: Session): Promise<string | undefined> => {
  if (session.notes.orderId) return session.notes.orderId;
  const update = await findOrder(session);
  return update && !isOff(update) ? orderIdOf(session.notes, update) : undefined;
};

export const cancellationFee = async (session: Session): Promise<number | null> => {
  const orderId = await heldOrderId(session);
  if (!orderId) return 0;
  const { order, errorCode } = await session.ask(cancelRequest(orderId, 'SOFT_CANCEL', 'rider'));
  return errorCode ? null : (order?.cancelFee ?? null);
};

/** Sends SOFT_CANCEL and then CONFIRM_CANCEL, as the protocol requires. */
export const cancelOrder = async (
  { ask }: Session,
  orderId: string,
  cause: CancelCause,
): Promise<{ fee?: number }> => {
  const softCancel = cancelRequest(orderId, 'SOFT_CANCEL', cause);
  // A seller that rejects or ignores SOFT_CANCEL may still accept CONFIRM_CANCEL.
  await withDeadline(SOFT_CANCEL_TIMEOUT_MS, signal => ask(softCancel, signal)).catch(
    () => undefined,
  );
  const { order, update } = await ask(cancelRequest(orderId, 'CONFIRM_CANCEL', cause));
  if (!isOff(update)) throw new PartnerRefusal('The seller has not cancelled the order');
  return { fee: order?.cancelFee };
};

export const cancel = async (session: Session, cause: CancelCause): Promise<{ fee?: number }> => {
  const orderId = await heldOrderId(session);
  if (!orderId) return {};
  try {
    return await cancelOrder(session, orderId, cause);
  } catch (error) {
    if (!(error instanceof PartnerRefusal)) throw error;
    // Sellers also refuse to cancel what is cancelled already.
    const update = await findOrder(session);
    if (update && !isOff(update)) throw error;
    return { fee: update?.cancelFee };
  }
};
