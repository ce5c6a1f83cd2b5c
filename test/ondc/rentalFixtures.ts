import type { RentalPackage } from '@kitna/core';
import { tagGroup, type Listing } from './fixtures';

interface AddOnFields {
  id: string;
  unit: string;
  size: unknown;
  price: unknown;
  minCount?: unknown;
  maxCount?: unknown;
}

export const HOUR_ADD_ON = { id: 'hour', unit: 'HOURS', size: 1, price: 90, maxCount: 4 };
export const DISTANCE_ADD_ON = { id: 'km', unit: 'KILOMETERS', size: 10, price: 125, maxCount: 4 };

const createAddOn = ({ id, unit, size, price, minCount = 1, maxCount }: AddOnFields): object => ({
  id,
  price: { value: String(price) },
  quantity: {
    minimum: { count: minCount },
    maximum: maxCount === undefined ? undefined : { count: maxCount },
    unitized: { measure: { unit, value: String(size) } },
  },
});

/** A rental whose base package costs ₹500–560. */
export const createRentalListing = (
  addOns: AddOnFields[] = [HOUR_ADD_ON, DISTANCE_ADD_ON],
  { hours, km }: RentalPackage = { hours: 2, km: 20 },
  rateCard: Record<string, string> = {},
): Listing => ({
  categoryId: 'ON_DEMAND_RENTAL',
  price: { minimum_value: '500', maximum_value: '560' },
  item: {
    add_ons: addOns.map(createAddOn),
    tags: [
      tagGroup('INFO', { TOTAL_HOURS: String(hours), TOTAL_DISTANCE: String(km) }),
      tagGroup('FARE_POLICY', rateCard),
    ],
  },
});
