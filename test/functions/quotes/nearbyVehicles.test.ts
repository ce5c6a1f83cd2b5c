import type { NearbyVehicle, Point, Replies } from '@kitna/core';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { nearbyVehicles } from '../../../functions/src/quotes/nearbyVehicles';
import { ageCaches } from '../support/ageCaches';
import { callDirectly } from '../support/callDirectly';
import { INDIRANAGAR, northOf } from '../support/samples';
import { never, openMarket, type Seller } from './market';

const vehicleAt = (metres: number, fields: object = {}): object => ({
  ...northOf(INDIRANAGAR, metres),
  id: `v${metres}`,
  vehicleKind: 'mini',
  heading: 90,
  ...fields,
});

const reporting = (...vehicles: unknown[]) =>
  vi.fn<NonNullable<Seller['nearby']>>(async () => vehicles);

const lookerAt = (sellers: Record<string, Seller>) => {
  const callable = nearbyVehicles(openMarket(sellers));
  return async (point: Point = INDIRANAGAR, riderId?: string): Promise<NearbyVehicle[]> =>
    (await callDirectly<Replies['nearbyVehicles']>(callable, point, { riderId })).vehicles;
};

afterEach(() => void vi.useRealTimers());

it('waits 2 s for a silent partner, and shows the others’ vehicles', async () => {
  vi.useFakeTimers();
  const look = lookerAt({
    silent: { nearby: never },
    broken: { nearby: () => JSON.parse('{') },
    rubbish: { nearby: async () => 'none' },
    without: {},
    off: { active: false, nearby: reporting(vehicleAt(100)) },
    neem: { nearby: reporting(vehicleAt(300)) },
  });
  const answered = vi.fn();
  void look().then(answered);
  await vi.advanceTimersByTimeAsync(1999);
  expect(answered).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(answered.mock.calls).toMatchObject([[[{ id: 'neem:v300', partnerId: 'neem' }]]]);
});

it('drops malformed, distant and repeated vehicles, buses while off, and extra fields', async () => {
  const good = vehicleAt(0, { heading: -90, driverPhone: '9876543210' });
  const bad = [
    null,
    vehicleAt(1, { lat: NaN }),
    vehicleAt(9000),
    vehicleAt(2, { vehicleKind: 'bus' }),
  ];
  expect(await lookerAt({ neem: { nearby: reporting(good, good, ...bad) } })()).toEqual([
    {
      id: 'neem:v0',
      partnerId: 'neem',
      vehicleKind: 'mini',
      heading: 270,
      lat: 12.9719,
      lng: 77.6412,
    },
  ]);
});

it('gives the eight nearest cars, and autos even when every car is nearer', async () => {
  const cars = Array.from({ length: 200 }, (_, index) => vehicleAt(2490 - index * 10));
  const nearby = reporting(...cars, vehicleAt(3000, { vehicleKind: 'auto' }));
  expect((await lookerAt({ neem: { nearby } })()).map(({ id }) => id)).toEqual(
    [500, 510, 520, 530, 540, 550, 560, 570, 3000].map(metres => `neem:v${metres}`),
  );
});

it('shares an answer between neighbours, but not across town or until the next refresh', async () => {
  const nearby = reporting(vehicleAt(300));
  const look = lookerAt({ neem: { nearby } });
  await Promise.all([look(), look(northOf(INDIRANAGAR, 100), 'bala')]);
  await look(northOf(INDIRANAGAR, 200), 'chitra');
  expect(nearby).toHaveBeenCalledTimes(1);
  await look(northOf(INDIRANAGAR, 1000));
  expect(nearby).toHaveBeenCalledTimes(2);
  await ageCaches(13_000);
  await look();
  expect(nearby).toHaveBeenCalledTimes(3);
});

it('gives a partner neither the rider’s exact position nor their token', async () => {
  const nearby = reporting();
  await lookerAt({ koel: { nearby, needsLink: true } })();
  const [call, point] = nearby.mock.calls[0] ?? [];
  expect(point).toEqual({ lat: expect.closeTo(12.9733, 4), lng: 77.64 });
  expect(await call?.token()).toBeUndefined();
});

it('asks nobody outside every city', async () => {
  const nearby = reporting(vehicleAt(0));
  expect(await lookerAt({ neem: { nearby } })({ lat: 0, lng: 0 })).toEqual([]);
  expect(nearby).not.toHaveBeenCalled();
});

describe('the partner call budget', () => {
  const createSellers = (count: number, seller: Seller) =>
    Object.fromEntries(Array.from({ length: count }, (_, index) => [`partner${index}`, seller]));

  const refreshRepeatedly = async (look: () => Promise<unknown>, count: number) => {
    for (let index = 0; index < count; index += 1) {
      await look();
      await ageCaches(15_000);
    }
  };

  it.each([25, 2500])('is 20 for five refreshes, with %i partners', async partnerCount => {
    const nearby = reporting(vehicleAt(300));
    await refreshRepeatedly(lookerAt(createSellers(partnerCount, { nearby })), 5);
    expect(nearby).toHaveBeenCalledTimes(20);
  });

  it('goes to the same partners on each refresh, so that markers stay', async () => {
    const look = lookerAt(createSellers(250, { nearby: reporting(vehicleAt(300)) }));
    const firstVehicles = await look();
    await ageCaches(15_000);
    expect(await look()).toEqual(firstVehicles);
  });

  it('includes the only auto partner among 250 cab partners', async () => {
    const nearby = reporting(vehicleAt(300, { vehicleKind: 'auto' }));
    const look = lookerAt({
      ...createSellers(250, { nearby: reporting(vehicleAt(300)) }),
      tulsi: { nearby, rideTypes: ['auto'] },
    });
    expect(await look()).toContainEqual(expect.objectContaining({ partnerId: 'tulsi' }));
  });

  it('is not spent on partners whose adapter has no nearby vehicles', async () => {
    const look = lookerAt({ ...createSellers(250, {}), neem: { nearby: reporting(vehicleAt(1)) } });
    expect(await look()).toMatchObject([{ partnerId: 'neem' }]);
  });

  it('moves on from partners that have no vehicle', async () => {
    const neem = { nearby: reporting(vehicleAt(1)) };
    const look = lookerAt({ ...createSellers(11, { nearby: reporting() }), neem });
    await refreshRepeatedly(look, 2);
    expect(await look()).toMatchObject([{ partnerId: 'neem' }]);
  });

  it('falls to none within a minute where no partner has a vehicle', async () => {
    const nearby = reporting();
    const look = lookerAt(createSellers(250, { nearby }));
    await refreshRepeatedly(look, 4);
    nearby.mockClear();
    await refreshRepeatedly(look, 4);
    expect(nearby).not.toHaveBeenCalled();
  });

  it('covers a partner again five minutes after it had no vehicle', async () => {
    const nearby = reporting();
    const look = lookerAt({ neem: { nearby } });
    await look();
    await ageCaches(301_000);
    await look();
    expect(nearby).toHaveBeenCalledTimes(2);
  });
});

it('tells the app to wait where there is no partner to ask', async () => {
  const reply = await callDirectly(nearbyVehicles(openMarket({ shikra: {} })), INDIRANAGAR);
  expect(reply).toEqual({ vehicles: [], retryAfterMs: 300_000 });
});
