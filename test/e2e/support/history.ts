import { HOUR_MS, MINUTE_MS, toIso } from '@kitna/core';
import type { Locator, Page } from '@playwright/test';
import { aRide } from '../../functions/support/samples';
import { db } from '../../support/admin';

export const rideRows = (page: Page): Locator => page.getByTestId('ride');

/** Fares count up from ₹100, back from `now`. Threes end at the same instant, so a tie spans pages. */
export const storePastRides = async (
  uid: string,
  count: number,
  now = Date.now(),
): Promise<void> => {
  const batch = db.batch();
  for (let index = 0; index < count; index += 1) {
    const start = now - HOUR_MS - Math.floor(index / 3) * 24 * HOUR_MS;
    const ride = aRide({
      id: `past${now - index}`,
      userId: uid,
      status: 'completed',
      fareFinal: 100 + index,
      createdAt: toIso(start),
      startedAt: toIso(start),
      endedAt: toIso(start + 22 * MINUTE_MS),
    });
    batch.set(db.doc(`users/${uid}/rides/${ride.id}`), ride);
  }
  await batch.commit();
};

// Firestore's stream never ends, so Playwright cannot read it, but each message of it is parsed.
const NOTE_RIDES_READ = `{
  const parse = JSON.parse;
  window.ridesRead = new Set();
  JSON.parse = (text, reviver) => {
    for (const [, id] of String(text).matchAll(/documents.users.\\w+.rides.(\\w+)/g)) ridesRead.add(id);
    return parse(text, reviver);
  };
}`;

/** Call it before the page loads. Gives the way to ask how many rides Firestore has sent it. */
export const countRidesRead = async (page: Page): Promise<() => Promise<number>> => {
  await page.addInitScript(NOTE_RIDES_READ);
  return () => page.evaluate<number>('ridesRead.size');
};
