import { randomUUID } from 'node:crypto';
import { DAY_MS, toIso, type CallableName, type Trip } from '@kitna/core';
import { SHIKRA } from '../../../dev/ondc/sellers';
import { createClaim } from '../../../functions/src/partners/ondc/storage/claims';
import { storeOpenIssue } from '../../functions/complaints/storeOpenIssue';
import {
  createCallback,
  createSignedRequest,
  prepareSearchCallback,
} from '../../functions/ondc/callbacks';
import { createBookingRequest } from '../../functions/support/bookingRequest';
import { COMMUTE, INDIRANAGAR } from '../../functions/support/samples';
import { storeRide } from '../../functions/support/storeRide';
import { CONFIG } from '../../ondc/fixtures';
import { createRefundContent } from '../../ondc/issueFixtures';
import { createComplaintRequest } from '../../support/complaints';
import { createCallRequest, type HttpRequest } from '../../support/httpClient';
import { answerConsent } from '../../support/partners';
import type { TestRider } from '../../support/rider';
import {
  ASSIGNED_ORDER,
  CANCELLED_ORDER,
  COMPLETED_ORDER,
  RENTAL_CATALOG,
  TRACKING,
} from './ondcMessages';

export interface Target {
  /** The function's name, with any further path segments. */
  path: string;
  /** Creates the server state that a valid request needs, and returns that request's data. */
  prepareData: (rider: TestRider) => object | Promise<object>;
  createRequest: (data: unknown, rider: TestRider) => HttpRequest;
  /** A request that passes validation consumes the state that `prepareData` created. */
  isSingleUse?: boolean;
}

/** Node rejects a request line over 16 KB before any function runs. */
const MAX_QUERY_VALUE_LENGTH = 1000;

const RENTAL: Trip = { ...COMMUTE, rideType: 'rental', rentalPackage: { hours: 2, km: 20 } };
const POINT = { lat: INDIRANAGAR.lat, lng: INDIRANAGAR.lng };
const LINKABLE_PARTNER = { partnerId: 'koel' };
const FEE_OPTIONS = { acceptedFee: 30, acceptsUnknownFee: true, feeOnly: true };

const createCallTarget = (
  path: CallableName | 'followRide' | 'sweepRides-0' | 'sweepComplaints-0',
  prepareData: Target['prepareData'],
): Target => ({
  path,
  prepareData,
  createRequest: (data, { idToken }) => createCallRequest(path, data, idToken),
});

/** A query string has no types, so a value that is not a string becomes a nested parameter. */
const formatQuery = (data: unknown): string => {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(data ?? {})) {
    if (typeof value === 'string') query.set(name, value.slice(0, MAX_QUERY_VALUE_LENGTH));
    else query.set(`${name}[a][]`, 'nested');
  }
  return query.toString();
};

const createPageTarget = (
  path: string,
  prepareUrl: (rider: TestRider) => Promise<string>,
): Target => ({
  path,
  prepareData: async rider => Object.fromEntries(new URL(await prepareUrl(rider)).searchParams),
  createRequest: data => ({ path: `${path}?${formatQuery(data)}` }),
});

/** Signs the data after its mutation, as a seller with faulty software would. */
const createCallbackTarget = (action: string, prepareData: Target['prepareData']): Target => ({
  path: `ondc/${action}`,
  prepareData,
  createRequest: data => createSignedRequest(SHIKRA, action, data),
});

const markSingleUse = (target: Target): Target => ({ ...target, isSingleUse: true });

const createRoundTrip = (): Trip => ({
  ...COMMUTE,
  pickup: { ...INDIRANAGAR, name: 'Home', approx: false },
  rideType: 'outstation',
  scheduledAt: toIso(Date.now() + DAY_MS),
  returnAt: toIso(Date.now() + 2 * DAY_MS),
});

const bookRide = async (rider: TestRider, partnerId = 'neem'): Promise<{ rideId: string }> => {
  const reply = await rider.call('bookRide', createBookingRequest(partnerId));
  if (reply.outcome !== 'booked') throw new Error(`Expected "booked", got "${reply.outcome}".`);
  return { rideId: reply.rideId };
};

const prepareComplaintRequest = async ({ uid }: TestRider): Promise<object> =>
  createComplaintRequest((await storeRide(uid)).rideId);

const prepareShareUrl = async (rider: TestRider): Promise<string> => {
  const { url } = await rider.call('createShareLink', await storeRide(rider.uid));
  return url;
};

const prepareLinkCallbackUrl = async (rider: TestRider): Promise<string> => {
  const { url } = await rider.call('linkPartner', LINKABLE_PARTNER);
  return answerConsent(url, 'allow');
};

