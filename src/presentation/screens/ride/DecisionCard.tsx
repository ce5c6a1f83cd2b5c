import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Halo, Text } from '../../../shared/components/ui';
import { useAnnouncement } from '../../../shared/components/ui/feedback/useAnnouncement';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { radius, space, useTheme, type Accent } from '../../../shared/theme';

/** A card's buttons share a row, and wrap when they do not fit. */
export const CARD_BUTTON_PROPS = { compact: true, style: { flexGrow: 1 } };

interface DecisionCardProps {
  icon: string;
  accent: Accent;
  title: string;
  message: string;
  /** Shown between the message and the buttons. */
  detail?: ReactNode;
  /** Buttons with `CARD_BUTTON_PROPS`. */
  children?: ReactNode;
}

/** Asks about something that the rider did not start. Unlike a popup, it never covers SOS. */
export const DecisionCard = ({
  icon,
  accent,
  title,
  message,
  detail,
  children,
}: DecisionCardProps): ReactElement => {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="alert" style={[styles.card, { borderColor: colors[accent] }]}>
      <View style={styles.header}>
        {!isLargeText && <Halo icon={icon} accent={accent} size={36} />}
        <View style={styles.text}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" color="secondary">
            {message}
          </Text>
        </View>
      </View>
      {detail}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, borderWidth: 1, borderRadius: radius.control },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginVertical: space.md },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginBottom: space.md },
});
