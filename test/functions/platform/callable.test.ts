import { MINUTE_MS, requestSchemas, type CallableName } from '@kitna/core';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { createFunctions } from '../../../functions/src/createFunctions';
import { CALLS_PER_MINUTE, callable } from '../../../functions/src/platform/callable';
import { backendWith, callDirectly, refusedFor } from '../support/callDirectly';
import { COMMUTE, INDIRANAGAR } from '../support/samples';

const echo = (name: CallableName = 'getQuotes'): unknown =>
  callable(name, {}, async request => request as never);

afterEach(() => void vi.useRealTimers());

it.each(Object.keys(requestSchemas))('%s is deployed, and refuses a guest', async name => {
  const deployed = createFunctions(backendWith({}))[name];
  await expect(callDirectly(deployed, {}, { riderId: null })).rejects.toMatchObject({
    code: 'unauthenticated',
    ...refusedFor('signed_out'),
  });
});

it('hands on a clean request: null fields absent, unknown fields gone, text tidied', async () => {
  const pickup = { ...INDIRANAGAR, address: ` ${INDIRANAGAR.address}\n`, name: null };
  const sent = { ...COMMUTE, pickup, scheduledAt: null, tripKind: 'inter' };
  expect(await callDirectly(echo(), sent)).toStrictEqual(COMMUTE);
  expect(await callDirectly(echo('ensureUser'), null)).toEqual({});
});

it.each([
  ['pickup.lat', { pickup: { ...INDIRANAGAR, lat: 91 } }],
  ['pickup', { pickup: null }],
  ['characters', { padding: 'x'.repeat(20_000) }],
])('refuses bad input, naming the cause: %s', async (cause, flaw) => {
  await expect(callDirectly(echo(), { ...COMMUTE, ...flaw })).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { reason: 'invalid_input', cause: expect.stringContaining(cause) },
  });
});

it('accepts or clearly refuses any JSON, for every callable', async () => {
  const names = fc.constantFrom(...(Object.keys(requestSchemas) as CallableName[]));
  const field = fc.constantFrom(
    'pickup',
    'trip',
    'quote',
    'phone',
    'text',
    'rideId',
    'scheduledAt',
  );
  const data = fc.oneof(fc.jsonValue(), fc.dictionary(field, fc.jsonValue()));
  await fc.assert(
    fc.asyncProperty(names, data, async (name, sent) => {
      const outcome = await callDirectly(echo(name), sent).then(
        () => 'accepted',
        error => error.details?.reason,
      );
      expect(['accepted', 'invalid_input']).toContain(outcome);
    }),
  );
});

it('limits each rider’s rate by itself, for a minute', async () => {
  vi.useFakeTimers();
  const limited = echo();
  await Promise.all(
    Array.from({ length: CALLS_PER_MINUTE.getQuotes }, () => callDirectly(limited, COMMUTE)),
  );
  await expect(callDirectly(limited, COMMUTE)).rejects.toMatchObject(refusedFor('rate_limited'));
  expect(await callDirectly(limited, COMMUTE, { riderId: 'bala' })).toEqual(COMMUTE);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(await callDirectly(limited, COMMUTE)).toEqual(COMMUTE);
});

it('sends no undefined field, and still answers when the line has dropped', async () => {
  const streaming = callable('getQuotes', {}, async (_request, { sendChunk }) => {
    sendChunk({ fareMin: 150 });
    return { quotes: [], absent: undefined };
  });
  const sendChunk = vi.fn().mockRejectedValue(new Error('EPIPE'));
  expect(await callDirectly(streaming, COMMUTE, { sendChunk })).toStrictEqual({ quotes: [] });
  expect(sendChunk.mock.calls).toStrictEqual([[{ fareMin: 150 }]]);
});
