import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { MINUTE_MS, SECOND_MS, isPriced, type Quote, type QuotesChunk } from '@kitna/core';
import { wholeBetween } from '../../dev/partners/chance';
import { buildOffers } from '../../dev/partners/tariffs';
import { inMs, percentile, type Figure } from '../bench/figure';
import { staffCity } from '../bench/staffCity';
import { anOffer, COMMUTE } from '../functions/support/samples';
import { createCallRequest, sendRequest, type HttpResponse } from '../support/httpClient';
import { mapConcurrently } from '../support/mapConcurrently';
import { setScenario, type Behaviour } from '../support/partners';
import { signUpRider } from '../support/rider';
import type { SingleProcess, Usage } from '../support/singleProcess';
import type { TestStack } from '../support/stack';
import { checkNoFailures, checkNoLoggedErrors } from './checks';

const RIDER_COUNT = 200;
const PARTNER_COUNT = 25;
const ROUND_COUNT = 3;
const SIGN_UP_CONCURRENCY = 8;
const MAX_DURATION_MS = 9 * SECOND_MS;
/** Allows for compiled code and resized hash tables. A leak of 10 KB a comparison exceeds it. */
const HEAP_TOLERANCE_MB = 5;
/** undici returns a connection to its pool only after the response has been consumed. */
const CONNECTION_RELEASE_MS = 500;
/** Outlasts keep-alive connections, and the rate limiter's timers, which each retain a request. */
const IDLE_WAIT_MS = MINUTE_MS;

/** One for each faulty partner: a fifth of `PARTNER_COUNT`. */
const FAULTS: Behaviour[] = [
  { delayMs: MINUTE_MS },
  { delayMs: MINUTE_MS },
  { fail: true },
  { fail: 'rubbish' },
  { quotes: [null, 'free', anOffer({ fareMin: -1 }), anOffer({ fareMin: 900, fareMax: 170 })] },
];

interface Rider {
  idToken: string;
  healthyPartnerIds: string[];
}

interface Comparison {
  rider: Rider;
  response: HttpResponse;
}

/** `riderIndex` rotates which partners are faulty. The others respond after 0.2 to 3 s. */
const createRider = async (riderIndex: number, partnerIds: string[]): Promise<Rider> => {
  const { uid, idToken } = await signUpRider();
  const partners: Record<string, Behaviour> = {};
  const healthyPartnerIds: string[] = [];
  for (const [partnerIndex, partnerId] of partnerIds.entries()) {
    const fault = FAULTS[(riderIndex + partnerIndex) % PARTNER_COUNT];
    const delayMs = wholeBetween(200, 3000, `${riderIndex} ${partnerId}`);
    partners[partnerId] = fault ?? { delayMs };
    if (!fault) healthyPartnerIds.push(partnerId);
  }
  await setScenario(uid, { partners });
  return { idToken, healthyPartnerIds };
};

const runComparison = async (rider: Rider): Promise<Comparison> => {
  const request = createCallRequest('getQuotes', COMMUTE, rider.idToken);
  const headers = { ...request.headers, accept: 'text/event-stream' };
  return { rider, response: await sendRequest({ ...request, headers }) };
};

/**
 * Opens the connections first, as a load balancer's pool would have. Node accepts one connection
 * per event loop iteration, so new ones would wait in the backlog, before any function code runs.
 */
const runRound = async (riders: Rider[]): Promise<Comparison[]> => {
  await Promise.all(riders.map(() => sendRequest({ path: 'getQuotes', method: 'OPTIONS' })));
  await sleep(CONNECTION_RELEASE_MS);
  return Promise.all(riders.map(runComparison));
};

const parseStreamedQuotes = ({ body }: HttpResponse): Quote[] =>
  [...body.matchAll(/^data: (.+)$/gm)].flatMap(([, json = '']) => {
    const { message } = JSON.parse(json) as { message?: QuotesChunk };
    return message && 'quotes' in message ? message.quotes : [];
  });

/** Expects every fare of a healthy partner, and one `unavailable` entry for a faulty one. */
const findMismatches = ({ rider, response }: Comparison, partnerIds: string[]): object[] => {
  const streamedQuotes = parseStreamedQuotes(response);
  return partnerIds.flatMap(partnerId => {
    const quotes = streamedQuotes.filter(quote => quote.partnerId === partnerId);
    const actual = quotes.map(quote => (isPriced(quote) ? quote.fareMin : quote.status));
    const expected = rider.healthyPartnerIds.includes(partnerId)
      ? buildOffers(partnerId, COMMUTE).map(offer => offer.fareMin)
      : ['unavailable'];
    return isDeepStrictEqual(actual, expected) ? [] : [{ partnerId, expected, quotes }];
  });
};

const measureIdleUsage = async (singleProcess: SingleProcess): Promise<Usage> => {
  await sleep(IDLE_WAIT_MS);
  return singleProcess.usage();
};

const checkGrowth = (name: string, before: number, after: number, tolerance: number): Figure => ({
  what: name,
  figure: `${Math.round(before)} before, ${Math.round(after)} after`,
  target: `At most ${tolerance} more`,
  passed: after <= before + tolerance,
});

export const stressComparisons = async ({ singleProcess }: TestStack): Promise<Figure[]> => {
  const partnerIds = await staffCity('bengaluru', PARTNER_COUNT);
  const riders = await mapConcurrently(Array(RIDER_COUNT).keys(), SIGN_UP_CONCURRENCY, index =>
    createRider(index, partnerIds),
  );
  // A warm-up round, so that the baseline includes compiled code.
  await runRound(riders);
  const usageBefore = await measureIdleUsage(singleProcess);

  const comparisons: Comparison[] = [];
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    comparisons.push(...(await runRound(riders)));
  }
  const usageAfter = await measureIdleUsage(singleProcess);

  const durationsMs = comparisons.map(({ response }) => response.durationMs);
  const maxDurationMs = Math.max(...durationsMs);
  return [
    {
      what: `Comparison duration: ${RIDER_COUNT} riders at once, ${PARTNER_COUNT} partners, ${ROUND_COUNT} rounds`,
      figure: `median ${inMs(percentile(durationsMs, 0.5))}, max ${inMs(maxDurationMs)}`,
      target: inMs(MAX_DURATION_MS),
      passed: maxDurationMs <= MAX_DURATION_MS,
    },
    checkNoFailures(
      `Partner responses lost or wrong, of ${comparisons.length * PARTNER_COUNT}`,
      comparisons.flatMap(comparison => findMismatches(comparison, partnerIds)),
    ),
    checkGrowth('Heap in MB', usageBefore.heapMb, usageAfter.heapMb, HEAP_TOLERANCE_MB),
    checkGrowth('Open sockets', usageBefore.sockets, usageAfter.sockets, 0),
    { what: 'Peak resident memory', figure: `${Math.round(usageAfter.peakRssMb)} MB`, target: '' },
    await checkNoLoggedErrors(),
  ];
};
