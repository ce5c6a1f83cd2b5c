import { COMPLAINT_TITLES, isAnswerOverdue, isDeliveryOverdue, type Complaint } from '@kitna/core';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatComplaintNotice, markComplaintSeen } from '../../../modules/complaints';
import { Badge, Text } from '../../../shared/components/ui';
import { radius, space, useTheme, type Accent } from '../../../shared/theme';
import { ComplaintActions } from './ComplaintActions';
import { ComplaintTimeline } from './ComplaintTimeline';

type BadgeKey = Complaint['status'] | 'unconfirmed' | 'overdue';

const BADGES: Record<BadgeKey, { label: string; accent: Accent }> = {
  sending: { label: 'Sending', accent: 'warning' },
  unconfirmed: { label: 'Not confirmed', accent: 'danger' },
  sent: { label: 'Sent', accent: 'warning' },
  overdue: { label: 'Overdue', accent: 'danger' },
  answered: { label: 'Answered', accent: 'warning' },
  resolved: { label: 'Resolved', accent: 'primary' },
  closed: { label: 'Closed', accent: 'primary' },
};

const getBadgeKey = (complaint: Complaint, now: number): BadgeKey => {
  if (isDeliveryOverdue(complaint, now)) return 'unconfirmed';
  return isAnswerOverdue(complaint, now) ? 'overdue' : complaint.status;
};

interface ComplaintCardProps {
  complaint: Complaint;
  now: number;
}

export const ComplaintCard = ({ complaint, now }: ComplaintCardProps): ReactElement => {
  const { colors } = useTheme();
  const hasNotice = formatComplaintNotice(complaint, now) !== undefined;
  useEffect(() => {
    if (hasNotice) markComplaintSeen(complaint);
  }, [complaint, hasNotice]);

  return (
    <View style={[styles.card, { borderColor: colors.line }]}>
      <View style={styles.summary}>
        <View style={styles.header}>
          <Text variant="strong" role="heading" style={styles.title}>
            {COMPLAINT_TITLES[complaint.category]}
          </Text>
          <Badge {...BADGES[getBadgeKey(complaint, now)]} />
        </View>
        <Text variant="small" color="secondary" selectable>
          {complaint.description}
        </Text>
      </View>
      <ComplaintTimeline complaint={complaint} now={now} />
      <ComplaintActions key={complaint.status} complaint={complaint} now={now} />
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderWidth: 1, borderRadius: radius.control },
  summary: { gap: space.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  title: { flexShrink: 1 },
});
