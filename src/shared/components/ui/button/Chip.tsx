import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { maxFontScale, radius, size, space, useTheme } from '../../../theme';
import { useNarrowScreen } from '../../../hooks/useNarrowScreen';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  /** A chip with only an icon needs an `aria-label`. */
  label?: string;
  icon?: string;
  /** Given, true or false, the chip is one of a set of choices. */
  selected?: boolean;
  /** Fits a row of chips to the screen: it shares the free width, and limits its font scale. */
  grows?: boolean;
}

export const Chip = ({ label, icon, selected, grows, ...props }: ChipProps): ReactElement => {
  const { colors } = useTheme();
  const narrowScreen = useNarrowScreen();
  const colorStyle = selected
    ? { borderColor: colors.primary, backgroundColor: colors.primaryTint }
    : { borderColor: colors.line };
  const textColor = props.disabled ? 'secondary' : selected ? 'primary' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      {...props}
      style={[styles.target, grows && styles.growingTarget]}
    >
      <View
        style={[
          styles.chip,
          narrowScreen && styles.narrowChip,
          grows && styles.growingChip,
          colorStyle,
        ]}
      >
        {icon ? <Icon name={icon} size={13} color={label ? 'primary' : textColor} /> : null}
        {label ? (
          <Text
            variant="chip"
            color={textColor}
            numberOfLines={1}
            maxFontSizeMultiplier={grows ? maxFontScale.controlRow : maxFontScale.content}
          >
            {label}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
};

/** Scrolls sideways from edge to edge; its parent has the screen's usual side padding. */
export const ChipRow = ({ children }: PropsWithChildren): ReactElement => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.row}
    contentContainerStyle={styles.rowContent}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  narrowChip: { gap: 6, paddingHorizontal: space.sm },
  growingTarget: { flexGrow: 1 },
  growingChip: { paddingHorizontal: 2 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.edge },
  rowContent: { gap: space.sm, paddingHorizontal: space.edge },
});
