import {
  complaintFormSchema,
  RIDE_TYPES,
  noteSchema,
  offerSchema,
  pointSchema,
  tripSchema,
} from '@kitna/core';
import * as z from 'zod';

const fromRider = z.object({ riderId: z.string(), token: z.string().optional() });
const aboutRide = fromRider.extend({ rideId: z.string() });

/** The body of `POST /partners/{partnerId}/{action}`. */
export const actionSchemas = {
  quote: fromRider.extend({ trip: tripSchema, rideTypes: z.array(z.enum(RIDE_TYPES)).optional() }),
  nearby: fromRider.extend({ point: pointSchema }),
  token: fromRider.extend({ code: z.string() }),
  revoke: fromRider.extend({ token: z.string() }),
  book: aboutRide.extend({
    trip: tripSchema,
    offer: offerSchema,
    paymentMethod: z.string(),
    rider: z.object({ name: z.string(), phone: z.string() }),
    note: noteSchema.optional(),
  }),
  follow: aboutRide,
  fee: aboutRide,
  cancel: aboutRide.extend({ maxFee: z.number().min(0) }),
  rate: aboutRide.extend({ rating: z.number() }),
  complaint: aboutRide.extend({
    ...complaintFormSchema.shape,
    complaintId: z.string(),
    action: z.enum(['open', 'escalate', 'close']),
  }),
  complaintReply: fromRider.extend({ complaintId: z.string() }),
};

export type Action = keyof typeof actionSchemas;
export type BodyOf<Name extends Action> = z.infer<(typeof actionSchemas)[Name]>;

export const STATUS = { tokenRefused: 401, refused: 403, broken: 500 } as const;

/** The function that a partner notifies when it has replied to a complaint. */
export const COMPLAINT_WEBHOOK = 'standInComplaintWebhook';
