import { toIso, type Partner, type Quote, type QuotesChunk, type QuotesOpening } from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import { setImmediate } from 'node:timers/promises';
import type { Backend } from '../backend';
import { secretsOf, type Search } from '../partners/adapter';
import { callable } from '../platform/callable';
import { askPartner, type Asker, type PartnerAnswer } from './askPartner';
import { logOutcomes, type TimedAnswer } from './outcomeLog';
import { planSearch, withSearch, type SearchPlan } from './search';

interface QuotedAnswer extends TimedAnswer {
  quotes: Quote[];
}

const openingOf = ({ partners, tripKind }: SearchPlan): QuotesOpening => ({
  asking: partners.map(({ id, name }) => ({ id, name })),
  serverTime: toIso(Date.now()),
  tripKind,
});

const toQuotes = (
  { offers, unavailable }: PartnerAnswer,
  partner: Partner,
  search: Search,
): Quote[] => {
  if (!unavailable) return offers.map(({ quote }) => quote);
  const origin = { requestId: search.id, partnerId: partner.id, partnerName: partner.name };
  return [{ ...origin, id: partner.id, status: 'unavailable', reason: unavailable }];
};

/**
 * Starts one batch of calls in each event loop turn, and doubles its size each time. In a burst of
 * comparisons the small batches let new requests be read, and the large ones keep responses from
 * delaying the last calls.
 */
const queryInBatches = async (
  partners: Partner[],
  queryPartner: (partner: Partner) => Promise<QuotedAnswer>,
): Promise<QuotedAnswer[]> => {
  const remainingPartners = [...partners];
  const pendingAnswers: Promise<QuotedAnswer>[] = [];
  for (let batchSize = 1; remainingPartners.length > 0; batchSize *= 2) {
    await setImmediate();
    pendingAnswers.push(...remainingPartners.splice(0, batchSize).map(queryPartner));
  }
  return Promise.all(pendingAnswers);
};

/** Queries all partners concurrently, and sends each one's quotes as soon as it responds. */
const streamQuotes = (
  plan: SearchPlan,
  asker: Asker,
  sendChunk: (chunk: QuotesChunk) => void,
): Promise<QuotedAnswer[]> =>
  withSearch(plan, async search => {
    const queryPartner = async (partner: Partner): Promise<QuotedAnswer> => {
      const startTime = performance.now();
      const answer = await askPartner(partner, search, asker);
      const ms = performance.now() - startTime;
      const quotes = toQuotes(answer, partner, search);
      sendChunk({ quotes });
      return { partner, ms, quotes, ...answer };
    };

    sendChunk(openingOf(plan));
    const answers = await queryInBatches(plan.partners, queryPartner);
    logOutcomes(search, answers);
    return answers;
  });

export const getQuotes = ({ adapters }: Backend): HttpsFunction =>
  callable(
    'getQuotes',
    { secrets: secretsOf(adapters), timeoutSeconds: 30 },
    async ({ partnerId, ...trip }, { riderId, isStreaming, sendChunk }) => {
      const plan = await planSearch(trip, partnerId);
      const answers = await streamQuotes(plan, { adapters, riderId }, sendChunk);
      // A streaming caller already has every quote, and repeating them would double the response.
      return { quotes: isStreaming ? [] : answers.flatMap(answer => answer.quotes) };
    },
  );
