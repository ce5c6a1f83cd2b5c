import { findPlaceAt, type Point } from '@kitna/core';
import { useState } from 'react';
import { setPlaceNote, usePlaceNote, useSavedPlaces } from '../places';
import { useBookingStore } from './useBookingStore';

/**
 * Returns the note for the driver and a function that saves it. The note starts as the one last
 * saved for `pickup`, and is an empty string if there is none.
 */
export const useDriverNote = (pickup: Point): [string, (note: string) => void] => {
  const [editedNote, setEditedNote] = useState<string>();
  const { unsavedPlaceNote, setUnsavedPlaceNote } = useBookingStore();
  const savedPlace = findPlaceAt(pickup, useSavedPlaces() ?? []);
  const savedPlaceNote = usePlaceNote(savedPlace);
  const previousNote = savedPlace
    ? savedPlaceNote
    : unsavedPlaceNote && findPlaceAt(pickup, [unsavedPlaceNote])?.note;

  const saveNote = (note: string): void => {
    setEditedNote(note);
    if (savedPlace) setPlaceNote(savedPlace, note);
    else setUnsavedPlaceNote(pickup, note);
  };
  return [editedNote ?? previousNote ?? '', saveNote];
};
