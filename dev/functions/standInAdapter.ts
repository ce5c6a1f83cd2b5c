import { request } from 'undici';
import {
  PartnerRefusal,
  TokenRefusal,
  type PartnerAdapter,
  type PartnerCall,
} from '../../functions/src/partners/adapter';
import { STATUS, type Action, type BodyOf } from '../partners/protocol';

const createPartnerError = (status: number): Error => {
  if (status === STATUS.tokenRefused) return new TokenRefusal('The partner refused the token');
  if (status === STATUS.refused) return new PartnerRefusal('The partner said no');
  return new Error(`The partner answered ${status}`);
};

const tokenFor = async (call: PartnerCall): Promise<string | undefined> =>
  call.partner.needsLink ? call.token() : undefined;

/** Reaches the invented partners of dev/partners at `origin`. */
export const standInAdapter = (origin: string): PartnerAdapter => {
  const ask = async <Name extends Action, Answer>(
    { partner, riderId, signal }: PartnerCall,
    action: Name,
    fields: Omit<BodyOf<Name>, 'riderId'>,
  ): Promise<Answer> => {
    const { statusCode, body } = await request(`${origin}/partners/${partner.id}/${action}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...fields, riderId }),
      signal,
    });
    if (statusCode === 200) return (await body.json()) as Answer;
    await body.dump();
    throw createPartnerError(statusCode);
  };

  return {
    quote: async (call, { trip }) => ask(call, 'quote', { trip, token: await tokenFor(call) }),
    book: async (call, { offer, paymentMethod, rider }) => {
      const order = { rideId: call.rideId, trip: call.trip, offer, paymentMethod, rider };
      const token = await tokenFor(call);
      return { outcome: 'booked', update: await ask(call, 'book', { ...order, token }) };
    },
    follow: call => ask(call, 'follow', { rideId: call.rideId }),
    cancellationFee: call => ask(call, 'fee', { rideId: call.rideId }),
    cancel: call => ask(call, 'cancel', { rideId: call.rideId }),
    rate: (call, rating) => ask(call, 'rate', { rideId: call.rideId, rating }),
    nearby: (call, point) => ask(call, 'nearby', { point }),
    link: {
      consentUrl: ({ id }, link) => `${origin}/consent/${id}?${new URLSearchParams(link)}`,
      exchangeCode: (call, code) => ask(call, 'token', { code }),
    },
  };
};
