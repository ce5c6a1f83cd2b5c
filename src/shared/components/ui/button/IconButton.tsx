import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { floatingShadow, radius, size, useTheme, type ColorName } from '../../../theme';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: string;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** A square that stands over the map. */
  floating?: boolean;
}

export const IconButton = ({
  icon,
  label,
  color,
  floating,
  ...props
}: IconButtonProps): ReactElement => {
  const { colors } = useTheme();
  const square = { backgroundColor: colors.background, boxShadow: floatingShadow };
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, floating && square]}>
      <Icon name={icon} size={18} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
