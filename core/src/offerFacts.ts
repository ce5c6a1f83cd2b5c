import * as z from 'zod';
import { MAX_RUPEES } from './fare';
import { lineSchema } from './text';

const MAX_FARE_LINES = 20;
const MAX_SEATS = 100;
const MAX_DISTANCE_KM = 20_000;
const MAX_DURATION_MINUTES = 31 * 24 * 60;
const MAX_FREE_MINUTES = 24 * 60;

/** Makes `schema` optional and parses an invalid value as absent, so that its siblings survive. */
export const omitIfInvalid = <Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodCatch<z.ZodOptional<Schema>>> =>
  schema
    .optional()
    .catch(() => undefined)
    .optional();

/** A number that is rounded to `decimalCount` decimals and then checked against the range. */
const createRoundedSchema = (min: number, max: number, decimalCount = 0): z.ZodNumber =>
  z
    .number()
    .overwrite(value => Math.round(value * 10 ** decimalCount) / 10 ** decimalCount)
    .min(min)
    .max(max);

const hasDefinedField = (fields: object): boolean =>
  Object.values(fields).some(value => value !== undefined);

const signedRupeesSchema = createRoundedSchema(-MAX_RUPEES, MAX_RUPEES);
const rupeesSchema = createRoundedSchema(0, MAX_RUPEES);
/** Unlike fares, rates keep their paise: ₹1.50 a minute is not ₹2. */
const rateSchema = createRoundedSchema(0, MAX_RUPEES, 2);
const freeMinutesSchema = createRoundedSchema(1, MAX_FREE_MINUTES);

const fareLineSchema = z
  .object({
    /** As riders read it: "Base fare". */
    label: lineSchema(60),
    /** Whole rupees, negative for a discount. With `amountMax`, the low end of a range. */
    amount: signedRupeesSchema,
    amountMax: signedRupeesSchema.optional(),
  })
  .refine(({ amount, amountMax = amount }) => amount <= amountMax, 'amount is above amountMax');
export type FareLine = z.infer<typeof fareLineSchema>;

/** Keeps the valid lines, and fails if there are none or too many. */
export const fareBreakupSchema = z
  .array(omitIfInvalid(fareLineSchema))
  .max(MAX_FARE_LINES)
  .transform(lines => lines.filter(line => line !== undefined))
  .refine(lines => lines.length > 0, 'The breakup has no valid line');

const fareDetailsSchema = z
  .object({
    breakup: omitIfInvalid(fareBreakupSchema),
    tolls: omitIfInvalid(z.enum(['included', 'extra'])),
    /** Waiting costs `ratePerMin` after `freeMin` minutes. */
    waiting: omitIfInvalid(
      z
        .object({
          freeMin: omitIfInvalid(freeMinutesSchema),
          ratePerMin: omitIfInvalid(rateSchema),
        })
        .refine(hasDefinedField),
    ),
    /** Cancelling costs up to `fee` after `freeMin` minutes. */
    cancellation: omitIfInvalid(
      z
        .object({ freeMin: omitIfInvalid(freeMinutesSchema), fee: omitIfInvalid(rupeesSchema) })
        .refine(hasDefinedField),
    ),
    includedKm: omitIfInvalid(createRoundedSchema(1, MAX_DISTANCE_KM)),
    extraKmRate: omitIfInvalid(rateSchema),
    extraHourRate: omitIfInvalid(rateSchema),
    /** Rupees for each day of the trip. */
    driverAllowance: omitIfInvalid(rupeesSchema),
  })
  .refine(hasDefinedField);
export type FareDetails = z.infer<typeof fareDetailsSchema>;

/** What a fare buys. A field is absent unless the partner states a valid value for it. */
export const offerFactsSchema = z.object({
  /** For passengers, without the driver's. */
  seats: omitIfInvalid(z.int().min(1).max(MAX_SEATS)),
  distanceKm: omitIfInvalid(createRoundedSchema(0.1, MAX_DISTANCE_KM, 1)),
  durationMin: omitIfInvalid(createRoundedSchema(1, MAX_DURATION_MINUTES)),
  isFixedFare: omitIfInvalid(z.boolean()),
  details: omitIfInvalid(fareDetailsSchema),
});
export type OfferFacts = z.infer<typeof offerFactsSchema>;
