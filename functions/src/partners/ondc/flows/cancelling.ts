import { SECOND_MS, type RideUpdate } from '@kitna/core';
import * as logger from 'firebase-functions/logger';
import { TimeoutError } from 'p-timeout';
import {
  PartnerRefusal,
  type CancelCause,
  type CancelRequest,
  type CancelResult,
} from '../../adapter';
import { createCancelRequest, createStopAlertsRequest } from '../mapping/requests';
import { findOrder, getKnownOrderId } from './findOrder';
import type { Session } from './session';

const SOFT_CANCEL_TIMEOUT_MS = 5 * SECOND_MS;
const STOP_ALERTS_TIMEOUT_MS = 3 * SECOND_MS;

const isCancelled = (update?: RideUpdate): boolean =>
  update?.status === 'cancelled' || update?.status === 'no_driver';

/** Never rejects: no order exists, and a seller that alerts no drivers refuses this request. */
export const stopDriverAlerts = async (session: Session, cause: CancelCause): Promise<void> => {
  const { selectSent, transaction } = session.state;
  if (!selectSent) return;
  await session
    .send(createStopAlertsRequest(transaction.transactionId, cause), STOP_ALERTS_TIMEOUT_MS)
    .catch((error: unknown) =>
      logger.info('A cancel before confirm was not acknowledged', { cause: String(error) }),
    );
};

/** Stores the stated fee in `state.softCancelFee`, and returns the order's update. */
const sendSoftCancel = async (
  session: Session,
  orderId: string,
  cause: CancelCause,
  timeoutMs?: number,
): Promise<RideUpdate | undefined> => {
  const request = createCancelRequest(orderId, 'SOFT_CANCEL', cause);
  const { order, update, errorCode } = await session.fetchAnswer(request, timeoutMs);
  const softCancelFee = errorCode ? undefined : order?.cancelFee;
  if (softCancelFee !== session.state.softCancelFee) await session.saveState({ softCancelFee });
  return update;
};

/** Returns the id of an order that may be live, or undefined if the seller holds none. */
const findLiveOrderId = async (session: Session): Promise<string | undefined> => {
  const orderId = getKnownOrderId(session);
  if (orderId) return orderId;
  const update = await findOrder(session);
  return update && !isCancelled(update) ? update.partnerRideId : undefined;
};

export const getCancellationFee = async (session: Session): Promise<number | null> => {
  const orderId = await findLiveOrderId(session);
  if (!orderId) return 0;
  await sendSoftCancel(session, orderId, 'rider');
  return session.state.softCancelFee ?? null;
};

/**
 * A seller that refuses SOFT_CANCEL states no fee. A lost callback may have stated one, so only the
 * rider, who is asked about an unknown fee, can cancel without it.
 */
const canConfirmAfterError = (error: unknown, cause: CancelCause): boolean =>
  error instanceof PartnerRefusal || (error instanceof TimeoutError && cause === 'rider');

/** Sends SOFT_CANCEL, and then CONFIRM_CANCEL unless the last stated fee is above `maxFee`. */
const cancelWithinLimit = async (
  session: Session,
  orderId: string,
  { cause, maxFee }: CancelRequest,
): Promise<CancelResult> => {
  const current = await sendSoftCancel(session, orderId, cause, SOFT_CANCEL_TIMEOUT_MS).catch(
    (error: unknown) => {
      if (canConfirmAfterError(error, cause)) return undefined;
      throw error;
    },
  );
  if (current?.status === 'on_trip' || current?.status === 'completed') {
    throw new PartnerRefusal(`Order ${orderId} cannot be cancelled in status ${current.status}`);
  }
  const { softCancelFee: fee = 0 } = session.state;
  if (fee > maxFee) return { outcome: 'fee_above_limit', fee };

  const request = createCancelRequest(orderId, 'CONFIRM_CANCEL', cause);
  const { order, update } = await session.fetchAnswer(request);
  if (isCancelled(update)) return { outcome: 'cancelled', fee: order?.cancelFee };
  throw new PartnerRefusal(`CONFIRM_CANCEL left order ${orderId} in status ${update?.status}`);
};

export const cancelOrder = async (
  session: Session,
  request: CancelRequest,
): Promise<CancelResult> => {
  const orderId = await findLiveOrderId(session);
  if (!orderId) {
    await stopDriverAlerts(session, request.cause);
    return session.state.confirmSent ? { outcome: 'cancelled' } : { outcome: 'not_booked' };
  }
  try {
    return await cancelWithinLimit(session, orderId, request);
  } catch (error) {
    if (!(error instanceof PartnerRefusal)) throw error;
    // Sellers also refuse to cancel an order that is already cancelled.
    const update = await findOrder(session);
    if (update && !isCancelled(update)) throw error;
    return { outcome: 'cancelled', fee: update?.cancelFee };
  }
};
