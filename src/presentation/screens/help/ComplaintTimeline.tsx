import type { Complaint } from '@kitna/core';
import { Layout } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTimelineSteps, type TimelineStep } from '../../../modules/complaints';
import { Icon, Text, type IconProps } from '../../../shared/components/ui';
import { radius, space } from '../../../shared/theme';

const STEP_ICONS: Record<TimelineStep['state'], IconProps> = {
  done: { name: 'circle-check', color: 'primary' },
  waiting: { name: 'clock', color: 'secondary' },
  attention: { name: 'circle-exclamation', color: 'warning' },
};

interface ComplaintTimelineProps {
  complaint: Complaint;
  now: number;
}

export const ComplaintTimeline = ({ complaint, now }: ComplaintTimelineProps): ReactElement => (
  <View aria-live="polite">
    {getTimelineSteps(complaint, now).map(({ state, title, detail, message }, index, steps) => {
      const isLast = index === steps.length - 1;
      return (
        <View key={index} accessible style={styles.step}>
          <View style={styles.iconColumn}>
            <Icon {...STEP_ICONS[state]} size={14} />
            {!isLast && <Layout level="3" style={styles.connector} />}
          </View>
          <View style={[styles.textColumn, !isLast && styles.spaced]}>
            <Text>{title}</Text>
            <Text variant="caption" color="secondary">
              {detail}
            </Text>
            {message ? (
              <Layout level="2" style={styles.message}>
                <Text variant="small" selectable>
                  {message}
                </Text>
              </Layout>
            ) : null}
          </View>
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  iconColumn: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  connector: { flex: 1, width: 2, borderRadius: radius.round },
  textColumn: { flex: 1 },
  spaced: { paddingBottom: space.md },
  message: { marginTop: space.sm, padding: space.md, borderRadius: radius.control },
});
