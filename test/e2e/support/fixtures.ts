import { test as base, expect } from '@playwright/test';
import { db } from '../../support/admin';
import { createBrowserRider, type BrowserRider } from '../../support/browserRider';

export { expect, type BrowserRider };

/** What the console says while the backend is out of reach. */
export const UNREACHABLE = /net::ERR_|Could not reach Cloud Firestore/;

interface Fixtures {
  rider: BrowserRider;
  /** Excuses the console errors that a test causes on purpose, such as by going offline. */
  allowConsoleError: (pattern: RegExp) => void;
}

export const test = base.extend<Fixtures>({
  rider: async ({ context }, provide) => {
    // Under Metro, an edit would otherwise reload the page in the middle of a test.
    await context.routeWebSocket(/\/(hot|message)$/, () => {});
    const rider = await createBrowserRider();
    await provide(rider);
    await rider.close();
    // Otherwise the server polls this rider's rides for the rest of the run.
    await db.recursiveDelete(db.collection(`users/${rider.uid}/bookings`));
  },

  allowConsoleError: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      const allowed: RegExp[] = [];
      context.on('weberror', thrown => errors.push(thrown.error().stack ?? String(thrown.error())));
      context.on('console', message => {
        if (message.type() === 'error')
          errors.push(`${message.text()} (${message.location().url})`);
      });
      await provide(pattern => allowed.push(pattern));
      const unexpected = errors.filter(error => !allowed.some(pattern => pattern.test(error)));
      expect(unexpected, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});
