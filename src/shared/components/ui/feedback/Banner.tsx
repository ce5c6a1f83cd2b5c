import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, useTheme, type Accent } from '../../../theme';
import { useLargeText } from '../../../hooks/useLargeText';
import { IconButton } from '../button/IconButton';
import { Touchable } from '../button/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

interface BannerProps {
  icon: string;
  message: string;
  accent?: Accent;
  action?: { label: string; onPress: () => void };
  /** Adds a close button. */
  onDismiss?: () => void;
}

/** Shows a lasting state, such as being offline. For a transient message, use `showToast`. */
export const Banner = ({
  icon,
  message,
  accent = 'warning',
  action,
  onDismiss,
}: BannerProps): ReactElement => {
  const { colors } = useTheme();
  const largeText = useLargeText();
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[`${accent}Tint`] }]}>
      <Icon name={icon} size={14} color={accent} />
      <View style={largeText ? styles.column : styles.row}>
        <Text variant="small" style={[styles.message, !largeText && styles.inlineMessage]}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={action.onPress}
            style={[styles.action, largeText ? styles.stackedAction : styles.inlineAction]}
          >
            <Text variant="smallStrong" color={accent} centred={!largeText}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="xmark" label="Dismiss" color="secondary" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
};

const MESSAGE_MARGIN = 10;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  column: { flex: 1 },
  message: { marginVertical: MESSAGE_MARGIN },
  inlineMessage: { flex: 1 },
  action: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  dismiss: { marginHorizontal: -space.md },
  inlineAction: { maxWidth: '40%' },
  stackedAction: { alignSelf: 'flex-start', marginTop: -MESSAGE_MARGIN },
});
