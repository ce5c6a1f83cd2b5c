import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createFeeTerm, tagGroup, TRIP, type Listing } from '../../ondc/fixtures';
import { getQuotedOffers } from './getQuotedOffers';

const quoteListing = (listing: Listing, providerFields?: object) =>
  getQuotedOffers(TRIP, [listing], providerFields)[0];

const createRateCard = (values: Record<string, string>) => ({
  tags: [tagGroup('FARE_POLICY', values)],
});

const PLAIN_OFFER = {
  vehicleClass: 'City Cab',
  vehicleKind: 'sedan',
  fareMin: 200,
  fareMax: 200,
  surge: false,
};

describe('an offer', () => {
  it('has no fact that the seller does not state, and one price is not a fixed fare', () => {
    expect(quoteListing({})).toEqual(PLAIN_OFFER);
  });

  it("has the vehicle's capacity as its seats", () => {
    expect(quoteListing({ vehicle: { category: 'CAB', capacity: 6 } }).seats).toBe(6);
  });

  it.each([
    { ROUTE_DISTANCE: '8.40', ROUTE_TIME: '26.0' },
    { DISTANCE_INFO_IN_M: '8420', DURATION_INFO_IN_S: '1550' },
  ])('has the distance and duration in %j', values => {
    const fulfillment = { tags: [tagGroup('ROUTE_INFO', values)] };
    expect(quoteListing({ fulfillment })).toMatchObject({ distanceKm: 8.4, durationMin: 26 });
  });

  it.each([
    [{ WAITING_CHARGE_PER_MIN: '1.25' }, { waiting: { ratePerMin: 1.25 } }],
    [{ FREE_WAITING_TIME_IN_MINUTES: '4' }, { waiting: { freeMin: 4 } }],
    [{ FREE_WAIT_TIME_PERIOD: 'PT1H5M' }, { waiting: { freeMin: 65 } }],
    [{ FREE_WAIT_TIME_PERIOD: 'PT330S' }, { waiting: { freeMin: 5 } }],
    [{ TOLL_CHARGES: '110.0' }, { tolls: 'included' }],
    [{ TOLL_CHARGES: '0' }, undefined],
    [{ PER_KM_CHARGE: '15', MIN_FARE_DISTANCE_KM: '2' }, undefined],
    [{ WAITING_CHARGE_PER_MIN: '-2', FREE_WAIT_TIME_PERIOD: 'PT5M' }, { waiting: { freeMin: 5 } }],
  ])('with the rate card %j has the details %j', (values, details) => {
    expect(quoteListing({ item: createRateCard(values) }).details).toEqual(details);
  });

  it('keeps its fare and its valid detail, whatever the other details hold', () => {
    fc.assert(
      fc.property(fc.jsonValue(), value => {
        const rateCard = {
          WAITING_CHARGE_PER_MIN: '2',
          FREE_WAIT_TIME_PERIOD: value,
          TOTAL_HOURS: value,
        };
        const offer = quoteListing({
          vehicle: { category: 'CAB', capacity: value },
          item: { ...createRateCard(rateCard), add_ons: value, cancellation_terms: value },
          fulfillment: { tags: value },
        });
        expect(offer).toMatchObject({ fareMin: 200, details: { waiting: { ratePerMin: 2 } } });
      }),
    );
  });
});

describe("an offer's cancellation fee", () => {
  const FIXED_TERM = createFeeTerm('RIDE_ARRIVED_PICKUP', { amount: { value: '40' } });
  const PERCENTAGE_TERM = createFeeTerm('RIDE_ASSIGNED', { percentage: '25' });
  const getFee = (itemTerms: object[], providerTerms: object[] = []) =>
    quoteListing({ item: { cancellation_terms: itemTerms } }, { cancellation_terms: providerTerms })
      .details?.cancellation?.fee;

  it('is the highest of the amounts and percentages', () => {
    expect(getFee([FIXED_TERM, PERCENTAGE_TERM])).toBe(50);
  });

  it('ignores the fee of a started ride', () => {
    expect(getFee([FIXED_TERM, createFeeTerm('RIDE_STARTED', { percentage: '100' })])).toBe(40);
  });

  it("follows the item's terms over the provider's", () => {
    expect(getFee([FIXED_TERM], [PERCENTAGE_TERM])).toBe(40);
  });

  it("follows the provider's terms if the item has none", () => {
    expect(getFee([], [PERCENTAGE_TERM, { external_ref: { url: 'https://seller.example' } }])).toBe(
      50,
    );
  });

  it('is not stated if one fee is unreadable', () => {
    expect(
      getFee([FIXED_TERM, createFeeTerm('RIDE_ASSIGNED', { percentage: 'half' })]),
    ).toBeUndefined();
  });
});
