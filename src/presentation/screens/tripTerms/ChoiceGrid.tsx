import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../shared/components/ui';
import { radius, size, space, useTheme } from '../../../shared/theme';

const GUTTER = 3;
const MAX_FONT_SCALE = 1.4;

export const ChoiceGrid = ({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement => (
  <View role="radiogroup" aria-label={label} style={styles.grid}>
    {children}
  </View>
);

interface ChoiceProps {
  title: string;
  detail: string;
  isSelected: boolean;
  columnCount: number;
  disabled?: boolean;
  onPress: () => void;
}

export const Choice = ({
  title,
  detail,
  isSelected,
  columnCount,
  disabled,
  onPress,
}: ChoiceProps): ReactElement => {
  const { colors } = useTheme();
  const tileColors = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primaryTint }
    : { borderColor: colors.line };
  const titleColor = isSelected ? 'primary' : 'text';
  const textProps = { centred: true, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.cell, { width: `${99.9 / columnCount}%` }]}
    >
      <View style={[styles.tile, tileColors]}>
        <Text
          variant={isSelected ? 'strong' : 'label'}
          color={disabled ? 'disabled' : titleColor}
          {...textProps}
        >
          {title}
        </Text>
        <Text variant="small" color={disabled ? 'disabled' : 'secondary'} {...textProps}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  cell: { minHeight: size.touch, padding: GUTTER },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
