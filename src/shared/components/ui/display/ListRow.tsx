import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../../hooks/useLargeText';
import { space, useTheme, type ColorName } from '../../../theme';
import { Touchable, type TouchableProps } from '../button/Touchable';
import { Halo } from './Halo';
import { Text } from './Text';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: ReactNode;
  subtitle?: string;
  titleColor?: ColorName;
  /** Shown in a halo; `leading` takes anything else. */
  icon?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  divided?: boolean;
}

/** A button when it has `onPress`. */
export const ListRow = ({
  title,
  subtitle,
  titleColor,
  icon,
  leading,
  trailing,
  divided,
  style,
  ...props
}: ListRowProps): ReactElement => {
  const { colors } = useTheme();
  const maxLineCount = useLargeText() ? 4 : 2;
  const Row = props.onPress ? Touchable : View;
  return (
    <Row {...props} style={[styles.row, style]}>
      {icon ? <Halo icon={icon} /> : leading}
      <View style={[styles.body, divided && styles.divided, { borderColor: colors.line }]}>
        <View style={styles.words}>
          <Text variant="label" color={titleColor} numberOfLines={maxLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="secondary" numberOfLines={maxLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingVertical: space.sm,
  },
  divided: { minHeight: 62, borderBottomWidth: 1 },
  words: { flex: 1 },
});
