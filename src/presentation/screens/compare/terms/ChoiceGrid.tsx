import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable, type TouchableProps } from '../../../../shared/components/ui';
import { radius, size, space, useTheme } from '../../../../shared/theme';

export const ChoiceGrid = ({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement => (
  <View role="radiogroup" aria-label={label} style={styles.grid}>
    {children}
  </View>
);

interface ChoiceProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  selected: boolean;
  /** How many stand in a row. */
  columns: number;
  /** Without an outline, for a dense grid. */
  bare?: boolean;
}

export const Choice = ({
  title,
  detail,
  selected,
  columns,
  bare,
  style,
  ...props
}: ChoiceProps): ReactElement => {
  const { colors } = useTheme();
  const colorStyle = selected
    ? { borderColor: colors.primary, backgroundColor: colors.primaryTint }
    : { borderColor: bare ? colors.background : colors.line };
  const textColor = props.disabled ? 'disabled' : selected ? 'primary' : 'text';
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={selected}
      style={[styles.cell, { width: `${99.9 / columns}%` }, style]}
    >
      <View style={[styles.tile, detail ? styles.tall : null, colorStyle]}>
        <Text
          variant={selected ? 'strong' : 'label'}
          color={textColor}
          centred
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="secondary" centred maxFontSizeMultiplier={1.4}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
};

const GUTTER = 3;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  cell: { minHeight: size.touch, padding: GUTTER },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  tall: { paddingVertical: space.sm },
});
