import { Agent } from 'undici';
import {
  PartnerRefusal,
  TokenRefusal,
  type PartnerAdapter,
  type PartnerCall,
} from '../../functions/src/partners/adapter';
import { COMPLAINT_WEBHOOK, STATUS, type Action, type BodyOf } from '../partners/protocol';
import { createComplaintWebhook, type FetchReply } from './complaintWebhook';
import { postJson } from './postJson';

const createPartnerError = (status: number): Error => {
  if (status === STATUS.tokenRefused) return new TokenRefusal('The partner refused the token');
  if (status === STATUS.refused) return new PartnerRefusal('The partner said no');
  return new Error(`The partner answered ${status}`);
};

/** Reaches the invented partners of dev/partners at `origin`. */
export const standInAdapter = (origin: string): PartnerAdapter => {
  // Separate connections for each partner, as real partners have separate origins.
  const agentsByPartnerId: Record<string, Agent> = {};

  const ask = async <Name extends Action, Answer>(
    {
      partner,
      riderId,
      signal,
    }: Pick<PartnerCall, 'riderId' | 'signal'> & { partner: { id: string } },
    action: Name,
    fields: Omit<BodyOf<Name>, 'riderId'>,
  ): Promise<Answer> => {
    const agent = (agentsByPartnerId[partner.id] ??= new Agent());
    const path = `/partners/${partner.id}/${action}`;
    const body = { ...fields, riderId };
    const { status, text } = await postJson(agent, { origin, path, body, signal });
    if (status !== 200) throw createPartnerError(status);
    return JSON.parse(text) as Answer;
  };

  const fetchReply: FetchReply = ({ partnerId, riderId, complaintId }, signal) =>
    ask({ partner: { id: partnerId }, riderId, signal }, 'complaintReply', { complaintId });

  return {
    quote: async (call, { trip, rideTypes }) =>
      ask(call, 'quote', { trip, rideTypes, token: await call.token() }),
    book: async (call, { offer, paymentMethod, rider, note }) => {
      const order = { rideId: call.rideId, trip: call.trip, offer, paymentMethod, rider, note };
      const token = await call.token();
      return { outcome: 'booked', update: await ask(call, 'book', { ...order, token }) };
    },
    follow: call => ask(call, 'follow', { rideId: call.rideId }),
    cancellationFee: call => ask(call, 'fee', { rideId: call.rideId }),
    cancel: (call, { maxFee }) => ask(call, 'cancel', { rideId: call.rideId, maxFee }),
    acceptsNote: true,
    rate: (call, rating) => ask(call, 'rate', { rideId: call.rideId, rating }),
    nearby: (call, point) => ask(call, 'nearby', { point }),
    complaints: {
      send: (call, action) => {
        const { id: complaintId, rideId, category, description } = call.complaint;
        return ask(call, 'complaint', { complaintId, rideId, category, description, action });
      },
      fetchReply: ({ partner, riderId, complaint, signal }) =>
        fetchReply({ partnerId: partner.id, riderId, complaintId: complaint.id }, signal),
    },
    endpoints: host => ({ [COMPLAINT_WEBHOOK]: createComplaintWebhook(host, fetchReply) }),
    link: {
      consentUrl: ({ id }, link) => `${origin}/consent/${id}?${new URLSearchParams(link)}`,
      exchangeCode: (call, code) => ask(call, 'token', { code }),
      revokeToken: (call, token) => ask(call, 'revoke', { token }),
    },
  };
};
