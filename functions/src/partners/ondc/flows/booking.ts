import type { Fare, RideUpdate } from '@kitna/core';
import { ignoreCode } from '../../../platform/ignoreCode';
import { PartnerRefusal, type BookingResult, type Order } from '../../adapter';
import type { Request } from '../mapping/envelope';
import { getBindingFare } from '../mapping/fare';
import type { SellerOrder } from '../mapping/order';
import {
  createConfirmRequest,
  createInitRequest,
  createSelectRequest,
  type OrderDraft,
} from '../mapping/requests';
import { ERROR_CODES, SellerRefusal } from '../protocol';
import type { OndcSettings } from '../settings';
import { stopDriverAlerts } from './cancelling';
import { resolveOrderId } from './findOrder';
import type { Session } from './session';

/** What the seller's answers have said so far. */
interface Progress {
  draft: OrderDraft;
  fare: Fare;
  update: RideUpdate;
}

const mergeDraft = (draft: OrderDraft, order: SellerOrder): OrderDraft => ({
  ...draft,
  ids: { ...draft.ids, ...order.ids },
  sellerTerms: order.sellerTerms ?? draft.sellerTerms,
});

/** Throws if the seller left out an add-on, which would book a smaller package than was quoted. */
const requireAddOns = ({ addOns: selected = [] }: OrderDraft, { addOns }: SellerOrder): void => {
  if (!addOns) return;
  for (const { id, count } of selected) {
    if (addOns.find(addOn => addOn.id === id)?.count !== count) {
      throw new PartnerRefusal(`The order does not have add-on ${id} with count ${count}`);
    }
  }
};

const sendStep = async (
  session: Session,
  request: Request,
  before: Progress,
): Promise<Progress> => {
  const { order, update } = await session.fetchAnswer(request);
  if (update?.status === 'no_driver') throw new SellerRefusal(ERROR_CODES.noDriver);
  if (!order || !update) throw new Error(`The on_${request.action} callback has no message.order`);
  // After `confirm` the order exists, so it must be followed whatever it holds.
  if (request.action !== 'confirm') requireAddOns(before.draft, order);
  return {
    draft: mergeDraft(before.draft, order),
    fare: getBindingFare(order, before.fare) ?? before.fare,
    // The ETA and the route often come only with the first answer.
    update: { ...before.update, ...update },
  };
};

const placeOrder = async (
  settings: OndcSettings,
  session: Session,
  { offer, rider, acceptsFare }: Order,
): Promise<BookingResult> => {
  const { ids, vehicle, addOns } = session.state;
  const quoted: Progress = {
    draft: { ids, vehicle, addOns, trip: session.ride.trip, rider },
    fare: { fareMin: offer.fareMin, fareMax: offer.fareMax },
    update: {},
  };

  await session.claimTransaction();
  await session.saveState({ selectSent: true });
  const selected = await sendStep(session, createSelectRequest(quoted.draft), quoted);
  if (!acceptsFare(selected.fare)) return { outcome: 'price_changed', fare: selected.fare };

  await session.saveState({ ids: selected.draft.ids });
  const initialized = await sendStep(
    session,
    createInitRequest(settings, selected.draft),
    selected,
  );
  if (!acceptsFare(initialized.fare)) return { outcome: 'price_changed', fare: initialized.fare };

  await session.saveState({ ids: initialized.draft.ids, confirmSent: true });
  const confirmRequest = createConfirmRequest(settings, initialized.draft);
  const { draft, fare, update } = await sendStep(session, confirmRequest, initialized);
  await session.saveState({ ids: draft.ids, orderId: resolveOrderId(session, update) });
  return { outcome: 'booked', update: { ...update, fare } };
};

/** Sends `select`, `init` and `confirm`. A transaction is confirmed at most once. */
export const bookOrder = async (
  settings: OndcSettings,
  session: Session,
  order: Order,
): Promise<BookingResult> => {
  const { confirmSent, transaction } = session.state;
  if (confirmSent) {
    throw new PartnerRefusal(
      `confirm was already sent for transaction ${transaction.transactionId}`,
    );
  }
  const result = await placeOrder(settings, session, order).catch(ignoreCode(ERROR_CODES.noDriver));
  if (result?.outcome === 'price_changed') await stopDriverAlerts(session, 'abandoned');
  return result ?? { outcome: 'no_driver' };
};
