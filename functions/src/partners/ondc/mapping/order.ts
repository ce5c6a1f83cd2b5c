import { MINUTE_MS, type Driver, type Fare, type RideStatus, type RideUpdate } from '@kitna/core';
import type { OrderIds, SelectedAddOn, TagValues } from '../protocol';
import { getBill } from './bill';
import { getCancelFee } from './cancellationFee';
import { decimal } from './fields';
import { getCancellingParty, getState, getStatedStatus, isAtPickup } from './orderStatus';
import type { Fulfillment, OrderItem, RawOrder } from './rawOrder';
import { readRoute } from './route';

/** What the flows need of an order, besides its `RideUpdate`. */
export interface SellerOrder {
  ids: Partial<OrderIds>;
  /** The quote's total, and the range that the item gives around it. */
  total?: number;
  range?: Fare;
  /** Absent if the order does not list its add-ons. */
  addOns?: SelectedAddOn[];
  cancelFee?: number;
  /** The quote is that of a cancellation which has not been confirmed. */
  isSoftCancel?: boolean;
  sellerTerms?: TagValues;
}

const NO_DRIVERS_REASON = 11;
/** How long before a scheduled pickup a driver can be expected to arrive. */
const MAX_EARLY_ARRIVAL_MINUTES = 15;

const getVehicleName = ({ make = '', model = '' }: Fulfillment['vehicle'] = {}):
  string | undefined =>
  (make.toLowerCase().includes(model.toLowerCase()) ? make : `${make} ${model}`.trim()) ||
  undefined;

const getDriver = ({ fulfillments: [fulfillment] }: RawOrder): Driver | undefined => {
  const { agent, vehicle } = fulfillment ?? {};
  if (!agent?.person && !vehicle?.registration) return undefined;
  return {
    name: agent?.person?.name ?? '',
    phoneMasked: agent?.contact?.phone,
    vehicle: getVehicleName(vehicle),
    plate: vehicle?.registration,
    rating: agent?.rating,
  };
};

/** Not every seller gives a reason, but only a search ends with no driver and nothing to pay. */
const hasFoundNoDriver = (order: RawOrder): boolean => {
  if (getCancellingParty(order) === 'rider') return false;
  if (Number(order.cancellation?.reason) === NO_DRIVERS_REASON) return true;
  return !getDriver(order) && !getCancelFee(order);
};

const getStatus = (order: RawOrder): RideStatus | undefined => {
  const status = getStatedStatus(order);
  if (status === 'cancelled') return hasFoundNoDriver(order) ? 'no_driver' : status;
  // Sellers send RIDE_ASSIGNED, or no state, while they search for a driver or a replacement.
  const hasNoState = !status && order.fulfillments.length > 0 && !getState(order);
  if (status === 'assigned' || hasNoState) return getDriver(order) ? 'assigned' : 'searching';
  return status;
};

const findStop = (order: RawOrder, type: string): Fulfillment['stops'][number] | undefined =>
  order.fulfillments[0]?.stops.find(stop => stop.type === type);

/** Sellers also state the nearest driver's ETA for a pickup that is days away, which is ignored. */
const getPickupEta = (order: RawOrder): number | undefined => {
  if (isAtPickup(order)) return 0;
  const minutes = decimal.safeParse(order.items[0]?.tags.get('ETA_TO_NEAREST_DRIVER_MIN')).data;
  if (minutes === undefined) return undefined;
  const pickupTime = findStop(order, 'START')?.time?.timestamp;
  const minutesToPickup = pickupTime ? (Date.parse(pickupTime) - Date.now()) / MINUTE_MS : 0;
  return minutesToPickup > minutes + MAX_EARLY_ARRIVAL_MINUTES ? undefined : Math.ceil(minutes);
};

const getRoute = (order: RawOrder): string | undefined => {
  const [fulfillment] = order.fulfillments;
  const [start, end] = ['START', 'END'].map(type => findStop(order, type)?.location?.gps);
  return fulfillment && readRoute(fulfillment.tags, start, end);
};

/** For `on_select` and `on_init`, where a state or a driver does not mean that a ride is booked. */
export const getDraftUpdate = (order: RawOrder): RideUpdate => ({
  etaMin: getPickupEta(order),
  route: getRoute(order),
});

/** For any callback from `on_confirm` onwards. */
export const getRideUpdate = (order: RawOrder): RideUpdate => {
  const status = getStatus(order);
  const update = { partnerRideId: order.id, status };
  if (status === 'no_driver') return { ...update, cancelledBy: getCancellingParty(order) };
  if (status === 'cancelled') {
    return { ...update, cancelledBy: getCancellingParty(order), cancelFee: getCancelFee(order) };
  }
  // An order with no fulfillment revises the bill. Kitna ignores `fareFinal` until the ride ends.
  const hasFinalFare = status === 'completed' || order.fulfillments.length === 0;
  const hasStarted = status === 'on_trip' || status === 'completed';
  return {
    ...update,
    // A driver named before the ride is assigned has only been offered it.
    driver: status && status !== 'searching' ? getDriver(order) : undefined,
    otp: findStop(order, 'START')?.authorization?.token,
    endOtp: findStop(order, 'END')?.authorization?.token,
    etaMin: hasStarted ? undefined : getPickupEta(order),
    route: getRoute(order),
    ...(hasFinalFare && getBill(order)),
  };
};

/** A cancelled order with no `agent` is parsed as `no_driver`, even if the ride had a driver. */
export const correctNoDriver = (update: RideUpdate, rideStatus?: RideStatus): RideUpdate =>
  update.status === 'no_driver' && rideStatus !== 'searching'
    ? { ...update, status: 'cancelled' }
    : update;

const getFareRange = ({ price, add_ons: addOns = [] }: OrderItem): Fare | undefined => {
  if (!price?.fareMin) return price;
  const addOnPrice = Math.round(
    addOns.reduce((sum, addOn) => sum + (addOn.price ?? 0) * addOn.count, 0),
  );
  return { fareMin: price.fareMin + addOnPrice, fareMax: price.fareMax + addOnPrice };
};

export const getSellerOrder = (order: RawOrder): SellerOrder => {
  const [item] = order.items;
  return {
    ids: {
      orderId: order.id,
      providerId: order.provider?.id,
      itemId: item?.id,
      fulfillmentId: order.fulfillments[0]?.id,
      paymentId: order.payments.find(payment => payment.id)?.id,
    },
    total: order.quote?.total,
    range: item && getFareRange(item),
    addOns: item?.add_ons?.map(({ id, count }) => ({ id, count })),
    cancelFee: getCancelFee(order),
    isSoftCancel: order.status === 'SOFT_CANCEL' || undefined,
    sellerTerms: order.tags.get('BPP_TERMS'),
  };
};
