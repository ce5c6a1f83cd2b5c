import type { Ride, TrustedContact } from '@kitna/core';
import { getServerTime } from '../../infrastructure/clock';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { createPersistedStore } from '../../infrastructure/stores';
import { getFollowedRides } from '../rides';

interface EmergencyState {
  /** The ride at the first call, so that a driver who then leaves it can still be reported. */
  ride: Ride;
  /** The server time of the latest call. */
  calledAt: number;
  wasTextOpened: boolean;
}

/** A text to the trusted contacts, or the phone's share sheet. */
export type ShareChannel = 'contacts' | 'shareSheet';

interface RideSharing {
  /** `at` is the server time at which the channel was opened. The rider may not have sent it. */
  lastShare?: { channel: ShareChannel; at: number };
  isShareOfferClosed?: boolean;
  isArrivalOfferClosed?: boolean;
}

type ByRideId<Value> = Record<string, Value | undefined>;

interface SafetyState {
  /** By name. Undefined until this phone has loaded them once. */
  contacts?: TrustedContact[];
  contactsStatus: LiveStatus;
  shareUrlByRideId: ByRideId<string>;
  sharingByRideId: ByRideId<RideSharing>;
  /** Set from the call to 112 until the rider closes Emergency. */
  emergency?: EmergencyState;
  setContacts: (contacts: TrustedContact[]) => void;
  setContactsStatus: (status: LiveStatus) => void;
  setShareUrl: (rideId: string, url: string) => void;
  updateSharing: (rideId: string, changes: RideSharing) => void;
  recordEmergencyCall: (ride: Ride) => void;
  markEmergencyTextOpened: () => void;
  endEmergency: () => void;
}

interface Version1States {
  contacts?: { items?: TrustedContact[] };
  shareLinks?: { byRide: SafetyState['shareUrlByRideId'] };
}

/** Keeps the entries of followed rides only, which also drops one that arrives after a sign-out. */
const pickFollowed = <Value>(values: ByRideId<Value>): ByRideId<Value> =>
  Object.fromEntries(getFollowedRides().map(({ id }) => [id, values[id]]));

export const useSafetyStore = createPersistedStore<SafetyState>(
  set => ({
    contactsStatus: 'loading',
    shareUrlByRideId: {},
    sharingByRideId: {},
    setContacts: contacts =>
      set({ contacts: [...contacts].sort((a, b) => a.name.localeCompare(b.name)) }),
    setContactsStatus: contactsStatus => set({ contactsStatus }),
    setShareUrl: (rideId, url) =>
      set(({ shareUrlByRideId }) => ({
        shareUrlByRideId: pickFollowed({ ...shareUrlByRideId, [rideId]: url }),
      })),
    updateSharing: (rideId, changes) =>
      set(({ sharingByRideId }) => {
        const sharing = { ...sharingByRideId[rideId], ...changes };
        return { sharingByRideId: pickFollowed({ ...sharingByRideId, [rideId]: sharing }) };
      }),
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
    partialize: ({ contacts, shareUrlByRideId, sharingByRideId, emergency }) => ({
      contacts,
      shareUrlByRideId,
      sharingByRideId,
      emergency,
    }),
  },
);

export const { endEmergency } = useSafetyStore.getState();
