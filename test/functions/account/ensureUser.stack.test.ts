import { expect, it } from 'vitest';
import { ensureUser } from '../../../functions/src/account/ensureUser';
import { auth, db } from '../../support/admin';
import { signUpRider } from '../../support/rider';
import { backendWith, callDirectly } from '../support/callDirectly';

const recordOf = async (uid: string): Promise<unknown> =>
  (await db.doc(`users/${uid}`).get()).data();

it('creates the record from the sign-in alone, even when two phones ask at once', async () => {
  const { uid, email, call } = await signUpRider({ ensureUser: false });
  const photoUrl = 'https://example.com/asha.png';
  await auth.updateUser(uid, { photoURL: photoUrl });
  const [{ serverTime }] = await Promise.all([
    call('ensureUser', { role: 'admin' }),
    call('ensureUser'),
  ]);
  expect(Date.parse(serverTime)).toBeCloseTo(Date.now(), -5);
  expect(await recordOf(uid)).toEqual({
    authId: uid,
    name: 'Asha Rao',
    email,
    photoUrl,
    createdAt: expect.any(String),
  });
});

it('keeps the rider’s edits at the next sign-in', async () => {
  const { uid, call } = await signUpRider();
  await db.doc(`users/${uid}`).update({ name: 'Ash', phone: '9876543210' });
  await call('ensureUser');
  expect(await recordOf(uid)).toMatchObject({ name: 'Ash', phone: '9876543210' });
});

it.each([
  [' आशा \n राव ', 'आशा राव'],
  ['🙂'.repeat(70), '🙂'.repeat(60)],
  ['', 'Rider'],
])('stores the name %j as one that the rules accept', async (name, stored) => {
  expect(await recordOf((await signUpRider({ name })).uid)).toMatchObject({ name: stored });
});

it('does without an email, which Facebook may withhold', async () => {
  const { uid } = await auth.createUser({ displayName: 'Bala' });
  await callDirectly(ensureUser(backendWith({})), {}, { riderId: uid });
  expect(await recordOf(uid)).toEqual({ authId: uid, name: 'Bala', createdAt: expect.any(String) });
});
