import { DAY_MS, MINUTE_MS, toIso } from '@kitna/core';
import { beforeEach, expect, it } from 'vitest';
import { functionUrl } from '../../../dev/stack/address';
import { testStack } from '../../support/address';
import { signUpRider, type TestRider } from '../../support/rider';
import { refusedFor } from '../support/callDirectly';
import { storeRide } from '../support/storeRide';

let rider: TestRider;

beforeEach(async () => {
  rider = await signUpRider();
  return rider.close;
});

const linkTo = async (ride: { rideId: string }): Promise<string> =>
  (await rider.call('createShareLink', ride)).url;

it('gives a ride one link of 128 random bits, however it is asked for', async () => {
  const ride = await storeRide(rider.uid);
  const [first, second] = await Promise.all([linkTo(ride), linkTo(ride)]);
  expect(first).toMatch(/\/tripPage\?t=[0-9a-f]{32}$/);
  expect([second, await linkTo(ride)]).toEqual([first, first]);
  expect(await linkTo(await storeRide(rider.uid, { id: 'ride2' }))).not.toBe(first);
});

it('refuses another rider’s ride', async () => {
  const other = await signUpRider();
  await expect(linkTo(await storeRide(other.uid))).rejects.toMatchObject(
    refusedFor('ride_not_found'),
  );
});

it('opens with no sign-in, refreshes itself, and is neither stored nor indexed', async () => {
  const page = await fetch(await linkTo(await storeRide(rider.uid)));
  expect(await page.text()).toContain('KA 01 AB 1234');
  expect(Object.fromEntries(page.headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringMatching(
      /^default-src 'none'; style-src 'sha256-\S+'; img-src data:; .*frame-ancestors 'none'$/,
    ),
    'content-type': 'text/html; charset=utf-8',
    'referrer-policy': 'no-referrer',
    refresh: '10',
    'x-content-type-options': 'nosniff',
    'x-robots-tag': 'noindex, nofollow',
  });
});

it('shows the first name from the rider’s profile, and not the surname', async () => {
  const page = await fetch(await linkTo(await storeRide(rider.uid)));
  const text = await page.text();
  expect(text).toContain('Asha’s ride');
  expect(text).not.toMatch(/\bRao\b/);
});

it('stays open through a long ride and 59 minutes after its end, and not 61', async () => {
  const longAgo = toIso(Date.now() - 2 * DAY_MS);
  const ride = await storeRide(rider.uid, { createdAt: longAgo, updatedAt: longAgo });
  const url = await linkTo(ride);
  expect((await fetch(url)).status).toBe(200);

  await storeRide(rider.uid, { status: 'completed', endedAt: toIso(Date.now() - 59 * MINUTE_MS) });
  expect(await (await fetch(url)).text()).toContain('Trip completed');

  await storeRide(rider.uid, { status: 'completed', endedAt: toIso(Date.now() - 61 * MINUTE_MS) });
  const expired = await fetch(url);
  const text = await expired.text();
  expect(expired.status).toBe(410);
  expect(text).toContain('This link has expired');
  expect(text).not.toMatch(/Ravi|Indiranagar/);
  await expect(linkTo(ride)).rejects.toMatchObject(refusedFor('share_expired'));
});

it('has a clear page for any unknown link, and takes no POST', async () => {
  const url = functionUrl(testStack, 'tripPage');
  for (const query of [
    '',
    '?t=',
    `?t=${'0'.repeat(32)}`,
    '?t=a/b',
    '?t=a&t=b',
    '?t[a]=b',
    '?t=%00',
  ]) {
    const page = await fetch(url + query);
    expect(page.status, query).toBe(404);
    expect(await page.text()).toContain('We could not find this trip');
  }
  expect((await fetch(url, { method: 'POST' })).status).toBe(405);
});
