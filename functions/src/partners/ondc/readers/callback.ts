import { isoTimeSchema, withoutUndefined } from '@kitna/core';
import * as z from 'zod';
import type { RideUpdate } from '../../adapter';
import { ERROR_CODES } from '../protocol';
import { catalogSchema, type CatalogOffer } from './catalog';
import { gps, id, maybe, text } from './fields';
import { orderSchema, type SellerOrder } from './order';

/** All that Kitna keeps of a callback. The rider's name, number and addresses are not in it. */
export interface Answer {
  offers?: CatalogOffer[];
  order?: Omit<SellerOrder, 'update'>;
  update?: RideUpdate;
  errorCode?: string;
}

/** Who a callback says that it is from and for, and what it answers. */
export const addressSchema = z
  .object({
    context: z.object({
      domain: id,
      action: id,
      bap_id: id,
      bpp_id: id,
      transaction_id: z.guid(),
      message_id: id,
    }),
  })
  .transform(({ context }) => context);
export type Address = z.infer<typeof addressSchema>;

const contentSchema = maybe(
  z.object({
    context: maybe(z.object({ timestamp: isoTimeSchema })),
    message: maybe(
      z.object({
        catalog: maybe(catalogSchema),
        order: maybe(orderSchema),
        tracking: maybe(z.object({ location: z.object({ gps }) })),
      }),
    ),
    error: maybe(z.object({ code: text })),
  }),
);

const newsIn = ({ message, error }: z.infer<typeof contentSchema> = {}): RideUpdate | undefined => {
  const update = message?.order?.update;
  if (update?.status && update.status !== 'searching') return update;
  if (message?.tracking) return { position: message.tracking.location.gps };
  if (error) return error.code === ERROR_CODES.noDriver ? { status: 'no_driver' } : undefined;
  return update;
};

export const readAnswer = (callback: unknown): Answer => {
  const content = contentSchema.parse(callback);
  const order = content?.message?.order;
  const news = newsIn(content);
  return withoutUndefined({
    offers: content?.message?.catalog,
    order: order && { ...order, update: undefined },
    // Not the order's `updated_at`, which some sellers never move.
    update: news && { ...news, reportedAt: content?.context?.timestamp },
    errorCode: content?.error?.code,
  });
};
