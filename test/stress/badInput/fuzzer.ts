import { requestSchemas } from '@kitna/core';
import { db } from '../../support/admin';
import {
  getRefusalReason,
  sendRequest,
  type HttpRequest,
  type HttpResponse,
} from '../../support/httpClient';
import { setScenario } from '../../support/partners';
import { signUpRider, type TestRider } from '../../support/rider';
import { createMalformedRequests } from './malformedRequests';
import {
  HTML_MARKUP,
  applyMutation,
  generateMutations,
  listFieldPaths,
  type Mutation,
} from './mutations';
import type { Target } from './targets';

type Violation = 'internal error' | 'refusal without a reason' | 'unescaped input';

export interface Exchange {
  violation?: Violation;
  response: HttpResponse;
  request: HttpRequest;
}

interface MutationOptions {
  seed: number;
  /** An average: each mutation's field is drawn at random. */
  mutationsPerField: number;
  maxMutations?: number;
}

interface Fixture {
  rider: TestRider;
  validData: object;
}

/** A partner's rejection of the input is reported as a 5xx status too, with its own explanation. */
const isPartnerFailure = (response: HttpResponse): boolean =>
  getRefusalReason(response) === 'partner_unavailable' ||
  response.body.includes('could not be linked');

const findViolation = (response: HttpResponse, requiresReason: boolean): Violation | undefined => {
  const { status, body } = response;
  if (status >= 500 && !isPartnerFailure(response)) return 'internal error';
  if (status >= 400 && requiresReason && !getRefusalReason(response)) {
    return 'refusal without a reason';
  }
  const isHtml = body.startsWith('<');
  return isHtml && body.includes(HTML_MARKUP) ? 'unescaped input' : undefined;
};

const sendAndCheck = async (
  request: HttpRequest,
  { requiresReason = false } = {},
): Promise<Exchange> => {
  const response = await sendRequest(request).catch((error: unknown) => {
    throw new Error(`No response to ${JSON.stringify(request).slice(0, 2000)}: ${error}`);
  });
  return { violation: findViolation(response, requiresReason), response, request };
};

const createFixture = async (target: Target): Promise<Fixture> => {
  const rider = await signUpRider();
  await setScenario(rider.uid, { all: { delayMs: 0, driver: 'manual' } });
  return { rider, validData: await target.prepareData(rider) };
};

/** Deletes the rider's rides too, which the server would otherwise keep polling. */
const deleteFixture = async ({ rider }: Fixture): Promise<void> => {
  await Promise.all([db.recursiveDelete(db.doc(`users/${rider.uid}`)), rider.close()]);
};

const replaceFixture = async (fixture: Fixture, target: Target): Promise<Fixture> => {
  await deleteFixture(fixture);
  return createFixture(target);
};

const sendMutation = (target: Target, fixture: Fixture, mutation: Mutation): Promise<Exchange> => {
  const request = target.createRequest(applyMutation(fixture.validData, mutation), fixture.rider);
  const isCallable = target.path in requestSchemas;
  return sendAndCheck(request, { requiresReason: isCallable });
};

const getBookedRideId = ({ request, response }: Exchange): string | undefined =>
  request.path === 'bookRide' && response.status === 200
    ? JSON.parse(response.body).result.rideId
    : undefined;

const openTripPage = async ({ rider }: Fixture, rideId: string): Promise<Exchange> => {
  const { url } = await rider.call('createShareLink', { rideId });
  return sendAndCheck({ path: `tripPage${new URL(url).search}` });
};

/** Sends well-formed requests to `target`, each with one mutated field in its data. */
export const sendMutatedRequests = async (
  target: Target,
  { seed, mutationsPerField, maxMutations = Infinity }: MutationOptions,
): Promise<Exchange[]> => {
  let fixture = await createFixture(target);
  const paths = listFieldPaths(fixture.validData);
  const mutationCount = Math.min(paths.length * mutationsPerField, maxMutations);

  const exchanges: Exchange[] = [];
  for (const mutation of generateMutations(paths, mutationCount, seed)) {
    let exchange = await sendMutation(target, fixture, mutation);
    if (getRefusalReason(exchange.response) === 'rate_limited') {
      fixture = await replaceFixture(fixture, target);
      exchange = await sendMutation(target, fixture, mutation);
    }
    exchanges.push(exchange);

    // The trip page renders whatever `bookRide` has accepted.
    const rideId = getBookedRideId(exchange);
    if (rideId) exchanges.push(await openTripPage(fixture, rideId));
    if (target.isSingleUse && exchange.response.status !== 400) {
      fixture = await replaceFixture(fixture, target);
    }
  }
  await deleteFixture(fixture);
  return exchanges;
};

/** Sends requests that are wrong at the HTTP level. Firebase rejects most before our code runs. */
export const sendMalformedRequests = async (target: Target): Promise<Exchange[]> => {
  const fixture = await createFixture(target);
  const validRequest = target.createRequest(fixture.validData, fixture.rider);
  const exchanges: Exchange[] = [];
  for (const request of createMalformedRequests(validRequest)) {
    exchanges.push(await sendAndCheck(request));
  }
  await deleteFixture(fixture);
  return exchanges;
};
