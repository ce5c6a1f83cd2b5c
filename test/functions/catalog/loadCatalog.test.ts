import { logEntries } from '../support/logEntries';
import { MINUTE_MS } from '@kitna/core';
import { beforeEach, expect, it, vi } from 'vitest';
import { loadCatalog } from '../../../functions/src/catalog/loadCatalog';
import { ageCaches } from '../support/ageCaches';
import { aCity, aPartner } from '../support/samples';

let stored: Record<string, { id: string }[]>;

const read = vi.fn(async (path: string) => ({
  docs: stored[path]?.map(({ id, ...fields }) => ({
    id,
    ref: { path: `${path}/${id}` },
    data: () => fields,
  })),
}));

vi.mock('../../../functions/src/platform/firestore', () => ({
  db: () => ({ collection: (path: string) => ({ get: () => read(path) }) }),
}));

beforeEach(async () => {
  stored = { cities: [aCity()], partners: [aPartner('neem')] };
  read.mockClear();
  await ageCaches(MINUTE_MS);
});

it('reads each collection once for concurrent and later callers', async () => {
  await Promise.all([loadCatalog(), loadCatalog(), loadCatalog()]);
  await ageCaches(30_000);
  expect(await loadCatalog()).toEqual(stored);
  expect(read.mock.calls).toEqual([['cities'], ['partners']]);
});

it('gives the very first caller a changed flag within a minute, and reads nothing until asked', async () => {
  await loadCatalog();
  stored.cities = [aCity({ busEnabled: true })];
  await ageCaches(55_000);
  expect(read).toHaveBeenCalledTimes(2);
  expect((await loadCatalog()).cities).toMatchObject([{ busEnabled: true }]);
});

it('logs and skips a malformed document', async () => {
  stored.partners = [aPartner('typo', { rideTypes: [] }), aPartner('neem')];
  expect((await loadCatalog()).partners).toEqual([aPartner('neem')]);
  expect(logEntries).toMatchObject([
    { severity: 'ERROR', path: 'partners/typo', problem: expect.stringContaining('rideTypes') },
  ]);
});

it('serves the last catalog, and logs the failure, when a refresh fails', async () => {
  const lastCatalog = await loadCatalog();
  await ageCaches(MINUTE_MS);
  read.mockRejectedValueOnce(new Error('Unavailable'));
  expect(await loadCatalog()).toBe(lastCatalog);
  expect(logEntries).toMatchObject([{ severity: 'ERROR' }]);
});
