import { arriveHome } from '../e2e/support/booking';
import { UNREACHABLE } from '../e2e/support/fixtures';
import { rideRows } from '../e2e/support/history';
import { openFromMenu } from '../e2e/support/signIn';
import { answerConsent } from '../support/partners';
import { fillField, pressButton, selectRadio } from './support/actions';
import { test } from './support/fixtures';
import { seedCommuter } from './support/seedCommuter';

test.describe('a new account', () => {
  test.beforeEach(({ page, rider }) => arriveHome(page, rider));

  test('the drawer', async ({ page, captureScreen }) => {
    await pressButton(page, 'Open menu');
    await captureScreen('drawer');
    await pressButton(page, 'Sign out');
    await captureScreen('drawer-sign-out');
  });

  test('empty lists', async ({ page, captureScreen }) => {
    await openFromMenu(page, 'Your rides');
    await captureScreen('history-empty', 'No rides yet');
    await openFromMenu(page, 'Saved places');
    await captureScreen('places-empty', 'No saved places yet');
    await openFromMenu(page, 'Trusted contacts');
    await captureScreen('contacts-empty', 'No trusted contacts yet');
  });

  test('an invalid place form', async ({ page, captureScreen }) => {
    await pressButton(page, 'Add a place');
    await pressButton(page, 'Save place');
    await captureScreen('places-invalid-form');
  });

  test('an invalid contact form', async ({ page, captureScreen }) => {
    await openFromMenu(page, 'Trusted contacts');
    await pressButton(page, 'Add a contact');
    await fillField(page, 'Mobile number', '12345');
    await pressButton(page, 'Save contact');
    await captureScreen('contacts-invalid-form');
    await pressButton(page, 'Back');
    await captureScreen('contacts-discard', 'Discard changes?');
  });
});

test.describe('an account with stored data', () => {
  test.beforeEach(async ({ page, rider }) => {
    await seedCommuter(rider.uid);
    await arriveHome(page, rider);
  });

  test('saved places', async ({ page, captureScreen }) => {
    await openFromMenu(page, 'Saved places');
    await captureScreen('places-list', 'Domlur');
    await pressButton(page, /^Edit Gym/);
    await captureScreen('places-edit', 'Save place');
    await pressButton(page, 'Delete place');
    await captureScreen('places-delete');
  });

  test('trusted contacts', async ({ page, captureScreen }) => {
    await openFromMenu(page, 'Trusted contacts');
    await captureScreen('contacts-list', 'Amma');
  });

  test('ride details', async ({ page, captureScreen }) => {
    await openFromMenu(page, 'Your rides');
    await rideRows(page).first().click();
    await captureScreen('history-completed-ride', 'Return trip');
    await pressButton(page, 'Back');
    await selectRadio(page, 'Cancelled');
    await rideRows(page).filter({ hasText: 'MG Road' }).click();
    await captureScreen('history-cancelled-ride');
  });

  test('ride history offline', async ({ page, context, captureScreen, allowConsoleError }) => {
    allowConsoleError(UNREACHABLE);
    await openFromMenu(page, 'Your rides');
    await selectRadio(page, 'Cancelled');
    await rideRows(page).filter({ hasText: 'MG Road' }).waitFor();
    await context.setOffline(true);
    await captureScreen('history-offline', 'saved on this phone');
  });
});

test.describe('Settings', () => {
  test.beforeEach(async ({ page, rider }) => {
    await arriveHome(page, rider);
    await openFromMenu(page, 'Settings');
  });

  test('default values', async ({ captureScreen }) => {
    await captureScreen('settings', 'Appearance');
  });

  test('the profile form', async ({ page, captureScreen }) => {
    await pressButton(page, /^Edit profile/);
    await captureScreen('settings-profile', 'Save profile');
  });

  test('a linked partner', async ({ page, rider, captureScreen }) => {
    const { url: consentUrl } = await rider.call('linkPartner', { partnerId: 'koel' });
    const callbackUrl = await answerConsent(consentUrl, 'allow');
    await fetch(callbackUrl);
    await captureScreen('settings-linked-partner', 'Unlink');
    await pressButton(page, 'Unlink Koel');
    await captureScreen('settings-unlink', 'Stay linked');
  });

  test('data credits', async ({ page, captureScreen }) => {
    await pressButton(page, 'Data credits');
    await captureScreen('settings-credits');
  });

  test('account deletion', async ({ page, captureScreen }) => {
    await pressButton(page, 'Delete account');
    await captureScreen('settings-delete-account', 'Delete everything');
  });
});
