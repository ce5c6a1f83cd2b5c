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
  const trackColors = value
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.secondary, backgroundColor: colors.raised };
  const thumbColor = value ? colors.background : colors.secondary;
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
      <View style={[styles.track, value && styles.checkedTrack, trackColors]}>
        <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  label: { flex: 1 },
  track: { width: 46, padding: 2, borderWidth: 2, borderRadius: radius.round },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.round },
});
