import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import type { ReactElement } from 'react';
import { useTheme, type ColorName } from '../../../theme';

export interface IconProps {
  /** A FontAwesome 6 name. */
  name: string;
  size?: number;
  color?: ColorName;
}

/** Decoration: the control around it carries the label. */
export const Icon = ({ name, size = 16, color = 'text' }: IconProps): ReactElement => {
  const { colors } = useTheme();
  return <FontAwesome6 name={name} size={size} color={colors[color]} solid aria-hidden />;
};
