import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { maxFontScale, radius, size, space, useTheme, type ColorName } from '../../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface VariantStyle {
  textColor: ColorName;
  fill?: ColorName;
  outlined?: boolean;
}

const VARIANT_STYLES = {
  primary: { textColor: 'onPrimary', fill: 'primary' },
  outline: { textColor: 'text', outlined: true },
  ghost: { textColor: 'primary' },
  danger: { textColor: 'white', fill: 'emergency' },
  dangerOutline: { textColor: 'danger', outlined: true },
  dangerGhost: { textColor: 'danger' },
} satisfies Record<string, VariantStyle>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  icon?: string;
  iconColor?: ColorName;
  /** For rows of buttons and buttons inside other parts. */
  compact?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  maxFontSizeMultiplier?: number;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconColor,
  compact,
  busy,
  maxFontSizeMultiplier = maxFontScale.content,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement => {
  const { colors } = useTheme();
  const variantStyle: VariantStyle = VARIANT_STYLES[variant];
  const textColor = disabled ? 'secondary' : variantStyle.textColor;
  const handlePress = (): void => {
    if (variantStyle.fill) void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy}
      onPress={handlePress}
      style={[
        styles.button,
        compact && styles.compact,
        variantStyle.fill && { backgroundColor: colors[disabled ? 'line' : variantStyle.fill] },
        variantStyle.outlined && { borderWidth: 1, borderColor: colors.line },
        style,
      ]}
    >
      {busy ? <ActivityIndicator color={colors[textColor]} aria-hidden /> : null}
      {icon && !busy ? (
        <Icon name={icon} size={compact ? 13 : 18} color={iconColor ?? textColor} />
      ) : null}
      <Text
        variant={compact ? 'smallStrong' : 'button'}
        color={textColor}
        centred
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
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
