import { QUOTE_LIFETIME_MS } from '@kitna/core';
import { renderHook } from '@testing-library/react-native';
import { useOnline } from '../../../src/infrastructure/connectivity';
import { compareFares, useComparison, useLiveComparison } from '../../../src/modules/quotes';
import { renderScreen } from '../support';
import {
  TRIP,
  advanceTime,
  createChunk,
  createFare,
  runAndFlush,
  sendComparison,
  streams,
} from './support';

let hook;

beforeEach(async () => {
  await renderScreen(() => null);
  hook = renderHook(isEnabled => useLiveComparison({ ...TRIP }, isEnabled), { initialProps: true });
  await advanceTime(0);
  await sendComparison({ Neem: createFare(364) });
});

test('returns the trip’s quotes', () => {
  expect(hook.result.current.quotes).toMatchObject([{ fareMin: 364 }]);
});

test('sends one request in each quote lifetime', async () => {
  await advanceTime(QUOTE_LIFETIME_MS - 1);
  expect(streams).toHaveLength(1);
  await advanceTime(1);
  expect(streams).toHaveLength(2);
});

test('sends none while disabled', async () => {
  hook.rerender(false);
  await advanceTime(QUOTE_LIFETIME_MS);
  expect(streams).toHaveLength(1);
});

test('keeps its quotes while offline', async () => {
  await runAndFlush(() => useOnline.setState(false));
  await advanceTime(QUOTE_LIFETIME_MS);
  expect(hook.result.current.quotes).toHaveLength(1);
});

test('keeps its quotes while Compare shows another trip', async () => {
  await runAndFlush(() => compareFares({ ...TRIP, pickup: TRIP.drop, drop: TRIP.pickup }));
  expect(hook.result.current.quotes).toHaveLength(1);
});

test('Compare opens on the same comparison, on either tab', async () => {
  await runAndFlush(() => compareFares({ ...TRIP, rideType: 'auto' }, { reusesComparison: true }));
  expect(streams).toHaveLength(1);
});

test('a request is dropped when Compare moves to another trip', async () => {
  await runAndFlush(() => compareFares(TRIP));
  await runAndFlush(() => compareFares({ ...TRIP, pickup: TRIP.drop, drop: TRIP.pickup }));
  hook.unmount();
  await runAndFlush(() => streams[1].write(createChunk('Neem', createFare(99))));
  expect(renderHook(() => useComparison(TRIP)).result.current?.quotes ?? []).toEqual([]);
});

test('Compare does not reuse an expired comparison', async () => {
  hook.rerender(false);
  await advanceTime(QUOTE_LIFETIME_MS);
  await runAndFlush(() => compareFares(TRIP, { reusesComparison: true }));
  expect(streams).toHaveLength(2);
});
