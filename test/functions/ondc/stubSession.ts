import { randomUUID } from 'node:crypto';
import { TimeoutError } from 'p-timeout';
import type { RideState } from '../../../functions/src/partners/ondc/flows/rideState';
import type { Session } from '../../../functions/src/partners/ondc/flows/session';
import { parseAnswer } from '../../../functions/src/partners/ondc/mapping/callback';
import type { Request } from '../../../functions/src/partners/ondc/mapping/envelope';
import { DRAFT, TRIP } from '../../ondc/fixtures';

export const CONFIRMED = { selectSent: true, confirmSent: true, orderId: 'order-1' };

/** The script item for a request that waits only for its ACK. */
export const ACK = {};

interface StubSession extends Session {
  sent: Request[];
}

/** Answers each request with the next item of `script`, or throws it. Further requests time out. */
export const stubSession = (storedState: Partial<RideState>, ...script: object[]): StubSession => {
  const state = {
    transaction: { transactionId: 'txn', cityCode: 'std:080' },
    ids: DRAFT.ids,
    vehicle: DRAFT.vehicle,
    ...storedState,
  };
  const sent: Request[] = [];
  const fetchAnswer = async (request: Request) => {
    const next = script[sent.push(request) - 1] ?? new TimeoutError('No answer');
    if (next instanceof Error) throw next;
    return parseAnswer({ context: { action: `on_${request.action}` }, ...next });
  };
  return {
    ride: { rideId: randomUUID(), rideStatus: 'searching', trip: TRIP, needsStatus: true },
    state,
    sent,
    saveState: async fields => void Object.assign(state, fields),
    claimTransaction: async () => {},
    isPushingSeller: async () => true,
    send: async request => void (await fetchAnswer(request)),
    fetchAnswer,
  };
};

export const getSentActions = ({ sent }: StubSession): string[] => sent.map(({ action }) => action);
