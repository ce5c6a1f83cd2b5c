import { toIso, type Partner, type Quote, type QuotesChunk, type QuotesOpening } from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import { setImmediate } from 'node:timers/promises';
import type { Backend } from '../backend';
import { secretsOf, type Search } from '../partners/adapter';
import { callable } from '../platform/callable';
import { askPartner, type Asker } from './askPartner';
import { logOutcomes, type TimedAnswer } from './outcomeLog';
import { planSearch, withSearch, type SearchPlan } from './search';

const openingOf = ({ partners, tripKind }: SearchPlan): QuotesOpening => ({
  asking: partners.map(({ id, name }) => ({ id, name })),
  serverTime: toIso(Date.now()),
  tripKind,
});

const quotesOf = ({ partner, offers, unavailable }: TimedAnswer, search: Search): Quote[] => {
  if (!unavailable) return offers.map(({ quote }) => quote);
  const origin = { requestId: search.id, partnerId: partner.id, partnerName: partner.name };
  return [{ ...origin, id: partner.id, status: 'unavailable', reason: unavailable }];
};

/** Queries all partners concurrently, and sends each one's quotes as soon as it responds. */
const streamQuotes = (
  plan: SearchPlan,
  asker: Asker,
  sendChunk: (chunk: QuotesChunk) => void,
): Promise<Quote[]> =>
  withSearch(plan, async search => {
    const queryPartner = async (partner: Partner): Promise<TimedAnswer> => {
      const startTime = performance.now();
      const answer = await askPartner(partner, search, asker);
      const timedAnswer = { ...answer, partner, ms: performance.now() - startTime };
      sendChunk({ quotes: quotesOf(timedAnswer, search) });
      return timedAnswer;
    };

    sendChunk(openingOf(plan));
    const pendingAnswers: Promise<TimedAnswer>[] = [];
    for (const partner of plan.partners) {
      pendingAnswers.push(queryPartner(partner));
      // Yields to the event loop, so that a burst of comparisons does not delay reading new requests.
      await setImmediate();
    }
    const answers = await Promise.all(pendingAnswers);
    logOutcomes(search, answers);
    return answers.flatMap(answer => quotesOf(answer, search));
  });

export const getQuotes = ({ adapters }: Backend): HttpsFunction =>
  callable(
    'getQuotes',
    { secrets: secretsOf(adapters), timeoutSeconds: 30 },
    async ({ partnerId, ...trip }, { riderId, sendChunk }) => ({
      quotes: await streamQuotes(
        await planSearch(trip, partnerId),
        { adapters, riderId },
        sendChunk,
      ),
    }),
  );
