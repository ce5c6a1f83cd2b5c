import { DAY_MS, MINUTE_MS, toIso } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { NOW, setUpPlanning } from '../later/support';
import { backend, refusal, setOnline } from '../support';
import { BOOK, renderConfirm } from './renderConfirm';
import { button, press, storeRide, advanceTime } from './support';

const UNKNOWN = /We don’t know yet/;
const NOT_BOOKED = /Your ride was not booked/;

beforeEach(setUpPlanning);

const bookAndLoseResponse = async () => {
  const result = await renderConfirm();
  backend.callable('bookRide').mockRejectedValueOnce(new Error('The connection was reset.'));
  await press(BOOK);
  return result;
};

describe('when the connection drops after Book', () => {
  test('the outcome is shown as unknown, offline too', async () => {
    await bookAndLoseResponse();
    await setOnline(false);
    expect(screen.getByText(UNKNOWN)).toBeOnTheScreen();
    expect(screen.queryByText(/Booking needs a connection/)).toBeNull();
  });

  test('the order cannot be changed', async () => {
    await bookAndLoseResponse();
    expect(screen.getByRole('radio', { name: 'UPI' })).toBeDisabled();
    expect(button(/Adjust pickup pin/)).toBeDisabled();
  });

  test.each(['searching', 'no_driver'])('a ride that arrives as %s opens', async status => {
    const { hasOpenedRide } = await bookAndLoseResponse();
    await storeRide({ status, createdAt: toIso(NOW) });
    await advanceTime(status === 'searching' ? 0 : MINUTE_MS);
    expect(hasOpenedRide()).toBe(true);
  });

  test('no ride after the server’s timeout means that none was booked', async () => {
    await storeRide({ id: 'earlier', status: 'cancelled', createdAt: toIso(NOW - DAY_MS) });
    await bookAndLoseResponse();
    await advanceTime(MINUTE_MS - 1000);
    expect(screen.getByText(UNKNOWN)).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByText(NOT_BOOKED)).toBeOnTheScreen();
  });

  test('the outcome stays unknown until the rides can be read', async () => {
    await bookAndLoseResponse();
    await backend.setReachable(false);
    await advanceTime(1.5 * MINUTE_MS);
    expect(screen.getByText(UNKNOWN)).toBeOnTheScreen();
    await backend.setReachable(true);
    expect(screen.getByText(NOT_BOOKED)).toBeOnTheScreen();
  });

  test.each([
    ['rate_limited', UNKNOWN],
    ['offer_gone', 'This ride is no longer on offer.'],
  ])('a retry that is refused with %s shows %s', async (reason, expectedText) => {
    await bookAndLoseResponse();
    backend.callable('bookRide').mockRejectedValueOnce(refusal(reason));
    await press(BOOK);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
