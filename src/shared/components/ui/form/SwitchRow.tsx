import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, useTheme } from '../../../theme';
import { Touchable } from '../button/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

interface SwitchRowProps {
  icon?: string;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because React Native's `Switch` is under the minimum touch size. */
export const SwitchRow = ({ icon, label, value, onChange }: SwitchRowProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon ? <Icon name={icon} color="primary" /> : null}
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      <View
        style={[
          styles.track,
          value && styles.checkedTrack,
          { backgroundColor: value ? colors.primary : colors.secondary },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.background }]} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  label: { flex: 1 },
  track: { width: 46, padding: 3, borderRadius: radius.round },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
});
