import { bookAssignedRide, pressButton } from './support/actions';
import { test } from './support/fixtures';

test('the test rider chooser', async ({ page, rider, captureScreen }) => {
  await page.goto(rider.url);
  await pressButton(page, 'Continue with Google');
  await captureScreen('preview-sign-in', rider.name);
});

test('the side panel during a ride', async ({ page, rider, captureScreen }) => {
  await bookAssignedRide(page, rider);
  await pressButton(page, 'Share trip');
  await captureScreen('preview-live-ride');
});
