import type { Request } from '../../../functions/src/partners/ondc/messages';
import { parseAnswer } from '../../../functions/src/partners/ondc/mapping/callback';
import type { RideNotes, Session } from '../../../functions/src/partners/ondc/session';
import { DRAFT } from '../../ondc/fixtures';

export const CONFIRMED = { confirmSent: true, orderId: 'order-1' };

/** Returns a session that resolves each request with the next item of `script`, or throws it. */
export const stubSession = (
  known: Partial<RideNotes>,
  ...script: object[]
): Session & { sent: Request[] } => {
  const notes = {
    transaction: { transactionId: 'txn', cityCode: 'std:080' },
    ids: DRAFT.ids,
    vehicle: DRAFT.vehicle,
    ...known,
  };
  const sent: Request[] = [];
  return {
    rideStatus: 'searching',
    notes,
    sent,
    note: async fields => void Object.assign(notes, fields),
    acceptPushes: async () => {},
    tell: async request => void sent.push(request),
    ask: async request => {
      const next = script[sent.push(request) - 1] ?? new Error('No answer');
      if (next instanceof Error) throw next;
      return parseAnswer(next);
    },
  };
};
