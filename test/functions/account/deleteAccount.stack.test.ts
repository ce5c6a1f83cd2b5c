import { setTimeout } from 'node:timers/promises';
import { doc, setDoc } from 'firebase/firestore';
import { expect, it, vi } from 'vitest';
import { STAND_IN_ADAPTER } from '../../../dev/partners/roster';
import { deleteAccount } from '../../../functions/src/account/deleteAccount';
import { bookRide } from '../../../functions/src/rides/bookRide';
import { CONTACT, isAllowed } from '../../rules/actors';
import { auth, db } from '../../support/admin';
import { COMMUTE_DOCUMENT } from '../../support/commutes';
import { answerConsent, fetchBookings, setScenario, type Behaviour } from '../../support/partners';
import { signUpRider, type TestRider } from '../../support/rider';
import { createBookingRequest } from '../support/bookingRequest';
import { backendWith, callDirectly, refusedFor } from '../support/callDirectly';
import { COMMUTE, aRide, anOffer } from '../support/samples';
import { storeRide } from '../support/storeRide';
import { tracesOf } from '../support/tracesOf';

const QUICK: Behaviour = { delayMs: 0, driver: 'manual', quotes: [anOffer()] };

const book = (rider: TestRider) =>
  rider.call('bookRide', {
    trip: COMMUTE,
    quote: anOffer({ partnerId: 'neem' }),
    paymentMethod: 'Cash',
    phone: '9876543210',
    bookingKey: 'only',
  });

const consentOf = async (rider: TestRider): Promise<string> =>
  answerConsent((await rider.call('linkPartner', { partnerId: 'koel' })).url, 'allow');

const saveContact = ({ firestore, uid }: TestRider): Promise<void> =>
  setDoc(doc(firestore, `users/${uid}/contacts/1`), CONTACT);

/** A rider with a contact, a linked partner, a shared ride and a consent page still open. */
const settledRider = async () => {
  const rider = await signUpRider();
  await saveContact(rider);
  await fetch(await consentOf(rider));
  const shared = await rider.call(
    'createShareLink',
    await storeRide(rider.uid, { status: 'completed' }),
  );
  return { ...rider, shareUrl: shared.url, openConsent: await consentOf(rider) };
};

const expectGone = async ({ uid }: TestRider): Promise<void> => {
  expect(await tracesOf(uid)).toEqual([]);
  await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
};

it(
  'leaves no trace of a rider with 1,000 rides, and touches nobody else',
  { timeout: 180_000 },
  async () => {
    const [rider, other] = [await settledRider(), await settledRider()];
    const batch = db.batch();
    for (const id of Array.from({ length: 1000 }, (_, index) => `past${index}`)) {
      batch.set(
        db.doc(`users/${rider.uid}/rides/${id}`),
        aRide({ id, userId: rider.uid, status: 'completed' }),
      );
    }
    await batch.commit();
    const othersRecords = await tracesOf(other.uid);
    expect(await tracesOf(rider.uid)).toHaveLength(othersRecords.length + 1000);

    await rider.call('deleteAccount');
    await expectGone(rider);
    expect((await fetch(rider.shareUrl)).status).toBe(404);
    expect(await tracesOf(other.uid)).toEqual(othersRecords);
    expect((await fetch(other.shareUrl)).status).toBe(200);
  },
);

it('deletes the commutes', async () => {
  const rider = await signUpRider();
  const commute = db.doc(`users/${rider.uid}/commutes/1`);
  await commute.set(COMMUTE_DOCUMENT);
  await rider.call('deleteAccount');
  expect((await commute.get()).exists).toBe(false);
});

it('deletes the lock document that a booking has created', async () => {
  const rider = await signUpRider();
  await setScenario(rider.uid, { all: { ...QUICK, booking: 'refused' } });
  await book(rider);
  const failedRides = db.collection(`users/${rider.uid}/rides`).where('status', '==', 'failed');
  await expect.poll(async () => (await failedRides.get()).size, { timeout: 40_000 }).toBe(1);
  expect(await tracesOf(rider.uid)).toContain(`users/${rider.uid}/locks/rideCreation`);

  await rider.call('deleteAccount');
  await expectGone(rider);
});

