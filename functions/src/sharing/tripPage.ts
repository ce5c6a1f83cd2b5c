import { getPositionCollection, getRideCollection, userDoc } from '../platform/firestore';
import { noticePage, pageFunction } from '../platform/page';
import { isShareable, shareLinks, tokenSchema } from './shareLinks';
import { renderTripView } from './tripView';

const UNKNOWN_LINK = noticePage({
  status: 404,
  tone: 'problem',
  title: 'We could not find this trip',
  text: 'Check that you have the whole link, or ask the rider to share it again.',
});

const EXPIRED_LINK = noticePage({
  status: 410,
  tone: 'problem',
  title: 'This link has expired',
  text: 'To keep riders’ trips private, a link stops working an hour after the ride ends.',
});

/** Open to anyone who has the link. */
export const tripPage = pageFunction({ timeoutSeconds: 15 }, async ({ query }) => {
  const token = tokenSchema.safeParse(query.t).data;
  const link = token && (await shareLinks().doc(token).get()).data();
  if (!link) return UNKNOWN_LINK;

  const [rideDoc, positionDoc, riderDoc] = await Promise.all([
    getRideCollection(link.userId).doc(link.rideId).get(),
    getPositionCollection(link.userId).doc(link.rideId).get(),
    userDoc(link.userId).get(),
  ]);
  const ride = rideDoc.data();
  const rider = riderDoc.data();
  if (!ride || !rider) return UNKNOWN_LINK;
  const now = Date.now();
  if (!isShareable(ride, now)) return EXPIRED_LINK;
  return renderTripView({ ride, position: positionDoc.data(), riderName: rider.name }, now);
});
