import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, useTheme } from '../../../theme';

interface FooterProps extends Pick<ViewProps, 'style' | 'children'> {
  /** Set it when the content above is clipped, so that the rider can tell that it scrolls. */
  hasDivider?: boolean;
}

/** The buttons that stay in view below scrolling content. */
export const Footer = ({ hasDivider, style, children }: FooterProps): ReactElement => {
  const { colors } = useTheme();
  const borderColor = hasDivider ? colors.line : 'transparent';
  return <View style={[styles.footer, { borderColor }, style]}>{children}</View>;
};

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderTopWidth: 1,
  },
});
