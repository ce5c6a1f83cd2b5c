import {
  MINUTE_MS,
  clampToSlot,
  formatInlineDayAndClock,
  getDepartureRange,
  toIso,
  type IsoTime,
} from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { useServerTime } from '../../../infrastructure/clock';
import { DayTimePicker } from '../time/DayTimePicker';
import { Button, Sheet } from '../ui';

export interface DepartureProps {
  /** Undefined for now. */
  scheduledAt?: IsoTime;
  onChange: (scheduledAt: IsoTime | undefined) => void;
}

/** Asks when a cab, auto or rental should come. */
export const DepartureSheet = ({
  scheduledAt,
  onChange,
  onClose,
}: DepartureProps & { onClose: () => void }): ReactElement => {
  const now = useServerTime(MINUTE_MS);
  const range = getDepartureRange(now);
  const [selectedTime, setSelectedTime] = useState(scheduledAt ? Date.parse(scheduledAt) : now);
  const time = clampToSlot(selectedTime, range);
  const submitDeparture = (departure?: IsoTime): void => {
    onClose();
    onChange(departure);
  };
  return (
    <Sheet
      title="Pickup time"
      action={
        <Button compact variant="ghost" label="Leave now" onPress={() => submitDeparture()} />
      }
      footer={
        <Button
          label={`Set for ${formatInlineDayAndClock(time, now)}`}
          onPress={() => submitDeparture(toIso(time))}
        />
      }
      onDismiss={onClose}
    >
      <DayTimePicker value={time} range={range} now={now} onChange={setSelectedTime} />
    </Sheet>
  );
};
