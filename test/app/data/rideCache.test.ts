import {
  appendPage,
  getIds,
  mergeRides,
  pruneRideCache,
  replaceFirstPage,
} from '../../../src/modules/rides/rideCache';
import { PAGE_SIZE } from '../../../src/modules/rides/types';
import { aRide } from '../../functions/support/samples';

const createPage = (firstNumber: number, length = PAGE_SIZE) =>
  Array.from({ length }, (_, index) => aRide({ id: `ride${firstNumber + index}` }));

const FIRST_PAGE = createPage(100);
const LAST_PAGE = createPage(120, 5);
const WHOLE_LIST = appendPage(replaceFirstPage(undefined, FIRST_PAGE), LAST_PAGE);

test('merging an equal ride keeps the identity of the map', () => {
  const ridesById = mergeRides({}, FIRST_PAGE);
  expect(mergeRides(ridesById, [{ ...FIRST_PAGE[0] }])).toBe(ridesById);
});

test('a ride pushed off the first page stays in the list', () => {
  expect(replaceFirstPage(WHOLE_LIST, createPage(99))).toEqual({
    ids: ['ride99', ...WHOLE_LIST.ids],
    hasMore: false,
  });
});

test('a first page that does not overlap the list replaces it', () => {
  const page = createPage(1);
  expect(replaceFirstPage(WHOLE_LIST, page)).toEqual({ ids: getIds(page), hasMore: true });
});

describe('pruning', () => {
  const pruned = pruneRideCache({
    ridesById: mergeRides({}, [...FIRST_PAGE, ...LAST_PAGE, aRide({ id: 'live' })]),
    followedIds: ['live'],
    pastLists: { completed: WHOLE_LIST },
  });

  test('keeps only the followed rides and the first page', () => {
    expect(Object.keys(pruned.ridesById)).toEqual(['live', ...getIds(FIRST_PAGE)]);
  });

  test('lets the removed pages be loaded again', () => {
    expect(pruned.pastLists.completed?.hasMore).toBe(true);
  });
});
