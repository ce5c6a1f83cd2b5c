import { collection, enableNetwork, onSnapshot } from 'firebase/firestore';
import { subscribeToQuery } from '../../../src/infrastructure/liveQuery';
import { watchReconnection } from '../../../src/infrastructure/reconnect';
import { getServices, provideServices } from '../../../src/infrastructure/services';
import { advanceTime } from '../plan/support';
import { backend, setAppState, testServices } from '../support';

const PUNE = { id: 'pune', name: 'Pune' };

let unsubscribes: (() => void)[];

beforeEach(async () => {
  jest.useFakeTimers();
  jest.mocked(enableNetwork).mockClear();
  provideServices(testServices());
  await backend.put('cities/pune', { name: 'Pune' });
  unsubscribes = [watchReconnection()];
});

afterEach(() => unsubscribes.forEach(unsubscribe => unsubscribe()));

const subscribeToCities = async (getCachedData?: () => object[]) => {
  const onResult = jest.fn();
  const cities = collection(getServices().firestore, 'cities');
  unsubscribes.push(subscribeToQuery(cities, { onResult, getCachedData }));
  await advanceTime(0);
  return onResult;
};

const suspendApp = async (durationMs: number) => {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
};

test('the server’s data is live', async () => {
  expect(await subscribeToCities()).toHaveBeenLastCalledWith({ status: 'live', data: [PUNE] });
});

test('after the connection is lost, the last data is cached', async () => {
  const onResult = await subscribeToCities();
  await backend.setReachable(false);
  expect(onResult).toHaveBeenLastCalledWith({ status: 'cached', data: [PUNE] });
});

test('with no connection, the store’s copy is cached', async () => {
  await backend.setReachable(false);
  const onResult = await subscribeToCities(() => [PUNE]);
  expect(onResult).toHaveBeenLastCalledWith({ status: 'cached', data: [PUNE] });
});

test('with no connection and no copy, the query has failed', async () => {
  await backend.setReachable(false);
  expect(await subscribeToCities()).toHaveBeenLastCalledWith({ status: 'failed' });
});

test('a query that gets no snapshot fails after 5 s', async () => {
  jest.mocked(onSnapshot).mockReturnValueOnce(() => {});
  const onResult = await subscribeToCities();
  await advanceTime(4999);
  expect(onResult).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(onResult).toHaveBeenLastCalledWith({ status: 'failed' });
});

test('a listener that Firestore terminates is attached again', async () => {
  jest.mocked(onSnapshot).mockImplementationOnce((_query, _options, _onNext, onError) => {
    setTimeout(onError, 0);
    return () => {};
  });
  const onResult = await subscribeToCities();
  await advanceTime(5000);
  expect(onResult.mock.calls.map(([{ status }]) => status)).toEqual(['failed', 'live']);
});

describe('on returning to the app', () => {
  test('a long suspension reconnects, although no error was reported', async () => {
    await subscribeToCities();
    await suspendApp(20_000);
    expect(enableNetwork).toHaveBeenCalledTimes(1);
  });

  test('a short suspension keeps the connection', async () => {
    await subscribeToCities();
    await suspendApp(19_000);
    expect(enableNetwork).not.toHaveBeenCalled();
  });

  test('the reconnect does not itself report a disconnection', async () => {
    const onResult = await subscribeToCities();
    await suspendApp(20_000);
    await backend.setReachable(false);
    await advanceTime(1000);
    await backend.setReachable(true);
    await advanceTime(10_000);
    expect(onResult.mock.calls.map(([{ status }]) => status)).toEqual(['live', 'live']);
  });

  test('a reconnect that does not succeed is reported after 5 s', async () => {
    const onResult = await subscribeToCities();
    await suspendApp(20_000);
    await backend.setReachable(false);
    await advanceTime(5000);
    expect(onResult).toHaveBeenLastCalledWith({ status: 'cached', data: [PUNE] });
  });
});
