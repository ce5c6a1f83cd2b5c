import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { GHARIAL, NILGAI, SHIKRA, type Seller } from '../../../dev/ondc/sellers';
import { getAnswerFeed } from '../../../functions/src/partners/ondc/storage/answerFeed';
import {
  closeRequest,
  getRequestReference,
} from '../../../functions/src/partners/ondc/storage/requests';
import { SEARCH_ANSWERS } from '../../../functions/src/partners/ondc/storage/searches';
import { TRIP } from '../../ondc/fixtures';
import { sendRequest } from '../../support/httpClient';
import { createSignedRequest, prepareSearchCallback } from './callbacks';
import { eventually, ondcRider } from './ondcRider';

let rider;
let callback;
let searchKey;

const deliverCatalog = async (seller: Seller) => {
  const context = { ...callback.context, bpp_id: seller.subscriberId };
  const request = createSignedRequest(seller, 'on_search', { ...callback, context });
  return (await sendRequest(request)).status;
};

const countAnswers = async () =>
  (await getRequestReference(searchKey).collection(SEARCH_ANSWERS).get()).size;

beforeEach(async () => {
  rider = await ondcRider();
  callback = await prepareSearchCallback(SHIKRA, rider.uid);
  searchKey = { ...callback.context, action: 'search' };
});

it("delivers each seller's catalog to the listener once, even if the seller repeats it", async () => {
  const onAnswers = vi.fn();
  const feed = getAnswerFeed();
  await getRequestReference(searchKey).update({ feedId: feed.id });
  onTestFinished(feed.watchSearch(searchKey, { onAnswers, onError: vi.fn() }));
  const getSellerIds = () => onAnswers.mock.calls.flat(2).map(answer => answer.sellerId);
  await eventually(async () => expect(onAnswers).toHaveBeenCalled());

  for (const seller of [SHIKRA, NILGAI, SHIKRA, GHARIAL]) await deliverCatalog(seller);

  const expectedIds = [SHIKRA, NILGAI, GHARIAL].map(seller => seller.subscriberId);
  await eventually(async () => expect(getSellerIds().sort()).toEqual(expectedIds.sort()));
});

it('acknowledges a catalog for a closed search without storing it', async () => {
  await closeRequest(searchKey);

  expect(await deliverCatalog(SHIKRA)).toBe(200);
  expect(await countAnswers()).toBe(0);
});

it('closes a search when its comparison ends', async () => {
  await rider.call('getQuotes', { ...TRIP, partnerId: NILGAI.partnerId });

  await eventually(async () =>
    expect(await rider.records('ondcRequests')).toContainEqual(
      expect.objectContaining({ closesAt: 0 }),
    ),
  );
});

it('deletes the answers with the account', async () => {
  await deliverCatalog(SHIKRA);

  await rider.call('deleteAccount');

  expect(await countAnswers()).toBe(0);
});

it('stores no catalog that arrives after the account is deleted', async () => {
  await rider.call('deleteAccount');

  expect(await deliverCatalog(SHIKRA)).toBe(404);
  expect(await countAnswers()).toBe(0);
});
