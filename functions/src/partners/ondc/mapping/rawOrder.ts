import * as z from 'zod';
import {
  code,
  decimal,
  described,
  fare,
  gps,
  id,
  listOf,
  maybe,
  rupees,
  tagGroups,
  tags,
  text,
} from './fields';

/** Not rounded, so that a sum or a percentage is rounded only once. */
const amount = z.object({ value: decimal }).transform(({ value }) => value);

/** Older sellers put a state's code beside its descriptor. */
const stateCode = z.union([described, z.object({ code }).transform(state => state.code)]);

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

const cancellationTermList = listOf(
  z.object({
    fulfillment_state: stateCode,
    cancellation_fee: maybe(z.object({ amount: maybe(amount), percentage: maybe(decimal) })),
  }),
);

/** Some sellers wrap the list in an object of the same name. */
const cancellationTerms = z
  .union([
    z
      .object({ cancellation_terms: z.array(z.unknown()) })
      .transform(wrapper => cancellationTermList.parse(wrapper.cancellation_terms)),
    cancellationTermList,
  ])
  .prefault([]);

/** The fields of `message.order` that Kitna reads. */
export const rawOrderSchema = z.object({
  id: maybe(id),
  status: maybe(code),
  provider: maybe(z.object({ id })),
  items: listOf(z.object({ id: maybe(id), price: maybe(fare), tags })),
  fulfillments: listOf(fulfillmentSchema),
  payments: listOf(z.object({ id })),
  quote: maybe(quoteSchema),
  cancellation: maybe(z.object({ cancelled_by: maybe(code), reason: maybe(described) })),
  cancellation_terms: cancellationTerms,
  tags: tagGroups,
});
export type RawOrder = z.infer<typeof rawOrderSchema>;
