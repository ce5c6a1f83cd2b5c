import { MINUTE_MS, formatClock, formatDay, formatDayAndClock } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../../infrastructure/clock';
import { radius, size, space, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { DepartureSheet, type DepartureProps } from './DepartureSheet';

/** The button shares its row with a stop's name. */
const MAX_FONT_SCALE = 1.3;

/** Shows "Now" or the scheduled time, and opens a `DepartureSheet`. */
export const DepartureButton = ({ scheduledAt, onChange }: DepartureProps): ReactElement => {
  const { colors } = useTheme();
  const now = useServerTime(MINUTE_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const color = scheduledAt ? 'primary' : 'text';
  const textProps = { color, maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  const pillColors = scheduledAt
    ? { borderColor: colors.primary, backgroundColor: colors.primaryTint }
    : { borderColor: colors.line, backgroundColor: colors.background };
  return (
    <>
      <Touchable
        aria-label={`Pickup time: ${scheduledAt ? formatDayAndClock(scheduledAt, now) : 'Now'}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        <View style={[styles.pill, pillColors]}>
          <Icon name="clock" size={13} color={color} />
          {scheduledAt ? (
            <View>
              <Text variant="caption" {...textProps}>
                {formatDay(scheduledAt, now)}
              </Text>
              <Text variant="smallStrong" {...textProps}>
                {formatClock(scheduledAt)}
              </Text>
            </View>
          ) : (
            <Text variant="chip" {...textProps}>
              Now
            </Text>
          )}
          <Icon name="chevron-down" size={10} color={color} />
        </View>
      </Touchable>
      {isSheetOpen && (
        <DepartureSheet
          scheduledAt={scheduledAt}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: size.touch, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
