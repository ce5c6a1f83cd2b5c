import type { PricedQuote, Trip } from '@kitna/core';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useOnline } from '../../infrastructure/connectivity';
import { getFailureReason } from '../../infrastructure/failures';
import { useInForeground } from '../../infrastructure/foreground';
import { useExpired } from '../quotes';
import { fetchPartnerQuotes } from './bookingApi';
import { createDraft, applyPartnerQuotes, type Draft } from './draft';

interface FreshDraft {
  draft: Draft;
  setDraft: Dispatch<SetStateAction<Draft>>;
  /** The fare is out of date, and cannot be booked until it has been refreshed. */
  stale: boolean;
}

/** Asks the partner again whenever the quote has expired or a pin has moved. */
export const useDraft = (chosenTrip: Trip, chosenQuote: PricedQuote): FreshDraft => {
  const [draft, setDraft] = useState(() => createDraft(chosenTrip, chosenQuote));
  const { trip, quote, moved, problem } = draft;
  const stale = useExpired(quote.expiresAt) || moved !== undefined;
  const isOnline = useOnline();
  const inForeground = useInForeground();
  const isRefreshDue = stale && !problem && isOnline && inForeground;

  useEffect(() => {
    if (!isRefreshDue) return;
    let isCurrent = true;
    fetchPartnerQuotes(trip, quote.partnerId).then(
      quotes => isCurrent && setDraft(previous => applyPartnerQuotes(previous, quotes)),
      (error: unknown) =>
        isCurrent && setDraft(previous => ({ ...previous, problem: getFailureReason(error) })),
    );
    return () => {
      isCurrent = false;
    };
  }, [isRefreshDue, trip, quote.partnerId]);

  return { draft, setDraft, stale };
};
