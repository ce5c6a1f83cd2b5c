import * as z from 'zod';

// Strict, where the adapter's readers are lenient: a slip in what Kitna sends should show here.

const first = <Entry>(entry: z.ZodType<Entry>): z.ZodType<Entry> =>
  z.tuple([entry]).transform(([only]) => only);

const contextSchema = z.looseObject({
  domain: z.literal('ONDC:TRV10'),
  action: z.enum([
    'search',
    'select',
    'init',
    'confirm',
    'status',
    'track',
    'cancel',
    'rating',
    'issue',
    'issue_status',
  ]),
  version: z.string(),
  transaction_id: z.uuid(),
  message_id: z.uuid(),
  location: z.looseObject({ city: z.object({ code: z.string().regex(/^std:0\d+$/) }) }),
});
export type Context = z.infer<typeof contextSchema>;

export const envelopeSchema = z.object({ context: contextSchema, message: z.unknown() });

const stopSchema = z
  .object({
    location: z.object({ gps: z.string().regex(/^\d+\.\d{6}, \d+\.\d{6}$/), address: z.string() }),
  })
  .transform(({ location: { gps, address } }) => {
    const [lat = 0, lng = 0] = gps.split(',').map(Number);
    return { lat, lng, address };
  });

export const searchSchema = z.object({
  intent: z.object({ fulfillment: z.object({ stops: z.tuple([stopSchema, stopSchema]) }) }),
});

const identified = z.object({ id: z.string() });

export const selectionSchema = z.object({
  order: z.object({ items: first(identified), fulfillments: first(identified) }),
});

export const variantSchema = z
  .object({
    order: z.object({
      fulfillments: first(z.object({ vehicle: z.object({ variant: z.string() }) })),
    }),
  })
  .transform(({ order }) => order.fulfillments.vehicle.variant);

const described = z.object({ descriptor: z.object({ code: z.string() }) });

const tagGroupSchema = described.extend({ list: z.array(described.extend({ value: z.string() })) });

const customerSchema = z.object({
  person: z.object({ name: z.string() }),
  contact: z.object({ phone: z.string() }),
});

export const confirmSchema = z.object({
  order: z.object({
    fulfillments: first(z.object({ customer: customerSchema })),
    payments: first(identified),
    tags: z.array(tagGroupSchema).default([]),
  }),
});

export const aboutOrderSchema = z.object({ order_id: z.string(), ref_id: z.string() }).partial();

export const cancelSchema = z.object({
  cancellation_reason_id: z.string().regex(/^00[0-5]$/),
  descriptor: z.object({ code: z.enum(['SOFT_CANCEL', 'CONFIRM_CANCEL']) }).optional(),
});

export const ratingSchema = z.object({
  ratings: first(z.object({ value: z.string().transform(Number) })),
});
