import type { Ride } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { RideScreen } from '../../../src/presentation/screens/ride/RideScreen';
import { expectShown, go, startAt } from '../account/support';
import { press, type } from '../plan/support';
import { renderScreen } from '../support';
import { prepareHelp, storeComplaint, storeCompletedRide } from './support';

beforeEach(prepareHelp);

const renderRide = async (fields: Partial<Ride>) => {
  await storeCompletedRide(fields);
  return renderScreen(RideScreen, { params: { rideId: 'ride1' } });
};

test.each<Partial<Ride>>([
  { status: 'completed' },
  { status: 'cancelled' },
  { status: 'on_trip', endedAt: undefined },
])('a ride that is $status leads to Help', async fields => {
  const { navigated } = await renderRide(fields);
  await press('Get help');
  expect(navigated.mock.lastCall?.[0].payload).toMatchObject({
    name: 'Help',
    params: { rideId: 'ride1' },
  });
});

test('a ride that never reached its partner has no Help', async () => {
  await renderRide({ status: 'failed', partnerRideId: undefined, driver: undefined });
  expectShown('Try another partner');
  expect(screen.queryByRole('button', { name: 'Get help' })).toBeNull();
});

test('leaving a half-written complaint asks first', async () => {
  await startAt('Your rides');
  for (const name of [/Neem Cabs/, 'Get help', /I felt unsafe/]) await go(name);
  await type('What happened?', 'He drove too fast');
  await press('Back');
  expectShown('Discard changes?');
});

test.each([
  ['answered', 1],
  ['resolved', 0],
] as const)('a complaint that is %s gives History %d tags', async (status, expectedCount) => {
  await storeComplaint({ status });
  await startAt('Your rides');
  expect(screen.queryAllByText('Complaint open')).toHaveLength(expectedCount);
});

test('deleting the account warns of an open complaint', async () => {
  await storeComplaint();
  await startAt('Settings');
  await press('Delete account');
  expectShown(/You have an open complaint with Neem Cabs/);
});
