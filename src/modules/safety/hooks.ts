import type { TrustedContact } from '@kitna/core';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { useSafetyStore } from './useSafetyStore';

/** Returns undefined until this phone has loaded the contacts once. */
export const useContacts = (): TrustedContact[] | undefined =>
  useSafetyStore(state => state.contacts);

export const useContactsStatus = (): LiveStatus => useSafetyStore(state => state.contactsStatus);

export const useShareLink = (rideId: string): string | undefined =>
  useSafetyStore(state => state.shareUrlByRideId[rideId]);
