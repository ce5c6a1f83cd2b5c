import { HOUR_MS, MINUTE_MS } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import {
  backend,
  INDIRANAGAR,
  renderApp,
  RIDER_ID,
  setAppState,
  setOnline,
  testServices,
} from '../support';
import {
  BENGALURU,
  comparedTrip,
  holdNext,
  openBengaluru,
  advanceTime,
  placePath,
  press,
  type,
  WORK,
} from './support';

const PUNE = { lat: 18.52, lng: 73.85 };
const HERE = 'Near Indiranagar, Bengaluru';

beforeEach(openBengaluru);

const startWithSlowGps = async () => {
  const services = testServices();
  const sendFix = holdNext(services.location.position);
  await renderApp({ services });
  return sendFix;
};

const choosePickup = async (name: string) => {
  await press(/^Pickup:/);
  await type('Pickup', name);
  await press(new RegExp(`^${name}`));
  await advanceTime(1000);
};

const leaveFor = async (ms: number) => {
  await setAppState('background');
  jest.setSystemTime(Date.now() + ms);
  await setAppState('active');
};

const restart = async () => {
  screen.unmount();
  await renderApp();
};

const markerKinds = () => screen.getByTestId('map').props.markers.map(({ kind }) => kind);

describe('the pickup', () => {
  test('gives way within 5 s to a GPS that is silent, and still takes its late fix', async () => {
    const sendFix = await startWithSlowGps();
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

    await advanceTime(4999);
    expect(screen.getByText('Enter pickup')).toBeOnTheScreen();
    expect(screen.getByText(/We couldn’t find you/)).toBeOnTheScreen();
    expect(screen.queryByText('Not yet in your city')).toBeNull();

    await sendFix(INDIRANAGAR);
    expect(screen.getByText(HERE)).toBeOnTheScreen();
  });

  test('takes the fix of an earlier read while a retry is pending', async () => {
    const services = testServices();
    const sendFirstFix = holdNext(services.location.position);
    holdNext(services.location.position);
    await renderApp({ services });
    await advanceTime(5000);
    await press('Try again');

    await sendFirstFix(INDIRANAGAR);

    expect(screen.getByText(HERE)).toBeOnTheScreen();
  });

  test('is read after Try again has prompted to turn GPS on', async () => {
    const services = testServices();
    const { location } = services;
    location.position.mockRejectedValue(new Error('Location services are disabled'));
    location.enableGps.mockImplementation(async () => {
      location.position.mockResolvedValue(INDIRANAGAR);
      return true;
    });
    await renderApp({ services });

    await press('Try again');

    expect(screen.getByText(HERE)).toBeOnTheScreen();
  });

  test('once chosen is kept when the rider declines to turn GPS on', async () => {
    const services = testServices();
    services.location.position.mockRejectedValue(new Error('Location services are disabled'));
    services.location.enableGps.mockResolvedValue(false);
    await renderApp({ services });
    await choosePickup('Koramangala');

    await press('Go to my location');

    expect(screen.getByText('Koramangala, Bengaluru')).toBeOnTheScreen();
  });

  test('is read after the banner has renewed an expired one-time permission', async () => {
    const services = testServices();
    services.location.permission.mockResolvedValue('denied');
    await renderApp({ services });

    await press('Turn on');

    expect(screen.getByText(HERE)).toBeOnTheScreen();
  });

  test('once chosen is not overwritten by a late fix, but does not last all day', async () => {
    const sendFix = await startWithSlowGps();
    await choosePickup('Koramangala');
    await sendFix(INDIRANAGAR);
    await leaveFor(10 * MINUTE_MS);
    expect(screen.getByText('Koramangala, Bengaluru')).toBeOnTheScreen();

    await leaveFor(HOUR_MS);
    expect(screen.getByText(HERE)).toBeOnTheScreen();
  });

  test('from a rough fix is approximate, so that its pin is checked before booking', async () => {
    await backend.put(placePath('work'), WORK);
    const sendFix = await startWithSlowGps();
    await sendFix({ ...INDIRANAGAR, approx: true });
    await press('Work');
    expect(comparedTrip()).toMatchObject({ pickup: { address: HERE, approx: true } });
  });

  test('is never where the phone was hours ago', async () => {
    const { services } = await renderApp();
    services.location.position.mockRejectedValue(new Error('No fix.'));
    await leaveFor(8 * HOUR_MS);
    expect(screen.getByText('Enter pickup')).toBeOnTheScreen();
  });

  test('that has been on screen for minutes carries over into the search', async () => {
    const { services } = await renderApp();
    holdNext(services.location.position);
    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
    await press('Where to?');
    expect(screen.getByText(HERE)).toBeOnTheScreen();
  });

  test('without an address has a name that stays true in a stored ride', async () => {
    await backend.put(placePath('work'), WORK);
    backend.callable('placeSearch').mockRejectedValue(new Error('placeSearch is unavailable.'));
    await renderApp();
    await press('Work');

    expect(comparedTrip()).toMatchObject({ pickup: { name: 'Pinned location' } });
  });

  test('works without an address, and a rental needs nothing more', async () => {
    backend.callable('placeSearch').mockRejectedValue(new Error('Down.'));
    await renderApp();
    await press('Rental', 'radio');
    await press('Compare rentals');
    await press('Compare fares');
    expect(comparedTrip()).toEqual({
      rideType: 'rental',
      extraRideTypes: [],
      rentalPackage: { hours: 1, km: 10 },
      pickup: expect.objectContaining({ ...INDIRANAGAR, address: '12.97190, 77.64120' }),
    });
  });
});

