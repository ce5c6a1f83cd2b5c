import { SECOND_MS, type IsoTime } from '@kitna/core';
import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServerTime } from '../../../infrastructure/clock';
import { Text } from '../ui';

interface CountdownProps {
  until: IsoTime;
  /** Comes before the time that is left. */
  label: string;
  overLabel: string;
}

export const Countdown = ({ until, label, overLabel }: CountdownProps): ReactElement => {
  const remainingMs = Date.parse(until) - useServerTime(SECOND_MS);
  return (
    <Text variant="caption" color="secondary" style={styles.tabularDigits}>
      {remainingMs > 0 ? `${label} ${moment.utc(remainingMs).format('m:ss')}` : overLabel}
    </Text>
  );
};

const styles = StyleSheet.create({ tabularDigits: { fontVariant: ['tabular-nums'] } });
