import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { syncClock } from '../../../src/infrastructure/clock';
import { useRemindersStore } from '../../../src/modules/reminders/useRemindersStore';
import { navigationRef } from '../../../src/presentation/routes/navigationRef';
import {
  COMMUTE_DOCUMENT,
  GYM,
  HOME,
  WORK,
  createCompletedRide,
  parseIst,
} from '../../core/commuteSamples';
import { openBengaluru, advanceTime, press } from '../plan/support';
import { RIDER_ID, backend, testServices } from '../support';

export const getCommutePath = (id = '1') => `users/${RIDER_ID}/commutes/${id}`;

export const readCommute = (id?: string) => backend.read(getCommutePath(id));

export const storeCommute = (fields = {}, id?: string) =>
  backend.put(getCommutePath(id), { ...COMMUTE_DOCUMENT, ...fields });

export const storePlace = (id, place) => backend.put(`users/${RIDER_ID}/places/${id}`, place);

export const storeRide = ride => backend.put(`users/${RIDER_ID}/rides/${ride.id}`, ride);

/** Their medians are ₹290 and 52 min, and their sum is ₹907. */
export const PAST_RIDES = [
  createCompletedRide(parseIst('Mon 08:30', -1), 276, 48),
  createCompletedRide(parseIst('Wed 08:30', -1), 341, 52),
  createCompletedRide(parseIst('Fri 08:30', -1), 290, 70),
];

export const storePastRides = async (rides = PAST_RIDES) => {
  for (const ride of rides) await storeRide(ride);
};

/** Monday at 06:00 IST, with Home, Work and Gym saved. */
export const setUpCommuter = async () => {
  await openBengaluru();
  jest.setSystemTime(parseIst('Mon 06:00'));
  syncClock(new Date().toISOString());
  useRemindersStore.setState(useRemindersStore.getInitialState(), true);
  await storePlace('home', HOME);
  await storePlace('work', WORK);
  await storePlace('1', GYM);
};

export const getRouteName = () => navigationRef.getCurrentRoute()?.name;

export const getPending = services => services.notifications.setPending.mock.lastCall[0];

export const setTime = async (fieldName: RegExp, clock: string) => {
  const [hour, minute] = clock.split(':');
  await press(fieldName);
  fireEvent.press(within(screen.getByLabelText('Hour')).getByText(hour));
  fireEvent.press(within(screen.getByLabelText('Minute')).getByText(minute));
  await press(`Set ${clock}`);
};

export const OUTWARD_PAYLOAD = {
  riderId: RIDER_ID,
  commuteCreatedAt: COMMUTE_DOCUMENT.createdAt,
  isReturn: false,
  departureTime: parseIst('Mon 08:30'),
};

export const tapReminder = async (services, payload: unknown = OUTWARD_PAYLOAD) => {
  const [onTap] = services.notifications.subscribeToTaps.mock.lastCall;
  await act(async () => onTap(payload));
  await advanceTime(1000);
};

/** Returns the services of a phone on which a tap on the outward reminder launches the app. */
export const createLaunchServices = () => {
  const services = testServices();
  services.notifications.subscribeToTaps.mockImplementationOnce(onTap => {
    onTap(OUTWARD_PAYLOAD);
    return () => {};
  });
  return services;
};
