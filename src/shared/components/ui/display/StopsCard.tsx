import { Layout } from '@ui-kitten/components';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../../hooks/useLargeText';
import { radius, size, space, useTheme } from '../../../theme';
import { Touchable, type TouchableProps } from '../button/Touchable';
import { Text } from './Text';

interface StopLineProps extends TouchableProps {
  end: 'pickup' | 'drop';
  /** The stop's title. Pass `children` instead for other content, such as an input. */
  text?: string;
  /** A second line under `text`, such as the address. */
  detail?: string;
  /** A short label or badge. It follows `text`, and moves below it at large font scales. */
  note?: ReactNode;
  trailing?: ReactNode;
}

export const StopLine = ({
  end,
  text,
  detail,
  note,
  trailing,
  children,
  ...props
}: StopLineProps): ReactElement => {
  const { colors } = useTheme();
  const Line = props.onPress ? Touchable : View;
  const largeText = useLargeText();
  const markStyle =
    end === 'pickup'
      ? { backgroundColor: colors.primary, borderRadius: radius.round }
      : { backgroundColor: colors.text, borderRadius: 2 };
  return (
    <Line {...props} style={styles.line}>
      <View style={[styles.mark, markStyle]} />
      <View style={[styles.grow, largeText && Boolean(children) && styles.text]}>
        {children ?? (
          <View style={styles.text}>
            <Text numberOfLines={2}>{text}</Text>
            {detail ? (
              <Text variant="small" color="secondary" numberOfLines={2}>
                {detail}
              </Text>
            ) : null}
          </View>
        )}
        {largeText && note ? <View style={styles.stackedNote}>{note}</View> : null}
      </View>
      {largeText ? null : note}
      {trailing}
    </Line>
  );
};

interface StopsCardProps {
  /** A `StopLine` each. */
  pickup: ReactNode;
  drop?: ReactNode;
  /** Beside both lines, such as a swap button. */
  trailing?: ReactNode;
}

export const StopsCard = ({ pickup, drop, trailing }: StopsCardProps): ReactElement => (
  <Layout level="2" style={styles.card}>
    <View style={styles.grow}>
      {pickup}
      {drop ? <Layout level="3" style={styles.divider} /> : null}
      {drop}
    </View>
    {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
  </Layout>
);

const INSET = 14;
const MARK_SIZE = 10;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  grow: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: INSET,
  },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  text: { marginVertical: space.sm },
  stackedNote: { alignSelf: 'flex-start', marginBottom: space.sm },
  divider: { height: 1, marginLeft: INSET + MARK_SIZE + space.md, marginRight: INSET },
  trailing: { marginLeft: -INSET },
});
