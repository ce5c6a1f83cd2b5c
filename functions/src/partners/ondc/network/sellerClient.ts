import type { Partner } from '@kitna/core';
import pTimeout from 'p-timeout';
import type { Answer } from '../mapping/callback';
import { createEnvelope, type Envelope, type Request } from '../mapping/envelope';
import { createSellerError, type Transaction } from '../protocol';
import { openRequest, watchAnswer } from '../storage/requests';
import { postAndListen } from './inbox';
import type { Network } from './network';
import { postEnvelope } from './transport';

interface SellerCall {
  riderId: string;
  sellerId: string;
  transaction: Transaction;
  signal: AbortSignal;
}

/** Sends the requests of one transaction. After `timeoutMs` a method rejects with `TimeoutError`. */
export interface SellerClient {
  /** Resolves on the ACK. */
  send: (request: Request, timeoutMs?: number) => Promise<void>;
  /** Resolves on the callback, and rejects if that has an error in place of an answer. */
  fetchAnswer: (request: Request, timeoutMs?: number) => Promise<Answer>;
}

export const getSellerId = ({ id, externalId }: Partner): string => {
  if (!externalId) throw new Error(`The partner ${id} has no externalId`);
  return externalId;
};

export const createSellerClient = (
  { config, registry }: Network,
  { riderId, sellerId, transaction, signal }: SellerCall,
): SellerClient => {
  const addressRequest = async (request: Request): Promise<{ url: string; envelope: Envelope }> => {
    const url = await registry.getSellerUrl(sellerId);
    return {
      url: `${url.replace(/\/$/, '')}/${request.action}`,
      envelope: createEnvelope(config, transaction, request, { id: sellerId, url }),
    };
  };

  /** Aborts the signal that it gives to `work` as soon as `work` settles or times out. */
  const runWithTimeout = <Result>(
    milliseconds: number,
    work: (workSignal: AbortSignal) => Promise<Result>,
  ): Promise<Result> => {
    const controller = new AbortController();
    const workSignal = AbortSignal.any([signal, controller.signal]);
    return pTimeout(work(workSignal), { milliseconds }).finally(() => controller.abort());
  };

  return {
    send: async (request, timeoutMs = Infinity) => {
      const { url, envelope } = await addressRequest(request);
      await runWithTimeout(timeoutMs, workSignal =>
        postEnvelope(config, url, envelope, workSignal),
      );
    },

    fetchAnswer: async (request, timeoutMs = Infinity) => {
      const { url, envelope } = await addressRequest(request);
      const waitForAnswer = async (workSignal: AbortSignal): Promise<Answer> => {
        const posting = { url, envelope, watch: watchAnswer, signal: workSignal };
        const { answers, waitUntil } = await postAndListen(config, posting);
        await waitUntil(() => answers.length > 0, workSignal);
        const [answer = {}] = answers;
        if (answer.errorCode && !answer.update) throw createSellerError(answer.errorCode);
        return answer;
      };

      await openRequest(riderId, envelope.context, Date.now() + timeoutMs);
      return runWithTimeout(timeoutMs, waitForAnswer);
    },
  };
};