/** A callback about a ride that the target books first. */
const createRideCallbackTarget = (action: string, content: object): Target =>
  createCallbackTarget(action, async rider => {
    const { partnerId, subscriberId: sellerId } = SHIKRA;
    const { rideId } = await bookRide(rider, partnerId);
    const transactionId = randomUUID();
    await createClaim(transactionId, { userId: rider.uid, rideId, partnerId, sellerId });
    return createCallback(SHIKRA, transactionId, content, { action });
  });

const createIssueCallbackTarget = (action: string): Target =>
  createCallbackTarget(action, async ({ uid }) => {
    const { issueId, transactionId } = await storeOpenIssue(uid, SHIKRA);
    return createCallback(SHIKRA, transactionId, createRefundContent(issueId), { action });
  });

export const TARGETS: Target[] = [
  createCallTarget('ensureUser', () => ({ unknownField: 'value' })),
  createCallTarget('getQuotes', () => ({ ...COMMUTE, partnerId: SHIKRA.partnerId })),
  createCallTarget('getQuotes', () => ({ ...RENTAL, partnerId: 'neem' })),
  createCallTarget('getQuotes', () => ({
    ...COMMUTE,
    partnerId: 'neem',
    extraRideTypes: ['auto'],
    scheduledAt: toIso(Date.now() + DAY_MS),
  })),
  createCallTarget('placeSearch', () => ({ text: 'Indiranagar metro' })),
  createCallTarget('placeSearch', () => ({ text: 'airport', near: POINT })),
  createCallTarget('placeSearch', () => ({ text: 'XHFV+M9 Bengaluru', near: POINT })),
  createCallTarget('placeSearch', () => ({ pin: POINT })),
  createCallTarget('nearbyVehicles', () => POINT),
  createCallTarget('linkPartner', () => LINKABLE_PARTNER),
  createCallTarget('unlinkPartner', () => LINKABLE_PARTNER),
  markSingleUse(
    createCallTarget('bookRide', () => ({
      ...createBookingRequest('neem', createRoundTrip()),
      note: 'Gate 2',
    })),
  ),
  markSingleUse(createCallTarget('bookRide', () => createBookingRequest(SHIKRA.partnerId))),
  createCallTarget('cancelRide', async rider => ({ ...(await bookRide(rider)), ...FEE_OPTIONS })),
  createCallTarget('keepRide', async rider => ({
    ...(await bookRide(rider)),
    acceptedFare: { fareMin: 300, fareMax: 340 },
  })),
  createCallTarget('closeRide', rider => bookRide(rider)),
  createCallTarget('rateRide', async ({ uid }) => ({
    ...(await storeRide(uid, { status: 'completed' })),
    rating: 4,
  })),
  createCallTarget('createShareLink', ({ uid }) => storeRide(uid)),
  createCallTarget('getHelpOptions', () => ({ partnerId: 'neem' })),
  markSingleUse(createCallTarget('raiseComplaint', prepareComplaintRequest)),
  createCallTarget('decideComplaint', async rider => ({
    ...(await rider.call('raiseComplaint', await prepareComplaintRequest(rider))),
    decision: 'close',
  })),
  createCallTarget('sweepComplaints-0', () => ({})),
  markSingleUse(createCallTarget('deleteAccount', () => ({ unknownField: 'value' }))),
  createCallTarget('followRide', async rider => ({
    ...(await bookRide(rider)),
    riderId: rider.uid,
    turn: 2,
  })),
  createCallTarget('followRide', async rider => {
    const { rideId } = await bookRide(rider);
    const position = { ...POINT, rideId, heading: 90, at: toIso(Date.now()) };
    const progress = { heardAt: Date.now(), statusHeardAt: Date.now(), position };
    return { riderId: rider.uid, rideId, sequenceNumber: 2, progress };
  }),
  createCallTarget('sweepRides-0', () => ({})),
  createPageTarget('tripPage', prepareShareUrl),
  markSingleUse(createPageTarget('linkCallback', prepareLinkCallbackUrl)),
  createCallbackTarget('on_search', ({ uid }) => prepareSearchCallback(SHIKRA, uid)),
  createCallbackTarget('on_search', async ({ uid }) => ({
    ...(await prepareSearchCallback(SHIKRA, uid)),
    ...RENTAL_CATALOG,
  })),
  ...['on_select', 'on_init', 'on_confirm', 'on_status', 'on_update'].map(action =>
    createRideCallbackTarget(action, ASSIGNED_ORDER),
  ),
  createRideCallbackTarget('on_update', COMPLETED_ORDER),
  createRideCallbackTarget('on_cancel', CANCELLED_ORDER),
  createRideCallbackTarget('on_track', TRACKING),
  createRideCallbackTarget('on_rating', { message: { feedback_form: { required: false } } }),
  markSingleUse(createIssueCallbackTarget('on_issue')),
  markSingleUse(createIssueCallbackTarget('on_issue_status')),
  createCallbackTarget('on_subscribe', () => ({
    subscriber_id: CONFIG.subscriberId,
    challenge: 'AAAA',
  })),
];
