import { toIso, type Quote, type QuotesChunk, type QuotesOpening } from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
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

/** Asks every partner at once, and sends each one's quotes as soon as it answers. */
const compare = (
  plan: SearchPlan,
  asker: Asker,
  send: (chunk: QuotesChunk) => void,
): Promise<Quote[]> =>
  withSearch(plan, async search => {
    send(openingOf(plan));
    const startedAt = performance.now();
    const answers = await Promise.all(
      plan.partners.map(async partner => {
        const answer = await askPartner(partner, search, asker);
        const timed = { ...answer, partner, ms: performance.now() - startedAt };
        send({ quotes: quotesOf(timed, search) });
        return timed;
      }),
    );
    logOutcomes(search, answers);
    return answers.flatMap(answer => quotesOf(answer, search));
  });

export const getQuotes = ({ adapters }: Backend): HttpsFunction =>
  callable(
    'getQuotes',
    { secrets: secretsOf(adapters), timeoutSeconds: 30 },
    async ({ partnerId, ...trip }, { riderId, sendChunk }) => ({
      quotes: await compare(await planSearch(trip, partnerId), { adapters, riderId }, sendChunk),
    }),
  );
