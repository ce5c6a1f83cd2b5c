import { COMMUTE_IDS, commuteSchema } from '@kitna/core';
import { doc, setDoc, writeBatch } from 'firebase/firestore';
import { beforeEach, expect, it } from 'vitest';
import { db } from '../support/admin';
import { COMMUTE_DOCUMENT, storeCommutePlaces } from '../support/commutes';
import { PLACE, isAllowed, newActors, type Actors } from './actors';

const TIME = '2027-01-11T03:00:00.000Z';

let actors: Actors;

beforeEach(async () => {
  actors = await newActors();
  await storeCommutePlaces(actors.userPath);
});

const getReference = (path: string) => doc(actors.owner, actors.userPath, path);

const maySave = (fields: object, id = '1') =>
  isAllowed(setDoc(getReference(`commutes/${id}`), { ...COMMUTE_DOCUMENT, ...fields }));

it('accepts the ten ids and no others', async () => {
  for (const id of COMMUTE_IDS) expect(await maySave({}, id), id).toBe(true);
  for (const id of ['0', '11', '01', '100', 'work']) expect(await maySave({}, id), id).toBe(false);
});

it.each([
  [{ returnMinute: null, reminderLeadMin: null }, true],
  [{ leaveMinute: 1435, returnMinute: 0, days: [7] }, true],
  [{ toPlaceId: 'home' }, false],
  [{ toPlaceId: '' }, false],
  [{ days: [] }, false],
  [{ days: [0] }, false],
  [{ days: 'weekdays' }, false],
  [{ leaveMinute: 1440 }, false],
  [{ leaveMinute: -5 }, false],
  [{ leaveMinute: 511 }, false],
  [{ leaveMinute: '08:30' }, false],
  [{ returnMinute: 510 }, false],
  [{ reminderLeadMin: 7 }, false],
])('%j is valid in the rules and in the schema: %s', async (fields, expected) => {
  expect(await maySave(fields)).toBe(expected);
  expect(commuteSchema.safeParse({ ...COMMUTE_DOCUMENT, ...fields }).success).toBe(expected);
});

it('accepts a skip', async () => {
  expect(await maySave({ skip: { from: TIME, until: TIME } })).toBe(true);
});

it.each([
  { toPlaceId: '7' },
  { toPlaceId: 'work/notes/1' },
  { days: [1, 1] },
  { skip: { from: TIME } },
  { skip: { from: TIME, until: TIME, note: 'holiday' } },
  { createdAt: 'yesterday' },
  { booksAutomatically: true },
])('refuses %j', async fields => {
  expect(await maySave(fields)).toBe(false);
});

it('lets one write move a place and its ten commutes, within the rules’ read limit', async () => {
  const batch = writeBatch(actors.owner);
  batch.delete(getReference('places/home')).set(getReference('places/11'), PLACE);
  for (const id of COMMUTE_IDS) {
    await db.doc(`${actors.userPath}/places/${id}`).set(PLACE);
    batch.set(getReference(`commutes/${id}`), {
      ...COMMUTE_DOCUMENT,
      fromPlaceId: '11',
      toPlaceId: id,
    });
  }
  expect(await isAllowed(batch.commit())).toBe(true);
});
