import { WEEKDAYS, type Weekday } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEKDAY_NAMES } from '../../../modules/commutes';
import { FieldError, Text, Touchable } from '../../../shared/components/ui';
import { useNarrowScreen } from '../../../shared/hooks/useNarrowScreen';
import { radius, size, space, useTheme } from '../../../shared/theme';

/** The largest scale at which a letter fits its circle. */
const MAX_LETTER_FONT_SCALE = 1.5;

interface DaysFieldProps {
  value: Weekday[];
  error?: string;
  onChange: (days: Weekday[]) => void;
}

export const DaysField = ({ value, error, onChange }: DaysFieldProps): ReactElement => {
  const { colors } = useTheme();
  const isNarrow = useNarrowScreen();
  const setDaySelected = (changedDay: Weekday, isSelected: boolean): void =>
    onChange(WEEKDAYS.filter(day => (day === changedDay ? isSelected : value.includes(day))));

  return (
    <View style={styles.field}>
      <Text variant="smallStrong" color="secondary">
        Days
      </Text>
      <View style={[styles.days, isNarrow && styles.narrowDays]}>
        {WEEKDAYS.map(day => {
          const isSelected = value.includes(day);
          const backgroundColor = isSelected ? colors.primary : colors.raised;
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={WEEKDAY_NAMES[day]}
              aria-checked={isSelected}
              onPress={() => setDaySelected(day, !isSelected)}
              style={[styles.target, isNarrow && styles.narrowTarget]}
            >
              <View style={[styles.circle, { backgroundColor }]}>
                <Text
                  variant="strong"
                  color={isSelected ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={MAX_LETTER_FONT_SCALE}
                >
                  {WEEKDAY_NAMES[day].charAt(0)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldError>{error}</FieldError>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
  days: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -space.xs },
  target: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Seven touch targets do not fit a narrow screen, so the weekend wraps to a second row.
  narrowDays: { flexWrap: 'wrap', justifyContent: 'flex-start', marginHorizontal: -space.sm },
  narrowTarget: { flexGrow: 0, width: '20%' },
  circle: {
    width: 42,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
