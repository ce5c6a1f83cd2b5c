import { MINUTE_MS, toIso } from '@kitna/core';
import { describe, expect, it } from 'vitest';
import { PartnerRefusal } from '../../../functions/src/partners/adapter';
import { bookOrder } from '../../../functions/src/partners/ondc/flows/booking';
import { parseAnswer } from '../../../functions/src/partners/ondc/mapping/callback';
import { createSearchRequest } from '../../../functions/src/partners/ondc/mapping/requests';
import {
  CONFIG,
  DRAFT,
  DRIVER,
  orderCallback,
  RENTAL,
  SCHEDULED_AT,
  tagGroup,
  TRIP,
} from '../../ondc/fixtures';
import { createRentalListing } from '../../ondc/rentalFixtures';
import { anOffer } from '../support/samples';
import { getQuotedOffers } from './getQuotedOffers';
import { getSentActions, stubSession } from './stubSession';

const SCHEDULED_TRIP = { ...TRIP, scheduledAt: SCHEDULED_AT };
const SCHEDULED_RENTAL = { ...RENTAL, scheduledAt: SCHEDULED_AT };
const TRIPS_BY_CATEGORY = {
  ON_DEMAND_TRIP: TRIP,
  SCHEDULED_TRIP,
  ON_DEMAND_RENTAL: RENTAL,
  SCHEDULED_RENTAL,
};
const SCHEDULED_START = { type: 'START', time: { timestamp: SCHEDULED_AT } };

describe('a search', () => {
  const createIntent = trip => createSearchRequest(CONFIG, trip).message.intent;

  it.each(Object.entries(TRIPS_BY_CATEGORY))('names the category %s', (code, trip) => {
    expect(createIntent(trip).category).toEqual({ descriptor: { code } });
  });

  it('has the time of a scheduled trip on its START stop', () => {
    expect(createIntent(SCHEDULED_TRIP).fulfillment.stops).toMatchObject([
      SCHEDULED_START,
      { type: 'END' },
    ]);
  });

  it('has no END stop for a rental with a drop', () => {
    expect(createIntent({ ...RENTAL, drop: TRIP.drop }).fulfillment.stops).toMatchObject([
      { type: 'START' },
    ]);
  });

  it.each(Object.entries(TRIPS_BY_CATEGORY))('for %s quotes only that category', (code, trip) => {
    const codes = Object.keys(TRIPS_BY_CATEGORY);
    const categories = codes.map(id => ({ id, descriptor: { code: id } }));
    const listings = codes.map((categoryId, index) => ({
      ...createRentalListing(),
      categoryId,
      name: `Class ${index}`,
    }));

    expect(getQuotedOffers(trip, listings, { categories })).toMatchObject([
      { vehicleClass: `Class ${codes.indexOf(code)}` },
    ]);
  });

  it.each([
    ['has no category', {}],
    ['is named as a rental', { categoryId: 'SCHEDULED_TRIP', name: 'Day Rental' }],
    ['is at a taxi rank', { categoryId: 'SCHEDULED_TRIP', type: 'RIDE_OTP' }],
  ])('for a scheduled trip leaves out an item that %s', (_name, listing) => {
    expect(getQuotedOffers(SCHEDULED_TRIP, [listing])).toEqual([]);
  });
});

describe('booking a scheduled rental', () => {
  const createAddOn = (count: number) => ({ id: 'hour', quantity: { selected: { count } } });
  const createDraftCallback = (addOns?: object[]) =>
    orderCallback(undefined, {}, { items: [{ id: 'sedan', add_ons: addOns }] });
  const startBooking = (...script: object[]) => {
    const session = stubSession({ addOns: [{ id: 'hour', count: 2 }] }, ...script);
    session.ride.trip = SCHEDULED_RENTAL;
    const order = {
      offer: anOffer(),
      paymentMethod: 'Cash',
      rider: DRAFT.rider,
      acceptsFare: () => true,
    };
    return { session, result: bookOrder(CONFIG, session, order) };
  };

  it('repeats the add-ons and the time in select, init and confirm', async () => {
    const { session, result } = startBooking(
      createDraftCallback([createAddOn(2)]),
      createDraftCallback(),
      orderCallback('RIDE_CONFIRMED'),
    );
    await result;

    const order = {
      items: [{ add_ons: [createAddOn(2)] }],
      fulfillments: [{ stops: [SCHEDULED_START] }],
    };
    expect(session.sent).toMatchObject(Array(3).fill({ message: { order } }));
  });

  it.each([
    ['drops an add-on', []],
    ["lowers an add-on's count", [createAddOn(1)]],
  ])('stops if on_select %s', async (_name, addOns) => {
    const { session, result } = startBooking(createDraftCallback(addOns));

    await expect(result).rejects.toThrow(PartnerRefusal);
    expect(getSentActions(session)).toEqual(['select']);
  });
});

it.each([
  [60, undefined],
  [10, 3],
])('with the pickup %i min away, reads an ETA of 3 min as %s', (minutesToPickup, etaMin) => {
  const stops = [
    { type: 'START', time: { timestamp: toIso(Date.now() + minutesToPickup * MINUTE_MS) } },
  ];
  const items = [{ tags: tagGroup('INFO', { ETA_TO_NEAREST_DRIVER_MIN: '3' }) }];
  const { update } = parseAnswer(orderCallback('RIDE_ASSIGNED', { ...DRIVER, stops }, { items }));
  expect(update.etaMin).toBe(etaMin);
});

describe("a rental's order", () => {
  it('has an OTP for each of START and END', () => {
    const stops = [
      { type: 'END', authorization: { token: '0977' } },
      { type: 'START', authorization: { token: '5120' } },
    ];
    const { update } = parseAnswer(orderCallback('RIDE_ASSIGNED', { ...DRIVER, stops }));
    expect(update).toMatchObject({ otp: '5120', endOtp: '0977' });
  });

  it('has a fare range that includes its add-ons', () => {
    const addOn = { id: 'hour', price: { value: '90' }, quantity: { selected: { count: 2 } } };
    const items = [{ price: { minimum_value: '500', maximum_value: '560' }, add_ons: [addOn] }];
    const { order } = parseAnswer(orderCallback('RIDE_CONFIRMED', {}, { items }));
    expect(order.range).toEqual({ fareMin: 680, fareMax: 740 });
  });
});
