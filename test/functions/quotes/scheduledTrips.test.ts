import '../support/logEntries';
import { DAY_MS, RENTAL_PACKAGES, toIso } from '@kitna/core';
import { expect, test } from 'vitest';
import { getQuotes } from '../../../functions/src/quotes/getQuotes';
import { callDirectly } from '../support/callDirectly';
import { COMMUTE, anOffer } from '../support/samples';
import { openMarket } from './market';

test.each([
  ['cab', 'mini', undefined],
  ['auto', 'auto', undefined],
  ['rental', 'mini', RENTAL_PACKAGES[0]],
])(
  'a scheduled %s is quoted only by partners that take scheduled rides',
  async (rideType, vehicleKind, rentalPackage) => {
    const seller = { rideTypes: [rideType], quote: async () => [anOffer({ vehicleKind })] };
    const backend = openMarket({
      immediate: seller,
      scheduled: { ...seller, takesScheduledRides: true },
    });
    const trip = { ...COMMUTE, rideType, rentalPackage, scheduledAt: toIso(Date.now() + DAY_MS) };

    const { quotes } = await callDirectly(getQuotes(backend), trip);

    expect(quotes).toMatchObject([{ partnerId: 'scheduled', status: 'ok' }]);
  },
);
