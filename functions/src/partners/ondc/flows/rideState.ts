import * as z from 'zod';
import {
  orderIdsSchema,
  selectedAddOnSchema,
  statedFareSchema,
  transactionSchema,
  vehicleSchema,
} from '../protocol';

/** The adapter's stored state for one ride. It starts as the booked offer's `ref`. */
export const rideStateSchema = z.object({
  transaction: transactionSchema,
  /** From the seller's latest answer. */
  ids: orderIdsSchema,
  vehicle: vehicleSchema,
  addOns: z.array(selectedAddOnSchema).optional(),
  /** The fare in `on_search`. Absent for a ride that release 1.1.0 booked. */
  quotedFare: statedFareSchema.optional(),
  /** If true, the seller may be alerting drivers. */
  selectSent: z.boolean().optional(),
  /** If true, the seller may hold an order, whatever it has answered. */
  confirmSent: z.boolean().optional(),
  /** Set when `on_confirm` arrives. */
  orderId: z.string().optional(),
  /** The fee in the last answered `SOFT_CANCEL`. */
  softCancelFee: z.number().optional(),
});
export type RideState = z.infer<typeof rideStateSchema>;
