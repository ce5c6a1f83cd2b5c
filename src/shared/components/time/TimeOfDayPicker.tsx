import { MINUTE_MS, SCHEDULE_STEP_MS } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui';
import { MAX_WHEEL_FONT_SCALE, Wheel, WheelGroup, type WheelOption } from './Wheel';

const STEP_MINUTES = SCHEDULE_STEP_MS / MINUTE_MS;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 60 / STEP_MINUTES }, (_, index) => index * STEP_MINUTES);

const createOption = (value: number, isDisabled: boolean): WheelOption => ({
  value,
  label: String(value).padStart(2, '0'),
  isDisabled,
});

interface TimeOfDayPickerProps {
  /** Minutes after midnight, a multiple of 5. */
  value: number;
  onChange: (value: number) => void;
}

interface TimeWheelsProps extends TimeOfDayPickerProps {
  /** In the unit of `value`. A change of hour keeps the minute, so the caller clamps the result. */
  min?: number;
  max?: number;
}

/** The hour and minute wheels, for use inside a `WheelGroup`. */
export const TimeWheels = ({
  value,
  min = -Infinity,
  max = Infinity,
  onChange,
}: TimeWheelsProps): ReactElement => {
  const selectedMinute = value % 60;
  const hourStart = value - selectedMinute;
  return (
    <>
      <Wheel
        label="Hour"
        options={HOURS.map(hour => createOption(hour, (hour + 1) * 60 <= min || hour * 60 > max))}
        value={hourStart / 60}
        onChange={hour => onChange(hour * 60 + selectedMinute)}
      />
      <Text variant="fare" color="primary" maxFontSizeMultiplier={MAX_WHEEL_FONT_SCALE} aria-hidden>
        :
      </Text>
      <Wheel
        label="Minute"
        options={MINUTES.map(minute =>
          createOption(minute, hourStart + minute < min || hourStart + minute > max),
        )}
        value={selectedMinute}
        onChange={minute => onChange(hourStart + minute)}
      />
    </>
  );
};

/** Picks a time of day on the 24-hour clock. */
export const TimeOfDayPicker = (props: TimeOfDayPickerProps): ReactElement => (
  <WheelGroup>
    <View style={styles.spacer} />
    <TimeWheels {...props} />
    <View style={styles.spacer} />
  </WheelGroup>
);

const styles = StyleSheet.create({ spacer: { flex: 1 } });
