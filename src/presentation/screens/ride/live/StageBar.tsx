import { RIDE_STAGES, getStageIndex, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../shared/components/ui';
import { space, useTheme } from '../../../../shared/theme';

export const StageBar = ({ ride }: { ride: Ride }): ReactElement => {
  const { colors } = useTheme();
  const reached = getStageIndex(ride);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Ride progress"
      aria-valuemin={0}
      aria-valuemax={RIDE_STAGES.length}
      aria-valuenow={reached + 1}
      aria-valuetext={RIDE_STAGES[reached]?.label ?? 'No driver'}
      style={styles.bar}
    >
      {RIDE_STAGES.map(({ label }, index) => (
        <View key={label} style={styles.stage}>
          <View
            style={[
              styles.track,
              { backgroundColor: index <= reached ? colors.primary : colors.line },
            ]}
          />
          <Text
            variant={index === reached ? 'captionStrong' : 'caption'}
            color={index === reached ? 'primary' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            adjustsFontSizeToFit
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs, marginVertical: space.xs },
  stage: { flex: 1, gap: 6 },
  track: { height: 4 },
});
