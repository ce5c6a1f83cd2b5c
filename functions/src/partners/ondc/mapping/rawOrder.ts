import { isoTimeSchema } from '@kitna/core';
import * as z from 'zod';
import { cancellationTerms } from './cancellationTerms';
import {
  amount,
  code,
  decimal,
  described,
  fare,
  gps,
  id,
  listOf,
  maybe,
  rupees,
  stateCode,
  tagGroups,
  tags,
  text,
} from './fields';

const fulfillmentSchema = z.object({
  id: maybe(id),
  state: maybe(stateCode),
  agent: maybe(
    z.object({
      person: maybe(z.object({ name: text })),
      contact: maybe(z.object({ phone: text })),
      rating: maybe(decimal),
    }),
  ),
  vehicle: maybe(z.object({ make: maybe(text), model: maybe(text), registration: maybe(text) })),
  stops: listOf(
    z.object({
      type: code,
      location: maybe(z.object({ gps })),
      time: maybe(z.object({ timestamp: isoTimeSchema })),
      authorization: maybe(z.object({ token: text })),
    }),
  ),
  tags,
});
export type Fulfillment = z.infer<typeof fulfillmentSchema>;

const quoteSchema = z
  .object({
    price: maybe(z.object({ value: rupees })),
    /** Older sellers give the total here. */
    value: maybe(rupees),
    breakup: listOf(z.object({ title: code, price: maybe(amount) })),
  })
  .transform(({ price, value, breakup }) => ({ total: price?.value ?? value, breakup }));

const addOnSchema = z
  .object({
    id,
    price: maybe(amount),
    quantity: z.object({ selected: z.object({ count: decimal }) }),
  })
  .transform(({ quantity, ...addOn }) => ({ ...addOn, count: quantity.selected.count }));

const itemSchema = z.object({
  id: maybe(id),
  /** Excludes the add-ons. */
  price: maybe(fare),
  add_ons: maybe(z.array(addOnSchema)),
  tags,
});
export type OrderItem = z.infer<typeof itemSchema>;

/** The fields of `message.order` that Kitna reads. */
export const rawOrderSchema = z.object({
  id: maybe(id),
  status: maybe(code),
  provider: maybe(z.object({ id })),
  items: listOf(itemSchema),
  fulfillments: listOf(fulfillmentSchema),
  payments: listOf(z.object({ id: maybe(id), status: maybe(code) })),
  documents: listOf(
    z.object({ descriptor: z.object({ code }), url: z.url({ protocol: /^https$/ }) }),
  ),
  quote: maybe(quoteSchema),
  cancellation: maybe(z.object({ cancelled_by: maybe(code), reason: maybe(described) })),
  cancellation_terms: cancellationTerms,
  tags: tagGroups,
});
export type RawOrder = z.infer<typeof rawOrderSchema>;
