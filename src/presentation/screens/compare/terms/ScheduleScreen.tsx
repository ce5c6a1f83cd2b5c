import {
  DAY_MS,
  earliestDeparture,
  formatDayAndClock,
  latestDeparture,
  MINUTE_MS,
  refusalWords,
  SLOT_STEP_MS,
  scheduleProblem,
  toIso,
} from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { useServerTime } from '../../../../infrastructure/clock';
import { Button, FieldError, Screen, SegmentedControl } from '../../../../shared/components/ui';
import { BackButton } from '../../../../shared/navigation/HeaderButtons';
import type { RootScreenProps } from '../../../../shared/navigation/params';
import { useOpenCompare } from '../../../../shared/navigation/useOpenCompare';
import { Choice, ChoiceGrid } from './ChoiceGrid';
import { SlotPicker } from './SlotPicker';

const JOURNEY_NAMES = { oneWay: 'One way', roundTrip: 'Round trip' };
const LEG_NAMES = { scheduledAt: 'Leave', returnAt: 'Return' };

type Leg = keyof typeof LEG_NAMES;

export const ScheduleScreen = ({ route }: RootScreenProps<'Schedule'>): ReactElement => {
  const now = useServerTime(MINUTE_MS);
  const openCompare = useOpenCompare();
  const [trip, setTrip] = useState(route.params.trip);
  const [editing, setEditing] = useState<Leg>('scheduledAt');

  const legs: Leg[] = trip.returnAt ? ['scheduledAt', 'returnAt'] : ['scheduledAt'];
  const timeOf = (leg: Leg): number => Date.parse(trip[leg] ?? toIso(earliestDeparture(now)));
  const latest = latestDeparture(now);
  const afterLeaving = (ms: number): number => Math.min(timeOf('scheduledAt') + ms, latest);
  const problem = scheduleProblem(trip, now);

  const chooseJourney = (journey: keyof typeof JOURNEY_NAMES): void => {
    const returnAt =
      journey === 'roundTrip' ? (trip.returnAt ?? toIso(afterLeaving(DAY_MS))) : undefined;
    setTrip({ ...trip, returnAt });
    setEditing('scheduledAt');
  };

  const chooseSlot = (slot: number): void => {
    const passesReturn = editing === 'scheduledAt' && trip.returnAt && slot >= timeOf('returnAt');
    const returnAt = passesReturn ? toIso(Math.min(slot + DAY_MS, latest)) : trip.returnAt;
    setTrip({ ...trip, returnAt, [editing]: toIso(slot) });
  };

  return (
    <Screen
      title="When do you travel?"
      leading={<BackButton />}
      scrolls
      footer={
        <>
          <FieldError>{problem && refusalWords(problem)}</FieldError>
          <Button
            label="Compare fares"
            disabled={Boolean(problem)}
            onPress={() => openCompare(trip)}
          />
        </>
      }
    >
      <SegmentedControl
        label="Journey"
        options={JOURNEY_NAMES}
        value={trip.returnAt ? 'roundTrip' : 'oneWay'}
        onChange={chooseJourney}
      />
      <ChoiceGrid label="Which date to set">
        {legs.map(leg => (
          <Choice
            key={leg}
            columns={legs.length}
            title={LEG_NAMES[leg]}
            detail={formatDayAndClock(timeOf(leg), now)}
            selected={leg === editing}
            onPress={() => setEditing(leg)}
          />
        ))}
      </ChoiceGrid>
      <SlotPicker
        value={timeOf(editing)}
        earliest={editing === 'returnAt' ? afterLeaving(SLOT_STEP_MS) : earliestDeparture(now)}
        latest={latest}
        onChange={chooseSlot}
      />
    </Screen>
  );
};
