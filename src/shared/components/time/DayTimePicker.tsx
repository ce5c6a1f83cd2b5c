import { DAY_MS, MINUTE_MS, clampToSlot, formatDay, inIst, type TimeRange } from '@kitna/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui';
import { TimeWheels } from './TimeOfDayPicker';
import { Wheel, WheelGroup, type WheelOption } from './Wheel';

/** From midnight until this IST hour, riders still call the coming morning "tomorrow". */
const MORNING_START_HOUR = 5;

const getDayStart = (time: number): number => inIst(time).startOf('day').valueOf();

const listDays = ({ earliest, latest }: TimeRange, now: number): WheelOption[] => {
  const firstDay = getDayStart(earliest);
  const dayCount = (getDayStart(latest) - firstDay) / DAY_MS + 1;
  return Array.from({ length: dayCount }, (_, index) => {
    const value = firstDay + index * DAY_MS;
    // A year does not fit the wheel, and is unambiguous within 30 days.
    return { value, label: formatDay(value, now).replace(/ \d{4}$/, '') };
  });
};

interface DayTimePickerProps {
  /** Epoch milliseconds within `range`, a multiple of `SCHEDULE_STEP_MS`. */
  value: number;
  range: TimeRange;
  /** Server time. */
  now: number;
  onChange: (value: number) => void;
}

/** Picks a day and a time, both in IST whatever the phone's time zone. */
export const DayTimePicker = ({
  value,
  range,
  now,
  onChange,
}: DayTimePickerProps): ReactElement => {
  const dayStart = getDayStart(value);
  const toMinuteOfDay = (time: number): number => (time - dayStart) / MINUTE_MS;
  const selectTime = (time: number): void => onChange(clampToSlot(time, range));
  const isTomorrowAmbiguous =
    inIst(now).hour() < MORNING_START_HOUR &&
    dayStart === getDayStart(now) + DAY_MS &&
    range.earliest < dayStart;
  return (
    <View>
      <WheelGroup>
        <Wheel
          label="Day"
          flex={2.4}
          options={listDays(range, now)}
          value={dayStart}
          onChange={day => selectTime(day + value - dayStart)}
        />
        <TimeWheels
          value={toMinuteOfDay(value)}
          min={toMinuteOfDay(range.earliest)}
          max={toMinuteOfDay(range.latest)}
          onChange={minuteOfDay => selectTime(dayStart + minuteOfDay * MINUTE_MS)}
        />
      </WheelGroup>
      {isTomorrowAmbiguous ? (
        <Text variant="captionStrong" color="warning" centred aria-live="polite">
          It’s past midnight, so this morning is Today
        </Text>
      ) : (
        <Text variant="caption" color="secondary" centred>
          India time, from 1 hour to 30 days ahead
        </Text>
      )}
    </View>
  );
};
