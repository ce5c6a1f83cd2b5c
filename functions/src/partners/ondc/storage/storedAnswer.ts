import { RIDE_TYPES, VEHICLE_KINDS } from '@kitna/core';
import * as z from 'zod';
import type { Answer } from '../mapping/callback';
import { offerTermsSchema } from '../mapping/catalog';
import { parseJson } from '../mapping/fields';
import {
  orderIdsSchema,
  selectedAddOnSchema,
  statedFareSchema,
  tagValuesSchema,
  vehicleSchema,
} from '../protocol';

// Kitna validates the other fields of an offer or an update when the adapter returns it.
export const answerSchema: z.ZodType<Answer> = z
  .object({
    offers: z.array(
      z.looseObject({
        ...statedFareSchema.shape,
        vehicleClass: z.string(),
        vehicleKind: z.enum(VEHICLE_KINDS),
        surge: z.boolean(),
        rideType: z.enum(RIDE_TYPES),
        ids: orderIdsSchema,
        vehicle: vehicleSchema,
        terms: offerTermsSchema,
      }),
    ),
    order: z.object({
      ids: orderIdsSchema.partial(),
      total: z.number().optional(),
      range: statedFareSchema.optional(),
      addOns: z.array(selectedAddOnSchema).optional(),
      cancelFee: z.number().optional(),
      isSoftCancel: z.boolean().optional(),
      sellerTerms: tagValuesSchema.optional(),
    }),
    update: z.looseObject({}),
    errorCode: z.string(),
  })
  .partial();

/** An answer is stored as one JSON string, which Firestore's client encodes faster than a map. */
export const jsonText = z.string().transform(parseJson);
