import { isoTimeSchema, withoutUndefined, type RideUpdate } from '@kitna/core';
import * as z from 'zod';
import { ERROR_CODES } from '../protocol';
import { catalogSchema, type CatalogOffer } from './catalog';
import { callbackActionSchema } from './envelope';
import { errorCode, maybe } from './fields';
import { getDraftUpdate, getRideUpdate, getSellerOrder, type SellerOrder } from './order';
import { rawOrderSchema } from './rawOrder';
import { trackingSchema } from './tracking';

/** All that Kitna keeps of a callback. The rider's name, number and addresses are not in it. */
export interface Answer {
  offers?: CatalogOffer[];
  order?: SellerOrder;
  update?: RideUpdate;
  errorCode?: string;
}

const DRAFT_ACTIONS = ['on_select', 'on_init'];

const callbackSchema = z
  .object({
    context: maybe(
      z.object({ action: maybe(callbackActionSchema), timestamp: maybe(isoTimeSchema) }),
    ),
    message: maybe(
      z.object({
        catalog: maybe(catalogSchema),
        order: maybe(rawOrderSchema),
        tracking: maybe(trackingSchema),
        /** Some sellers nest the error here. */
        error: maybe(errorCode),
      }),
    ),
    error: maybe(errorCode),
  })
  .catch({});
type Callback = z.infer<typeof callbackSchema>;

const getErrorCode = ({ error, message }: Callback): string | undefined => error ?? message?.error;

const getOrderUpdate = ({ context, message }: Callback): RideUpdate | undefined => {
  if (!message?.order) return undefined;
  const isDraft = DRAFT_ACTIONS.includes(context?.action ?? '');
  return isDraft ? getDraftUpdate(message.order) : getRideUpdate(message.order);
};

const getUpdate = (callback: Callback): RideUpdate | undefined => {
  if (callback.message?.tracking) return callback.message.tracking;
  const update = getOrderUpdate(callback);
  const code = getErrorCode(callback);
  // Beside an error, an order that has not progressed is only an echo of the request.
  const hasProgressed = update?.status !== undefined && update.status !== 'searching';
  if (!code || hasProgressed) return update;
  return code === ERROR_CODES.noDriver ? { status: 'no_driver' } : undefined;
};

/** Reads a ride callback of versions 2.0.0 to 2.1.0. It never throws. */
export const parseAnswer = (payload: unknown): Answer => {
  const callback = callbackSchema.parse(payload);
  const order = callback.message?.order;
  const update = getUpdate(callback);
  return withoutUndefined({
    offers: callback.message?.catalog,
    order: order && getSellerOrder(order),
    // Not the order's `updated_at`, which some sellers never change.
    update: update && { ...update, reportedAt: callback.context?.timestamp },
    errorCode: getErrorCode(callback),
  });
};
