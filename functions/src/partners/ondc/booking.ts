import type { Fare, Trip } from '@kitna/core';
import { ignoreCode } from '../../platform/ignoreCode';
import { PartnerRefusal, type BookingResult, type Order, type RideUpdate } from '../adapter';
import { orderIdOf } from './findOrder';
import {
  confirmRequest,
  initRequest,
  selectRequest,
  type OrderDraft,
  type Request,
} from './messages';
import { ERROR_CODES, SellerRefusal } from './protocol';
import type { Answer } from './readers/callback';
import type { Session } from './session';
import type { OndcSettings } from './settings';

type OrderAnswer = Required<Pick<Answer, 'order' | 'update'>>;

const askForOrder = async (session: Session, request: Request): Promise<OrderAnswer> => {
  const { order, update } = await session.ask(request);
  if (update?.status === 'no_driver') throw new SellerRefusal(ERROR_CODES.noDriver);
  if (!order || !update) throw new Error(`The answer to ${request.action} holds no order`);
  return { order, update };
};

/** A total inside the range that was quoted is that same fare, not a rise of its lower end. */
const bindingFare = ({ total, range }: OrderAnswer['order'], quoted: Fare): Fare => {
  if (!total) return range?.fareMin ? range : quoted;
  const spansTotal = (fare?: Fare): boolean =>
    fare !== undefined &&
    fare.fareMin < fare.fareMax &&
    fare.fareMin <= total &&
    total <= fare.fareMax;
  const candidates = range && range.fareMax > quoted.fareMax ? [range, quoted] : [quoted, range];
  return candidates.find(spansTotal) ?? { fareMin: total, fareMax: total };
};

const placeOrder = async (
  settings: OndcSettings,
  session: Session,
  trip: Trip,
  { offer, rider, acceptsFare }: Order,
): Promise<BookingResult> => {
  const { ids, vehicle } = session.notes;
  const draft: OrderDraft = { ids, vehicle, trip, rider };
  let fare: Fare = { fareMin: offer.fareMin, fareMax: offer.fareMax };
  let learnt: RideUpdate = {};

  for (const nextRequest of [() => selectRequest(draft), () => initRequest(settings, draft)]) {
    const { order, update } = await askForOrder(session, nextRequest());
    fare = bindingFare(order, fare);
    if (!acceptsFare(fare)) return { outcome: 'price_changed', fare };
    draft.ids = { ...draft.ids, ...order.ids };
    await session.note({ ids: draft.ids });
    // These often come only once, with the first answer.
    learnt = { etaMin: update.etaMin ?? learnt.etaMin, route: update.route ?? learnt.route };
  }

  await session.acceptPushes();
  await session.note({ confirmSent: true });
  const { order, update } = await askForOrder(session, confirmRequest(settings, draft));
  await session.note({ orderId: orderIdOf(session.notes, update) });
  return { outcome: 'booked', update: { ...learnt, ...update, fare: bindingFare(order, fare) } };
};

/** Select, init and confirm. A transaction is confirmed at most once, whatever came of it. */
export const book = async (
  settings: OndcSettings,
  session: Session,
  trip: Trip,
  order: Order,
): Promise<BookingResult> => {
  if (session.notes.confirmSent) throw new PartnerRefusal('The seller did not take the order');
  const result = await placeOrder(settings, session, trip, order).catch(
    ignoreCode(ERROR_CODES.noDriver),
  );
  return result ?? { outcome: 'no_driver' };
};
