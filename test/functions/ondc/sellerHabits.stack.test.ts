import { describe, expect, it } from 'vitest';
import { GHARIAL, NILGAI, SHIKRA } from '../../../dev/ondc/sellers';
import { TRIP } from '../../ondc/fixtures';
import { getSellerActivity } from '../../ondc/sellerControls';
import { db } from '../../support/admin';
import { advanceRide, cancelAsPartner } from '../../support/partners';
import { eventually, ondcRider } from './ondcRider';

const WITH_DRIVER = { confirm: 'with_driver' } as const;

describe.concurrent("sellers' habits", { timeout: 150_000 }, () => {
  it("lists the strict seller's own variants, and none of its cheaper unbookable items", async () => {
    const rider = await ondcRider();

    const { quotes } = await rider.call('getQuotes', { ...TRIP, partnerId: GHARIAL.partnerId });

    const fareMin = expect.toSatisfy(rupees => rupees > 100);
    expect(quotes).toMatchObject([
      { vehicleKind: 'mini', fareMin },
      { vehicleKind: 'suv', fareMin },
    ]);
  });

  it('stops the driver alerts when the rider cancels during select', async () => {
    const rider = await ondcRider({ driver: 'never' });
    const waitForAlerts = (isAlertingDrivers: boolean) =>
      eventually(async () =>
        expect(await getSellerActivity(rider.uid)).toMatchObject({ isAlertingDrivers }),
      );
    await rider.book(GHARIAL);
    await waitForAlerts(true);

    await rider.call('cancelRide', { rideId: (await rider.ride()).id, acceptsUnknownFee: true });

    await waitForAlerts(false);
    await rider.rideComesTo({ status: 'cancelled', cancelledBy: 'rider' });
  });

  it.each(['refused', 'unanswered'] as const)(
    'moves the vehicle while status is %s',
    async status => {
      const rider = await ondcRider({ ondc: { ...WITH_DRIVER, status } });
      await rider.bookAndWait(GHARIAL);

      const position = db.doc(`users/${rider.uid}/ridePositions/${(await rider.ride()).id}`);

      await eventually(async () =>
        expect((await position.get()).get('lat')).toBeCloseTo(TRIP.pickup.lat, 1),
      );
    },
  );

  it('stores the page of a seller that tracks only there', async () => {
    const rider = await ondcRider({ ondc: WITH_DRIVER });

    await rider.book(SHIKRA);

    await rider.rideComesTo({ tracking: 'page', trackingUrl: 'https://shikra.example/track' });
  });

  it('ends a started trip whose on_cancel names no driver', async () => {
    const rider = await ondcRider({ ondc: WITH_DRIVER });
    await rider.bookAndWait(GHARIAL);
    await advanceRide(rider.uid);
    await advanceRide(rider.uid);
    await rider.rideComesTo({ status: 'on_trip' });
    await rider.behave({ ondc: { status: 'refused' } });

    await cancelAsPartner(rider.uid);

    await rider.rideComesTo({ status: 'cancelled', cancelledBy: 'partner' });
  });

  it('ends a ride whose on_cancel leaves the last fulfillment state', async () => {
    const rider = await ondcRider({ ondc: WITH_DRIVER });
    await rider.bookAndWait(NILGAI);

    await cancelAsPartner(rider.uid);

    await rider.rideComesTo({ status: 'cancelled', cancelledBy: 'partner' });
  });
});
