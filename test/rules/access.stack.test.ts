import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  type Firestore,
} from 'firebase/firestore';
import { dirname } from 'node:path/posix';
import { expect, it, onTestFinished } from 'vitest';
import { COMMUTE_DOCUMENT, storeCommutePlaces } from '../support/commutes';
import { aCity, aPartner } from '../functions/support/samples';
import { db } from '../support/admin';
import { CONTACT, PLACE, isAllowed, newActors } from './actors';

const NOTHING: string[] = [];
const READ = ['get', 'list'];
const EVERYTHING = ['create', 'get', 'list', 'update', 'delete'];

/** Tries each operation on the document, and names those that the rules allow. */
const rightsOf = async (actor: Firestore, path: string, data: object): Promise<string[]> => {
  const target = doc(actor, path);
  await db.doc(path).delete();
  const create = await isAllowed(setDoc(target, data));
  await db.doc(path).set(data);
  const rights = {
    create,
    get: await isAllowed(getDoc(target)),
    list: await isAllowed(getDocs(collection(actor, dirname(path)))),
    update: await isAllowed(setDoc(target, data)),
    delete: await isAllowed(deleteDoc(target)),
  };
  return Object.entries(rights).flatMap(([right, allowed]) => (allowed ? [right] : []));
};

it.each<[string, string[], string[], object]>([
  ['cities/rules-test', READ, READ, aCity({ center: { lat: -40, lng: 0 } })],
  ['partners/rules-test', READ, READ, aPartner('rules-test')],
  ['{user}', ['get', 'update'], NOTHING, { name: 'Asha' }],
  ['{user}/places/1', EVERYTHING, NOTHING, PLACE],
  ['{user}/contacts/1', EVERYTHING, NOTHING, CONTACT],
  ['{user}/commutes/1', EVERYTHING, NOTHING, COMMUTE_DOCUMENT],
  ['{user}/rides/ride1', READ, NOTHING, { status: 'completed' }],
  ['{user}/ridePositions/ride1', READ, NOTHING, { lat: 12, lng: 77 }],
  ['{user}/partnerLinks/koel', READ, NOTHING, { status: 'linked' }],
  ['{user}/complaints/complaint1', READ, NOTHING, { status: 'resolved' }],
  ['{user}/complaintSyncs/complaint1', NOTHING, NOTHING, { pendingAction: 'open' }],
  ['{user}/partnerTokens/koel', NOTHING, NOTHING, { token: 'secret' }],
  ['{user}/bookings/ride1', NOTHING, NOTHING, { state: {} }],
  ['{user}/locks/rideCreation', NOTHING, NOTHING, { rideId: 'ride1' }],
  ['{user}/rideShares/ride1', NOTHING, NOTHING, { token: 'secret' }],
  ['{user}/rides/ride1/notes/1', NOTHING, NOTHING, {}],
  ['shareLinks/rules-test', NOTHING, NOTHING, { rideId: 'ride1' }],
  ['linkStates/rules-test', NOTHING, NOTHING, { partnerId: 'koel' }],
  ['ondcRequests/rules-test', NOTHING, NOTHING, { closesAt: 0 }],
  ['ondcRequests/rules-test/ondcAnswers/1', NOTHING, NOTHING, { answer: '{}' }],
  ['ondcIssues/rules-test', NOTHING, NOTHING, { partnerId: 'shikra' }],
  ['ondcRides/rules-test', NOTHING, NOTHING, { rideId: 'ride1' }],
  ['anythingElse/rules-test', NOTHING, NOTHING, {}],
])(
  '%s: the owner may %j, a stranger %j, a guest nothing',
  async (pattern, ofOwner, ofStranger, data) => {
    const { userPath, owner, stranger, guest } = await newActors();
    await storeCommutePlaces(userPath);
    const path = pattern.replace('{user}', userPath);
    onTestFinished(async () => void (await db.doc(path).delete()));
    expect(await rightsOf(owner, path, data)).toEqual(ofOwner);
    expect(await rightsOf(stranger, path, data)).toEqual(ofStranger);
    expect(await rightsOf(guest, path, data)).toEqual(NOTHING);
  },
);

it('lets nobody query across riders', async () => {
  const { owner } = await newActors();
  for (const name of [
    'places',
    'contacts',
    'commutes',
    'rides',
    'ridePositions',
    'partnerLinks',
    'complaints',
  ]) {
    expect(await isAllowed(getDocs(collectionGroup(owner, name))), name).toBe(false);
  }
});

it('allows no write once the User record is gone', async () => {
  const { userPath, owner } = await newActors();
  await db.doc(userPath).delete();
  expect(await rightsOf(owner, `${userPath}/places/1`, PLACE)).toEqual(READ);
  expect(await rightsOf(owner, `${userPath}/contacts/1`, CONTACT)).toEqual(READ);
  await storeCommutePlaces(userPath);
  expect(await rightsOf(owner, `${userPath}/commutes/1`, COMMUTE_DOCUMENT)).toEqual(READ);
});
