import {
  COMPLAINT_CATEGORIES,
  COMPLAINT_TITLES,
  isComplaintOpen,
  isInComplaintWindow,
  type Complaint,
  type Ride,
} from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../../infrastructure/connectivity';
import { getFailureMessage } from '../../../infrastructure/failures';
import { useTakesComplaints } from '../../../modules/complaints';
import { Banner, SectionLabel, SkeletonRows, Text } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation/params';
import { CATEGORY_CONTENT } from './categories';
import { HelpRow } from './HelpRow';

interface CategoryListProps {
  ride: Ride;
  complaints: Complaint[];
  now: number;
}

/** The categories that have no open complaint, or the reason why none can be raised. */
export const CategoryList = ({ ride, complaints, now }: CategoryListProps): ReactElement | null => {
  const navigation = useNavigation<RootNavigation>();
  const isOnline = useOnline();
  const { takesComplaints, retry } = useTakesComplaints(ride.partnerId);

  if (!isInComplaintWindow(ride, now)) {
    return <Text color="secondary">{getFailureMessage('complaint_too_late')}</Text>;
  }
  if (takesComplaints === false) {
    return <Text color="secondary">{getFailureMessage('complaint_unsupported')}</Text>;
  }
  if (takesComplaints === undefined) {
    if (!isOnline) return null;
    if (!retry) return <SkeletonRows label="Loading help topics" count={6} rowHeight={54} />;
    return (
      <Banner
        icon="circle-exclamation"
        message="We couldn’t load the help topics."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }

  const openCategories = complaints.filter(isComplaintOpen).map(({ category }) => category);
  const categories = COMPLAINT_CATEGORIES.filter(category => !openCategories.includes(category));
  if (categories.length === 0) return null;
  return (
    <View>
      <SectionLabel>{complaints.length > 0 ? 'Something else' : 'What went wrong?'}</SectionLabel>
      {categories.map(category => (
        <HelpRow
          key={category}
          icon={CATEGORY_CONTENT[category].icon}
          title={COMPLAINT_TITLES[category]}
          onPress={() => navigation.navigate('Complaint', { rideId: ride.id, category })}
        />
      ))}
    </View>
  );
};
