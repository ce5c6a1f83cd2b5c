import '../rides/privateProject';
import { expect, it, onTestFinished, vi } from 'vitest';
import { deleteRiderRecords } from '../../../functions/src/partners/ondc/storage/deleteRiderRecords';
import {
  getRequestReference,
  type RequestKey,
} from '../../../functions/src/partners/ondc/storage/requests';
import { SEARCH_ANSWERS } from '../../../functions/src/partners/ondc/storage/searches';
import { db } from '../../../functions/src/platform/firestore';
import { openSearch, storeCatalog } from './storedSearch';

const readSellerIds = async (key: RequestKey) => {
  const { docs } = await getRequestReference(key).collection(SEARCH_ANSWERS).get();
  return docs.flatMap(doc => doc.get('answers')).map(json => JSON.parse(json).sellerId);
};

/** Deletes the account after the next batch has read its searches, and before it writes. */
const deleteAccountAfterNextRead = (riderId: string) => {
  const getAll = db().getAll.bind(db());
  const spy = vi.spyOn(db(), 'getAll').mockImplementationOnce(async (...references) => {
    const snapshots = await getAll(...references);
    await db().doc(`users/${riderId}`).delete();
    await deleteRiderRecords(riderId);
    return snapshots;
  });
  onTestFinished(() => spy.mockRestore());
};

it('stores each answer of a batch under its own search', async () => {
  const [first, second] = await Promise.all([openSearch(), openSearch()]);

  await Promise.all([
    storeCatalog(first.key, 'shikra'),
    storeCatalog(second.key, 'nilgai'),
    storeCatalog(first.key, 'gharial'),
  ]);

  expect(await readSellerIds(first.key)).toEqual(['shikra', 'gharial']);
  expect(await readSellerIds(second.key)).toEqual(['nilgai']);
});

it("drops only the answer of a rider who is deleted between the batch's read and its write", async () => {
  const [deleted, active] = await Promise.all([openSearch(), openSearch()]);
  deleteAccountAfterNextRead(deleted.riderId);

  const outcomes = await Promise.all([
    storeCatalog(deleted.key, 'shikra'),
    storeCatalog(active.key, 'shikra'),
  ]);

  expect(outcomes).toEqual(['accepted', 'accepted']);
  expect(await readSellerIds(deleted.key)).toEqual([]);
  expect(await readSellerIds(active.key)).toEqual(['shikra']);
});
