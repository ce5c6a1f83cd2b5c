import { encode } from '@googlemaps/polyline-codec';
import { MINUTE_MS, toIso } from '@kitna/core';
import { act, screen } from '@testing-library/react-native';
import { enableNetwork } from 'firebase/firestore';
import { backend, renderApp, RIDER_ID, setAppState, setOnline } from '../support';
import { onSnapshot } from '../support/firebase/firestore';
import { expectShown, NINE_IST, openRide } from './rideScreen';
import { press, skip, storeRide, advanceTime } from './support';

jest.useFakeTimers();

const POSITION_PATH = `users/${RIDER_ID}/ridePositions/ride1`;

const storePosition = (lat: number) =>
  backend.put(POSITION_PATH, {
    rideId: 'ride1',
    lat,
    lng: 77.64,
    heading: 0,
    at: toIso(Date.now()),
  });

const vehicle = () =>
  screen.getByTestId('map').props.markers.find(({ kind }: { kind: string }) => kind === 'car');

const countPositionListeners = () =>
  backend.listenedPaths().filter(path => path === POSITION_PATH).length;

beforeEach(() => jest.setSystemTime(NINE_IST));

test.each(['on_trip', 'completed'] as const)('%s shows the partner’s route', async status => {
  const points = [
    { lat: 12.97, lng: 77.64 },
    { lat: 12.95, lng: 77.65 },
    { lat: 12.93, lng: 77.62 },
  ];
  await openRide({ status, route: encode(points) });
  expect(screen.getByTestId('map', { includeHiddenElements: true }).props).toMatchObject({
    markers: [{ kind: 'pickup' }, { kind: 'drop' }],
    route: { points, dashed: false },
  });
});

test('the map’s focus is the bounding box of the stops and the route', async () => {
  const points = [
    { lat: 13.1, lng: 77.6 },
    { lat: 12.9, lng: 77.8 },
    { lat: 12.8, lng: 77.5 },
  ];
  await openRide({ status: 'on_trip', route: encode(points) });
  expect(screen.getByTestId('map').props.focus).toEqual([
    { lat: 12.8, lng: 77.5 },
    { lat: 13.1, lng: 77.8 },
  ]);
});

const ignoreListener = () => () => {};

const failListener = (_reference, _options, _onNext, onError?: () => void) => {
  setTimeout(onError);
  return () => {};
};

test('the map stays mounted when a driver is assigned', async () => {
  await openRide({ status: 'searching', driver: undefined });
  const searchingMap = screen.getByTestId('map');
  await storeRide({ status: 'assigned' });
  expect(searchingMap).toBeOnTheScreen();
});

test('an open ride has one position listener', async () => {
  await openRide({ status: 'arriving' });
  expect(countPositionListeners()).toBe(1);
});

test('the position listener detaches when the ride ends', async () => {
  await openRide({ status: 'on_trip' });
  await storeRide({ status: 'completed' });
  expect(countPositionListeners()).toBe(0);
});

test('the ride is labelled offline while only its position listener is failing', async () => {
  await openRide({ status: 'searching', driver: undefined });
  await onSnapshot.withImplementation(failListener, () => storeRide({ status: 'assigned' }));

  await advanceTime(100);
  expectShown(/^Offline – last update at/);
  await advanceTime(5000);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('a map that the rider has moved stays put until they follow the ride again', async () => {
  const map = () => screen.getByTestId('map').props;
  await openRide({ status: 'on_trip' });
  await storePosition(12.96);
  await act(async () => map().onDragStart());
  await storePosition(12.95);
  expect(vehicle().lat).toBe(12.95);
  expect(map().focus[0].lat).toBe(12.96);

  await press('Follow the ride');
  expect(map().focus[0].lat).toBe(12.95);
});

test('offline keeps the last position with its time, and coming back reconnects at once', async () => {
  await openRide({ status: 'on_trip' });
  await skip(3 * MINUTE_MS);
  await storePosition(12.95);
  await skip(2 * MINUTE_MS);
  await setOnline(false);
  expectShown('Offline – last update at 09:03');
  expect(vehicle()).toMatchObject({ lat: 12.95, glideMs: 5000 });

  jest.mocked(enableNetwork).mockClear();
  await setOnline(true);
  expect(enableNetwork).toHaveBeenCalled();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('a return to the foreground reconnects an interrupted listener at once', async () => {
  await openRide({ status: 'on_trip' });
  await setAppState('background');
  await backend.setReachable(false);
  jest.mocked(enableNetwork).mockClear();

  await setAppState('active');

  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

test('a stored ride is labelled offline when no snapshot arrives within 5 s of launch', async () => {
  await storeRide({ status: 'arriving', etaMin: 4 });
  await renderApp();
  screen.unmount();

  await onSnapshot.withImplementation(ignoreListener, async () => {
    await renderApp();
    await advanceTime(5000);
  });

  expectShown(/^Offline – last update at/);
});

test('a position received while the ride is minimised is available offline', async () => {
  await storeRide({ status: 'on_trip' });
  await renderApp();
  await press('Minimise');
  await advanceTime(2000);
  await storePosition(12.95);

  await backend.setReachable(false);
  await press(/^Live ride/);

  expect(vehicle()).toMatchObject({ lat: 12.95 });
});

test('listeners that end in an error are attached again', async () => {
  await storePosition(12.95);
  await onSnapshot.withImplementation(failListener, async () => {
    await openRide({ status: 'on_trip' });
    await advanceTime(100);
  });
  expectShown('No connection');

  await advanceTime(5000);
  expect(vehicle()).toMatchObject({ lat: 12.95 });
  expect(screen.queryByText(/^Offline/)).toBeNull();
});
