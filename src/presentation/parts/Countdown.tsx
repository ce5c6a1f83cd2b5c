import { SECOND_MS, type IsoTime } from '@kitna/core';
import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServerNow } from '../../infrastructure/clock';
import { Text } from '../../shared/components';

interface CountdownProps {
  until: IsoTime;
  /** Comes before the time that is left. */
  label: string;
  overLabel: string;
}

export const Countdown = ({ until, label, overLabel }: CountdownProps): ReactElement => {
  const leftMs = Date.parse(until) - useServerNow(SECOND_MS);
  return (
    <Text variant="caption" color="secondary" style={styles.steady}>
      {leftMs > 0 ? `${label} ${moment.utc(leftMs).format('m:ss')}` : overLabel}
    </Text>
  );
};

const styles = StyleSheet.create({ steady: { fontVariant: ['tabular-nums'] } });
