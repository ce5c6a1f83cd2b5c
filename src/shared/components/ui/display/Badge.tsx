import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Accent } from '../../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  accent: Accent | 'yellow';
  icon?: string;
}

export const Badge = ({ label, accent, icon }: BadgeProps): ReactElement => {
  const { colors } = useTheme();
  const backgroundColor = accent === 'yellow' ? colors.yellow : colors[`${accent}Tint`];
  const color = accent === 'yellow' ? 'ink' : accent;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon ? <Icon name={icon} size={10} color={color} /> : null}
      <Text variant="captionStrong" color={color} centred style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
