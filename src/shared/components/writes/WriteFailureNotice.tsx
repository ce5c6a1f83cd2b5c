import { Layout } from '@ui-kitten/components';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  isRetryable,
  runWrite,
  useWritesStore,
  type WriteFailure,
} from '../../../infrastructure/writes';
import { floatingShadow, radius, size, space, useTheme } from '../../theme';
import { Button, Icon, showToast, Text } from '../ui';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';

/**
 * Shows the oldest failed write whose screen has closed, until the rider retries or dismisses it.
 * It lies under the header, where it covers neither SOS nor a screen's main button.
 */
export const WriteFailureNotice = (): ReactElement | null => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { failures, dismissFailure } = useWritesStore();
  const [retriedFailure, setRetriedFailure] = useState<WriteFailure>();
  const failure = retriedFailure ?? failures[0];
  useAnnouncement(failure?.message);
  if (!failure) return null;

  const { write, error, message } = failure;
  const retryWrite = async (): Promise<void> => {
    setRetriedFailure(failure);
    const { status } = await runWrite(write);
    setRetriedFailure(undefined);
    if (status === 'done') showToast(`${write.subject} was ${write.verb}.`);
  };
  const dismissNotice = (): void => {
    setRetriedFailure(undefined);
    dismissFailure(write.key);
  };

  const accent = failure.status === 'failed' ? 'danger' : 'warning';
  const top = insets.top + size.touch + space.edge;
  return (
    <Layout role="alert" style={[styles.card, { top, borderColor: colors[accent] }]}>
      <View style={styles.row}>
        <Icon name="circle-exclamation" size={16} color={accent} />
        <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.message}>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          compact
          variant="ghost"
          label="Dismiss"
          onPress={dismissNotice}
          style={styles.action}
        />
        {isRetryable(error) && (
          <Button
            compact
            label="Try again"
            busy={retriedFailure !== undefined}
            onPress={() => void retryWrite()}
            style={styles.action}
          />
        )}
      </View>
    </Layout>
  );
};

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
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
