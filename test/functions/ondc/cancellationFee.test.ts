import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAnswer } from '../../../functions/src/partners/ondc/mapping/callback';
import { createFeeTerm, DRIVER, orderCallback, quoteOf } from '../../ondc/fixtures';

const createFixedTerm = (state: string, value: string) =>
  createFeeTerm(state, { amount: { value } });

const SCHEDULE = [createFixedTerm('RIDE_ASSIGNED', '25'), createFixedTerm('RIDE_STARTED', '90')];
const CURRENT_FEE = [createFixedTerm('RIDE_CANCELLED', '15')];

const readFee = (lines: Record<string, string>, terms: unknown, fields: object) => {
  const quote = quoteOf('999', { BASE_FARE: '200', ...lines });
  const order = { quote, cancellation_terms: terms, ...fields };
  return parseAnswer(orderCallback('RIDE_ASSIGNED', DRIVER, order)).order?.cancelFee;
};

describe('the fee in a soft cancel', () => {
  const SOFT_CANCEL = { status: 'SOFT_CANCEL' };

  it.each([
    ['no line and no term', {}, [], 0],
    ['a line', { CANCELLATION_CHARGES: '24.60', REFUND: '-200' }, [], 25],
    ['an unreadable line', { CANCELLATION_CHARGES: 'N/A' }, [], undefined],
    ['the term for the current state', {}, SCHEDULE, 25],
    ['terms wrapped in an object', {}, { cancellation_terms: SCHEDULE }, 25],
    [
      'a percentage of the fare',
      { REFUND: '-200' },
      [createFeeTerm('RIDE_ASSIGNED', { percentage: '12' })],
      24,
    ],
    ['the only term, beside a line of zero', { CANCELLATION_CHARGES: '0' }, CURRENT_FEE, 15],
    ['the only term, beside earlier dues', { CANCELLATION_CHARGES: '75' }, CURRENT_FEE, 15],
  ])('is read from %s', (_name, lines, terms, expectedFee) => {
    expect(readFee(lines, terms, SOFT_CANCEL)).toBe(expectedFee);
  });

  it('is the higher of the line and the applicable term', () => {
    fc.assert(
      fc.property(fc.nat(500), fc.nat(500), (lineFee, termFee) => {
        const lines = { CANCELLATION_CHARGES: String(lineFee) };
        const terms = [createFixedTerm('RIDE_ASSIGNED', String(termFee))];
        expect(readFee(lines, terms, SOFT_CANCEL)).toBe(Math.max(lineFee, termFee));
      }),
    );
  });
});

describe('the fee in a cancelled order', () => {
  const cancelBy = (party: string) => ({
    status: 'CANCELLED',
    cancellation: { cancelled_by: party },
  });

  it('is the charged line, whatever the terms say', () => {
    expect(readFee({ CANCELLATION_CHARGES: '20' }, SCHEDULE, cancelBy('CONSUMER'))).toBe(20);
  });

  it('includes its tax and excludes earlier dues', () => {
    const lines = {
      CANCELLATION_CHARGES: '75',
      RIDE_CANCELLATION_CHARGES: '20',
      RIDE_CANCELLATION_TAX: '1',
    };
    expect(readFee(lines, CURRENT_FEE, cancelBy('CONSUMER'))).toBe(21);
  });

  it('comes from the terms when the rider cancelled and no line has it', () => {
    expect(readFee({}, CURRENT_FEE, cancelBy('CONSUMER'))).toBe(15);
  });

  it('does not come from the terms when the seller cancelled', () => {
    expect(readFee({}, CURRENT_FEE, cancelBy('PROVIDER'))).toBe(0);
  });
});
