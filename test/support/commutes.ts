import { DAY_MS, MINUTE_MS, WEEKDAYS, inIst } from '@kitna/core';
import { COMMUTE_DOCUMENT, HOME, WORK, createCompletedRide } from '../core/commuteSamples';
import { db } from './admin';

export { COMMUTE_DOCUMENT };

export const storeCommutePlaces = async (userPath: string) => {
  await db.doc(`${userPath}/places/home`).set(HOME);
  await db.doc(`${userPath}/places/work`).set(WORK);
};

/** Stores a daily commute that leaves in `leadMin` minutes or up to 5 fewer, with three past rides. */
export const storeDailyCommute = async (userPath: string, leadMin: number) => {
  const departure = inIst(Date.now() + leadMin * MINUTE_MS);
  const leaveMinute = departure.hours() * 60 + Math.floor(departure.minutes() / 5) * 5;
  const returnMinute = (leaveMinute + 600) % 1440;
  await storeCommutePlaces(userPath);
  await db
    .doc(`${userPath}/commutes/1`)
    .set({ ...COMMUTE_DOCUMENT, days: WEEKDAYS, leaveMinute, returnMinute });
  for (const [index, fare] of [276, 290, 341].entries()) {
    const ride = createCompletedRide(Date.now() - (index + 1) * DAY_MS, fare, 51 + index);
    await db.doc(`${userPath}/rides/${ride.id}`).set(ride);
  }
};
