import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SCHEDULE_STEP_MS,
  clampToSlot,
  getDepartureRange,
  getMinRoundTripHours,
  toIso,
  type TimeRange,
  type Trip,
} from '@kitna/core';
import { useState } from 'react';
import { useServerTime } from '../../infrastructure/clock';

interface LegDraft {
  /** Epoch milliseconds, always within `range`. */
  value: number;
  range: TimeRange;
  onChange: (value: number) => void;
}

interface ScheduleDraft {
  now: number;
  /** `initialTrip` with the selected times. */
  trip: Trip;
  departureLeg: LegDraft;
  returnLeg: LegDraft;
  setIsRoundTrip: (isRoundTrip: boolean) => void;
}

/** The length of the trip's own round trip, or else the fewest whole days that the drive needs. */
const getDefaultStayMs = (trip: Trip): number => {
  const { scheduledAt, returnAt } = trip;
  const stayMs = scheduledAt && returnAt ? Date.parse(returnAt) - Date.parse(scheduledAt) : 0;
  return stayMs > 0 ? stayMs : Math.ceil((getMinRoundTripHours(trip) * HOUR_MS) / DAY_MS) * DAY_MS;
};

/** The times of an outstation trip while the rider chooses them. */
export const useScheduleDraft = (initialTrip: Trip): ScheduleDraft => {
  const { scheduledAt, returnAt } = initialTrip;
  const now = useServerTime(MINUTE_MS);
  const [selectedDeparture, selectDeparture] = useState(scheduledAt ? Date.parse(scheduledAt) : 0);
  const [selectedReturn, selectReturn] = useState(returnAt ? Date.parse(returnAt) : 0);
  const [isRoundTrip, setIsRoundTrip] = useState(returnAt !== undefined);

  const range = getDepartureRange(now);
  const departureTime = clampToSlot(selectedDeparture, range);
  const returnRange = { ...range, earliest: clampToSlot(departureTime + SCHEDULE_STEP_MS, range) };
  const returnTime = clampToSlot(
    selectedReturn > departureTime ? selectedReturn : departureTime + getDefaultStayMs(initialTrip),
    returnRange,
  );

  return {
    now,
    trip: {
      ...initialTrip,
      scheduledAt: toIso(departureTime),
      returnAt: isRoundTrip ? toIso(returnTime) : undefined,
    },
    departureLeg: { value: departureTime, range, onChange: selectDeparture },
    returnLeg: { value: returnTime, range: returnRange, onChange: selectReturn },
    setIsRoundTrip,
  };
};
