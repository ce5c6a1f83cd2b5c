// Runs the script that Android's consent WebView injects. That WebView is Chromium too.
import { expect, test, type Page } from '@playwright/test';
import { CLEAR_WEB_STORAGE_SCRIPT } from '../../src/infrastructure/device/clearWebStorageScript';

const LOGIN_PATH = '/partner-login';

/** Keeps its database open, as a login library does, and prints the sessions that it finds. */
const LOGIN_PAGE = `
  <output></output>
  <script>
    const request = indexedDB.open('auth');
    request.onupgradeneeded = () => request.result.createObjectStore('sessions');
    const openStore = () => request.result.transaction('sessions', 'readwrite').objectStore('sessions');
    const printSessions = () => {
      openStore().count().onsuccess = ({ target }) => {
        document.querySelector('output').textContent =
          'localStorage ' + localStorage.length + ', IndexedDB ' + target.result;
      };
    };
    const logIn = () => {
      localStorage.token = 'asha';
      openStore().put('asha', 'token').onsuccess = printSessions;
    };
    request.onsuccess = printSessions;
  </script>
  <button onclick="logIn()">Log in</button>`;

const LOGGED_IN = 'localStorage 1, IndexedDB 1';
const LOGGED_OUT = 'localStorage 0, IndexedDB 0';

const logIn = async (page: Page) => {
  await expect(page.getByRole('status')).toHaveText(LOGGED_OUT);
  await page.getByRole('button', { name: 'Log in' }).click();
  await expect(page.getByRole('status')).toHaveText(LOGGED_IN);
};

/** Returns before the script runs, because its reload would destroy the evaluation's context. */
const injectScript = (page: Page) =>
  page.evaluate(script => void setTimeout(script), CLEAR_WEB_STORAGE_SCRIPT);

test.beforeEach(async ({ page }) => {
  await page.route('**/*', route => route.fulfill({ contentType: 'text/html', body: LOGIN_PAGE }));
  await page.goto(LOGIN_PATH);
  await logIn(page);
});

test('an injection before the page loads removes the previous login', async ({ page }) => {
  await page.addInitScript(CLEAR_WEB_STORAGE_SCRIPT);
  await page.reload({ waitUntil: 'commit' });

  await expect(page.getByRole('status')).toHaveText(LOGGED_OUT);
});

test('an injection after the page has read the previous login removes it', async ({ page }) => {
  await injectScript(page);

  await expect(page.getByRole('status')).toHaveText(LOGGED_OUT);
});

test('a later injection keeps the current login', async ({ page }) => {
  await injectScript(page);
  await logIn(page);

  await page.evaluate(CLEAR_WEB_STORAGE_SCRIPT);
  await page.reload();

  await expect(page.getByRole('status')).toHaveText(LOGGED_IN);
});
