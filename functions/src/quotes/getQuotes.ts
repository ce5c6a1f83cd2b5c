import { toIso, type Partner, type Quote, type QuotesChunk, type QuotesOpening } from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import { setImmediate } from 'node:timers/promises';
import type { Backend } from '../backend';
import { listSecrets, type Search } from '../partners/adapter';
import { callable } from '../platform/callable';
import { askPartner, type Asker, type PartnerAnswer } from './askPartner';
import { logOutcomes, type TimedAnswer } from './outcomeLog';
import { getServedRideTypes, planSearch, withSearch, type SearchPlan } from './search';

interface QuotedAnswer extends TimedAnswer {
  quotes: Quote[];
}

const createOpening = (plan: SearchPlan): QuotesOpening => ({
  asking: plan.partners.map(partner => ({
    id: partner.id,
    name: partner.name,
    rideTypes: getServedRideTypes(partner, plan),
  })),
  serverTime: toIso(Date.now()),
  tripKind: plan.tripKind,
});

/** For each ride type that `partner` was asked for, its priced quotes or one unavailable entry. */
const toQuotes = (
  { offers, unavailable: reason = 'no_vehicles' }: PartnerAnswer,
  partner: Partner,
  search: Search,
): Quote[] =>
  getServedRideTypes(partner, search).flatMap((rideType): Quote[] => {
    const quotes = offers.map(({ quote }) => quote).filter(quote => quote.rideType === rideType);
    if (quotes.length > 0) return quotes;
    const origin = { requestId: search.id, partnerId: partner.id, partnerName: partner.name };
    return [
      { ...origin, id: `${partner.id}:${rideType}`, rideType, status: 'unavailable', reason },
    ];
  });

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

    sendChunk(createOpening(plan));
    const answers = await queryInBatches(plan.partners, queryPartner);
    logOutcomes(search, answers);
    return answers;
  });

export const getQuotes = ({ adapters }: Backend): HttpsFunction =>
  callable(
    'getQuotes',
    { secrets: listSecrets(adapters), timeoutSeconds: 30 },
    async ({ partnerId, extraRideTypes, ...trip }, { riderId, isStreaming, sendChunk }) => {
      const plan = await planSearch(trip, partnerId, extraRideTypes);
      const answers = await streamQuotes(plan, { adapters, riderId }, sendChunk);
      // A streaming caller already has every quote, and repeating them would double the response.
      return { quotes: isStreaming ? [] : answers.flatMap(answer => answer.quotes) };
    },
  );
