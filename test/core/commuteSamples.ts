import { MINUTE_MS, stopAtSavedPlace, toIso } from '@kitna/core';
import { aRide } from '../functions/support/samples';

export const HOME = {
  kind: 'home',
  label: 'Home',
  lat: 12.9116,
  lng: 77.6474,
  address: 'Sector 2, HSR Layout, Bengaluru',
};
export const WORK = {
  kind: 'work',
  label: 'Work',
  lat: 13.0451,
  lng: 77.6266,
  address: 'Manyata Tech Park, Bengaluru',
};
export const GYM = { kind: 'custom', label: 'Gym', lat: 12.9609, lng: 77.6387, address: 'Domlur' };

/** Home to Work on weekdays at 08:30, back at 18:30, with a 10-minute reminder. */
export const COMMUTE_DOCUMENT = {
  fromPlaceId: 'home',
  toPlaceId: 'work',
  days: [1, 2, 3, 4, 5],
  leaveMinute: 510,
  returnMinute: 1110,
  reminderLeadMin: 10,
  skip: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Parses an IST time such as "Mon 08:30" in the week of 11 January 2027, or a later one. */
export const parseIst = (text, weekCount = 0) => {
  const [dayName, clock] = text.split(' ');
  const day = String(11 + DAY_NAMES.indexOf(dayName) + 7 * weekCount).padStart(2, '0');
  return Date.parse(`2027-01-${day}T${clock}+05:30`);
};

export const createCommute = (fields = {}) => ({
  ...COMMUTE_DOCUMENT,
  id: '1',
  from: { ...HOME, id: 'home' },
  to: { ...WORK, id: 'work' },
  ...fields,
});

export const createTrip = (from, to, terms = {}) => ({
  rideType: 'cab',
  pickup: stopAtSavedPlace(from),
  drop: stopAtSavedPlace(to),
  ...terms,
});

export const createScheduledRide = (time, fields = {}) =>
  aRide({
    status: 'searching',
    trip: createTrip(HOME, WORK, { scheduledAt: toIso(time) }),
    ...fields,
  });

export const createCompletedRide = (startTime, fareFinal, durationMin, fields = {}) =>
  aRide({
    id: `ride${startTime}`,
    status: 'completed',
    trip: createTrip(HOME, WORK),
    fareFinal,
    createdAt: toIso(startTime),
    startedAt: toIso(startTime),
    endedAt: toIso(startTime + durationMin * MINUTE_MS),
    ...fields,
  });
