import { SECOND_MS } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServerTime } from '../../../infrastructure/clock';
import {
  formatComplaintNotice,
  markComplaintSeen,
  useUnseenComplaint,
} from '../../../modules/complaints';
import { Banner } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation/params';

/** Kitna has no push notifications, so this is how the rider learns of a complaint's progress. */
export const ComplaintBanner = (): ReactElement | null => {
  const navigation = useNavigation<RootNavigation>();
  const now = useServerTime(15 * SECOND_MS);
  const complaint = useUnseenComplaint(now);
  const message = complaint && formatComplaintNotice(complaint, now);
  if (!message) return null;
  return (
    <Banner
      icon="flag"
      message={message}
      action={{
        label: 'View',
        onPress: () => navigation.navigate('Help', { rideId: complaint.rideId }),
      }}
      onDismiss={() => markComplaintSeen(complaint)}
    />
  );
};
