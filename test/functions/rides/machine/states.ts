import type { RideUpdate, Trip } from '@kitna/core';
import type { RideEvent } from '../../../../functions/src/rides/machine/events';
import { createRideState } from '../../../../functions/src/rides/machine/initialState';
import { reduceRide } from '../../../../functions/src/rides/machine/reduceRide';
import type { RideState } from '../../../../functions/src/rides/machine/state';
import { COMMUTE, aPartner, anOffer } from '../../support/samples';

export const NOW = Date.parse('2027-03-10T03:30:00Z');

export const createNewState = (trip: Trip = COMMUTE): RideState => {
  const quote = { ...anOffer(), id: 'neem:mini:mini', partnerId: 'neem' };
  const request = {
    riderId: 'asha',
    rideId: 'ride1',
    bookingKey: 'key1',
    partner: aPartner('neem'),
    trip,
    tripKind: 'intra',
    quote,
    paymentMethod: 'Cash',
    phone: '9876543210',
  } as const;
  return createRideState(request, { quote, adapterState: {}, riderName: 'Asha Rao' }, NOW);
};

export const applyEvents = (state: RideState, events: RideEvent[], now = NOW): RideState =>
  events.reduce((current, event) => reduceRide(current, event, now).state, state);

/** A ride that its partner has confirmed, and that is still `searching`. */
export const createConfirmedState = (trip?: Trip): RideState =>
  applyEvents(createNewState(trip), [
    { type: 'task_started', task: { sequenceNumber: 0 }, leaseId: 'lease1' },
    { type: 'booking_confirmed', update: { status: 'searching' }, askedAt: NOW },
  ]);

export const pushUpdates = (
  updates: RideUpdate[],
  state = createConfirmedState(),
  now = NOW,
): RideState =>
  applyEvents(
    state,
    updates.map(update => ({ type: 'update_pushed', update })),
    now,
  );
