import { readRideUpdate, getRecency, toIso } from '@kitna/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const NOW = Date.parse('2027-03-10T03:30:00Z');

it.each([
  { otp: 421 },
  { etaMin: -1 },
  { etaMin: Infinity },
  { fareFinal: 0 },
  { fareFinal: '166' },
  { cancelFee: -0.2 },
  { fare: { fareMin: 200, fareMax: 100 } },
  { position: { lat: 0, lng: 0 } },
  { position: { lat: 91, lng: NaN } },
  { route: 'x'.repeat(100_001) },
  { route: '<script>' },
  { driver: { name: ' ' } },
  { partnerRideId: 'x'.repeat(201) },
  { reportedAt: 'yesterday' },
  { reportedAt: toIso(NOW + 330 * 60_000) },
])('leaves out bad field %# and keeps the rest', bad => {
  expect(readRideUpdate({ status: 'assigned', ...bad }, NOW)).toStrictEqual({ status: 'assigned' });
});

it('tidies text, rounds numbers and keeps what is good of a driver', () => {
  const sent = {
    status: 'teleporting',
    driver: { name: null, plate: ' KA 01\nAB ', phoneMasked: '*21*98765#', rating: 48 },
    position: { lat: 12.9, lng: 77.6, heading: -1 },
    reportedAt: '2027-03-10T09:00:00+05:30',
    otp: '0042',
    fareFinal: 165.5,
    userId: 'someone-else',
  };
  expect(readRideUpdate(sent, NOW)).toStrictEqual({
    driver: { name: 'Your driver', plate: 'KA 01 AB' },
    position: { lat: 12.9, lng: 77.6 },
    reportedAt: toIso(NOW),
    otp: '0042',
    fareFinal: 166,
  });
});

it('takes anything at all in any field', () => {
  const field = fc.constantFrom('status', 'reportedAt', 'driver', 'position', 'fare', 'etaMin');
  fc.assert(
    fc.property(fc.dictionary(field, fc.anything()), sent => {
      expect(readRideUpdate({ ...sent, otp: '1234' }, NOW)?.otp).toBe('1234');
    }),
  );
});

it.each([null, undefined, 'ok', []])('does not take %j for news', sent => {
  expect(readRideUpdate(sent, NOW)).toBeUndefined();
});

it("orders news by the partner's stamps, and without them by when it was asked for", () => {
  const latest = { heardAt: NOW, reportedAt: toIso(NOW) };
  expect(getRecency({ heardAt: NOW - 1, reportedAt: toIso(NOW + 1) }, latest)).toBe('newer');
  expect(getRecency({ heardAt: NOW + 1, reportedAt: toIso(NOW) }, latest)).toBe('repeated');
  expect(getRecency({ heardAt: NOW - 1 }, latest)).toBe('older');
  expect(getRecency({ heardAt: NOW }, latest)).toBe('newer');
});
