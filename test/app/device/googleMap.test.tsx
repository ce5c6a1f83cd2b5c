import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { GoogleMap } from '../../../src/infrastructure/device/map/GoogleMap';
import type { MapMarker, MapViewProps } from '../../../src/infrastructure/mapView';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
jest.mock('../../../assets/markers/drop-dark.png', () => ({ uri: 'drop-dark' }));
jest.useFakeTimers();

type Node = typeof screen.root;

const PICKUP = { lat: 12.97, lng: 77.64 };
const DROP = { lat: 12.93, lng: 77.62 };
const DRIVER: MapMarker = {
  id: 'driver',
  kind: 'car',
  lat: 12,
  lng: 77,
  heading: 350,
  glideMs: 4000,
};

const jumps = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();
const flights = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();

const mapWith = (props: Partial<MapViewProps>): ReactElement => (
  <GoogleMap focus={[{ ...PICKUP }]} dark={false} routeColor="#0B7A4B" {...props} />
);

const wait = (ms: number): void => act(() => jest.advanceTimersByTime(ms));
const nativeMap = (): Node =>
  screen.UNSAFE_root.find(({ type, props }) => typeof type === 'string' && 'onMapReady' in props);
const marker = (): Node => screen.UNSAFE_getByType(Marker);

const layOut = (props: Partial<MapViewProps>): void => {
  render(mapWith(props));
  act(() => screen.root.props.onLayout({ nativeEvent: { layout: { width: 390, height: 844 } } }));
};

const show = (props: Partial<MapViewProps> = {}): void => {
  layOut(props);
  act(() => nativeMap().props.onMapReady());
  wait(100);
};

const change = (props: Partial<MapViewProps>, ms = 100): void => {
  screen.rerender(mapWith(props));
  wait(ms);
};

const move = (stage: 'Start' | 'Complete', isGesture: boolean): void =>
  fireEvent(nativeMap(), `regionChange${stage}`, {
    nativeEvent: { isGesture, region: { latitude: DROP.lat, longitude: DROP.lng } },
  });

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

test('Google’s map starts on the focus, and gets its padding only once it is ready', () => {
  layOut({ padding: { top: 40, bottom: 300 } });
  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
  expect(nativeMap().props.initialCamera).toMatchObject({ center: { longitude: 77.64 }, zoom: 15 });
  expect(nativeMap().props.mapPadding).toBeUndefined();

  fireEvent(nativeMap(), 'mapReady');
  expect(nativeMap().props.mapPadding).toEqual({ top: 40, bottom: 300, left: 0, right: 0 });
});

test('the camera moves only for a new focus, padding or focusKey', () => {
  show();
  change({ markers: [DRIVER] });
  expect(jumps).toHaveBeenCalledTimes(1);
  expect(flights).not.toHaveBeenCalled();

  change({ focusKey: 1 });
  change({ focusKey: 1, focus: [DROP] });
  change({ focusKey: 1, focus: [DROP], padding: { top: 0, bottom: 200 } });
  expect(flights).toHaveBeenCalledTimes(3);
});

test('only the rider’s moves are reported, and the camera leaves them alone', () => {
  const listeners = { onDragStart: jest.fn(), onDragEnd: jest.fn() };
  show(listeners);
  move('Start', false);
  move('Complete', false);

  move('Start', true);
  move('Start', true);
  change({ ...listeners, focusKey: 1 });
  move('Complete', true);

  expect(listeners.onDragStart).toHaveBeenCalledTimes(1);
  expect(listeners.onDragEnd.mock.calls).toEqual([[DROP]]);
  expect(flights).not.toHaveBeenCalled();
});

describe('after the rider has moved the map', () => {
  beforeEach(() => {
    show();
    move('Start', true);
    move('Complete', true);
  });

  test('new padding does not move the camera', () => {
    change({ padding: { top: 0, bottom: 200 } });
    expect(flights).not.toHaveBeenCalled();
  });

  test.each([{ focusKey: 1 }, { focus: [DROP] }])('%j moves the camera', props => {
    change(props);
    expect(flights).toHaveBeenCalledTimes(1);
  });
});

