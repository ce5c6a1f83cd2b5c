import { HOUR_MS, type Ride } from '@kitna/core';
import { getServerTime } from '../../infrastructure/clock';
import { endEmergency, useSafetyStore } from './useSafetyStore';

export const EMERGENCY_NUMBER = '112';

const EMERGENCY_LIFETIME_MS = 2 * HOUR_MS;

/** Returns the ride of an emergency that was open when the app was killed. Ends an expired one. */
export const restoreEmergency = (): Ride | undefined => {
  const { emergency } = useSafetyStore.getState();
  if (emergency && getServerTime() - emergency.calledAt < EMERGENCY_LIFETIME_MS)
    return emergency.ride;
  endEmergency();
  return undefined;
};
