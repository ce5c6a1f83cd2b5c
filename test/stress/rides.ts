import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, RIDE_STATUSES, SECOND_MS, isUnfinished, type Ride } from '@kitna/core';
import type { BookingView } from '../../dev/partners/controlRoutes';
import type { Figure } from '../bench/figure';
import { enableConcurrentCallbacks } from '../ondc/sellerControls';
import { getRefusalReason } from '../support/httpClient';
import { mapConcurrently } from '../support/mapConcurrently';
import { fetchBookings } from '../support/partners';
import { signUpRider } from '../support/rider';
import type { TestStack } from '../support/stack';
import { checkNoFailures, checkNoLoggedErrors } from './checks';
import { RideSimulation, readRides, type Violation } from './rideSimulation';

const RIDE_COUNT = 200;
const SETUP_CONCURRENCY = 8;
const RAMP_UP_MS = 30 * SECOND_MS;
/** Within the ramp-up, so that the restart interrupts rides at every stage. */
const RESTART_DELAY_MS = 20 * SECOND_MS;
/** The driver search takes 3 minutes, and a ride that the restart interrupts waits for the sweep. */
const TIMEOUT_MS = 8 * MINUTE_MS;

interface Outcome {
  seed: number;
  acceptedFee: number;
  violations: Violation[];
  rides: Pick<Ride, 'id' | 'partnerId' | 'status' | 'endReason'>[];
  partnerBookings: Pick<BookingView, 'status' | 'requests' | 'cancelFee'>[];
}

/** Keeps only the fields that are checked or that help to diagnose a failure. */
const readOutcome = async ({
  rider,
  seed,
  acceptedFee,
  violations,
}: RideSimulation): Promise<Outcome> => {
  const [rides, partnerBookings] = await Promise.all([
    readRides(rider.uid),
    fetchBookings(rider.uid),
  ]);
  return {
    seed,
    acceptedFee,
    violations: [...violations],
    rides: rides.map(({ id, partnerId, status, endReason }) => ({
      id,
      partnerId,
      status,
      endReason,
    })),
    partnerBookings: partnerBookings.map(({ status, requests, cancelFee }) => ({
      status,
      requests,
      cancelFee,
    })),
  };
};

const isCompleted = ({ status }: Pick<Ride, 'status'>): boolean => status === 'completed';

/** The stand-in deduplicates booking requests and a real partner may not, so `requests` counts. */
const isBookedTwice = ({ rides, partnerBookings }: Outcome): boolean =>
  rides.length > 1 ||
  partnerBookings.length > 1 ||
  partnerBookings.some(({ requests }) => requests > 1);

const isOvercharged = ({ partnerBookings, acceptedFee }: Outcome): boolean =>
  partnerBookings.some(({ cancelFee = 0 }) => cancelFee > acceptedFee);

const isStuck = ({ rides }: Outcome): boolean => rides.length === 0 || rides.some(isUnfinished);

const hasOrphanedBooking = ({ partnerBookings }: Outcome): boolean =>
  partnerBookings.some(isUnfinished);

const hasCompletionMismatch = ({ rides, partnerBookings }: Outcome): boolean =>
  rides.some(isCompleted) !== partnerBookings.some(isCompleted);

const formatStatusCounts = (outcomes: Outcome[]): string =>
  RIDE_STATUSES.flatMap(status => {
    const count = outcomes.filter(({ rides }) => rides[0]?.status === status).length;
    return count > 0 ? [`${count} ${status}`] : [];
  }).join(', ');

export const stressRides = async ({ singleProcess }: TestStack): Promise<Figure[]> => {
  await enableConcurrentCallbacks();
  const simulations = await mapConcurrently(
    Array(RIDE_COUNT).keys(),
    SETUP_CONCURRENCY,
    async seed => new RideSimulation(await signUpRider(), seed),
  );
  const startTime = Date.now();
  const runs = simulations.map(async (simulation, index) => {
    await sleep((index / RIDE_COUNT) * RAMP_UP_MS);
    await simulation.run(startTime + TIMEOUT_MS);
  });
  await Promise.all([...runs, sleep(RESTART_DELAY_MS).then(() => singleProcess.restart())]);
  const elapsedSeconds = Math.round((Date.now() - startTime) / SECOND_MS);

  const outcomes = await mapConcurrently(simulations, SETUP_CONCURRENCY, readOutcome);
  const responses = simulations.flatMap(simulation => simulation.responses);
  const findViolations = (violation: Violation): Outcome[] =>
    outcomes.filter(({ violations }) => violations.includes(violation));
  const feeCount = simulations.filter(({ shownFee }) => shownFee > 0).length;
  const boardedCount = simulations.filter(({ hasBoarded }) => hasBoarded).length;
  return [
    {
      what: `${RIDE_COUNT} rides with fees, lost replies, duplicate requests, races and a restart`,
      figure: `${formatStatusCounts(outcomes)}, in ${elapsedSeconds} s`,
      target: '',
    },
    checkNoFailures(
      'Rides shown as cancelled over a live booking',
      findViolations('falseCancellation'),
    ),
    checkNoFailures(
      `Fees above the accepted one, with ${feeCount} riders asked`,
      outcomes.filter(isOvercharged),
    ),
    checkNoFailures(
      `Riders who lost SOS or the plate, of ${boardedCount} on board`,
      findViolations('lostSafety'),
    ),
    checkNoFailures('Rides booked twice', outcomes.filter(isBookedTwice)),
    checkNoFailures('Rides stuck', outcomes.filter(isStuck)),
    checkNoFailures('Partner bookings orphaned', outcomes.filter(hasOrphanedBooking)),
    checkNoFailures('Rides completed on one side only', outcomes.filter(hasCompletionMismatch)),
    checkNoFailures(
      `Internal errors, in ${responses.length} responses`,
      responses.filter(response => response.status >= 400 && !getRefusalReason(response)),
    ),
    await checkNoLoggedErrors(),
  ];
};
