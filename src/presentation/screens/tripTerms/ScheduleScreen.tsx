import { findTripMismatch, formatClock, formatDay, stopTitle } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { formatMismatch, useScheduleDraft } from '../../../modules/trip';
import { DayTimePicker } from '../../../shared/components/time/DayTimePicker';
import {
  Banner,
  Button,
  Screen,
  SegmentedControl,
  StopLine,
  StopsCard,
} from '../../../shared/components/ui';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useShortScreen } from '../../../shared/hooks/useShortScreen';
import { BackButton } from '../../../shared/navigation/HeaderButtons';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { useOpenCompare } from '../../../shared/navigation/useOpenCompare';
import { Choice, ChoiceGrid } from './ChoiceGrid';

const JOURNEY_NAMES = { oneWay: 'One way', roundTrip: 'Round trip' };

export const ScheduleScreen = ({
  route: { params },
}: RootScreenProps<'Schedule'>): ReactElement => {
  const { now, trip, departureLeg, returnLeg, setIsRoundTrip } = useScheduleDraft(params.trip);
  const [isEditingReturn, setIsEditingReturn] = useState(false);
  const openCompare = useOpenCompare();
  const isLargeText = useLargeText();
  const hasRoomForStops = !useShortScreen() && !isLargeText;

  const editedLeg = isEditingReturn ? returnLeg : departureLeg;
  const mismatch = findTripMismatch(trip);

  const selectJourney = (journey: keyof typeof JOURNEY_NAMES): void => {
    setIsRoundTrip(journey === 'roundTrip');
    setIsEditingReturn(false);
  };

  const footer = (
    <>
      {mismatch && (
        <Banner
          icon="triangle-exclamation"
          message={formatMismatch(mismatch)}
          action={{ label: 'Go one way', onPress: () => selectJourney('oneWay') }}
        />
      )}
      <Button
        label="Compare fares"
        disabled={mismatch !== undefined}
        onPress={() => openCompare(trip, params.options)}
      />
    </>
  );
  return (
    <Screen title="When do you travel?" leading={<BackButton />} scrolls footer={footer}>
      {hasRoomForStops && (
        <StopsCard
          pickup={<StopLine end="pickup" text={stopTitle(trip.pickup)} />}
          drop={trip.drop && <StopLine end="drop" text={stopTitle(trip.drop)} />}
        />
      )}
      <SegmentedControl
        label="Journey"
        options={JOURNEY_NAMES}
        value={trip.returnAt ? 'roundTrip' : 'oneWay'}
        onChange={selectJourney}
      />
      {trip.returnAt && (
        <ChoiceGrid label="Time to set">
          {[departureLeg, returnLeg].map((leg, index) => (
            <Choice
              key={index}
              columnCount={2}
              title={`${leg === returnLeg ? 'Return' : 'Pickup'} at ${formatClock(leg.value)}`}
              detail={formatDay(leg.value, now)}
              isSelected={leg === editedLeg}
              onPress={() => setIsEditingReturn(leg === returnLeg)}
            />
          ))}
        </ChoiceGrid>
      )}
      <DayTimePicker key={String(isEditingReturn)} {...editedLeg} now={now} />
    </Screen>
  );
};
