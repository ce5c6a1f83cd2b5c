import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAnswer } from '../../../functions/src/partners/ondc/mapping/callback';
import { DRIVER, orderCallback, quoteOf } from '../../ondc/fixtures';

const parseBill = (order: object, state = 'RIDE_ENDED') =>
  parseAnswer(orderCallback(state, DRIVER, order)).update;

const parseBreakup = (lines: Record<string, string>) =>
  parseBill({ quote: quoteOf('200', lines) }).fareBreakup;

describe("a final fare's breakup", () => {
  it.each([
    ['BASE_FARE', 'Base fare'],
    ['DEAD_KILOMETER_FARE', 'Pickup charge'],
    ['DRIVER_BATA', 'Driver’s allowance'],
    ['CGST', 'CGST'],
    ['GST_ON_AC_CHARGE', 'GST on AC charge'],
    ['Airport entry-fee', 'Airport entry fee'],
  ])('labels %s as "%s"', (title, label) => {
    expect(parseBreakup({ [title]: '200' })).toEqual([{ label, amount: 200 }]);
  });

  it.each([
    ['a line of ₹0', { SERVICE_CHARGE: '0.0' }],
    ['an unreadable line', { TAX: 'N/A' }],
    ['a line that repeats the total', { TOTAL_FARE: '200' }],
  ])('leaves out %s', (_name, lines) => {
    expect(parseBreakup({ ...lines, BASE_FARE: '200' })).toEqual([
      { label: 'Base fare', amount: 200 },
    ]);
  });

  it('keeps the sign of a refund', () => {
    expect(parseBreakup({ BASE_FARE: '230', REFUND: '-30' })).toContainEqual({
      label: 'Refund',
      amount: -30,
    });
  });

  it('adds up to the final fare, whatever the paise', () => {
    const paiseArbitrary = fc.array(fc.integer({ min: 100, max: 99_999 }), { minLength: 1 });
    fc.assert(
      fc.property(paiseArbitrary, amounts => {
        const formatPaise = (paise: number) => (paise / 100).toFixed(2);
        const total = formatPaise(amounts.reduce((sum, paise) => sum + paise));
        const lines = amounts.map((paise, index) => [`LINE_${index}`, formatPaise(paise)]);

        const { fareFinal, fareBreakup } = parseBill({
          quote: quoteOf(total, Object.fromEntries(lines)),
        });

        expect(fareBreakup.reduce((sum, { amount }) => sum + amount, 0)).toBe(fareFinal);
      }),
    );
  });

  it('is not taken from the estimate of a ride in progress', () => {
    const order = { quote: quoteOf('200', { BASE_FARE: '200' }) };
    expect(parseBill(order, 'RIDE_STARTED').fareBreakup).toBeUndefined();
  });
});

it.each([
  [['PAID'], true],
  [['NOT-PAID'], false],
  [['NOT_PAID'], false],
  [['PAID', 'NOT_PAID'], false],
  [[undefined], undefined],
  [[], undefined],
])('reads the payment statuses %j as isPaid %s', (statuses, isPaid) => {
  expect(parseBill({ payments: statuses.map(status => ({ status })) }).isPaid).toBe(isPaid);
});

describe('the invoice link', () => {
  const createDocument = (code: string, url: string) => ({ descriptor: { code }, url });

  it('is that of the INVOICE document', () => {
    const documents = [
      createDocument('TERMS', 'https://seller.example/terms.pdf'),
      createDocument('INVOICE', 'https://seller.example/1.pdf'),
    ];
    expect(parseBill({ documents }).invoiceUrl).toBe('https://seller.example/1.pdf');
  });

  it.each(['http://seller.example/1.pdf', 'javascript:alert(1)'])('is never %s', url => {
    expect(parseBill({ documents: [createDocument('INVOICE', url)] }).invoiceUrl).toBeUndefined();
  });
});
