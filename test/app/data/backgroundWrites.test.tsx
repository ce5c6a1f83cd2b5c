import { toIso } from '@kitna/core';
import { act, screen } from '@testing-library/react-native';
import { signOut } from '../../../src/modules/auth';
import { useMobileNumber } from '../../../src/shared/components/booking/useMobileNumber';
import { Button } from '../../../src/shared/components/ui';
import { expectShown, go } from '../account/support';
import { MOBILE, storeRide } from '../booking/support';
import { openBengaluru, advanceTime, press, type } from '../plan/support';
import { backend, refusal, renderApp, renderScreen } from '../support';
import { delayReads, sleep } from './support';

const RESPONSE_DELAY_MS = 5000;
const NOT_SAVED = /Your rating wasn’t saved/;

beforeEach(openBengaluru);

const completeRide = (fields = {}) =>
  storeRide({ status: 'completed', fareFinal: 160, endedAt: toIso(Date.now()), ...fields });

/** Rates a ride on its summary and leaves. The request then rejects with `error`. */
const rateAndLeave = async (error: Error) => {
  backend
    .callable('rateRide')
    .mockResolvedValue({})
    .mockImplementationOnce(() => sleep(RESPONSE_DELAY_MS).then(() => Promise.reject(error)));
  await storeRide({});
  await renderApp();
  await completeRide();
  await press('4 stars', 'radio');
  await go('Done');
};

describe('a rating that fails after Done', () => {
  beforeEach(async () => {
    await rateAndLeave(refusal('rate_limited'));
    await advanceTime(RESPONSE_DELAY_MS);
  });

  test('is reported over Home until the rider responds', async () => {
    await advanceTime(60_000);
    expectShown('Where to?', NOT_SAVED);
  });

  test('is sent again by Try again', async () => {
    await press('Try again');
    expect(backend.callable('rateRide')).toHaveBeenNthCalledWith(2, { rideId: 'ride1', rating: 4 });
    expectShown('Your rating was saved.');
  });

  test('can be dismissed', async () => {
    await press('Dismiss');
    expect(screen.queryByText(NOT_SAVED)).toBeNull();
  });
});

test('a rating that fails just before Done is still reported over Home', async () => {
  backend.callable('rateRide').mockRejectedValue(refusal('rate_limited'));
  await storeRide({});
  await renderApp();
  await completeRide();
  await press('4 stars', 'radio');
  await go('Done');
  expectShown('Where to?', NOT_SAVED);
});

test('a rating whose response is lost is reported as unknown', async () => {
  await rateAndLeave(new Error('The connection was reset.'));
  await advanceTime(RESPONSE_DELAY_MS);
  expectShown(/Your rating may or may not have been saved/);
});

test('a lost response is not reported if the ride shows the rating', async () => {
  await rateAndLeave(new Error('The connection was reset.'));
  await completeRide({ rating: 4 });
  await advanceTime(RESPONSE_DELAY_MS);
  expect(screen.queryByText(/Your rating/)).toBeNull();
});

test('a failure that arrives after a sign-out is not shown', async () => {
  await rateAndLeave(refusal('rate_limited'));
  await act(signOut);
  await advanceTime(RESPONSE_DELAY_MS);
  expect(screen.queryByText(/Your rating/)).toBeNull();
});

test('the mobile number given for a booking is reported if it cannot be saved', async () => {
  const BookButton = () => {
    const { withMobile, mobilePopup } = useMobileNumber('Neem Cabs');
    return mobilePopup ?? <Button label="Book" onPress={() => withMobile(jest.fn())} />;
  };
  delayReads();
  await renderScreen(BookButton);
  await press('Book');
  await type('Mobile number', MOBILE);
  await press('Save and book');
  await advanceTime(8000);
  expectShown(/Your mobile number wasn’t saved/);
});
