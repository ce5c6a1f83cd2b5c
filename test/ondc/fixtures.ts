// Invented messages in the protocol's shapes, which tests bend one field at a time.
import type { Trip } from '@kitna/core';
import { standInOndcConfig } from '../../dev/ondc/config';
import type { OrderDraft } from '../../functions/src/partners/ondc/mapping/requests';

export const CONFIG = standInOndcConfig({
  KITNA_FUNCTIONS_URL: 'https://kitna.example',
  KITNA_PARTNERS_URL: 'https://network.example',
});

export const TRIP = {
  pickup: { lat: 12.9719, lng: 77.6412, address: 'Indiranagar, Bengaluru' },
  drop: { lat: 12.93521234, lng: 77.6245, address: 'Koramangala, Bengaluru' },
  rideType: 'cab',
} satisfies Trip;

export const SCHEDULED_AT = '2027-03-01T23:30:00.000Z';

export const RENTAL = {
  pickup: TRIP.pickup,
  rideType: 'rental',
  rentalPackage: { hours: 4, km: 40 },
} satisfies Trip;

export const DRAFT: OrderDraft = {
  ids: { providerId: 'fleet', itemId: 'sedan', fulfillmentId: 'as-searched' },
  vehicle: { category: 'CAB', variant: 'SEDAN' },
  trip: TRIP,
  rider: { name: 'Asha Rao', phone: '9876543210' },
};

export const DRIVER = {
  agent: { person: { name: 'Imran K' }, contact: { phone: '08040001234' } },
  vehicle: { make: 'Tata', model: 'Tigor', registration: 'KA05MN4821' },
};

export const tagGroup = (code: string, values: Record<string, string>): object => ({
  descriptor: { code },
  list: Object.entries(values).map(([name, value]) => ({ value, descriptor: { code: name } })),
});

export const quoteOf = (total: string, lines: Record<string, string> = {}): object => ({
  price: { value: total },
  breakup: Object.entries(lines).map(([title, value]) => ({ title, price: { value } })),
});

export const createFeeTerm = (state: string, fee: object): object => ({
  fulfillment_state: { descriptor: { code: state } },
  cancellation_fee: fee,
});

export const stopsWith = (token?: unknown): object[] => [
  { type: 'END', location: { gps: '12.935212, 77.624500' } },
  { type: 'START', location: { gps: '12.971900,77.641200' }, authorization: { token } },
];

/** A callback that holds an order whose fulfillment is in `state`. */
export const orderCallback = (
  state?: string,
  fulfillment: object = {},
  order: object = {},
): object => ({
  message: {
    order: {
      id: state && 'order-1',
      fulfillments: [
        {
          id: 'as-searched',
          state: { descriptor: { code: state } },
          stops: stopsWith(),
          ...fulfillment,
        },
      ],
      quote: quoteOf('200'),
      ...order,
    },
  },
});

export interface Listing {
  name?: string;
  price?: unknown;
  type?: string;
  vehicle?: object;
  categoryId?: string;
  /** Further fields of the item and of its fulfillment. */
  item?: object;
  fulfillment?: object;
}

export const providerOf = (listings: Listing[], id = 'fleet'): object => ({
  id,
  items: listings.map(
    ({ name = 'City Cab', price = { value: '200' }, categoryId, item }, index) => ({
      id: `item-${index}`,
      descriptor: { name },
      price,
      category_ids: categoryId && [categoryId],
      fulfillment_ids: [`way-${index}`],
      ...item,
    }),
  ),
  fulfillments: listings.map(({ type, vehicle = DRAFT.vehicle, fulfillment }, index) => ({
    id: `way-${index}`,
    type,
    vehicle,
    ...fulfillment,
  })),
});

export const catalogCallback = (...providers: unknown[]): object => ({
  message: { catalog: { providers } },
});
