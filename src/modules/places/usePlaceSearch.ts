import { MIN_SEARCH_LENGTH, normalizeLine, type FoundPlace, type Point } from '@kitna/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnline } from '../../infrastructure/connectivity';
import { getFailureReason, type FailureReason } from '../../infrastructure/failures';
import { searchPlaces } from './placesApi';

const DEBOUNCE_MS = 200;

interface PlaceAnswer {
  text: string;
  places: FoundPlace[];
  /** What to paste instead of a link that holds no location. */
  hint?: string;
  failure?: FailureReason;
}

interface PlaceSearch {
  status: 'too_short' | 'searching' | 'answered';
  /** While searching, the answer to the same word a few letters ago, so the list does not blink. */
  answer?: PlaceAnswer;
  retry: () => void;
}

export const isSearchable = (typed: string): boolean =>
  Array.from(normalizeLine(typed)).length >= MIN_SEARCH_LENGTH;

const findPlaces = (text: string, near?: Point): Promise<PlaceAnswer> =>
  searchPlaces(text, near).then(
    reply => ({ text, ...reply }),
    (error: unknown) => ({ text, places: [], failure: getFailureReason(error) }),
  );

export const usePlaceSearch = (typed: string, near?: Point): PlaceSearch => {
  const text = normalizeLine(typed);
  const tooShort = !isSearchable(typed);
  const online = useOnline();
  const [answer, setAnswer] = useState<PlaceAnswer>();
  const [attempt, setAttempt] = useState(0);
  // A GPS fix that arrives meanwhile must not reorder the list under the rider's finger.
  const search = useEffectEvent((words: string) => findPlaces(words, near));

  useEffect(() => {
    if (tooShort) return;
    let isCurrent = true;
    const debounceTimer = setTimeout(async () => {
      const found = await search(text);
      if (isCurrent) setAnswer(found);
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(debounceTimer);
    };
  }, [text, tooShort, online, attempt]);

  const retry = (): void => {
    setAnswer(undefined);
    setAttempt(attempt + 1);
  };
  if (tooShort) return { status: 'too_short', retry };
  if (answer?.text === text) return { status: 'answered', answer, retry };
  const related = answer && (text.startsWith(answer.text) || answer.text.startsWith(text));
  return { status: 'searching', answer: related ? answer : undefined, retry };
};
