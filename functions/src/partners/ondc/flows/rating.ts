import { createRatingRequest } from '../mapping/requests';
import { getKnownOrderId } from './findOrder';
import type { Session } from './session';

export const rateOrder = async (session: Session, rating: number): Promise<void> => {
  const orderId = getKnownOrderId(session);
  if (orderId) await session.send(createRatingRequest(orderId, rating));
};
