import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, useTheme, type Accent } from '../../theme';
import { Touchable } from '../button/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

interface BannerProps {
  icon: string;
  message: string;
  accent?: Accent;
  action?: { label: string; onPress: () => void };
}

/** A state that lasts, such as being offline. For a moment's news use `showToast`. */
export const Banner = ({
  icon,
  message,
  accent = 'warning',
  action,
}: BannerProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[`${accent}Tint`] }]}>
      <Icon name={icon} size={14} color={accent} />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="smallStrong" color={accent} centred>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  message: { flex: 1, marginVertical: 10 },
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '40%',
    justifyContent: 'center',
  },
});
