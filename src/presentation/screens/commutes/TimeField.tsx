import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMinuteOfDay } from '../../../modules/commutes';
import { TimeOfDayPicker } from '../../../shared/components/time/TimeOfDayPicker';
import { Button, Sheet, Text, Touchable } from '../../../shared/components/ui';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { radius, space, useTheme } from '../../../shared/theme';

interface TimeFieldProps {
  label: string;
  /** Follows the time, such as "next day". */
  note?: string;
  /** Minutes after midnight IST. */
  value: number;
  onChange: (value: number) => void;
}

/** Shares a wrapping row with another field, and takes the whole row at large font scales. */
export const TimeField = ({ label, note, value, onChange }: TimeFieldProps): ReactElement => {
  const { colors } = useTheme();
  const flexBasis = useLargeText() ? '100%' : '40%';
  // Undefined while the sheet is closed.
  const [draftValue, setDraftValue] = useState<number>();
  const closeSheet = (): void => setDraftValue(undefined);
  const submitValue = (newValue: number): void => {
    closeSheet();
    onChange(newValue);
  };

  return (
    <>
      <Touchable
        aria-label={[label, formatMinuteOfDay(value), note].filter(Boolean).join(' ')}
        onPress={() => setDraftValue(value)}
        style={[styles.field, { flexBasis, borderColor: colors.line }]}
      >
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <View style={styles.value}>
          <Text variant="title">{formatMinuteOfDay(value)}</Text>
          {note ? (
            <Text variant="captionStrong" color="secondary">
              {note}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {draftValue !== undefined && (
        <Sheet
          title={label}
          footer={
            <Button
              label={`Set ${formatMinuteOfDay(draftValue)}`}
              onPress={() => submitValue(draftValue)}
            />
          }
          onDismiss={closeSheet}
        >
          <TimeOfDayPicker value={draftValue} onChange={setDraftValue} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
