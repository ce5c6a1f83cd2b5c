import { Layout } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, radius, size, space, useTheme } from '../../../theme';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** The label of each value, in display order. */
  options: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement => {
  const { colors } = useTheme();
  return (
    <Layout level="2" role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as Value[]).map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.segment, option === value && { backgroundColor: colors.primary }]}>
            <Text
              variant="chip"
              color={option === value ? 'onPrimary' : 'secondary'}
              centred
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={option === value && styles.selected}
            >
              {options[option]}
            </Text>
          </View>
        </Touchable>
      ))}
    </Layout>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: space.xs, borderRadius: radius.control },
  target: { flex: 1, minHeight: size.touch, paddingVertical: space.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: 9, overflow: 'hidden' },
  selected: { fontFamily: fonts.semiBold },
});
