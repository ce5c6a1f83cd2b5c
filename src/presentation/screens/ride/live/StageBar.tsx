import type { RideStatus } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../shared/components';
import { space, useTheme } from '../../../../shared/theme';

const STAGES: { status: RideStatus; label: string }[] = [
  { status: 'assigned', label: 'Assigned' },
  { status: 'arriving', label: 'Arriving' },
  { status: 'on_trip', label: 'On trip' },
  { status: 'completed', label: 'Completed' },
];

export const StageBar = ({ status }: { status: RideStatus }): ReactElement => {
  const { colors } = useTheme();
  const reached = STAGES.findIndex(stage => stage.status === status);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Ride progress"
      aria-valuemin={0}
      aria-valuemax={STAGES.length}
      aria-valuenow={reached + 1}
      aria-valuetext={STAGES[reached]?.label}
      style={styles.bar}
    >
      {STAGES.map(({ label }, index) => (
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
