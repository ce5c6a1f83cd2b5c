import { decode, encode } from '@googlemaps/polyline-codec';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAnswer } from '../../../functions/src/partners/ondc/mapping/callback';
import { usableOffers } from '../../../functions/src/quotes/usableOffers';
import {
  catalogCallback,
  DRIVER,
  orderCallback,
  providerOf,
  quoteOf,
  stopsWith,
  tagGroup,
  TRIP,
  type Listing,
} from '../../ondc/fixtures';

const offersIn = (...listings: Listing[]) =>
  parseAnswer(catalogCallback(providerOf(listings))).offers ?? [];
const updateIn = (...parts: Parameters<typeof orderCallback>) =>
  parseAnswer(orderCallback(...parts)).update;
const ROUTE = encode([TRIP.pickup, TRIP.drop]);

describe('a catalog', () => {
  it.each<[string, Listing]>([
    ['more expensive cabs', { price: { value: '300' } }],
    ['unpriced cabs', { price: {} }],
    ['cheaper cabs of one other class', { name: 'Budget', price: { value: '90' } }],
    ['cheaper autos', { price: { value: '50' }, vehicle: { category: 'AUTO_RICKSHAW' } }],
  ])('keeps a cab that is listed after 60 %s', (_name, listing) => {
    const offers = offersIn(...Array(60).fill(listing), { price: { value: '120' } });
    expect(offers).toContainEqual(expect.objectContaining({ rideType: 'cab', fareMin: 120 }));
  });

  it('keeps at most 50 classes of one ride type', () => {
    const listings = Array.from({ length: 60 }, (_, index) => ({ name: `Class ${index}` }));
    expect(offersIn(...listings)).toHaveLength(50);
  });

  it.each([
    [{ value: '150', minimum_value: '140.49', maximum_value: '170.50' }, 140, 171],
    [{ value: '88.5' }, 89, 89],
    [{ value: 90, maximum_value: '110', minimum_value: '' }, 90, 110],
  ])('prices %j from %i to %i', (price, fareMin, fareMax) => {
    expect(offersIn({ price })).toMatchObject([{ fareMin, fareMax }]);
  });

  it.each([
    ['CAB', 'HATCHBACK', 'cab', 'mini', { category: 'CAB', variant: 'HATCHBACK' }],
    ['CAB', 'suv', 'cab', 'suv', { category: 'CAB', variant: 'SUV' }],
    ['CABS', undefined, 'cab', 'mini', { category: 'CAB' }],
    ['AUTO-RICKSHAW', 'Three wheeler', 'auto', 'auto', { category: 'AUTO_RICKSHAW' }],
  ])('reads %s %s as a %s of kind %s', (category, variant, rideType, vehicleKind, vehicle) => {
    const [offer] = offersIn({ vehicle: { category, variant } });
    expect([offer?.rideType, offer?.vehicleKind, offer?.vehicle]).toEqual([
      rideType,
      vehicleKind,
      vehicle,
    ]);
  });

  it('leaves out bikes, unknown vehicles, taxi ranks and items with no fulfillment', () => {
    expect(
      offersIn(
        { vehicle: { category: 'TWO_WHEELER' } },
        { vehicle: { category: 'BOAT' } },
        { type: 'SELF_PICKUP' },
      ),
    ).toEqual([]);
    expect(
      parseAnswer(catalogCallback({ ...providerOf([{}]), fulfillments: undefined })).offers,
    ).toEqual([]);
  });

  it("keeps every provider's offers with their own ids, and guesses no ETA", () => {
    const { offers = [] } = parseAnswer(
      catalogCallback(providerOf([{}], 'east'), null, providerOf([{}], 'west')),
    );
    expect(offers.map(({ ids, etaMin }) => [ids.providerId, etaMin])).toEqual([
      ['east', undefined],
      ['west', undefined],
    ]);
  });

  it('ends up with the cheapest of a repeated class, beside a bad price', () => {
    const offers = offersIn(
      { price: { value: '260' } },
      { price: 'call us' },
      { price: { value: '210' } },
    );
    expect(usableOffers(offers)).toMatchObject([{ vehicleClass: 'City Cab', fareMin: 210 }]);
  });
});

describe('an order', () => {
  it.each([
    ['RIDE_CONFIRMED', 'searching'],
    ['RIDE_ASSIGNED', 'assigned'],
    ['RIDE_ENROUTE_PICKUP', 'arriving'],
    ['RIDE_ARRIVED_PICKUP', 'arriving'],
    ['RIDE_STARTED', 'on_trip'],
    ['RIDE_ENDED', 'completed'],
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
    expect(updateIn(undefined, DRIVER)).toEqual({});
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

  it.each([
    [quoteOf('200', { CANCELLATION_CHARGES: '24.60', REFUND: '-200' }), 25],
    [quoteOf('200', { BASE_FARE: '200' }), 0],
    [quoteOf('200', { CANCELLATION_CHARGES: 'N/A' }), undefined],
    [undefined, undefined],
  ])('takes the fee from its own line of %j', (quote, fee) => {
    expect(updateIn('RIDE_CANCELLED', DRIVER, { quote })?.cancelFee).toBe(fee);
  });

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

it('reads a position, and nothing from a tracking page', () => {
  const track = (tracking: object) => parseAnswer({ message: { tracking } }).update;
  expect(track({ location: { gps: '12.95,77.630001' } })).toEqual({
    position: { lat: 12.95, lng: 77.630001 },
  });
  expect(track({ url: 'https://seller.example/where' })).toBeUndefined();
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
