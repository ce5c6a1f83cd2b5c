import { DAY_MS, idSchema, toIso } from '@kitna/core';
import { json, raw, Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import * as z from 'zod';
import {
  isCurrent,
  isSignedBy,
  readSignature,
} from '../../functions/src/partners/ondc/network/signing';
import { bookingEvents } from '../partners/bookings';
import { complaintEvents } from '../partners/complaints';
import type { Action } from '../partners/protocol';
import { callBack, pushChange } from './callbacks';
import { BUYER_ID } from './config';
import { findDeal, isAlertingDriversFor, logFor, openDeal, type Deal } from './deals';
import { createNack, Failure } from './failures';
import { pushIssueStatus } from './issueReplies';
import { KEY_ID, publicKeyOf } from './keys';
import { replies } from './replies';
import { cancelSchema, envelopeSchema, searchSchema, type Context } from './requests';
import { countRequest, getRequestCounts } from './requestCounts';
import { restoreOrder } from './restoreOrder';
import { riderWhoSearched } from './riders';
import { plainSeller, sellers, sellerUrl, type Seller } from './sellers';

const ACK = { message: { ack: { status: 'ACK' } } };
const nack = (code: string): object => ({ message: { ack: { status: 'NACK' } }, error: { code } });

const buyerKey = publicKeyOf(BUYER_ID);

const requireBuyersSignature: RequestHandler = (request, response, next) => {
  const signature = readSignature(request.get('authorization') ?? '');
  const body: Buffer = request.body ?? Buffer.alloc(0);
  if (!signature || !isCurrent(signature, Date.now()) || !isSignedBy(buyerKey, signature, body)) {
    return void response.status(401).json(nack('30016'));
  }
  request.body = JSON.parse(body.toString());
  next();
};

const lookUp: RequestHandler = ({ body }, response) => {
  const listed = [...sellers.values()].filter(seller => seller.subscriberId === body.subscriber_id);
  const entries = listed.map(seller => ({
    subscriber_id: seller.subscriberId,
    subscriber_url: sellerUrl(seller),
    ukId: KEY_ID,
    signing_public_key: publicKeyOf(seller.subscriberId)
      .export({ format: 'der', type: 'spki' })
      .subarray(-32)
      .toString('base64'),
    status: 'SUBSCRIBED',
    valid_until: toIso(Date.now() + DAY_MS),
  }));
  response.json(entries);
};

const checkVersion = (seller: Seller, { version }: Context): void => {
  if (seller.habits.has('checksVersion') && version !== '2.0.0' && version !== '2.1.0') {
    throw createNack(seller, 'badRequest');
  }
};

/** The gateway has already said ACK, so a seller can fail a search only in its callback. */
const createSearchCallback = async (deal: Deal): Promise<object> => {
  try {
    checkVersion(deal.seller, deal.context);
    return { ...(await replies.search(deal, undefined)) };
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    if (error.how === 'rubbish') return { message: 'Down for maintenance' };
    return { error: { code: error.code ?? (error.how === 'refused' ? '90201' : '31001') } };
  }
};

const broadcastSearch: RequestHandler = async ({ body }, response) => {
  const { context, message } = envelopeSchema.parse(body);
  const search = searchSchema.parse(message);
  // Before 2.1.0, sellers read neither the category nor the time.
  const legacySearch = {
    category: 'ON_DEMAND_TRIP',
    stops: { ...search.stops, scheduledAt: undefined },
  } as const;
  const riderId = (await riderWhoSearched(context)) ?? 'unknown';
  response.json(ACK);
  for (const seller of sellers.values()) {
    const deal = openDeal({
      seller,
      context,
      riderId,
      ...(seller.version === '2.1.0' ? search : legacySearch),
    });
    callBack(deal, context, await createSearchCallback(deal), logFor(deal, 'quote'));
  }
};

/** What the call log and the scenarios call this request, if they know of it. */
const sharedActionOf = ({ action }: Context, message: unknown): Action | undefined => {
  if (action === 'cancel')
    return cancelSchema.parse(message).descriptor?.code === 'SOFT_CANCEL' ? 'fee' : 'cancel';
  const names: Partial<Record<string, Action>> = {
    confirm: 'book',
    status: 'follow',
    rating: 'rate',
  };
  return names[action];
};

const serveSeller: RequestHandler<{ partnerId: string; action: string }> = async (
  { params, body },
  response,
) => {
  const { context, message } = envelopeSchema.parse(body);
  const seller = sellers.get(params.partnerId);
  const deal = seller && params.action === context.action ? findDeal(seller, context) : undefined;
  if (!deal) throw new Failure('refused', '30018');
  checkVersion(deal.seller, context);
  countRequest(deal.riderId, context.action);

  const action = sharedActionOf(context, message);
  const call = action && logFor(deal, action);
  const reply = await replies[context.action](deal, message);
  response.json(ACK);
  if (reply) callBack(deal, context, reply, call);
};

const playFailure: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) response.status(400).json(nack('30000'));
  else if (!(error instanceof Failure)) next(error);
  else if (error.how === 'hangUp') response.destroy();
  else if (error.how === 'rubbish') response.send('Down for maintenance');
  else if (error.how === 'broken') response.sendStatus(500);
  else response.json(nack(error.code ?? '30000'));
};

const sellerOptionsSchema = z
  .strictObject({
    subscriberId: z.string(),
    version: z.string(),
    connectionCount: z.int().positive(),
    loggedMessage: z.unknown(),
  })
  .partial();
export type SellerOptions = z.infer<typeof sellerOptionsSchema>;

const registerSeller: RequestHandler<{ partnerId: string }> = ({ params, body = {} }, response) => {
  const partnerId = idSchema.parse(params.partnerId);
  sellers.set(partnerId, { ...plainSeller(partnerId), ...sellerOptionsSchema.parse(body) });
  response.json(ACK);
};

/** Changes the options of every seller, and keeps its habits. */
const updateSellers: RequestHandler = ({ body }, response) => {
  const options = sellerOptionsSchema.parse(body);
  for (const [partnerId, seller] of sellers) sellers.set(partnerId, { ...seller, ...options });
  response.json(ACK);
};

/** What the sellers have received and are doing for one rider. */
export interface SellerActivity {
  isAlertingDrivers: boolean;
  requestCounts: ReturnType<typeof getRequestCounts>;
}

bookingEvents.on('change', pushChange);
complaintEvents.on('reply', pushIssueStatus);

/** ONDC in small: a registry, a gateway and the sellers, all signing and checking for real. */
export const ondcNetwork = Router()
  .put('/registry/sellers/:partnerId', json({ type: '*/*', limit: '1mb' }), registerSeller)
  .put('/registry/sellers', json({ type: '*/*' }), updateSellers)
  .post('/orders', json(), ({ body }, response) => {
    restoreOrder(body);
    response.json(ACK);
  })
  .get('/activity/:uid', ({ params: { uid } }, response) => {
    response.json({
      isAlertingDrivers: isAlertingDriversFor(uid),
      requestCounts: getRequestCounts(uid),
    } satisfies SellerActivity);
  })
  .use(raw({ type: 'application/json' }), requireBuyersSignature)
  .post('/registry/lookup', lookUp)
  .post('/gateway/search', broadcastSearch)
  .post('/sellers/:partnerId/:action', serveSeller)
  .use(playFailure);
