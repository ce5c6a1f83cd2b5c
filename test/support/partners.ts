import type { LoggedCall } from '../../dev/partners/callLog';
import type { BookingView } from '../../dev/partners/controlRoutes';
import type { Scenario } from '../../dev/partners/scenarios';
import { urlOf } from '../../dev/stack/address';
import { testStack } from './address';

export type { Behaviour, Scenario } from '../../dev/partners/scenarios';

export const control = async <Answer>(
  method: string,
  path: string,
  body?: object,
): Promise<Answer> => {
  const url = urlOf(testStack, 'partners') + path;
  const response = await fetch(url, {
    method,
    headers: { 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
  return (await response.json()) as Answer;
};

/** Replaces the rider's whole scenario. */
export const setScenario = (uid: string, scenario: Scenario): Promise<Scenario> =>
  control('PUT', `/scenarios/${uid}`, scenario);

export const fetchBookings = (uid: string): Promise<BookingView[]> =>
  control('GET', `/bookings/${uid}`);

export const callsOf = (uid: string): Promise<LoggedCall[]> => control('GET', `/calls/${uid}`);

/** Acts on the rider's latest booking, unless `rideId` names another. */
const bookingMove =
  (move: string) =>
  (uid: string, rideId = ''): Promise<BookingView> =>
    control('POST', `/bookings/${uid}/${move}?${new URLSearchParams({ rideId })}`);

export const advanceRide = bookingMove('advance');
export const dropDriver = bookingMove('drop-driver');
export const doubleFare = bookingMove('double-fare');
export const cancelAsPartner = bookingMove('cancel');

/** Presses a button on a consent page, and gives the address that the partner sends the rider to. */
export const answerConsent = async (url: string, decision: 'allow' | 'deny'): Promise<string> => {
  const body = new URLSearchParams({ decision });
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const response = await fetch(url, { method: 'POST', headers, body, redirect: 'manual' });
  const callbackUrl = response.headers.get('location');
  if (!callbackUrl) throw new Error(`The consent page refused: ${await response.text()}`);
  return callbackUrl;
};
