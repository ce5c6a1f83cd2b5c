import { Layout } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { floatingShadow, radius, space, useTheme, type Accent } from '../../../theme';
import { Button, type ButtonProps } from '../button/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useAnnouncement } from './useAnnouncement';

interface FloatingNoticeProps {
  accent: Accent;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'busy' | 'onPress'>;
  onDismiss: () => void;
}

/** One notice in a `FloatingNoticeStack`. */
export const FloatingNotice = ({
  accent,
  message,
  action,
  onDismiss,
}: FloatingNoticeProps): ReactElement => {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <Layout role="alert" style={[styles.card, { borderColor: colors[accent] }]}>
      <View style={styles.row}>
        <Icon name="circle-exclamation" size={16} color={accent} />
        <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.message}>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button compact variant="ghost" label="Dismiss" onPress={onDismiss} style={styles.action} />
        {action && <Button compact {...action} style={styles.action} />}
      </View>
    </Layout>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    boxShadow: floatingShadow,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  message: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
