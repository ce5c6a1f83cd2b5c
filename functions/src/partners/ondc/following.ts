import { SECOND_MS, isUnfinished } from '@kitna/core';
import { withDeadline } from '../../platform/deadline';
import type { RideUpdate } from '../adapter';
import { cancelOrder } from './cancelling';
import { findOrder, orderIdOf } from './findOrder';
import { ratingRequest, trackRequest } from './messages';
import type { Session } from './session';

const TRACK_TIMEOUT_MS = 3 * SECOND_MS;

/** Some sellers track only on a page of their own or not at all, which must not cost the status. */
const positionOf = ({ ask }: Session, orderId: string): Promise<RideUpdate['position']> =>
  withDeadline(TRACK_TIMEOUT_MS, signal => ask(trackRequest(orderId), signal)).then(
    ({ update }) => update?.position,
    () => undefined,
  );

export const followOrder = async (session: Session): Promise<RideUpdate | null> => {
  const { notes, rideStatus } = session;
  const update = await findOrder(session);
  if (!update) return null;
  const { status = 'searching' } = update;
  const orderId = notes.orderId ?? orderIdOf(notes, update);

  if (status === 'searching') {
    if (notes.orderId) return update;
    // ONDC's rule for a confirm that went unanswered. An order that has a driver is followed
    // instead, because a push may already have shown that driver to the rider.
    await cancelOrder(session, orderId, 'abandoned');
    return { status: 'failed' };
  }
  // A cancelled order with no `agent` is parsed as `no_driver`, even if it had a driver before.
  const hadDriver = rideStatus !== 'searching';
  if (status === 'no_driver' && hadDriver) return { ...update, status: 'cancelled' };
  if (!isUnfinished({ status })) return update;

  if (!notes.orderId) await session.note({ orderId });
  return { ...update, position: await positionOf(session, orderId) };
};

export const rate = async ({ notes, tell }: Session, rating: number): Promise<void> => {
  if (notes.orderId) await tell(ratingRequest(notes.orderId, rating));
};
