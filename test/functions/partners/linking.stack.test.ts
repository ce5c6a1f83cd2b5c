import { quoteAt, startWorld, type World } from '../rides/world';
import { MINUTE_MS } from '@kitna/core';
import express, { type RequestHandler } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { TokenRefusal } from '../../../functions/src/partners/adapter';
import { readToken } from '../../../functions/src/partners/linkStore';
import { db, getLinkCollection, userDoc } from '../../../functions/src/platform/firestore';
import { unanswered } from '../rides/scriptedPartner';
import { refusedFor } from '../support/callDirectly';
import { aPartner } from '../support/samples';

const KOEL = { partnerId: 'koel' };
const WITH_KOEL = { quote: quoteAt(200, 'koel') };

beforeAll(async () => {
  const fields = { adapter: 'scripted', needsLink: true, active: false };
  await db().doc('partners/retired').set(aPartner('retired', fields));
});

let world: World;
let callbackUrl: string;
beforeEach(async () => {
  world = await startWorld();
  const server = express()
    .use(world.functions.linkCallback as RequestHandler)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  callbackUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  return () => server.close().closeAllConnections();
});

const newState = async () =>
  new URL((await world.call('linkPartner', KOEL)).url).searchParams.get('state');
const callBack = async (query: string) => (await fetch(`${callbackUrl}?${query}`)).status;
const link = async (code = 'one') => callBack(`state=${await newState()}&code=${code}`);
const linkStatus = async () =>
  (await getLinkCollection(world.riderId).doc('koel').get()).data()?.status;

describe('a link state', () => {
  it('links its own rider and partner, whatever else the callback names', async () => {
    const other = await world.addRider();
    await callBack(`state=${await newState()}&code=one&userId=${other.riderId}&partnerId=neem`);
    await world.bookUntil({ status: 'searching' }, WITH_KOEL);
    expect(await world.adapter.book.mock.calls[0]?.[0].token()).toBe('token-for-one');
    expect((await getLinkCollection(other.riderId).get()).empty).toBe(true);
  });

  it('works for one of three callbacks at once', async () => {
    const query = `state=${await newState()}&code=one`;
    const statuses = await Promise.all([query, query, query].map(callBack));
    expect(statuses.sort()).toEqual([200, 400, 400]);
    expect(world.adapter.link.exchangeCode).toHaveBeenCalledOnce();
  });

  it('lasts 10 minutes', async () => {
    const [early, late] = [await newState(), await newState()];
    await world.jump(10 * MINUTE_MS - 1);
    expect(await callBack(`state=${early}&code=early`)).toBe(200);
    await world.jump(1);
    expect(await callBack(`state=${late}&code=late`)).toBe(400);
    expect(await readToken(world.riderId, 'koel')).toBe('token-for-early');
  });

  it('is needed, whole and alone', async () => {
    const queries = ['', 'code=one', 'state=guess&code=one', 'state=a/b', 'state=a&state=b'];
    expect(new Set(await Promise.all(queries.map(callBack)))).toEqual(new Set([400]));
  });

  it('is not given for a partner that takes no link', async () => {
    const linking = world.call('linkPartner', { partnerId: 'neem' });
    await expect(linking).rejects.toMatchObject(refusedFor('partner_not_found'));
  });

  it('is given for an inactive partner, whose booked rides may need a new token', async () => {
    expect(await world.call('linkPartner', { partnerId: 'retired' })).toHaveProperty('url');
  });

  it('links nothing when the partner gives no token', async () => {
    world.adapter.link.exchangeCode.mockImplementationOnce(unanswered).mockResolvedValueOnce('');
    expect([await link(), await link(), await linkStatus()]).toEqual([502, 502, undefined]);
  });

  it('stores nothing for a rider who has deleted their account', async () => {
    const state = await newState();
    await userDoc(world.riderId).delete();
    expect(await callBack(`state=${state}&code=one`)).toBe(400);
    await expect(newState()).rejects.toMatchObject(refusedFor('account_missing'));
    expect(await userDoc(world.riderId).listCollections()).toEqual([]);
  });
});

describe('a denied consent', () => {
  it('is recorded on the User record', async () => {
    await callBack(`state=${await newState()}&error=access_denied`);
    expect((await userDoc(world.riderId).get()).get('lastLinkDenial.partnerId')).toBe('koel');
  });

  it('does not recreate a deleted User record', async () => {
    const state = await newState();
    await userDoc(world.riderId).delete();
    expect(await callBack(`state=${state}&error=access_denied`)).toBe(200);
    expect((await userDoc(world.riderId).get()).exists).toBe(false);
  });
});

describe('a refused token', () => {
  beforeEach(async () => void (await link()));

  it('expires the link until the rider links again', async () => {
    world.adapter.quote.mockRejectedValueOnce(new TokenRefusal());
    await expect(world.request(WITH_KOEL)).rejects.toMatchObject(refusedFor('link_expired'));
    expect(await linkStatus()).toBe('expired');
    await expect(world.request(WITH_KOEL)).rejects.toMatchObject(refusedFor('link_expired'));
    await link('two');
    expect((await world.request(WITH_KOEL)).outcome).toBe('booked');
  });

  it('at the booking call ends the ride with that reason', async () => {
    world.adapter.book.mockRejectedValue(new TokenRefusal());
    const rideId = await world.bookUntil({}, WITH_KOEL);
    expect(await world.ride(rideId)).toMatchObject({ status: 'failed', endReason: 'link_expired' });
    expect(await linkStatus()).toBe('expired');
  });

  it('does not expire a link made since the call began', async () => {
    await world.bookUntil({ status: 'assigned' }, WITH_KOEL);
    world.adapter.follow.mockImplementationOnce(async () => {
      await world.pass(1000);
      await link('two');
      throw new TokenRefusal();
    });
    await world.pass(5000);
    expect(await linkStatus()).toBe('linked');
  });
});

it("unlinks once that partner's ride has ended, and forgets the token", async () => {
  await link();
  const rideId = await world.bookUntil({ status: 'on_trip' }, WITH_KOEL);
  const unlink = () => world.call('unlinkPartner', KOEL);
  await expect(unlink()).rejects.toMatchObject(refusedFor('ride_unfinished'));
  await world.says(rideId, { status: 'completed' });
  await world.book();
  await unlink();
  expect(await linkStatus()).toBe('revoked');
  expect(await readToken(world.riderId, 'koel')).toBeUndefined();
});

it('revokes the token at the partner once, however often the rider unlinks', async () => {
  await link();

  await world.call('unlinkPartner', KOEL);
  await world.call('unlinkPartner', KOEL);

  expect(world.adapter.link.revokeToken).toHaveBeenCalledExactlyOnceWith(
    expect.anything(),
    'token-for-one',
  );
});

it('unlinks even if the partner does not answer the revocation', async () => {
  await link();
  world.adapter.link.revokeToken.mockImplementation(unanswered);

  await world.call('unlinkPartner', KOEL);

  expect(await readToken(world.riderId, 'koel')).toBeUndefined();
});
