import { selectionAsync } from 'expo-haptics';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import { Text } from '../ui';
import { WHEEL_ROW_HEIGHT, WheelScroller } from './WheelScroller';

/** Rows have a fixed height, and three wheels share the screen's width. */
export const MAX_WHEEL_FONT_SCALE = 1.3;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface WheelOption {
  value: number;
  label: string;
  /** Only options at the start and the end of a wheel may be disabled. */
  isDisabled?: boolean;
}

interface WheelProps {
  label: string;
  options: WheelOption[];
  value: number;
  /** Its share of the `WheelGroup`'s width. */
  flex?: number;
  onChange: (value: number) => void;
}

/** One column of a picker. An option is selected by scrolling it to the centre or by tapping it. */
export const Wheel = ({ label, options, value, flex = 1, onChange }: WheelProps): ReactElement => {
  const selectedIndex = options.findIndex(option => option.value === value);
  const minIndex = options.findIndex(option => !option.isDisabled);
  const maxIndex = options.findLastIndex(option => !option.isDisabled);

  const selectIndex = (index: number): void => {
    const option = options[index];
    if (!option || option.isDisabled) return;
    void selectionAsync();
    onChange(option.value);
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      aria-label={label}
      aria-valuemin={minIndex}
      aria-valuemax={maxIndex}
      aria-valuenow={selectedIndex}
      aria-valuetext={options[selectedIndex]?.label}
      style={{ flex }}
    >
      <WheelScroller
        selectedIndex={selectedIndex}
        minIndex={minIndex}
        maxIndex={maxIndex}
        onSelect={selectIndex}
      >
        {options.map((option, index) => {
          const isSelected = index === selectedIndex;
          const unselectedColor = option.isDisabled ? 'disabled' : 'secondary';
          return (
            <Pressable
              key={option.value}
              accessible={false}
              disabled={option.isDisabled}
              onPress={() => selectIndex(index)}
              style={styles.row}
            >
              <Text
                variant={isSelected ? 'fare' : 'body'}
                color={isSelected ? 'primary' : unselectedColor}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_WHEEL_FONT_SCALE}
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </WheelScroller>
    </View>
  );
};

/** Lays wheels side by side, over a band that marks their selected row. */
export const WheelGroup = ({ children }: PropsWithChildren): ReactElement => {
  const { colors } = useTheme();
  const bandColors = { borderColor: colors.primary, backgroundColor: colors.primaryTint };
  return (
    <View style={styles.group}>
      <View style={[styles.band, bandColors]} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { height: WHEEL_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  group: { flexDirection: 'row', alignItems: 'center' },
  band: {
    position: 'absolute',
    top: '50%',
    left: 0,
    right: 0,
    height: WHEEL_ROW_HEIGHT,
    marginTop: -WHEEL_ROW_HEIGHT / 2,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
