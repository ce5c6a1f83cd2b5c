import { randomUUID } from 'node:crypto';
import { decode } from '@googlemaps/polyline-codec';
import {
  HOUR_MS,
  metresBetween,
  offerSchema,
  partnersIn,
  SECOND_MS,
  toIso,
  type City,
  type RideType,
  type Trip,
} from '@kitna/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  advanceBooking,
  book,
  listBookings,
  dropDriver,
  playBookings,
  type Booking,
} from '../../dev/partners/bookings';
import { vehiclesNear } from '../../dev/partners/nearby';
import { reportOn } from '../../dev/partners/rideReport';
import { ROSTER } from '../../dev/partners/roster';
import { behaviourOf, setScenario } from '../../dev/partners/scenarios';
import { buildOffers } from '../../dev/partners/tariffs';
import { seedCities, seedPartners } from '../../dev/seed/seedCatalog';
import type { RideUpdate } from '../../functions/src/partners/adapter';
import { anOffer, COMMUTE, KORAMANGALA } from '../functions/support/samples';

const { pickup } = COMMUTE;
const offer = anOffer({ fareMin: 150, fareMax: 170 });
const RENTAL: Trip = { pickup, rideType: 'rental', rentalPackage: { hours: 2, km: 20 } };

const bookTrip = (trip: Trip = COMMUTE): Booking =>
  book({ rideId: randomUUID(), riderId: randomUUID(), partnerId: 'neem', trip, offer });

/** What the partner says after each second. */
const play = (booking: Booking, seconds: number): RideUpdate[] =>
  Array.from({ length: seconds }, () => {
    vi.advanceTimersByTime(SECOND_MS);
    playBookings();
    return reportOn(booking);
  });

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('the seed', () => {
  const cities = seedCities();
  const partners = seedPartners();
  const countFor = (city: City, rideType: RideType): number =>
    partnersIn(city, partners).filter(({ rideTypes }) => rideTypes.includes(rideType)).length;

  it.each(['cab', 'auto', 'rental', 'outstation'] as const)(
    'gives all 98 cities several partners for %s',
    rideType => expect(cities.filter(city => countFor(city, rideType) >= 3)).toHaveLength(98),
  );

  it('gives Bengaluru two dozen for cab, and every city one for bus behind its flag', () => {
    expect(cities.filter(city => countFor(city, 'cab') >= 24)).toMatchObject([{ id: 'bengaluru' }]);
    expect(cities.every(city => countFor(city, 'bus') === 1 && !city.busEnabled)).toBe(true);
  });
});

describe('offers', () => {
  it('are valid for every partner and each of its ride types', () => {
    for (const { id, rideTypes } of ROSTER) {
      for (const rideType of rideTypes) {
        const offers = buildOffers(id, rideType === 'rental' ? RENTAL : { ...COMMUTE, rideType });
        expect(offerSchema.array().min(1).safeParse(offers).error).toBeUndefined();
      }
    }
  });

  it("are a scenario's own, unchecked, and scaled by its price factor", () => {
    const quotes = [offer, { fareMin: 'free' }, null];
    expect(buildOffers('neem', COMMUTE, { quotes })).toEqual(quotes);
    expect(buildOffers('neem', COMMUTE, { quotes, priceFactor: 1.15 })).toEqual([
      { ...offer, fareMin: 173, fareMax: 196 },
      ...quotes.slice(1),
    ]);
  });

  it('come in three classes from a partner that is not on the roster', () => {
    const kinds = buildOffers('bench-249', COMMUTE).map(({ vehicleKind }) => vehicleKind);
    expect(kinds).toEqual(['mini', 'sedan', 'suv']);
  });
});

it("lets a partner's own behaviour replace `all`, for that rider only", () => {
  setScenario('asha', { all: { fail: true }, partners: { neem: { delayMs: 5 } } });
  expect(behaviourOf('asha', 'neem')).toEqual({ delayMs: 5 });
  expect(behaviourOf('asha', 'koel')).toEqual({ fail: true });
  expect(behaviourOf('ravi', 'koel')).toEqual({});
});

describe('a booking', () => {
  it('plays out in two minutes, with no jump, to a fare within its range', () => {
    const reports = play(bookTrip(), 120);
    const statuses = [...new Set(reports.map(({ status }) => status))];
    expect(statuses).toEqual(['searching', 'assigned', 'arriving', 'on_trip', 'completed']);

    const positions = reports.flatMap(({ position }) => position ?? []);
    const steps = positions.map((at, index) => metresBetween(positions[index - 1] ?? at, at));
    expect(Math.max(...steps)).toBeLessThan(200);
    expect(metresBetween(positions.at(-1) ?? pickup, KORAMANGALA)).toBe(0);

    const { fareFinal, route = '' } = reports.at(-1) ?? {};
    expect(fareFinal).toSatisfy((fare: number) => fare >= 150 && fare <= 170);
    expect(decode(route)[0]).toEqual([pickup.lat, pickup.lng]);
  });

  it('is made once for one ride id', () => {
    const booking = bookTrip();
    book({ ...booking });
    expect(listBookings(booking.riderId)).toMatchObject([{ requests: 2 }]);
  });

  it.each(['manual', 'never'] as const)('stays searching when the driver is %s', driver => {
    const booking = bookTrip();
    setScenario(booking.riderId, { all: { driver } });
    expect(play(booking, 200).at(-1)?.status).toBe('searching');
  });

  it('waits for its scheduled time', () => {
    const scheduledAt = toIso(Date.now() + HOUR_MS);
    const booking = bookTrip({ ...COMMUTE, rideType: 'outstation', scheduledAt });
    const waiting = play(booking, 3599).at(-1);
    expect([waiting?.status, waiting?.etaMin]).toEqual(['assigned', undefined]);
    expect(play(booking, 120).at(-1)?.status).toBe('completed');
  });

  it('completes a rental that has no drop, and so no route', () => {
    const last = play(bookTrip(RENTAL), 120).at(-1);
    expect(last).toMatchObject({ status: 'completed', route: undefined });
    expect(metresBetween(last?.position ?? { lat: 0, lng: 0 }, pickup)).toBeLessThan(5000);
  });

  it('gets a new driver, plate and OTP after its driver drops out', () => {
    const booking = bookTrip();
    advanceBooking(booking);
    const first = reportOn(booking);
    dropDriver(booking);
    expect(reportOn(booking)).not.toHaveProperty('driver');
    advanceBooking(booking);
    const second = reportOn(booking);
    expect(second.status).toBe('assigned');
    expect(second.otp).not.toBe(first.otp);
    expect(second.driver?.plate).not.toBe(first.driver?.plate);
    expect(second.driver?.name).not.toBe(first.driver?.name);
  });
});

it('keeps the ids of nearby vehicles while they drift', () => {
  const before = vehiclesNear('neem', pickup);
  vi.advanceTimersByTime(15 * SECOND_MS);
  const after = vehiclesNear('neem', pickup);
  expect(after.map(({ id }) => id)).toEqual(before.map(({ id }) => id));
  const drifts = after.map((vehicle, index) => metresBetween(before[index] ?? vehicle, vehicle));
  expect(drifts.filter(metres => metres > 20 && metres < 100)).toHaveLength(12);
});
