import { withoutUndefined, type Driver, type Fare, type RideStatus } from '@kitna/core';
import * as z from 'zod';
import type { RideUpdate } from '../../adapter';
import type { OrderIds } from '../protocol';
import {
  code,
  decimal,
  described,
  fare,
  gps,
  id,
  listOf,
  maybe,
  rupees,
  tags,
  text,
} from './fields';
import { readRoute } from './route';

export interface SellerOrder {
  ids: Partial<OrderIds>;
  /** The quote's total, and the range that the item gives around it. */
  total?: number;
  range?: Fare;
  /** Absent when the order has no quote to say. */
  cancelFee?: number;
  update: RideUpdate;
}

const NO_DRIVERS_REASON = 11;

const STATUSES: Partial<Record<string, RideStatus>> = {
  RIDE_CONFIRMED: 'searching',
  RIDE_ASSIGNED: 'assigned',
  RIDE_ENROUTE_PICKUP: 'arriving',
  RIDE_ARRIVED_PICKUP: 'arriving',
  RIDE_STARTED: 'on_trip',
  RIDE_ENDED: 'completed',
  RIDE_CANCELLED: 'cancelled',
};

const amount = z.object({ value: rupees }).transform(({ value }) => value);

const fulfillmentSchema = z.object({
  id: maybe(id),
  state: maybe(described),
  agent: maybe(
    z.object({
      person: maybe(z.object({ name: text })),
      contact: maybe(z.object({ phone: text })),
      rating: maybe(decimal),
    }),
  ),
  vehicle: maybe(z.object({ make: maybe(text), model: maybe(text), registration: maybe(text) })),
  stops: listOf(
    z.object({
      type: code,
      location: maybe(z.object({ gps })),
      authorization: maybe(z.object({ token: text })),
    }),
  ),
  tags,
});
type Fulfillment = z.infer<typeof fulfillmentSchema>;

const rawOrderSchema = z.object({
  id: maybe(id),
  provider: maybe(z.object({ id })),
  items: listOf(z.object({ id: maybe(id), price: maybe(fare), tags })),
  fulfillments: listOf(fulfillmentSchema),
  payments: listOf(z.object({ id })),
  quote: maybe(
    z.object({
      price: maybe(amount),
      breakup: listOf(z.object({ title: code, price: maybe(amount) })),
    }),
  ),
  cancellation: maybe(z.object({ cancelled_by: maybe(code), reason: maybe(described) })),
});
type RawOrder = z.infer<typeof rawOrderSchema>;

const vehicleName = ({ make = '', model = '' }: Fulfillment['vehicle'] = {}): string | undefined =>
  (make.toLowerCase().includes(model.toLowerCase()) ? make : `${make} ${model}`.trim()) ||
  undefined;

const driverOf = ({ agent, vehicle }: Fulfillment): Driver | undefined => {
  if (!agent?.person && !vehicle?.registration) return undefined;
  return {
    name: agent?.person?.name ?? '',
    phoneMasked: agent?.contact?.phone,
    vehicle: vehicleName(vehicle),
    plate: vehicle?.registration,
    rating: agent?.rating,
  };
};

/** Never the quote's total, where some sellers leave the whole fare. */
const cancelFeeOf = ({ quote }: RawOrder): number | undefined => {
  const charge = quote?.breakup.find(line => line.title === 'CANCELLATION_CHARGES');
  return quote && (charge ? charge.price : 0);
};

/** Not every seller gives the reason, but only a search ends with no driver and nothing to pay. */
const foundNobody = (order: RawOrder, hasDriver: boolean): boolean => {
  const { cancelled_by: cancelledBy, reason } = order.cancellation ?? {};
  if (cancelledBy === 'CONSUMER') return false;
  return Number(reason) === NO_DRIVERS_REASON || (!hasDriver && !cancelFeeOf(order));
};

/** By the fulfillment's state alone: `order.status` can be absent, misspelt or stale. */
const statusOf = (order: RawOrder, fulfillment: Fulfillment): RideStatus | undefined => {
  const status = STATUSES[fulfillment.state ?? ''];
  const hasDriver = driverOf(fulfillment) !== undefined;
  // Some sellers report this while they search, for the first driver or for a replacement.
  if (status === 'assigned' && !hasDriver) return 'searching';
  return status === 'cancelled' && foundNobody(order, hasDriver) ? 'no_driver' : status;
};

const pickupEtaOf = ({ items: [item] }: RawOrder, { state }: Fulfillment): number | undefined => {
  if (state === 'RIDE_ARRIVED_PICKUP') return 0;
  const minutes = decimal.safeParse(item?.tags.get('ETA_TO_NEAREST_DRIVER_MIN')).data;
  return minutes && Math.ceil(minutes);
};

const updateOf = (order: RawOrder, fulfillment: Fulfillment): RideUpdate => {
  const status = statusOf(order, fulfillment);
  if (status === 'no_driver') return { status };
  if (status === 'cancelled') return { status, cancelFee: cancelFeeOf(order) };
  const [start, end] = ['START', 'END'].map(type =>
    fulfillment.stops.find(stop => stop.type === type),
  );
  const hasStarted = status === 'on_trip' || status === 'completed';
  return {
    status,
    // A driver named before the ride is assigned has only been offered it.
    driver: status && status !== 'searching' ? driverOf(fulfillment) : undefined,
    otp: start?.authorization?.token,
    etaMin: hasStarted ? undefined : pickupEtaOf(order, fulfillment),
    route: readRoute(fulfillment.tags, start?.location?.gps, end?.location?.gps),
    fareFinal: (status === 'completed' && order.quote?.price) || undefined,
  };
};

/** The order in any callback from `on_select` onwards. */
export const orderSchema = rawOrderSchema.transform((order): SellerOrder => {
  const [item] = order.items;
  const [fulfillment] = order.fulfillments;
  return withoutUndefined({
    ids: {
      orderId: order.id,
      providerId: order.provider?.id,
      itemId: item?.id,
      fulfillmentId: fulfillment?.id,
      paymentId: order.payments[0]?.id,
    },
    total: order.quote?.price,
    range: item?.price,
    cancelFee: cancelFeeOf(order),
    update: { partnerRideId: order.id, ...(fulfillment && updateOf(order, fulfillment)) },
  });
});
