import { servesTrip } from '@kitna/core';
import { expect, test } from 'vitest';

const scheduledAt = '2027-01-10T04:00:00.000Z';

test.each(['cab', 'auto', 'rental'])('a scheduled %s trip needs takesScheduledRides', rideType => {
  const partner = { rideTypes: [rideType] };
  expect(servesTrip(partner, { rideType, scheduledAt })).toBe(false);
  expect(servesTrip({ ...partner, takesScheduledRides: true }, { rideType, scheduledAt })).toBe(
    true,
  );
});

test('an outstation trip does not need takesScheduledRides', () => {
  expect(servesTrip({ rideTypes: ['outstation'] }, { rideType: 'outstation', scheduledAt })).toBe(
    true,
  );
});
