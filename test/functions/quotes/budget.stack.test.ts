import { startStandInWorld } from '../rides/standInWorld';
import { expect, it } from 'vitest';
import { countFirestoreOperations } from '../../support/countFirestoreOperations';
import { COMMUTE } from '../support/samples';

/** Returns the operations of one comparison with `partnerId`, once the catalog is cached. */
const measureComparison = async (partnerId: string) => {
  const world = await startStandInWorld(partnerId);
  await world.call('getQuotes', { ...COMMUTE, partnerId: 'neem' });
  const operations = countFirestoreOperations();
  const { quotes } = await world.call('getQuotes', { ...COMMUTE, partnerId });
  expect(quotes[0].status).toBe('ok');
  return operations;
};

it('reads and writes nothing to quote a direct partner', async () => {
  expect(await measureComparison('neem')).toEqual({ readCount: 0, writes: [] });
});

/** Resolves once the search is closed. Four sellers answer it, of which one is a partner. */
const measureOndcComparison = async () => {
  const operations = await measureComparison('gharial');
  const getSearchWrites = () => operations.writes.filter(({ update }) => update?.fields.closesAt);
  await expect.poll(getSearchWrites).toHaveLength(2);
  return operations;
};

it('writes an ONDC search as it opens and closes, and its answer once', async () => {
  expect((await measureOndcComparison()).writes).toHaveLength(3);
});

it('reads nothing for the answers of ONDC sellers that are not partners', async () => {
  // The search itself counts 6, and a query for each of those three sellers would add more.
  expect((await measureOndcComparison()).readCount).toBeLessThanOrEqual(6);
});
