import { inMs, type Figure } from '../../bench/figure';
import { mapConcurrently } from '../../support/mapConcurrently';
import { checkNoFailures, checkNoLoggedErrors } from '../checks';
import { sendMalformedRequests, sendMutatedRequests, type Exchange } from './fuzzer';
import { TARGETS, type Target } from './targets';

const MUTATIONS_PER_FIELD = 20;
const TARGET_CONCURRENCY = 4;

const fuzzTarget = async (target: Target, seed: number): Promise<Exchange[]> => [
  ...(await sendMutatedRequests(target, { seed, mutationsPerField: MUTATIONS_PER_FIELD })),
  ...(await sendMalformedRequests(target)),
];

export const stressBadInput = async (): Promise<Figure[]> => {
  const exchangesByTarget = await mapConcurrently(
    TARGETS.entries(),
    TARGET_CONCURRENCY,
    ([index, target]) => fuzzTarget(target, index),
  );
  const exchanges = exchangesByTarget.flat();
  const acceptedCount = exchanges.filter(({ response }) => response.status < 400).length;
  const maxDurationMs = Math.max(...exchanges.map(({ response }) => response.durationMs));
  return [
    {
      what: 'Mutated and malformed requests, to every function',
      figure: `${exchanges.length} sent, ${acceptedCount} accepted, slowest ${inMs(maxDurationMs)}`,
      target: '',
    },
    checkNoFailures(
      'Internal errors, refusals without a reason and pages with unescaped input',
      exchanges.filter(({ violation }) => violation),
    ),
    await checkNoLoggedErrors(),
  ];
};
