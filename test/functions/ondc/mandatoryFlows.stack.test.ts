import { describe, expect, it } from 'vitest';
import { GHARIAL } from '../../../dev/ondc/sellers';
import { advanceRide, fetchBookings, cancelAsPartner } from '../../support/partners';
import { ondcRider } from './ondcRider';

describe.concurrent("ONDC's mandatory flows, with the strict seller", { timeout: 150_000 }, () => {
  it('completes a ride whose driver comes with on_confirm', async () => {
    const rider = await ondcRider({ ondc: { confirm: 'with_driver' } });
    await rider.bookAndWait(GHARIAL);
    const [{ otp, driver }] = await fetchBookings(rider.uid);
    expect(await rider.ride()).toMatchObject({
      status: 'assigned',
      otp,
      driver: { plate: driver?.plate },
    });

    await advanceRide(rider.uid);
    await advanceRide(rider.uid);
    const { fareFinal } = await advanceRide(rider.uid);

    await rider.rideComesTo({ status: 'completed', fareFinal });
  });

  it('assigns a driver after on_confirm, and not the one that on_select named', async () => {
    const rider = await ondcRider();
    await rider.bookAndWait(GHARIAL);
    expect(await rider.ride()).not.toHaveProperty('driver');

    const { otp } = await advanceRide(rider.uid);

    await rider.rideComesTo({ status: 'assigned', otp });
  });

  it('ends with no driver when on_confirm has error 90203', async () => {
    const rider = await ondcRider({ ondc: { confirm: 'no_driver' } });

    await rider.book(GHARIAL);

    await rider.rideComesTo({ status: 'no_driver' });
  });

  it('ends with no driver when the seller gives up after on_confirm', async () => {
    const rider = await ondcRider();
    await rider.bookAndWait(GHARIAL);

    await cancelAsPartner(rider.uid);

    await rider.rideComesTo({ status: 'no_driver' });
  });

  it('lets the rider cancel for the fee in the cancellation terms', async () => {
    const rider = await ondcRider({ cancelFee: 10, ondc: { confirm: 'with_driver' } });
    await rider.bookAndWait(GHARIAL);
    const { id: rideId } = await rider.ride();
    expect(await rider.call('cancelRide', { rideId })).toEqual({ outcome: 'fee_due', fee: 10 });

    await rider.call('cancelRide', { rideId, acceptedFee: 10 });

    await rider.rideComesTo({ status: 'cancelled', cancelledBy: 'rider', cancelFee: 10 });
    expect(await fetchBookings(rider.uid)).toMatchObject([{ status: 'cancelled' }]);
  });

  it("ends the ride as the partner's cancellation when the driver cancels", async () => {
    const rider = await ondcRider({ ondc: { confirm: 'with_driver' } });
    await rider.bookAndWait(GHARIAL);

    await cancelAsPartner(rider.uid);

    await rider.rideComesTo({ status: 'cancelled', cancelledBy: 'partner' });
  });
});
