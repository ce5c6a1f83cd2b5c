import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { switchStoreOwner } from '../../../src/infrastructure/stores';
import { useCatalogStore } from '../../../src/modules/catalog/useCatalogStore';
import { usePartnerLinksStore } from '../../../src/modules/partners/usePartnerLinksStore';
import { usePermissionsStore } from '../../../src/modules/permissions/usePermissionsStore';
import { usePlacesStore } from '../../../src/modules/places/usePlacesStore';
import { useProfileStore } from '../../../src/modules/profile/useProfileStore';
import { getFollowedRides, getStoredRide, useRidesStore } from '../../../src/modules/rides';
import { useSafetyStore } from '../../../src/modules/safety/useSafetyStore';
import { useTrackingStore } from '../../../src/modules/tracking/useTrackingStore';
import { useTripStore } from '../../../src/modules/trip/useTripStore';
import { useThemeChoice } from '../../../src/shared/theme';
import { backend, renderApp, RIDER_ID } from '../support';
// Captured from version 1.1.0 during a ride. The uid and host are replaced, and the catalog is cut.
import storage from './storage-1.1.0.json';

const getKey = (name: string) => `kitna/copies/${RIDER_ID}/${name}`;
const getVersion1State = (name: string) => storage[getKey(name)].state;
const getPastRides = (filter: string) =>
  useRidesStore.getState().pastLists[filter].ids.map(getStoredRide);

/** For each key of version 1.1.0, rebuilds its state from today's stores. */
const STATE_READERS = {
  user: () => ({ user: useProfileStore.getState().user }),
  catalog: () => {
    const { cities, citiesReadAt, partnersById } = useCatalogStore.getState();
    // Partners are no longer read as one list, so that list's read time has no counterpart.
    const readAt = { ...getVersion1State('catalog').readAt, cities: citiesReadAt };
    return { cities, partners: Object.values(partnersById), readAt };
  },
  places: () => ({ items: usePlacesStore.getState().savedPlaces }),
  recentPicks: () => ({ picks: usePlacesStore.getState().recentPicks }),
  contacts: () => ({ items: useSafetyStore.getState().contacts }),
  shareLinks: () => ({ byRide: useSafetyStore.getState().shareUrlByRideId }),
  partnerLinks: () => ({ links: usePartnerLinksStore.getState().links }),
  followedRides: () => ({ rides: getFollowedRides() }),
  history: () => ({ completed: getPastRides('completed'), cancelled: getPastRides('cancelled') }),
  lastRide: () => ({ ride: getPastRides('completed')[0] }),
  ridePositions: () => ({ positions: useTrackingStore.getState().positions }),
  habits: () => {
    const { usualRideType, lastArea } = useTripStore.getState();
    return { usualRideType, lastArea };
  },
};

const launchApp = () => switchStoreOwner(RIDER_ID);

describe('storage written by version 1.1.0', () => {
  const riderNames = Object.keys(storage)
    .filter(key => key.startsWith(getKey('')))
    .map(key => key.slice(getKey('').length));

  beforeEach(async () => {
    for (const [key, value] of Object.entries(storage))
      await AsyncStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
  });

  test.each(riderNames)('%s opens whole', async name => {
    await launchApp();
    expect(STATE_READERS[name]()).toEqual(getVersion1State(name));
  });

  test.each(riderNames)('%s is still whole at the second launch', async name => {
    await launchApp();
    await launchApp();
    expect(STATE_READERS[name]()).toEqual(getVersion1State(name));
  });

  test('the location question stays answered', async () => {
    await usePermissionsStore.persist.rehydrate();
    expect(usePermissionsStore.getState().isLocationQuestionAnswered).toBe(true);
  });

  test('the theme is kept', async () => {
    await useThemeChoice.persist.rehydrate();
    expect(useThemeChoice.getState().choice).toBe('dark');
  });

  test('a key is removed once its state has been migrated', async () => {
    await launchApp();
    expect(await AsyncStorage.getItem(getKey('history'))).toBeNull();
  });

  test('a migration that cannot be written is repeated at the next launch', async () => {
    const rejectWrite = () => Promise.reject(new Error('The disk is full.'));
    await jest.mocked(AsyncStorage.setItem).withImplementation(rejectWrite, async () => {
      await expect(launchApp()).rejects.toThrow('The disk is full.');
    });
    await launchApp();
    expect(STATE_READERS.history()).toEqual(getVersion1State('history'));
  });

  test('a corrupt value costs only its own state', async () => {
    await AsyncStorage.setItem(getKey('user'), '{"state":');
    await launchApp();
    expect(STATE_READERS.contacts()).toEqual(getVersion1State('contacts'));
  });

  test('a sign-out leaves no key of the rider', async () => {
    await launchApp();
    await switchStoreOwner(null);
    expect((await AsyncStorage.getAllKeys()).filter(key => key.includes(RIDER_ID))).toEqual([]);
  });

  test('a change to a field that is not persisted writes nothing', async () => {
    await launchApp();
    jest.mocked(AsyncStorage.setItem).mockClear();
    useRidesStore.getState().setStatus('upcoming', 'live');
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });

  test('the app opens on the live ride with no connection', async () => {
    const [ride] = getVersion1State('followedRides').rides;
    jest.useFakeTimers({ now: Date.parse(ride.updatedAt) });
    await backend.setReachable(false);
    await renderApp();
    expect(screen.getByText(ride.driver.plate)).toBeOnTheScreen();
  });
});
