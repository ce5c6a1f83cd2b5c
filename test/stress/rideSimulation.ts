import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS, isUnfinished, mayBeInVehicle, type CallableName, type Ride } from '@kitna/core';
import { chance, pick, wholeBetween } from '../../dev/partners/chance';
import type { BookingView } from '../../dev/partners/controlRoutes';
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
  fetchBookings,
  cancelAsPartner,
  doubleFare,
  setScenario,
  type Behaviour,
} from '../support/partners';
import type { TestRider } from '../support/rider';

const STEP_INTERVAL_MS = 4 * SECOND_MS;
const ONDC_PROBABILITY = 0.3;
const DUPLICATE_TASK_PROBABILITY = 0.25;
const MAX_ASSIGNMENT_DELAY_MS = 60;

const DIRECT_PARTNER_IDS = ['neem', 'gulmohar', 'banyan'];
const ONDC_PARTNER_IDS = ['shikra', 'nilgai', 'gilhari', 'gharial'];

/** One is drawn for each ride. An empty entry is no fault. */
const BOOKING_FAULTS: Behaviour[] = [
  {},
  {},
  { booking: 'lost_reply' },
  { bookDelayMs: 3000 },
  { confirmPriceFactor: 2 },
];
/** One is drawn for each ride. With null, the partner states no fee. */
const CANCEL_FEES = [0, 50, 50, null];
/** One is drawn for each step of a ride. */
const TRANSIENT_FAULTS: Behaviour[] = [{}, {}, {}, {}, { silent: true }, { failCancel: true }];

const SCRIPTS = [
  'complete',
  'cancelImmediately',
  'cancelAtAssignment',
  'cancelOnlyIfFree',
  'partnerCancels',
  'partnerCancelsOnTrip',
  'partnerDoublesFare',
  'noDriver',
] as const;

/** A rule that was broken at some step, even if the ride was in order by its end. */
export type Violation = 'falseCancellation' | 'lostSafety';

export const readRides = async (riderId: string): Promise<Ride[]> =>
  (await db.collection(`users/${riderId}/rides`).get()).docs.map(doc => doc.data() as Ride);

/** Acts as both the rider and the partner of one ride. `seed` selects the faults and the script. */
export class RideSimulation {
  readonly responses: HttpResponse[] = [];
  readonly violations = new Set<Violation>();
  /** The highest fee that the rider has sent as `acceptedFee`. */
  acceptedFee = 0;
  /** The last fee that the server asked the rider about. */
  shownFee = 0;
  hasBoarded = false;

  constructor(
    readonly rider: TestRider,
    readonly seed: number,
  ) {}

  /** Resolves when both the ride and the partner's booking have ended, or at `deadline`. */
  async run(deadline: number): Promise<void> {
    await this.setFaults();
    await this.bookRide(deadline);
    for (let step = 0; Date.now() < deadline; step += 1) {
      // The ride is read first, so that the partner's booking is at least as new as it.
      const [ride] = await readRides(this.rider.uid);
      const [booking] = await fetchBookings(this.rider.uid);
      if (!ride) return;
      this.checkRules(ride, booking);
      const liveBooking = booking && isUnfinished(booking) ? booking : undefined;
      if (!isUnfinished(ride) && !liveBooking) return;

      if (step > 0) await this.setFaults(pick(TRANSIENT_FAULTS, `${this.seed} fault ${step}`));
      const actions = [this.runScriptStep(ride, liveBooking)];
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

  private checkRules(ride: Ride, booking: BookingView | undefined): void {
    if (!booking) return;
    if (ride.status === 'cancelled' && isUnfinished(booking))
      this.violations.add('falseCancellation');
    const hasSafety = mayBeInVehicle(ride, Date.now()) && ride.driver?.plate;
    if (this.hasBoarded && booking.status !== 'completed' && !hasSafety)
      this.violations.add('lostSafety');
  }

  private async runScriptStep(ride: Ride, liveBooking: BookingView | undefined): Promise<void> {
    const { uid } = this.rider;
    const script = pick(SCRIPTS, `${this.seed} script`);
    const dueFee =
      ride.cancellation?.state === 'fee_due' ? ride.cancellation.fee : ride.noDriverFee;
    this.shownFee = dueFee ?? this.shownFee;

    if (!isUnfinished(ride) || script === 'noDriver') {
      // A free cancellation is left to the server under test.
      if (dueFee) await this.cancelRide(ride);
    } else if (
      script === 'cancelImmediately' ||
      (script === 'cancelOnlyIfFree' && !this.shownFee)
    ) {
      await this.cancelRide(ride);
    } else if (script === 'cancelOnlyIfFree' && ride.cancellation) {
      await this.tryCall('keepRide', { rideId: ride.id });
    } else if (!liveBooking) {
      return;
    } else if (script === 'cancelAtAssignment' && liveBooking.status === 'searching') {
      const delayMs = wholeBetween(0, MAX_ASSIGNMENT_DELAY_MS, `${this.seed} race`);
      await Promise.all([this.cancelRide(ride), sleep(delayMs).then(() => advanceRide(uid))]);
    } else if (script === 'cancelAtAssignment') {
      await this.cancelRide(ride);
    } else if (script === 'partnerDoublesFare' && ride.driver) {
      await (ride.offeredFare ? this.cancelRide(ride) : doubleFare(uid));
    } else if (
      (script === 'partnerCancels' && ride.driver) ||
      (script === 'partnerCancelsOnTrip' && this.hasBoarded)
    ) {
      await cancelAsPartner(uid);
    } else if (liveBooking.status !== 'arriving' || ride.driver) {
      // A rider boards only a vehicle that the app shows.
      const { status } = await advanceRide(uid);
      this.hasBoarded ||= status === 'on_trip';
    }
  }

  /** Accepts only a fee that the rider has been shown. */
  private async cancelRide(ride: Ride): Promise<void> {
    this.acceptedFee = Math.max(this.acceptedFee, this.shownFee);
    const data = { rideId: ride.id, acceptedFee: this.shownFee, acceptsUnknownFee: true };
    const response = await this.tryCall('cancelRide', data);
    if (response?.status === 200)
      this.shownFee = JSON.parse(response.body).result.fee ?? this.shownFee;
  }

  private tryCall(name: CallableName, data: object): Promise<HttpResponse | undefined> {
    return this.trySend(createCallRequest(name, data, this.rider.idToken));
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
    const cancelFee = pick(CANCEL_FEES, `${this.seed} fee`);
    await setScenario(this.rider.uid, {
      all: { driver: 'manual', delayMs: 100, cancelFee, ...bookingFault, ...transientFault },
    });
  }

  /** Returns undefined on a connection error, which is expected while the functions restart. */
  private async trySend(request: HttpRequest): Promise<HttpResponse | undefined> {
    const response = await sendRequest(request).catch(() => undefined);
    if (response) this.responses.push(response);
    return response;
  }
}
