import { MINUTE_MS, getRecentPartnerFailures, selectLastRatedRides, toIso } from '@kitna/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const NOW = Date.parse('2027-01-07T04:00:00Z');

const createRide = (minutesAgo, fields = {}) => {
  const time = toIso(NOW - minutesAgo * MINUTE_MS);
  return { partnerId: 'neem', status: 'no_driver', createdAt: time, endedAt: time, ...fields };
};

test.each([
  [true, 30, {}],
  [false, 30.1, {}],
  [true, 4, { status: 'cancelled', cancelledBy: 'partner' }],
  [false, 4, { status: 'cancelled', cancelledBy: 'rider' }],
  [false, 4, { status: 'failed' }],
  [false, 4, { status: 'searching', endedAt: undefined }],
])('a recent failure is %s for a ride %d minutes ago with %o', (expected, minutesAgo, fields) => {
  expect(getRecentPartnerFailures([createRide(minutesAgo, fields)], NOW).has('neem')).toBe(
    expected,
  );
});

test('a partner’s latest failure is the one reported', () => {
  const rides = [createRide(4, { status: 'cancelled', cancelledBy: 'partner' }), createRide(9)];
  expect(getRecentPartnerFailures(rides, NOW).get('neem').status).toBe('cancelled');
});

test('the last rating is that of the latest ride that has one', () => {
  const rides = [createRide(1), createRide(2, { rating: 3 }), createRide(3, { rating: 5 })];
  expect(selectLastRatedRides(rides)).toMatchObject([{ partnerId: 'neem', rating: 3 }]);
});

test('neither depends on the order of the rides', () => {
  const fields = fc.record({
    partnerId: fc.constantFrom('neem', 'koel'),
    status: fc.constantFrom('no_driver', 'cancelled', 'completed'),
    cancelledBy: fc.constantFrom('rider', 'partner'),
    rating: fc.constantFrom(undefined, 1, 5),
  });
  const entries = fc.uniqueArray(fc.tuple(fc.nat(60), fields), { selector: ([age]) => age });
  fc.assert(
    fc.property(entries, rideEntries => {
      const rides = rideEntries.map(entry => createRide(...entry));
      const reversed = [...rides].reverse();
      expect(getRecentPartnerFailures(reversed, NOW)).toEqual(getRecentPartnerFailures(rides, NOW));
      expect(selectLastRatedRides(reversed)).toEqual(selectLastRatedRides(rides));
    }),
  );
});
