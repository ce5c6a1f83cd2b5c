import '../rides/privateProject';
import { PARTNER_TIMEOUT_MS } from '@kitna/core';
import { Query } from 'firebase-admin/firestore';
import { expect, it, onTestFinished, vi } from 'vitest';
import { getAnswerFeed } from '../../../functions/src/partners/ondc/storage/answerFeed';
import { openSearch, storeCatalog } from './storedSearch';

/** Resolves once the search's listener is open. */
const watchNewSearch = async (feed = getAnswerFeed()) => {
  const { key } = await openSearch(feed.id);
  const listener = { onAnswers: vi.fn(), onError: vi.fn() };
  const stopWatching = feed.watchSearch(key, listener);
  onTestFinished(stopWatching);
  await expect.poll(() => listener.onAnswers).toHaveBeenCalled();
  const getSellerIds = () => listener.onAnswers.mock.calls.flat(2).map(answer => answer.sellerId);
  return { feed, key, listener, stopWatching, getSellerIds };
};

const spyOnListeners = () => {
  const spy = vi.spyOn(Query.prototype, 'onSnapshot');
  onTestFinished(() => spy.mockRestore());
  return spy;
};

it('opens one Firestore listener for concurrent searches', async () => {
  const onSnapshot = spyOnListeners();

  await Promise.all([watchNewSearch(), watchNewSearch(), watchNewSearch()]);

  expect(onSnapshot).toHaveBeenCalledTimes(1);
});

it('delivers an answer only to its own search', async () => {
  const [first, second] = await Promise.all([watchNewSearch(), watchNewSearch()]);

  await Promise.all([storeCatalog(first.key, 'shikra'), storeCatalog(second.key, 'nilgai')]);

  await expect.poll(first.getSellerIds).toEqual(['shikra']);
  await expect.poll(second.getSellerIds).toEqual(['nilgai']);
});

it('keeps delivering to a search after another has ended', async () => {
  const ended = await watchNewSearch();
  const open = await watchNewSearch(ended.feed);
  ended.stopWatching();

  await storeCatalog(open.key, 'shikra');

  await expect.poll(open.getSellerIds).toEqual(['shikra']);
});

it('delivers to a search whose feed stopped while the search was being stored', async () => {
  const ended = await watchNewSearch();
  ended.stopWatching();
  const open = await watchNewSearch(ended.feed);

  await storeCatalog(open.key, 'shikra');

  await expect.poll(open.getSellerIds).toEqual(['shikra']);
});

it('starts a new feed once every search of the last one has ended', async () => {
  const { feed, stopWatching } = await watchNewSearch();

  stopWatching();

  expect(getAnswerFeed().id).not.toBe(feed.id);
});

it('accepts no search in a feed that is older than one search timeout', async () => {
  const { feed } = await watchNewSearch();

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + PARTNER_TIMEOUT_MS });
  onTestFinished(() => void vi.useRealTimers());

  expect(feed.acceptsSearches()).toBe(false);
});

it('reports a failure of the Firestore listener to every search', async () => {
  const onSnapshot = spyOnListeners();
  const searches = await Promise.all([watchNewSearch(), watchNewSearch()]);
  const [, handleError] = onSnapshot.mock.lastCall;
  const error = new Error('PERMISSION_DENIED');

  handleError(error);

  for (const { listener } of searches) expect(listener.onError).toHaveBeenCalledWith(error);
});
