import type { Trip } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { refreshFares } from '../../../modules/quotes';
import { DepartureSheet } from '../../../shared/components/trip/DepartureSheet';
import type { RootNavigation } from '../../../shared/navigation/params';

interface TimeEditor {
  openTimeEditor: () => void;
  /** The caller renders it. */
  timeEditor: ReactNode;
}

/** Edits the time of Compare's trip: on Schedule for an outstation trip, or else in a sheet. */
export const useTimeEditor = (trip: Trip): TimeEditor => {
  const navigation = useNavigation<RootNavigation>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return {
    openTimeEditor: () =>
      trip.rideType === 'outstation'
        ? navigation.navigate('Schedule', { trip })
        : setIsSheetOpen(true),
    timeEditor: isSheetOpen && (
      <DepartureSheet
        scheduledAt={trip.scheduledAt}
        onChange={scheduledAt => refreshFares({ ...trip, scheduledAt })}
        onClose={() => setIsSheetOpen(false)}
      />
    ),
  };
};
