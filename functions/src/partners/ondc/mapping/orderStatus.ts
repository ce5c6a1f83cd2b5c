import type { RideStatus, RideUpdate } from '@kitna/core';
import type { RawOrder } from './rawOrder';

const AT_PICKUP_STATES = ['RIDE_ARRIVED_PICKUP', 'DRIVER_AT_PICKUP', 'DRIVER_ARRIVED'];

/** Each list starts with ONDC's names, which Beckn's older names and sellers' own follow. */
const STATES_BY_STATUS: [RideStatus, string[]][] = [
  ['searching', ['RIDE_CONFIRMED', 'CONFIRMED', 'NEW', 'AWAITING_DRIVER_APPROVAL']],
  ['assigned', ['RIDE_ASSIGNED', 'DRIVER_ASSIGNED', 'DRIVER_ALLOCATED', 'SCHEDULED_RIDE_ASSIGNED']],
  [
    'arriving',
    ['RIDE_ENROUTE_PICKUP', ...AT_PICKUP_STATES, 'DRIVER_EN_ROUTE', 'DRIVER_EN_ROUTE_TO_PICKUP'],
  ],
  ['on_trip', ['RIDE_STARTED', 'RIDE_IN_PROGRESS']],
  ['completed', ['RIDE_ENDED', 'RIDE_COMPLETED', 'PAYMENT_COLLECTED']],
  ['cancelled', ['RIDE_CANCELLED', 'RIDE_BOOKING_CANCELLED']],
];

const CANCELLING_PARTIES: Partial<Record<string, RideUpdate['cancelledBy']>> = {
  CONSUMER: 'rider',
  PROVIDER: 'partner',
};

export const getState = ({ fulfillments }: RawOrder): string | undefined => fulfillments[0]?.state;

export const isAtPickup = (order: RawOrder): boolean =>
  AT_PICKUP_STATES.includes(getState(order) ?? '');

/**
 * Uses the fulfillment's state, because `order.status` can be absent or stale. The exception is
 * CANCELLED, beside which some sellers leave the last state.
 */
export const getStatedStatus = (order: RawOrder): RideStatus | undefined => {
  if (order.status === 'CANCELLED') return 'cancelled';
  const state = getState(order);
  if (!state) return order.status?.startsWith('COMPLETE') ? 'completed' : undefined;
  return STATES_BY_STATUS.find(([, states]) => states.includes(state))?.[0];
};

export const getCancellingParty = ({ cancellation }: RawOrder): RideUpdate['cancelledBy'] =>
  CANCELLING_PARTIES[cancellation?.cancelled_by ?? ''];
