import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS, isUnfinished, type Ride } from '@kitna/core';
import { chance, pick, wholeBetween } from '../../dev/partners/chance';
import { RIDE_TASK_FUNCTION } from '../../functions/src/rides/scheduler';
import { createBookingRequest } from '../functions/support/bookingRequest';
import { db } from '../support/admin';
import {
  createCallRequest,
  sendRequest,
  type HttpRequest,
  type HttpResponse,
} from '../support/httpClient';
import {
  advanceRide,
  bookingsOf,
  cancelAsPartner,
  setScenario,
  type Behaviour,
} from '../support/partners';
import type { TestRider } from '../support/rider';

const STEP_INTERVAL_MS = 4 * SECOND_MS;
const ONDC_PROBABILITY = 0.2;
const DUPLICATE_TASK_PROBABILITY = 0.25;
const MAX_ASSIGNMENT_DELAY_MS = 60;

const DIRECT_PARTNER_IDS = ['neem', 'gulmohar', 'banyan'];
const ONDC_PARTNER_IDS = ['shikra', 'nilgai', 'gilhari'];

/** One is drawn for each ride. An empty entry is no fault. */
const BOOKING_FAULTS: Behaviour[] = [{}, {}, { booking: 'lost_reply' }, { bookDelayMs: 3000 }];
/** One is drawn for each step of a ride. */
const TRANSIENT_FAULTS: Behaviour[] = [{}, {}, {}, {}, { silent: true }, { failCancel: true }];

const SCRIPTS = ['complete', 'cancelImmediately', 'cancelAtAssignment', 'partnerCancels'] as const;

export const readRides = async (riderId: string): Promise<Ride[]> =>
  (await db.collection(`users/${riderId}/rides`).get()).docs.map(doc => doc.data() as Ride);

/** Acts as both the rider and the partner of one ride. `seed` selects the faults and the script. */
export class RideSimulation {
  readonly responses: HttpResponse[] = [];

  constructor(
    readonly rider: TestRider,
    readonly seed: number,
  ) {}

  /** Resolves when both the ride and the partner's booking have ended, or at `deadline`. */
  async run(deadline: number): Promise<void> {
    await this.setFaults();
    await this.bookRide(deadline);
    for (let step = 0; Date.now() < deadline; step += 1) {
      const [ride] = await readRides(this.rider.uid);
      const hasOpenBooking = (await bookingsOf(this.rider.uid)).some(isUnfinished);
      if (!ride || (!isUnfinished(ride) && !hasOpenBooking)) return;

      if (step > 0) await this.setFaults(pick(TRANSIENT_FAULTS, `${this.seed} fault ${step}`));
      const actions: Promise<void>[] = [];
      // Once the ride has ended, closing the partner's booking is left to the server under test.
      if (isUnfinished(ride)) actions.push(this.runScriptStep(ride, hasOpenBooking));
      if (chance(`${this.seed} duplicate ${step}`) < DUPLICATE_TASK_PROBABILITY) {
        actions.push(this.duplicateTask(ride));
      }
      await Promise.all(actions);
      await sleep(STEP_INTERVAL_MS);
    }
  }

  /** Sends each attempt twice at once, as after a double tap, and retries with the same key. */
  private async bookRide(deadline: number): Promise<void> {
    const usesOndc = chance(`${this.seed} ondc`) < ONDC_PROBABILITY;
    const partnerIds = usesOndc ? ONDC_PARTNER_IDS : DIRECT_PARTNER_IDS;
    const data = createBookingRequest(pick(partnerIds, `${this.seed} partner`));
    const request = createCallRequest('bookRide', data, this.rider.idToken);
    while (Date.now() < deadline) {
      const responses = await Promise.all([this.trySend(request), this.trySend(request)]);
      if (responses.some(response => response?.status === 200)) return;
      await sleep(STEP_INTERVAL_MS);
    }
  }

  private async runScriptStep(ride: Ride, hasOpenBooking: boolean): Promise<void> {
    const { uid } = this.rider;
    const script = pick(SCRIPTS, `${this.seed} script`);
    if (script === 'cancelImmediately') return this.cancelRide(ride);
    if (!hasOpenBooking) return;

    if (script === 'cancelAtAssignment') {
      const delayMs = wholeBetween(0, MAX_ASSIGNMENT_DELAY_MS, `${this.seed} race`);
      await Promise.all([this.cancelRide(ride), sleep(delayMs).then(() => advanceRide(uid))]);
    } else if (script === 'partnerCancels' && ride.driver) {
      await cancelAsPartner(uid);
    } else {
      await advanceRide(uid);
    }
  }

  private async cancelRide(ride: Ride): Promise<void> {
    const data = { rideId: ride.id, acceptedFee: 100, acceptsUnknownFee: true };
    await this.trySend(createCallRequest('cancelRide', data, this.rider.idToken));
  }

  /** Cloud Tasks delivers at least once, so copies of one task may run concurrently. */
  private async duplicateTask({ id: rideId, userId: riderId }: Ride): Promise<void> {
    const booking = await db.doc(`users/${riderId}/bookings/${rideId}`).get();
    const task = { riderId, rideId, sequenceNumber: booking.get('sequenceNumber') };
    const request = createCallRequest(RIDE_TASK_FUNCTION, task);
    await Promise.all([this.trySend(request), this.trySend(request)]);
  }

  private async setFaults(transientFault: Behaviour = {}): Promise<void> {
    const bookingFault = pick(BOOKING_FAULTS, `${this.seed} booking`);
    await setScenario(this.rider.uid, {
      all: { driver: 'manual', delayMs: 100, ...bookingFault, ...transientFault },
    });
  }

  /** Returns undefined on a connection error, which is expected while the functions restart. */
  private async trySend(request: HttpRequest): Promise<HttpResponse | undefined> {
    const response = await sendRequest(request).catch(() => undefined);
    if (response) this.responses.push(response);
    return response;
  }
}
