import { DAY_MS, formatClock, HOUR_MS, inIst, SLOT_STEP_MS } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel, SegmentedControl, Text } from '../../../../shared/components/ui';
import { space } from '../../../../shared/theme';
import { Choice, ChoiceGrid } from './ChoiceGrid';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const QUARTER_MS = 6 * HOUR_MS;
const QUARTER_NAMES: Record<string, string> = { 0: 'Night', 1: 'Morning', 2: 'Day', 3: 'Evening' };

/** All are epoch milliseconds on a half-hour mark. */
interface SlotPickerProps {
  value: number;
  earliest: number;
  latest: number;
  onChange: (slot: number) => void;
}

const startOfDay = (at: number): number => inIst(at).startOf('day').valueOf();

const stepsFrom = (first: number, last: number, step: number): number[] =>
  Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);

const DayPicker = ({ value, earliest, latest, onChange }: SlotPickerProps): ReactElement => {
  const months = new Set([earliest, latest].map(at => inIst(at).format('MMMM')));
  const chosenDay = startOfDay(value);
  return (
    <View style={styles.section}>
      <SectionLabel>{[...months].join(' – ')}</SectionLabel>
      <View style={styles.weekdays} aria-hidden>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            color="secondary"
            centred
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
      </View>
      <ChoiceGrid label="Day">
        {stepsFrom(startOfDay(earliest), startOfDay(latest), DAY_MS).map((day, index) => (
          <Choice
            key={day}
            bare
            columns={WEEKDAYS.length}
            title={inIst(day).format('D')}
            aria-label={inIst(day).format('dddd, D MMMM')}
            selected={day === chosenDay}
            onPress={() => onChange(day + value - chosenDay)}
            style={index === 0 && { marginLeft: `${(99.9 * inIst(day).day()) / WEEKDAYS.length}%` }}
          />
        ))}
      </ChoiceGrid>
    </View>
  );
};

const TimePicker = ({ value, earliest, latest, onChange }: SlotPickerProps): ReactElement => {
  const day = startOfDay(value);
  const quarter = Math.floor((value - day) / QUARTER_MS);
  const first = day + quarter * QUARTER_MS;
  const chooseQuarter = (chosen: string): void => {
    const start = day + Number(chosen) * QUARTER_MS;
    // "Morning" chosen in the evening means tomorrow's.
    onChange(start + QUARTER_MS <= earliest ? start + DAY_MS : start);
  };
  return (
    <View style={styles.section}>
      <SectionLabel>Time in India</SectionLabel>
      <SegmentedControl
        label="Part of the day"
        options={QUARTER_NAMES}
        value={String(quarter)}
        onChange={chooseQuarter}
      />
      <ChoiceGrid label="Time">
        {stepsFrom(first, first + QUARTER_MS - SLOT_STEP_MS, SLOT_STEP_MS).map(slot => (
          <Choice
            key={slot}
            columns={4}
            title={formatClock(slot)}
            selected={slot === value}
            disabled={slot < earliest || slot > latest}
            onPress={() => onChange(slot)}
          />
        ))}
      </ChoiceGrid>
    </View>
  );
};

/** A day and a half-hour slot, both in IST whatever the phone's zone. */
export const SlotPicker = ({ onChange, ...range }: SlotPickerProps): ReactElement => {
  const choose = (slot: number): void =>
    onChange(Math.min(range.latest, Math.max(range.earliest, slot)));
  return (
    <>
      <DayPicker {...range} onChange={choose} />
      <TimePicker {...range} onChange={choose} />
    </>
  );
};

const styles = StyleSheet.create({
  section: { gap: space.sm },
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
