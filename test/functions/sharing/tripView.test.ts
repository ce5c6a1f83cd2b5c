import { encode } from '@googlemaps/polyline-codec';
import type { Ride, RidePosition } from '@kitna/core';
import { expect, it } from 'vitest';
import { renderTripView } from '../../../functions/src/sharing/tripView';
import { COMMUTE, INDIRANAGAR, aRide } from '../support/samples';

const AT = '2027-01-07T04:00:00.000Z';
const NOW = Date.parse(AT);
const POSITION: RidePosition = { rideId: 'ride1', lat: 12.95, lng: 77.63, heading: 200, at: AT };

const renderPage = (
  fields: Partial<Ride>,
  position?: RidePosition,
  riderName = 'Asha Rao',
): string =>
  String(
    renderTripView({ ride: aRide({ updatedAt: AT, ...fields }), position, riderName }, NOW).body,
  );

const getMapLabels = (page: string): string[] =>
  [...page.matchAll(/<tspan>(.+?)<\/tspan>([^<]+)/g)].map(
    ([, prefix, text]) => `${prefix} ${text.trim()}`,
  );

it('shows the status, driver, vehicle, plate, stops and last position', () => {
  const page = renderPage({}, POSITION);
  const texts = [
    'On the trip',
    'Ravi K.',
    'Blue WagonR',
    'KA 01 AB 1234',
    'Indiranagar',
    'Koramangala',
  ];
  for (const text of [...texts, 'Today, 09:30 IST', 'query=12.95%2C77.63', 'rotate(200)']) {
    expect(page).toContain(text);
  }
});

it('names the rider by first name only', () => {
  const page = renderPage({}, POSITION, 'K. S. Tara Menon');

  expect(page).toContain('Tara’s ride');
  expect(page).not.toContain('Menon');
});

it('labels both ends of the route', () => {
  expect(getMapLabels(renderPage({}))).toEqual([
    'Pickup · 100 Feet Road',
    'Drop · Koramangala 6th Block',
  ]);
});

it('truncates a label that would overflow the map', () => {
  const pickup = { ...INDIRANAGAR, address: 'Krantivira Sangolli Rayanna Railway Station' };

  expect(getMapLabels(renderPage({ trip: { pickup, rideType: 'rental' } }))).toEqual([
    'Pickup · Krantivira Sangolli R…',
  ]);
});

it('holds no OTP, phone, fare, id or private label', () => {
  const page = renderPage(
    {
      otp: '0482',
      fareMin: 7771,
      fareMax: 7772,
      fareFinal: 7773,
      driver: { name: 'Ravi K.', phoneMasked: '08046801234' },
      trip: { ...COMMUTE, pickup: { ...INDIRANAGAR, name: 'Therapist' } },
    },
    POSITION,
  );
  expect(page).not.toMatch(/0482|7,?77\d|₹|08046801234|Therapist|asha|ride1/);
});

it('shows every rider’s and partner’s text as text', () => {
  const text = '"><script>alert(1)</script>';
  const stop = { ...INDIRANAGAR, address: text };
  const page = renderPage(
    {
      partnerName: text,
      silentSince: AT,
      driver: { name: text, vehicle: text, plate: text },
      trip: { ...COMMUTE, pickup: stop, drop: stop },
    },
    undefined,
    text,
  );
  expect(page).not.toContain('<script');
  expect(page.match(/&quot;&gt;&lt;script&gt;alert/g)).toHaveLength(10);
});

it('draws the partner’s route, else a dashed line', () => {
  const route = encode([
    [12.9719, 77.6412],
    [12.96, 77.62],
    [12.9352, 77.6245],
  ]);
  expect(renderPage({ route })).toMatch(/class="route"\s+points="\S+ \S+ \S+"/);
  expect(renderPage({})).toMatch(/class="route dashed"\s+points="\S+ \S+"/);
});

it('centres a rental with no drop and no position', () => {
  const page = renderPage({ trip: { pickup: INDIRANAGAR, rideType: 'rental' } });
  expect(page).toContain('translate(195.0,145.0)');
  expect(page).not.toMatch(/NaN|undefined|polyline|Drop|in maps/);
});

it.each<[string, string, Partial<Ride>]>([
  [
    'Driver arriving',
    'Under a minute to the pickup · Neem Cabs',
    { status: 'arriving', etaMin: 0 },
  ],
  ['On the trip', 'About 12 min to the drop · Neem Cabs', { etaMin: 12 }],
  ['On the trip', 'About 9 h 35 min to the drop · Neem Cabs', { etaMin: 575 }],
  ['On the trip', 'Neem Cabs', { etaMin: 12, silentSince: AT }],
  [
    'Finding a new driver',
    'Neem Cabs',
    { status: 'assigned', driverChanged: true, driverDeadline: AT },
  ],
  [
    'Tracking has stopped',
    'At 09:30 IST · Neem Cabs',
    { status: 'failed', endReason: 'partner_silent', startedAt: AT, endedAt: AT },
  ],
  [
    'Tracking has stopped',
    'At 09:30 IST · Neem Cabs',
    { status: 'failed', endReason: 'closed_by_rider', endedAt: AT },
  ],
  [
    'The trip ended early',
    'At 09:30 IST · Neem Cabs',
    { status: 'cancelled', startedAt: AT, endedAt: AT },
  ],
  [
    'Cancelling…',
    'Neem Cabs',
    { status: 'assigned', etaMin: 4, cancellation: { state: 'pending', requestedAt: AT } },
  ],
  [
    'Ride scheduled',
    'Tomorrow, 00:30 IST · Neem Cabs',
    { status: 'searching', trip: { ...COMMUTE, scheduledAt: '2027-01-07T19:00:00.000Z' } },
  ],
])('tells a watcher "%s", "%s"', (headline, detail, fields) => {
  expect(renderPage(fields)).toContain(`<h1>${headline}</h1>`);
  expect(renderPage(fields)).toContain(`<small>${detail}</small>`);
});

it.each([
  ['page', 'Neem Cabs shows the vehicle’s position only on its own page.'],
  ['none', 'Neem Cabs does not share the vehicle’s position.'],
] as const)('says why there is no vehicle when tracking is %s', (tracking, expected) => {
  expect(renderPage({ tracking })).toContain(expected);
});

it('does not link to the partner’s page, which may show the OTP or the fare', () => {
  expect(renderPage({ tracking: 'page', trackingUrl: 'https://neem.example/track' })).not.toContain(
    'neem.example',
  );
});

it('says since when a ride that is no longer polled has had no news', () => {
  const tenMinutesAgo = '2027-01-07T03:50:00.000Z';

  expect(renderPage({ createdAt: tenMinutesAgo, updatedAt: tenMinutesAgo })).toContain(
    'No news from Neem Cabs since 09:20 IST.',
  );
});
