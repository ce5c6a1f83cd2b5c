import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space, useTheme, type ColorName } from '../../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Look {
  ink: ColorName;
  fill?: ColorName;
  outlined?: boolean;
}

const LOOKS = {
  primary: { ink: 'onPrimary', fill: 'primary' },
  outline: { ink: 'text', outlined: true },
  ghost: { ink: 'primary' },
  danger: { ink: 'white', fill: 'emergency' },
  dangerOutline: { ink: 'danger', outlined: true },
  dangerGhost: { ink: 'danger' },
} satisfies Record<string, Look>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: string;
  iconColor?: ColorName;
  /** For rows of buttons and buttons inside other parts. */
  compact?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconColor,
  compact,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement => {
  const { colors } = useTheme();
  const look: Look = LOOKS[variant];
  const ink = disabled ? 'secondary' : look.ink;
  const press = (): void => {
    if (look.fill) void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy}
      onPress={press}
      style={[
        styles.button,
        compact && styles.compact,
        look.fill && { backgroundColor: colors[disabled ? 'line' : look.fill] },
        look.outlined && { borderWidth: 1, borderColor: colors.line },
        style,
      ]}
    >
      {busy ? <ActivityIndicator color={colors[ink]} aria-hidden /> : null}
      {icon && !busy ? (
        <Icon name={icon} size={compact ? 13 : 18} color={iconColor ?? ink} />
      ) : null}
      <Text variant={compact ? 'smallStrong' : 'button'} color={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  compact: { gap: 6, minHeight: size.touch, minWidth: size.touch, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});
