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

const described = z.object({ descriptor: z.object({ code: z.string() }) });

const locationSchema = z
  .object({ gps: z.string().regex(/^\d+\.\d{6}, \d+\.\d{6}$/), address: z.string() })
  .transform(({ gps, address }) => {
    const [lat = 0, lng = 0] = gps.split(',').map(Number);
    return { lat, lng, address };
  });

const stopsSchema = z
  .tuple([
    z.object({
      type: z.literal('START'),
      location: locationSchema,
      time: z.object({ timestamp: z.iso.datetime() }).optional(),
    }),
    z.object({ type: z.literal('END'), location: locationSchema }).optional(),
  ])
  .transform(([start, end]) => ({
    pickup: start.location,
    drop: end?.location,
    scheduledAt: start.time?.timestamp,
  }));
export type Stops = z.infer<typeof stopsSchema>;

const categorySchema = z.enum([
  'ON_DEMAND_TRIP',
  'SCHEDULED_TRIP',
  'ON_DEMAND_RENTAL',
  'SCHEDULED_RENTAL',
]);
export type Category = z.infer<typeof categorySchema>;

export const searchSchema = z
  .object({
    intent: z.object({
      category: z.object({ descriptor: z.object({ code: categorySchema }) }),
      fulfillment: z.object({ stops: stopsSchema }),
    }),
  })
  .transform(({ intent }) => ({
    category: intent.category.descriptor.code,
    stops: intent.fulfillment.stops,
  }))
  .refine(
    ({ category, stops }) => category.startsWith('SCHEDULED') === (stops.scheduledAt !== undefined),
    'START must have a time exactly if the category is scheduled',
  )
  .refine(
    ({ category, stops }) => category.endsWith('TRIP') === (stops.drop !== undefined),
    'END must be present exactly if the category is a trip',
  );

const identified = z.object({ id: z.string() });

/** By the add-on's id. */
export type AddOnCounts = Record<string, number>;

const addOnCountsSchema = z
  .array(
    identified.extend({ quantity: z.object({ selected: z.object({ count: z.int().min(1) }) }) }),
  )
  .default([])
  .transform((addOns): AddOnCounts =>
    Object.fromEntries(addOns.map(({ id, quantity }) => [id, quantity.selected.count])),
  );

export const selectionSchema = z.object({
  order: z.object({
    items: first(identified.extend({ add_ons: addOnCountsSchema })),
    fulfillments: first(identified.extend({ stops: stopsSchema })),
  }),
});

export const variantSchema = z
  .object({
    order: z.object({
      fulfillments: first(z.object({ vehicle: z.object({ variant: z.string() }) })),
    }),
  })
  .transform(({ order }) => order.fulfillments.vehicle.variant);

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
