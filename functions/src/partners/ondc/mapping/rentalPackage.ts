import type { RentalPackage } from '@kitna/core';
import * as z from 'zod';
import type { SelectedAddOn } from '../protocol';
import { amount, code, decimal, getTagNumber, id, listOf, type Tags } from './fields';

const MAX_ADD_ONS_PER_ITEM = 6;
/** Hours and km in steps of 0.5 add up exactly in floating point. */
const SIZE_STEP = 0.5;

const UNITS: Partial<Record<string, keyof RentalPackage>> = {
  HOUR: 'hours',
  HOURS: 'hours',
  KM: 'km',
  KILOMETER: 'km',
  KILOMETERS: 'km',
};

const addOnSchema = z.object({
  id: z.string(),
  unit: z.enum(['hours', 'km']),
  /** How many of `unit` one count adds, at `price` rupees. */
  size: z.number().positive().multipleOf(SIZE_STEP),
  price: z.number().nonnegative(),
  minCount: z.int().nonnegative().default(1),
  maxCount: z.int().nonnegative().optional(),
});
export type AddOn = z.infer<typeof addOnSchema>;

/** The package that an item's price covers, and the add-ons that extend it. */
export const rentalTermsSchema = z.object({
  hours: z.number(),
  km: z.number(),
  addOns: z.array(addOnSchema),
});
export type RentalTerms = z.infer<typeof rentalTermsSchema>;

const countLimit = z.object({ count: decimal }).nullish();

/** An item's `add_ons` in an `on_search`. */
export const catalogAddOns = listOf(
  z
    .object({
      id,
      price: amount,
      quantity: z.object({
        minimum: countLimit,
        maximum: countLimit,
        unitized: z.object({ measure: z.object({ unit: code, value: decimal }) }),
      }),
    })
    .transform(({ quantity: { minimum, maximum, unitized }, ...addOn }): unknown => ({
      ...addOn,
      unit: UNITS[unitized.measure.unit],
      size: unitized.measure.value,
      minCount: minimum?.count,
      maxCount: maximum?.count,
    }))
    .pipe(addOnSchema),
).transform(addOns => addOns.slice(0, MAX_ADD_ONS_PER_ITEM));

/** Returns undefined if the item does not state its package. */
export const getRentalTerms = (itemTags: Tags, addOns: AddOn[]): RentalTerms | undefined => {
  const hours = getTagNumber(itemTags, 'TOTAL_HOURS');
  const km = getTagNumber(itemTags, 'TOTAL_DISTANCE');
  return hours && km ? { hours, km, addOns } : undefined;
};

interface AddOnSelection {
  addOns: SelectedAddOn[];
  /** In rupees, not rounded. */
  price: number;
}

/** Returns the cheapest selection whose sizes sum to exactly `targetSize` (a bounded knapsack). */
const findCheapestSelection = (addOns: AddOn[], targetSize: number): AddOnSelection | undefined => {
  const cheapestBySize = new Map<number, AddOnSelection>([[0, { addOns: [], price: 0 }]]);
  for (const { minCount, maxCount = Infinity, ...addOn } of addOns) {
    // A copy, so that no selection is extended twice with the same add-on.
    for (const [selectedSize, selection] of [...cheapestBySize]) {
      const lastCount = Math.min(maxCount, (targetSize - selectedSize) / addOn.size);
      for (let count = Math.max(minCount, 1); count <= lastCount; count += 1) {
        const size = selectedSize + count * addOn.size;
        const price = selection.price + count * addOn.price;
        if (price >= (cheapestBySize.get(size)?.price ?? Infinity)) continue;
        cheapestBySize.set(size, { price, addOns: [...selection.addOns, { id: addOn.id, count }] });
      }
    }
  }
  return cheapestBySize.get(targetSize);
};

/** Returns the add-ons that extend `terms` to exactly `rentalPackage`, or undefined if none do. */
export const selectAddOns = (
  terms: RentalTerms,
  rentalPackage: RentalPackage,
): Record<keyof RentalPackage, AddOnSelection> | undefined => {
  const [hours, km] = addOnSchema.shape.unit.options.map(unit =>
    findCheapestSelection(
      terms.addOns.filter(addOn => addOn.unit === unit),
      rentalPackage[unit] - terms[unit],
    ),
  );
  return hours && km && { hours, km };
};
