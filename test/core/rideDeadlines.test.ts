import {
  DAY_MS,
  HOUR_MS,
  MAX_CANCEL_TRIES,
  MINUTE_MS,
  cancelRetryDelay,
  findRideConflict,
  driverDeadlineFor,
  nextLookAt,
  silenceDeadlineOf,
  toIso,
  type Ride,
  type Trip,
} from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { COMMUTE, aRide } from '../functions/support/samples';

const NOW = Date.parse('2027-03-10T03:30:00Z');
const inHours = (hours: number) => toIso(NOW + hours * HOUR_MS);

const away = (from: number, until?: number): Trip => ({
  ...COMMUTE,
  rideType: 'outstation',
  scheduledAt: inHours(from),
  returnAt: until === undefined ? undefined : inHours(until),
});
const rideOn = (trip: Trip, fields: Partial<Ride> = {}) =>
  aRide({ trip, status: 'assigned', createdAt: toIso(NOW), updatedAt: toIso(NOW), ...fields });

describe('deadlines', () => {
  it('count 180 s from the later of now and the scheduled time', () => {
    expect(driverDeadlineFor(away(5), NOW)).toBe(inHours(5.05));
    expect(driverDeadlineFor(away(-5), NOW)).toBe(inHours(0.05));
  });

  it('give a silent trip 12 hours past its package or its return', () => {
    const onTrip = { status: 'on_trip', startedAt: toIso(NOW) } as const;
    const rental = rideOn({ ...COMMUTE, rentalPackage: { hours: 8, km: 80 } }, onTrip);
    expect(toIso(silenceDeadlineOf(rental, NOW))).toBe(inHours(20));
    expect(toIso(silenceDeadlineOf(rideOn(away(0, 48), onTrip), NOW))).toBe(inHours(60));
  });

  it('never fail a long trip whose partner still answers', () => {
    const ride = rideOn(away(-20), { status: 'on_trip' });
    expect(silenceDeadlineOf(ride, NOW)).toBe(NOW + 15 * MINUTE_MS);
  });

  it('retry a cancellation for about a day', () => {
    const delays = Array.from({ length: MAX_CANCEL_TRIES }, (_, tries) => cancelRetryDelay(tries));
    expect(delays.slice(0, 3)).toEqual([0, 5000, 15_000]);
    expect(delays.reduce((sum, delay) => sum + delay) / DAY_MS).toBeCloseTo(1, 1);
  });
});

describe('looks', () => {
  const looksUntil = (ride: Ride, until: number) => {
    const looks: number[] = [];
    for (let at = nextLookAt(ride, NOW); at && at <= until; at = nextLookAt(ride, at))
      looks.push(at);
    return looks;
  };

  it('are rare for a scheduled ride, and one falls just as it becomes active', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 720 }), hours => {
        const active = NOW + (hours - 0.5) * HOUR_MS;
        const looks = looksUntil(rideOn(away(hours)), active + 5000);
        expect(looks.slice(-2)).toEqual([active, active + 5000]);
        expect(looks.length).toBeLessThanOrEqual(2 * hours + 8);
      }),
    );
  });

  it('wait a day for a missing final fare', () => {
    const looks = looksUntil(
      rideOn(COMMUTE, { status: 'completed', endedAt: toIso(NOW) }),
      Infinity,
    );
    expect([looks.length, looks.at(-1)]).toEqual([10, NOW + DAY_MS]);
  });
});

describe('clashes', () => {
  it('are exactly the pairs of trips that share an hour', () => {
    const span = fc.tuple(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 6 }));
    const hoursOf = ([from, length]: [number, number]) =>
      Array.from({ length }, (_, i) => from + i);
    fc.assert(
      fc.property(span, span, (a, b) => {
        const clash = findRideConflict(
          away(a[0], a[0] + a[1]),
          [rideOn(away(b[0], b[0] + b[1]))],
          NOW,
        );
        expect(clash !== undefined).toBe(hoursOf(a).some(hour => hoursOf(b).includes(hour)));
      }),
    );
  });

  it("let a rider in a cab book tomorrow's trip but no second cab, however long the ride", () => {
    const live = rideOn(COMMUTE, { status: 'on_trip', startedAt: inHours(-3) });
    expect(findRideConflict(away(24), [live], NOW)).toBeUndefined();
    expect(findRideConflict(COMMUTE, [live], NOW)?.reason).toBe('ride_active');
  });

  it('count an hour for a cab, and nothing for an ended ride', () => {
    expect(findRideConflict(COMMUTE, [rideOn(away(0.75))], NOW)?.reason).toBe('ride_overlaps');
    expect(
      findRideConflict(COMMUTE, [rideOn(away(0.75), { status: 'cancelled' })], NOW),
    ).toBeUndefined();
  });
});
