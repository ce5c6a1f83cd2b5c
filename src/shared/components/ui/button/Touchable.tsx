import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

export interface TouchableProps extends ViewProps {
  onPress?: () => void;
  disabled?: boolean;
}

/** The base of every control: it has a role, and shows that it was pressed. */
export const Touchable = ({ style, onPress, ...props }: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    {...props}
    onPress={() => onPress?.()}
    style={({ pressed }) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