it('lets neither a still-valid token nor a late consent bring anything back', async () => {
  const rider = await settledRider();
  await rider.call('deleteAccount');
  const missing = refusedFor('account_missing');
  await expect(rider.call('ensureUser')).rejects.toMatchObject(missing);
  await expect(book(rider)).rejects.toMatchObject(missing);
  await expect(consentOf(rider)).rejects.toMatchObject(missing);
  expect(await isAllowed(saveContact(rider))).toBe(false);
  expect((await fetch(rider.openConsent)).status).toBe(400);
  expect(await rider.call('deleteAccount')).toEqual({});
  await expectGone(rider);
});

it('waits for an unfinished ride', async () => {
  const rider = await signUpRider();
  await setScenario(rider.uid, { all: QUICK });
  await book(rider);

  await expect(rider.call('deleteAccount')).rejects.toMatchObject(refusedFor('ride_unfinished'));
  expect(await isAllowed(saveContact(rider))).toBe(true);
});

it('waits for the cancellation of an ended ride to reach the partner', async () => {
  const rider = await signUpRider();
  await setScenario(rider.uid, { all: { ...QUICK, driver: 'never', failCancel: true } });
  const rideDoc = db.doc(`users/${rider.uid}/rides/${(await book(rider)).rideId}`);
  await rideDoc.update({ driverDeadline: new Date().toISOString() });
  await expect
    .poll(async () => (await rideDoc.get()).get('status'), { timeout: 40_000 })
    .toBe('no_driver');

  await expect(rider.call('deleteAccount')).rejects.toMatchObject(
    refusedFor('cancellation_pending'),
  );
  await setScenario(rider.uid, {});
});

it('refuses a booking whose rider left while its price was being checked', async () => {
  const rider = await signUpRider();
  const request = createBookingRequest('neem');
  const quote = async () => {
    await rider.call('deleteAccount');
    return [request.quote];
  };
  const backend = backendWith({ [STAND_IN_ADAPTER]: { quote } });

  const booking = callDirectly(bookRide(backend), request, { riderId: rider.uid });

  await expect(booking).rejects.toMatchObject(refusedFor('account_missing'));
  await expectGone(rider);
});

it.each([0, 50, 150])(
  'lets only one of a booking and a deletion %i ms later succeed',
  async gapMs => {
    const rider = await signUpRider();
    await setScenario(rider.uid, { all: QUICK });
    const [booking, deletion] = await Promise.allSettled([
      book(rider),
      setTimeout(gapMs).then(() => rider.call('deleteAccount')),
    ]);
    if (booking.status === 'fulfilled') {
      expect(deletion).toMatchObject({ reason: refusedFor('ride_unfinished') });
      await rider.call('cancelRide', booking.value);
    } else {
      expect(booking.reason).toMatchObject(refusedFor('account_missing'));
      expect(await fetchBookings(rider.uid)).toEqual([]);
      await expectGone(rider);
    }
  },
);

it.each(['deleteAccount', 'ensureUser'] as const)(
  'is finished by %s after it was cut short',
  async next => {
    const rider = await signUpRider();
    const forgetRider = vi.fn().mockRejectedValue(new Error('Cut short'));
    const failing = deleteAccount(backendWith({ network: { forgetRider } }));
    await expect(callDirectly(failing, {}, { riderId: rider.uid })).rejects.toThrow('Cut short');
    expect(forgetRider).toHaveBeenCalledWith(rider.uid);
    expect(await auth.getUser(rider.uid)).toMatchObject({ disabled: false });

    await Promise.allSettled([rider.call(next)]);
    await expectGone(rider);
  },
);
