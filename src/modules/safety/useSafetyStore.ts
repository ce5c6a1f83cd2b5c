import type { Ride, TrustedContact } from '@kitna/core';
import { getServerTime } from '../../infrastructure/clock';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { createPersistedStore } from '../../infrastructure/stores';
import { getFollowedRides } from '../rides';

export interface EmergencyState {
  /** The ride at the first call, so that a driver who then leaves it can still be reported. */
  ride: Ride;
  /** The server time of the latest call. */
  calledAt: number;
  wasTextOpened: boolean;
}

interface SafetyState {
  /** By name. Undefined until this phone has loaded them once. */
  contacts?: TrustedContact[];
  contactsStatus: LiveStatus;
  shareUrlByRideId: Record<string, string | undefined>;
  /** Set from the call to 112 until the rider closes Emergency. */
  emergency?: EmergencyState;
  setContacts: (contacts: TrustedContact[]) => void;
  setContactsStatus: (status: LiveStatus) => void;
  /** Keeps the URLs of followed rides only, which also drops one that arrives after a sign-out. */
  setShareUrl: (rideId: string, url: string) => void;
  recordEmergencyCall: (ride: Ride) => void;
  markEmergencyTextOpened: () => void;
  endEmergency: () => void;
}

interface Version1States {
  contacts?: { items?: TrustedContact[] };
  shareLinks?: { byRide: SafetyState['shareUrlByRideId'] };
}

export const useSafetyStore = createPersistedStore<SafetyState>(
  (set, get) => ({
    contactsStatus: 'loading',
    shareUrlByRideId: {},
    setContacts: contacts =>
      set({ contacts: [...contacts].sort((a, b) => a.name.localeCompare(b.name)) }),
    setContactsStatus: contactsStatus => set({ contactsStatus }),
    setShareUrl: (rideId, url) => {
      const urls = { ...get().shareUrlByRideId, [rideId]: url };
      const entries = getFollowedRides().map(({ id }) => [id, urls[id]]);
      set({ shareUrlByRideId: Object.fromEntries(entries) });
    },
    recordEmergencyCall: ride =>
      set(({ emergency }) => ({
        emergency: { ride, wasTextOpened: false, ...emergency, calledAt: getServerTime() },
      })),
    markEmergencyTextOpened: () =>
      set(({ emergency }) => ({ emergency: emergency && { ...emergency, wasTextOpened: true } })),
    endEmergency: () => set({ emergency: undefined }),
  }),
  {
    name: 'safety',
    version: 2,
    version1Names: ['contacts', 'shareLinks'],
    migrate: storedState => {
      const { contacts, shareLinks } = storedState as Version1States;
      return { contacts: contacts?.items, shareUrlByRideId: shareLinks?.byRide ?? {} };
    },
    partialize: ({ contacts, shareUrlByRideId, emergency }) => ({
      contacts,
      shareUrlByRideId,
      emergency,
    }),
  },
);

export const { endEmergency } = useSafetyStore.getState();
