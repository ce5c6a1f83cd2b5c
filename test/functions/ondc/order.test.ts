import { decode, encode } from '@googlemaps/polyline-codec';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAnswer } from '../../../functions/src/partners/ondc/mapping/callback';
import {
  catalogCallback,
  DRIVER,
  orderCallback,
  providerOf,
  quoteOf,
  stopsWith,
  tagGroup,
  TRIP,
} from '../../ondc/fixtures';

const updateIn = (...parts: Parameters<typeof orderCallback>) =>
  parseAnswer(orderCallback(...parts)).update;
const ROUTE = encode([TRIP.pickup, TRIP.drop]);

describe('an order', () => {
  it.each([
    ['RIDE_CONFIRMED', 'searching'],
    ['RIDE_ASSIGNED', 'assigned'],
    ['RIDE_ENROUTE_PICKUP', 'arriving'],
    ['RIDE_ARRIVED_PICKUP', 'arriving'],
    ['RIDE_STARTED', 'on_trip'],
    ['RIDE_ENDED', 'completed'],
    ['PAYMENT_COLLECTED', 'completed'],
    ['RIDE_CANCELLED', 'cancelled'],
    ['RIDE_PAUSED', undefined],
  ])('in %s is %s, whatever order.status says', (state, expected) => {
    for (const status of [undefined, 'COMPLETE', 'COMPLETED', 'SOFT_CANCEL']) {
      expect(updateIn(state, DRIVER, { status })?.status).toBe(expected);
    }
  });

  it('is not assigned until it names a driver', () => {
    expect(updateIn('RIDE_ASSIGNED')).toEqual({ partnerRideId: 'order-1', status: 'searching' });
    expect(updateIn('RIDE_ASSIGNED', DRIVER)?.driver).toEqual({
      name: 'Imran K',
      phoneMasked: '08040001234',
      vehicle: 'Tata Tigor',
      plate: 'KA05MN4821',
    });
  });

  it('shows no driver whom on_select names', () => {
    const callback = {
      context: { action: 'on_select' },
      ...orderCallback('RIDE_ASSIGNED', DRIVER),
    };
    expect(parseAnswer(callback).update).toEqual({});
  });

  it('gives an OTP before a driver, with its leading zeros', () => {
    expect(updateIn('RIDE_CONFIRMED', { stops: stopsWith('0042') })).toEqual({
      partnerRideId: 'order-1',
      status: 'searching',
      otp: '0042',
    });
  });

  it('has a final fare only once it has ended, and never one of ₹0', () => {
    const fareIn = (state: string, total: string) =>
      updateIn(state, DRIVER, { quote: quoteOf(total) })?.fareFinal;
    expect([
      fareIn('RIDE_STARTED', '200'),
      fareIn('RIDE_ENDED', '231.50'),
      fareIn('RIDE_ENDED', '0'),
    ]).toEqual([undefined, 232, undefined]);
  });

  it('takes the final fare from quote.value when the quote has no price', () => {
    expect(updateIn('RIDE_ENDED', DRIVER, { quote: { value: 163.6 } })?.fareFinal).toBe(164);
  });

  it('reads an order with only a quote as a revised fare', () => {
    const callback = { message: { order: { quote: quoteOf('240') } } };
    expect(parseAnswer(callback).update).toEqual({ fareFinal: 240 });
  });

  it.each([
    ['CONSUMER', 'rider'],
    ['PROVIDER', 'partner'],
  ])('is cancelled by %s when CANCELLED overrides a stale state', (party, cancelledBy) => {
    const order = { status: 'CANCELLED', cancellation: { cancelled_by: party } };
    expect(updateIn('RIDE_ASSIGNED', DRIVER, order)).toMatchObject({
      status: 'cancelled',
      cancelledBy,
    });
  });

  it.each(['DRIVER_EN_ROUTE', 'DRIVER_EN_ROUTE_TO_PICKUP', 'DRIVER_AT_PICKUP'])(
    'is arriving, with its driver, in the older state %s',
    state => {
      const expectedUpdate = { status: 'arriving', driver: { name: 'Imran K' } };
      expect(updateIn(state, DRIVER)).toMatchObject(expectedUpdate);
    },
  );

  it.each([
    ['reason 011', DRIVER, { reason: { descriptor: { code: '011' } } }, 'no_driver'],
    ['no driver and no reason', {}, undefined, 'no_driver'],
    ['reason 012', DRIVER, { reason: { descriptor: { code: '012' } } }, 'cancelled'],
    ["the rider's request", {}, { cancelled_by: 'CONSUMER' }, 'cancelled'],
  ])('cancelled with %s', (_name, fulfillment, cancellation, status) => {
    expect(updateIn('RIDE_CANCELLED', fulfillment, { cancellation })?.status).toBe(status);
  });

  const eta = (group: string, minutes: string) =>
    tagGroup(group, { ETA_TO_NEAREST_DRIVER_MIN: minutes });
  it.each([
    ['a list', [eta('INFO', '6')], 6],
    ['an object', eta('GENERAL_INFO', '2.3'), 3],
    ['nested lists with nulls', [null, [{ list: [null] }, eta('INFO', '0')]], 0],
  ])('finds the ETA in tags that are %s', (_name, tags, minutes) => {
    expect(updateIn(undefined, {}, { items: [{ tags }] })?.etaMin).toBe(minutes);
  });

  it.each(['PT58.120733S', 'P200S', 7])('is read whatever its quote lasts: %s', ttl => {
    expect(
      parseAnswer(orderCallback(undefined, {}, { quote: { ...quoteOf('200'), ttl } })).order?.total,
    ).toBe(200);
  });

  it('takes a route only if it joins the stops', () => {
    const routeIn = (tags: Record<string, string>) =>
      updateIn('RIDE_CONFIRMED', { tags: tagGroup('ROUTE_INFO', tags) })?.route;
    const dummy = encode([
      [51.5, -0.12],
      [51.6, -0.2],
    ]);
    const waypoints = JSON.stringify(decode(ROUTE).map(point => ({ gps: point.join(', ') })));
    expect(routeIn({ ENCODED_POLYLINE: ROUTE })).toBe(ROUTE);
    expect(routeIn({ ENCODED_POLYLINE: dummy, WAYPOINTS: waypoints })).toBe(ROUTE);
    expect(routeIn({ ENCODED_POLYLINE: dummy, WAYPOINTS: '"12.97,77.64"' })).toBeUndefined();
  });

  it("is dated by its message, not by the order's own time", () => {
    const callback = orderCallback('RIDE_STARTED', DRIVER, { updated_at: '2027-01-01T00:00:00Z' });
    const { update } = parseAnswer({
      ...callback,
      context: { timestamp: '2027-01-05T15:30:00.123456+05:30' },
    });
    expect(update?.reportedAt).toBe('2027-01-05T10:00:00.123Z');
  });
});