describe('nearby vehicles', () => {
  test('are asked for every 15 s, only while Home is visible and the app in front', async () => {
    const nearby = backend.callable('nearbyVehicles');
    await renderApp();
    await advanceTime(14_900);
    expect(nearby.mock.calls).toEqual([[INDIRANAGAR]]);
    await advanceTime(100);
    expect(nearby).toHaveBeenCalledTimes(2);

    await setAppState('background');
    await advanceTime(31_000);
    expect(nearby).toHaveBeenCalledTimes(2);
    await setAppState('active');
    expect(nearby).toHaveBeenCalledTimes(3);

    await press('Where to?');
    await advanceTime(31_000);
    expect(nearby).toHaveBeenCalledTimes(3);
  });

  test('are not asked for again until the server’s retryAfterMs has passed', async () => {
    const nearby = backend.callable('nearbyVehicles');
    nearby.mockResolvedValue({ vehicles: [], retryAfterMs: 60_000 });
    await renderApp();
    await advanceTime(59_000);
    expect(nearby).toHaveBeenCalledTimes(1);
    await advanceTime(1000);
    expect(nearby).toHaveBeenCalledTimes(2);
  });

  test('follow the ride type, and leave the map offline', async () => {
    const vehicles = ['suv', 'auto'].map(id => ({ ...INDIRANAGAR, id, vehicleKind: id }));
    backend.callable('nearbyVehicles').mockResolvedValue({ vehicles });
    await renderApp();
    expect(markerKinds()).toEqual(['pickup', 'car']);
    await press('Auto', 'radio');
    expect(markerKinds()).toEqual(['pickup', 'auto']);
    await setOnline(false);
    expect(markerKinds()).toEqual(['pickup']);
  });
});

describe('the catalog', () => {
  test('applies the Bus flag of the pickup’s city as it changes', async () => {
    await renderApp();
    await backend.put('cities/bengaluru', { ...BENGALURU, busEnabled: true });
    await press('Bus', 'radio');
    expect(screen.getByRole('radio', { name: 'Bus' })).toBeChecked();
    expect(screen.queryByText('Coming soon')).toBeNull();

    await backend.put('cities/bengaluru', BENGALURU);
    expect(screen.getByText('Coming soon')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Cab' })).toBeChecked();
  });

  test('comes from the phone’s copy after a restart, until a pickup lies outside it', async () => {
    await renderApp();
    backend.callable('placeSearch').mockResolvedValue({ places: [{ ...PUNE, name: 'Pune' }] });
    await backend.put('cities/pune', { name: 'Pune', center: PUNE, radiusKm: 30 });
    await restart();
    await choosePickup('Pune');
    expect(screen.getByText('Not yet in your city')).toBeOnTheScreen();

    jest.setSystemTime(Date.now() + 11 * MINUTE_MS);
    await restart();
    await choosePickup('Pune');
    expect(screen.queryByText('Not yet in your city')).toBeNull();
    expect(backend.callable('nearbyVehicles')).toHaveBeenLastCalledWith(PUNE);
  });
});

describe('one tap', () => {
  test('compares the commute, in what the rider last chose to ride', async () => {
    await backend.put(placePath('work'), { ...WORK, ...INDIRANAGAR });
    await backend.put(placePath('home'), { ...WORK, kind: 'home', label: 'Home' });
    await renderApp();
    await press('Auto', 'radio');
    await restart();
    await press(/Work to Home/);
    expect(comparedTrip()).toMatchObject({
      rideType: 'auto',
      pickup: INDIRANAGAR,
      drop: { name: 'Home' },
    });
  });

  test('offers the ride that ended last, not the one booked last', async () => {
    const storeCompletedRide = (address: string, createdAt: string, endedAt: string) =>
      backend.put(`users/${RIDER_ID}/rides/${address}`, {
        status: 'completed',
        trip: { rideType: 'cab', pickup: { ...INDIRANAGAR, address }, drop: WORK },
        createdAt,
        endedAt,
      });
    await storeCompletedRide('Domlur', '2027-01-01T08:00:00Z', '2027-01-02T09:00:00Z');
    await storeCompletedRide('Hebbal', '2027-01-01T10:00:00Z', '2027-01-01T11:00:00Z');
    await renderApp();

    expect(screen.getByRole('button', { name: /Domlur to Whitefield/ })).toBeOnTheScreen();
  });

  test('repeats the last trip, whose end puts the pickup back on the GPS', async () => {
    const trip = { rideType: 'auto', pickup: { ...INDIRANAGAR, address: 'Domlur' }, drop: WORK };
    await renderApp();
    await choosePickup('Domlur');
    const endedAt = new Date().toISOString();
    await backend.put(`users/${RIDER_ID}/rides/1`, {
      status: 'completed',
      trip,
      createdAt: endedAt,
      endedAt,
    });
    expect(screen.getByText(HERE)).toBeOnTheScreen();

    await press(/Domlur to Whitefield/);
    expect(comparedTrip()).toMatchObject(trip);
  });
});
