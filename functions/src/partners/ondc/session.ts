import type { RideStatus } from '@kitna/core';
import type { RideCall } from '../adapter';
import { postAndListen } from './inbox';
import { envelopeFor, type Envelope, type Request } from './messages';
import type { Network } from './network';
import { createSellerError, type OrderIds, type Transaction, type Vehicle } from './protocol';
import type { Answer } from './readers/callback';
import { claimRide } from './store';
import { send } from './transport';

/** The adapter's state for one ride. It starts as the booked offer's `ref`. */
export interface RideNotes {
  transaction: Transaction;
  ids: OrderIds;
  vehicle: Vehicle;
  /** From here on the seller may hold an order, whatever it has answered. */
  confirmSent?: boolean;
  /** Set once the seller is known to hold the order. */
  orderId?: string;
}

/** Kitna's dealings with one seller about one ride. */
export interface Session {
  rideStatus: RideStatus;
  notes: Readonly<RideNotes>;
  note: (fields: Partial<RideNotes>) => Promise<void>;
  /** Lets this seller, and no other, push news of the ride. */
  acceptPushes: () => Promise<void>;
  /** Waits for the callback. Throws if it brings an error instead of an answer. */
  ask: (request: Request, signal?: AbortSignal) => Promise<Answer>;
  /** Waits only for the ACK. */
  tell: (request: Request) => Promise<void>;
}

export const createSession = ({ config, registry }: Network, call: RideCall): Session => {
  const { riderId, rideId, partner } = call;
  const sellerId = partner.externalId;
  if (!sellerId) throw new Error(`The partner ${partner.id} has no externalId`);
  const notes = { ...call.state } as unknown as RideNotes;

  const addressed = async (request: Request): Promise<{ url: string; envelope: Envelope }> => {
    const url = await registry.urlOf(sellerId);
    return {
      url: `${url.replace(/\/$/, '')}/${request.action}`,
      envelope: envelopeFor(config, notes.transaction, request, { id: sellerId, url }),
    };
  };

  const ask: Session['ask'] = async (request, signal = call.signal) => {
    const done = new AbortController();
    try {
      const until = AbortSignal.any([signal, done.signal]);
      const inbox = await postAndListen(config, { riderId, until, ...(await addressed(request)) });
      const [answer] = await inbox(() => true, signal);
      if (answer.errorCode && !answer.update) throw createSellerError(answer.errorCode);
      return answer;
    } finally {
      done.abort();
    }
  };

  return {
    rideStatus: call.rideStatus,
    notes,
    ask,
    note: async fields => {
      await call.saveState(fields);
      Object.assign(notes, fields);
    },
    acceptPushes: () =>
      claimRide(notes.transaction.transactionId, {
        userId: riderId,
        rideId,
        partnerId: partner.id,
        sellerId,
      }),
    tell: async request => {
      const { url, envelope } = await addressed(request);
      await send(config, url, envelope, call.signal);
    },
  };
};
