import { describe, expect, it } from 'vitest';
import { replyToInit, replyToSelect } from '../../dev/ondc/bookingReplies';
import { NILGAI } from '../../dev/ondc/sellers';
import {
  createInitRequest,
  createSelectRequest,
} from '../../functions/src/partners/ondc/mapping/requests';
import { CONFIG, DRAFT, RENTAL, SCHEDULED_AT } from '../ondc/fixtures';

const BAD_REQUEST_CODE = '30000';

const RENTAL_DRAFT = {
  ...DRAFT,
  ids: { providerId: 'fleet-1', itemId: '0', fulfillmentId: 'for-0' },
  trip: { ...RENTAL, scheduledAt: SCHEDULED_AT },
  addOns: [{ id: 'hour', count: 2 }],
};

const createDeal = () => ({
  seller: NILGAI,
  context: { transaction_id: 'transaction-1' },
  riderId: 'rider-1',
  category: 'SCHEDULED_RENTAL',
  stops: { pickup: RENTAL.pickup, scheduledAt: SCHEDULED_AT },
});

describe('a stand-in seller of scheduled rentals', () => {
  it.each([
    ['an unknown add-on', { addOns: [{ id: 'day', count: 1 }] }],
    ['a count over the limit', { addOns: [{ id: 'hour', count: 7 }] }],
    ['no pickup time', { trip: RENTAL }],
  ])('refuses a select with %s', (_name, fields) => {
    const { message } = createSelectRequest({ ...RENTAL_DRAFT, ...fields });
    expect(() => replyToSelect(createDeal(), message)).toThrow(BAD_REQUEST_CODE);
  });

  it('refuses an init without the selected add-ons', () => {
    const deal = createDeal();
    replyToSelect(deal, createSelectRequest(RENTAL_DRAFT).message);

    const { message } = createInitRequest(CONFIG, { ...RENTAL_DRAFT, addOns: undefined });

    expect(() => replyToInit(deal, message)).toThrow(BAD_REQUEST_CODE);
  });
});
