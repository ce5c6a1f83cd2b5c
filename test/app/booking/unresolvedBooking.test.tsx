import { MINUTE_MS, toIso } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { NOW, setUpPlanning } from '../later/support';
import { holdNext } from '../plan/support';
import { backend, refusal, renderApp } from '../support';
import { BOOK, renderConfirm } from './renderConfirm';
import { press, storeRide, advanceTime } from './support';

const UNKNOWN = /We don’t know yet whether your ride was booked/;
const NOT_BOOKED = /Your ride was not booked/;

beforeEach(async () => {
  await setUpPlanning();
  await renderConfirm();
});

const bookAndRelaunch = async () => {
  await press(BOOK);
  screen.unmount();
  await renderApp();
};

describe('when the app is killed before `bookRide` responds', () => {
  beforeEach(async () => {
    holdNext(backend.callable('bookRide'));
    await bookAndRelaunch();
  });

  test('Home shows the outcome as unknown until the rides can be read', async () => {
    await backend.setReachable(false);
    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText(UNKNOWN)).toBeOnTheScreen();
  });

  test('Home reports that no ride was booked after the server’s timeout', async () => {
    await advanceTime(MINUTE_MS);
    expect(screen.getByText(NOT_BOOKED)).toBeOnTheScreen();
  });

  test('the ride’s arrival removes the banner', async () => {
    await storeRide({ status: 'searching', createdAt: toIso(NOW) });
    expect(screen.queryByText(UNKNOWN, { includeHiddenElements: true })).toBeNull();
  });

  test('a ride that ended meanwhile opens on its ending', async () => {
    await storeRide({ status: 'no_driver', createdAt: toIso(NOW), endedAt: toIso(NOW) });
    await advanceTime(2000);
    expect(screen.getByText('No driver found')).toBeOnTheScreen();
  });
});

test('a refused booking leaves no banner on Home', async () => {
  backend.callable('bookRide').mockRejectedValueOnce(refusal('offer_gone'));
  await bookAndRelaunch();
  expect(screen.queryByText(UNKNOWN)).toBeNull();
});
