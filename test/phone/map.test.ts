import { toIso } from '@kitna/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { aRide } from '../functions/support/samples';
import { setScenario } from '../support/partners';
import { writeDocument } from './support/adminFirestore';
import { createSession, getNativeViews, launchApp, pressButton } from './support/app';
import { getAppProcess } from './support/appProcess';
import { emitAppStates } from './support/native/system';
import { findPickup, openCompare } from './support/screens';

type NativeView = typeof screen.root;

// With Reduce Motion, a navigator can hide covered screens. Reanimated reads this flag as it loads.
globalThis._REANIMATED_IS_REDUCED_MOTION = true;

/** Sends the native layout and ready events to the map of the top screen. */
const initializeMap = (): NativeView => {
  const component = screen.UNSAFE_getAllByType(getAppProcess().services.MapView).at(-1);
  const [container] = getNativeViews(/^View$/, component);
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  const [map] = getNativeViews(/MapView$/, component);
  fireEvent(map, 'mapReady');
  return map;
};

/** The visible markers, in the order in which Fabric mounts them: a stable sort by `zIndex`. */
const getMarkerIds = (map: NativeView): string[] =>
  getNativeViews(/Marker$/, map)
    .filter(({ props }) => props.opacity > 0)
    .sort((first, second) => first.props.zIndex - second.props.zIndex)
    .map(({ props }) => props.identifier);

/** Fabric destroys a view with `display: none`, and react-native-screens detaches a covered one. */
const isRecreatedOnReturn = (view: NativeView | null): boolean => {
  if (!view) return false;
  const isHidden = StyleSheet.flatten(view.props.style)?.display === 'none';
  const isDetachable = Platform.OS === 'android' && view.type === 'RNSScreen';
  return isHidden || isDetachable || isRecreatedOnReturn(view.parent);
};

describe('Home’s map', () => {
  let map: NativeView;

  beforeEach(async () => {
    await setScenario(await createSession(), { all: { delayMs: 0 } });
    launchApp();
    await findPickup();
    map = initializeMap();
    await waitFor(() => expect(getMarkerIds(map).length).toBeGreaterThan(1));
    await openCompare();
    await screen.findByRole('button', { name: 'Refresh' });
  });

  test('keeps its native view while Compare covers it', () => {
    expect(isRecreatedOnReturn(map)).toBe(false);
  });

  test('shows the pickup and nearby vehicles after the return from Compare', async () => {
    await pressButton('Back');
    await findPickup();

    await waitFor(() => expect(getMarkerIds(map).length).toBeGreaterThan(1));
    expect(getMarkerIds(map)).toContain('pickup');
  });
});

describe('a ride’s map, after a driver is assigned in the background', () => {
  let map: NativeView;

  beforeEach(async () => {
    const userId = await createSession();
    const ride = aRide({ userId, status: 'searching', driver: undefined });
    const ridePath = `users/${userId}/rides/${ride.id}`;
    const position = { rideId: ride.id, lat: 12.96, lng: 77.635, at: toIso(Date.now()) };
    await writeDocument(`users/${userId}/ridePositions/${ride.id}`, position);
    await writeDocument(ridePath, ride);
    launchApp();
    await screen.findByRole('button', { name: 'Minimise' });
    map = initializeMap();
    await waitFor(() => expect(getMarkerIds(map)).toEqual(['pickup']));

    await emitAppStates('background');
    await writeDocument(ridePath, aRide({ userId, status: 'assigned' }));
    await emitAppStates('active');
    await waitFor(() => expect(getMarkerIds(map)).toContain('vehicle'));
  });

  test('shows both stops and the vehicle', () => {
    expect(getMarkerIds(map).sort()).toEqual(['drop', 'pickup', 'vehicle']);
  });

  if (Platform.OS === 'android') {
    test('appends the new markers, because an insertion would overwrite the pickup', () => {
      expect(getMarkerIds(map)).toEqual(['pickup', 'drop', 'vehicle']);
    });
  }
});
