import { json, Router } from 'express';
import type { RideUpdate } from '../../functions/src/partners/adapter';
import {
  advanceBooking,
  listBookings,
  cancelBooking,
  doubleFare,
  dropDriver,
  type Booking,
} from './bookings';
import { callsOf } from './callLog';
import { reportOn } from './rideReport';
import { ROSTER } from './roster';
import { scenarioOf, scenarioSchema, setScenario } from './scenarios';

export type BookingView = Booking & RideUpdate;

const viewOf = (booking: Booking): BookingView => ({ ...reportOn(booking), ...booking });

const MOVES = {
  advance: advanceBooking,
  'drop-driver': dropDriver,
  'double-fare': doubleFare,
  cancel: (booking: Booking): void => cancelBooking(booking, 'partner'),
};

/** What tests and the browser entry's panel call, to direct the partners and look inside them. */
export const controlRoutes = Router();

controlRoutes.get('/partners', (_request, response) => response.json(ROSTER));

controlRoutes
  .route('/scenarios/:uid')
  .get(({ params }, response) => response.json(scenarioOf(params.uid)))
  .put(json({ type: '*/*', limit: '5mb' }), ({ params, body }, response) => {
    setScenario(params.uid, scenarioSchema.parse(body));
    response.json(scenarioOf(params.uid));
  });

controlRoutes.get('/calls/:uid', ({ params }, response) => response.json(callsOf(params.uid)));

controlRoutes.get('/bookings/:uid', ({ params }, response) =>
  response.json(listBookings(params.uid).map(viewOf)),
);

for (const [name, move] of Object.entries(MOVES)) {
  controlRoutes.post(`/bookings/:uid/${name}`, ({ params, query }, response) => {
    const booking = listBookings(params.uid).findLast(
      ({ rideId }) => !query.rideId || rideId === query.rideId,
    );
    if (!booking) return response.status(404).send('This rider has no such booking.');
    move(booking);
    return response.json(viewOf(booking));
  });
}
