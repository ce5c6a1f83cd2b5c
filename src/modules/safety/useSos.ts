import type { Ride, TrustedContact } from '@kitna/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getServices } from '../../infrastructure/services';
import { afterCall } from './afterCall';
import { useContacts } from './contacts';
import { shareText, textContacts } from './sendText';
import { sosText, type TripFacts } from './texts';
import { useSosFacts } from './useSosFacts';

export const EMERGENCY_NUMBER = '112';

export interface Sos {
  facts: TripFacts;
  contacts: TrustedContact[];
  /** The rider has confirmed, by the first `call`. */
  raised: boolean;
  /** What the phone would not open. */
  failed?: 'call' | 'text';
  call: () => void;
  /** To the contacts or, with none, through the share sheet. */
  text: () => void;
}

/** Dials at once, and opens the text by itself only once, when the rider is back from the call. */
export const useSos = (ride: Ride): Sos => {
  const facts = useSosFacts(ride);
  const contacts = useContacts() ?? [];
  const [raised, setRaised] = useState(false);
  const [returned, setReturned] = useState(false);
  const [failed, setFailed] = useState<Sos['failed']>();
  const stopWaiting = useRef<() => void>(undefined);

  const openText = (): void => {
    const words = sosText(facts);
    const opened = contacts.length > 0 ? textContacts(contacts, words) : shareText(words);
    opened.catch(() => setFailed('text'));
  };
  const onReturn = useEffectEvent(() => contacts.length > 0 && openText());
  useEffect(() => {
    if (returned) onReturn();
  }, [returned]);
  useEffect(() => () => stopWaiting.current?.(), []);

  const startAfresh = (): void => {
    stopWaiting.current?.();
    setFailed(undefined);
  };
  const call = (): void => {
    startAfresh();
    stopWaiting.current = afterCall(() => setReturned(true));
    getServices()
      .dial(EMERGENCY_NUMBER)
      .catch(() => setFailed('call'));
    setRaised(true);
  };
  const text = (): void => {
    startAfresh();
    openText();
  };
  return { facts, contacts, raised, failed, call, text };
};
