import type { Ride, TrustedContact } from '@kitna/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getServices } from '../../infrastructure/services';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { EMERGENCY_NUMBER } from './emergency';
import { useContacts } from './hooks';
import { onReturnFromCall } from './onReturnFromCall';
import { formatSosText, type TripFacts } from './texts';
import { shareTrip } from './tripSharing';
import { useSafetyStore } from './useSafetyStore';
import { useSosFacts } from './useSosFacts';

export interface Sos {
  facts: TripFacts;
  contacts: TrustedContact[];
  /** The rider has called 112, in this launch or before the app was killed. */
  isRaised: boolean;
  /** What the phone did not open. */
  failedAction?: 'call' | 'text';
  startCall: () => void;
  /** Opens a text to the contacts, or the share sheet if there are none. */
  openText: () => void;
  /** Call it when the rider uses the app, which shows that the dialler is not about to open. */
  markReturned: () => void;
}

const { markEmergencyTextOpened, recordEmergencyCall } = useSafetyStore.getState();

/** Opens the text automatically once: after the call, when there are contacts and `isVisible`. */
export const useSos = (ride: Ride, isVisible: boolean): Sos => {
  const facts = useSosFacts(ride);
  const contacts = useContacts() ?? [];
  const emergency = useSafetyStore(state => state.emergency);
  // An emergency that exists on mount was restored after a restart, so its call has been made.
  const [hasReturned, setHasReturned] = useState(emergency !== undefined);
  const [failedAction, setFailedAction] = useState<Sos['failedAction']>();
  const unsubscribeRef = useRef<Unsubscribe>(undefined);

  const composeText = (): void => {
    if (contacts.length > 0) markEmergencyTextOpened();
    const channel = contacts.length > 0 ? 'contacts' : 'shareSheet';
    shareTrip(ride.id, channel, formatSosText(facts)).catch(() => setFailedAction('text'));
  };

  const isTextDue =
    hasReturned && isVisible && contacts.length > 0 && emergency?.wasTextOpened === false;
  const handleTextDue = useEffectEvent(composeText);
  useEffect(() => {
    if (isTextDue) handleTextDue();
  }, [isTextDue]);
  useEffect(() => () => unsubscribeRef.current?.(), []);

  const markReturned = (): void => setHasReturned(true);
  const startCall = (): void => {
    setFailedAction(undefined);
    setHasReturned(false);
    unsubscribeRef.current?.();
    unsubscribeRef.current = onReturnFromCall(markReturned);
    getServices()
      .dial(EMERGENCY_NUMBER)
      .catch(() => setFailedAction('call'));
    recordEmergencyCall(facts.ride);
  };
  const openText = (): void => {
    setFailedAction(undefined);
    composeText();
  };

  const isRaised = emergency !== undefined;
  return { facts, contacts, isRaised, failedAction, startCall, openText, markReturned };
};