test('a still map takes no touches', () => {
  show({ still: true });
  expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
});

test('the dark theme restyles the map and the stops, which are pictures and not views', () => {
  const markers: MapMarker[] = [{ id: 'drop', kind: 'drop', ...DROP }];
  const picture = Platform.OS === 'ios' ? 'icon' : 'image';
  show({ markers });
  expect(nativeMap().props.customMapStyleString).toContain('#ECEFEA');

  change({ markers, dark: true });
  expect(nativeMap().props.customMapStyleString).toContain('#1A1F22');
  expect(marker().props).toMatchObject({
    [picture]: { uri: 'drop-dark' },
    tracksViewChanges: false,
  });
  expect(marker().props.children).toBeUndefined();
});

test('the same marker glides to its new place, turning the short way', () => {
  show({ markers: [DRIVER] });
  const { instance } = marker();

  change({ markers: [{ ...DRIVER, lat: 13, heading: 10 }] }, 300);
  expect(marker().props.rotation).toBe(360);
  wait(1700);
  expect(marker().props.coordinate).toEqual({ latitude: 12.5, longitude: 77 });
  wait(2000);
  expect(marker().props.coordinate).toEqual({ latitude: 13, longitude: 77 });
  expect(marker().instance).toBe(instance);
});

test('a position that arrives mid-glide is approached from where the marker is', () => {
  show({ markers: [DRIVER] });
  change({ markers: [{ ...DRIVER, lat: 13 }] }, 2000);
  change({ markers: [{ ...DRIVER, lat: 14.5 }] }, 1000);
  expect(marker().props.coordinate.latitude).toBe(13);
});

test('with reduced motion the marker and the camera jump', () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  show({ markers: [DRIVER] });
  change({ markers: [{ ...DRIVER, lat: 13 }], focus: [DROP] });

  expect(marker().props.coordinate.latitude).toBe(13);
  expect(jumps).toHaveBeenCalledTimes(2);
});

test('dashes are in the platform’s unit, and a real route takes their place', () => {
  const points = [PICKUP, DROP];
  const drawnPatterns = () =>
    screen
      .UNSAFE_getAllByType(Polyline)
      .filter(({ props }) => props.coordinates.length > 1)
      .map(({ props }) => props.lineDashPattern?.map(Math.round));
  const dash = Platform.OS === 'ios' ? 141 : 9 * PixelRatio.get();

  show({ route: { points, dashed: true } });
  expect(drawnPatterns()).toEqual([[dash, dash]]);
  change({ route: { points, dashed: false } });
  expect(drawnPatterns()).toEqual([undefined]);
  change({});
  expect(drawnPatterns()).toEqual([]);
});

test('as vehicles come and go, none of the map’s children is removed or moved', () => {
  const cars = (...lats: number[]) => lats.map(lat => ({ ...DRIVER, id: `car${lat}`, lat }));
  const all = () => screen.UNSAFE_getAllByType(Marker);
  const seen = () => all().flatMap(({ props }) => (props.opacity ? props.coordinate.latitude : []));
  show({ markers: cars(1, 2, 3) });
  const first = all().map(({ instance }) => instance);

  change({ markers: cars(3, 1) });
  expect(seen()).toEqual([1, 3]);
  // The newcomer that takes the empty slot does not glide from where the last one left.
  change({ markers: cars(4, 5, 3, 1) });
  expect(seen()).toEqual([1, 4, 3, 5]);
  change({});
  expect(seen()).toEqual([]);
  expect(all().map(({ instance }) => first.indexOf(instance))).toEqual([0, 1, 2, -1]);
});

test('a map that Android builds anew is aimed at the focus that it missed', () => {
  show();
  change({ focus: [DROP] });
  flights.mockClear();

  act(() => nativeMap().props.onMapReady());
  wait(100);
  expect(flights.mock.lastCall?.[0].center?.longitude).toBe(DROP.lng);
});