it('reads error 90203 with no message as no driver, and other errors as no news', () => {
  expect(parseAnswer({ error: { code: 90203 } })).toEqual({
    errorCode: '90203',
    update: { status: 'no_driver' },
  });
  expect(parseAnswer({ error: { code: '40003' }, message: { order: {} } }).update).toBeUndefined();
});

it('reads error 90203 as no driver when the echoed order is still searching', () => {
  const callback = { ...orderCallback('RIDE_ASSIGNED'), error: { code: 90203 } };
  expect(parseAnswer(callback).update?.status).toBe('no_driver');
});

it.each([
  [{ error: { code: 'BOOKING_NOT_FOUND' } }],
  [{ message: { ack: { status: 'NACK' }, error: { code: '404' } } }],
])('reads %j as the error for an unknown order', callback => {
  expect(parseAnswer(callback).errorCode).toBe('30018');
});

it.each([
  [
    { location: { gps: '12.95,77.63' } },
    { tracking: 'position', position: { lat: 12.95, lng: 77.63 } },
  ],
  [
    { url: 'https://seller.example/t' },
    { tracking: 'page', trackingUrl: 'https://seller.example/t' },
  ],
  [{ url: 'http://seller.example/t' }, { tracking: 'none' }],
  [{ location: { gps: '0,0' } }, { tracking: 'none' }],
])('reads the tracking %j as %j', (tracking, expectedUpdate) => {
  expect(parseAnswer({ message: { tracking } }).update).toEqual(expectedUpdate);
});

it('never throws, whichever field holds whatever', () => {
  const tags = [tagGroup('ROUTE_INFO', { ENCODED_POLYLINE: ROUTE, WAYPOINTS: '[]' })];
  const samples = fc.constantFrom(
    catalogCallback(providerOf([{}])),
    orderCallback('RIDE_STARTED', { ...DRIVER, tags }),
  );
  const junk = fc.oneof(fc.jsonValue(), fc.string(), fc.constant(undefined));
  fc.assert(
    fc.property(samples, fc.nat(55), junk, (sample, target, value) => {
      let field = 0;
      const bent = JSON.stringify([sample], (_key, own) => (field++ === target + 1 ? value : own));
      expect(parseAnswer(JSON.parse(bent)[0])).toBeTypeOf('object');
    }),
    { numRuns: 500 },
  );
});
