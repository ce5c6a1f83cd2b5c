import type { PricedQuote, Trip } from '@kitna/core';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { callFunction } from '../../infrastructure/callables';
import { useOnline } from '../../infrastructure/connectivity';
import { getFailureReason } from '../../infrastructure/failures';
import { useInForeground } from '../../infrastructure/foreground';
import { useExpired } from '../quotes';
import { draftOf, withAnswer, type Draft } from './draft';

interface FreshDraft {
  draft: Draft;
  setDraft: Dispatch<SetStateAction<Draft>>;
  /** The fare is out of date, and cannot be booked until it has been refreshed. */
  stale: boolean;
}

/** Asks the partner again whenever the quote has expired or a pin has moved. */
export const useDraft = (chosenTrip: Trip, chosenQuote: PricedQuote): FreshDraft => {
  const [draft, setDraft] = useState(() => draftOf(chosenTrip, chosenQuote));
  const { trip, quote, moved, problem } = draft;
  const stale = useExpired(quote.expiresAt) || moved !== undefined;
  const online = useOnline();
  const inForeground = useInForeground();
  const due = stale && !problem && online && inForeground;

  useEffect(() => {
    if (!due) return;
    let wanted = true;
    callFunction('getQuotes', { ...trip, partnerId: quote.partnerId }).then(
      ({ quotes }) => wanted && setDraft(before => withAnswer(before, quotes)),
      (error: unknown) =>
        wanted && setDraft(before => ({ ...before, problem: getFailureReason(error) })),
    );
    return () => {
      wanted = false;
    };
  }, [due, trip, quote.partnerId]);

  return { draft, setDraft, stale };
};
