import { DAY_MS, HOUR_MS, toIso } from '@kitna/core';
import { COMMUTE } from '../../functions/support/samples';
import { backend, renderApp, testServices } from '../support';
import {
  ASSIGNED,
  button,
  expectShown,
  holdNext,
  launchOnRide,
  mockCancellation,
  NINE_IST,
  PENDING,
  press,
  pressAndNavigate,
  queryButton,
  SEARCHING,
  storeRide,
} from './support';

const REFUSED = { ...ASSIGNED, cancellation: { state: 'failed', reason: 'refused' } } as const;

const minimiseRide = async fields => {
  await launchOnRide(fields);
  await pressAndNavigate('Minimise');
};

test('a cancellation that fails later is reported over Home, and leads to the ride', async () => {
  await minimiseRide({ ...ASSIGNED, cancellation: PENDING });
  await storeRide(REFUSED);
  expectShown('Your ride is still on. We couldn’t cancel it. Neem Cabs refused.');

  await pressAndNavigate('View ride');
  expect(button('Try again')).toBeOnTheScreen();
  expect(queryButton('View ride')).toBeNull();
});

test('a higher fee in a reply that comes after Hide is reported over Home', async () => {
  const sendReply = holdNext(mockCancellation(0));
  await launchOnRide(ASSIGNED);
  for (const name of ['Cancel ride', 'Cancel ride', 'Hide']) await press(name);
  await pressAndNavigate('Minimise');
  await sendReply({ outcome: 'fee_due', fee: 50 });

  expectShown('Your ride is still on. Neem Cabs charges ₹50 to cancel.');
});

test('a failure that the rider has seen on the ride is not reported again', async () => {
  await minimiseRide(REFUSED);

  expect(button(/^Live ride: Your ride is still on/)).toBeOnTheScreen();
  expect(queryButton('View ride')).toBeNull();
});

test.each([
  ['Cancelling…', { ...ASSIGNED, cancellation: PENDING }],
  ['The fare has gone up', { ...ASSIGNED, offeredFare: { fareMin: 300, fareMax: 340 } }],
  ['No driver yet', { ...SEARCHING, noDriverFee: 50 }],
])('Home’s banner reads "%s"', async (expectedTitle, fields) => {
  await minimiseRide(fields);

  expect(button(new RegExp(`^Live ride: ${expectedTitle}`))).toBeOnTheScreen();
});

test('Home’s banner says whether the next ride is confirmed', async () => {
  const scheduledRide = {
    ...SEARCHING,
    trip: { ...COMMUTE, scheduledAt: toIso(NINE_IST + DAY_MS) },
  };
  await launchOnRide(scheduledRide);
  expect(button(/^Next ride: .* Not confirmed yet/)).toBeOnTheScreen();

  await storeRide({ ...scheduledRide, confirmedAt: toIso(NINE_IST) });
  expect(button(/^Next ride: .* Confirmed, no driver yet/)).toBeOnTheScreen();
});

test('a scheduled ride says when its reminder cannot be shown', async () => {
  const services = testServices();
  services.notifications.getPermission.mockResolvedValue('blocked');
  await storeRide({ ...SEARCHING, trip: { ...COMMUTE, scheduledAt: toIso(NINE_IST + DAY_MS) } });
  await renderApp({ services });
  await pressAndNavigate(/^Next ride/);

  expectShown(/^Reminders are off/);
});

test('a minimised trip that ended early stays on Home, with SOS one tap away', async () => {
  await launchOnRide({ status: 'on_trip' });
  const times = {
    startedAt: toIso(NINE_IST),
    endedAt: toIso(Date.now()),
    safetyUntil: toIso(NINE_IST + HOUR_MS),
  };
  await storeRide({ status: 'cancelled', cancelledBy: 'partner', ...times });
  await pressAndNavigate('Minimise');
  await pressAndNavigate(/^Ended ride: The trip ended early/);

  expect(button('SOS')).toBeOnTheScreen();
  expect(backend.callable('closeRide')).not.toHaveBeenCalled();
});

describe('a ride that was closed while cancelling', () => {
  const CLOSED = {
    status: 'failed',
    endReason: 'closed_while_cancelling',
    endedAt: toIso(NINE_IST),
  } as const;

  beforeEach(async () => {
    await launchOnRide(SEARCHING);
    await storeRide({ ...CLOSED, cancellation: PENDING });
    await pressAndNavigate('Close');
  });

  test('stays on Home until the partner agrees', async () => {
    expect(button(/^Ended ride: A driver may still come/)).toBeOnTheScreen();

    await storeRide(CLOSED);
    expect(queryButton(/^Ended ride/)).toBeNull();
  });

  test('reports a fee over Home', async () => {
    await storeRide({ ...CLOSED, cancellation: { state: 'fee_due', fee: 30 } });

    expectShown('A driver may still come for your earlier ride. Neem Cabs charges ₹30 to cancel.');
  });
});
