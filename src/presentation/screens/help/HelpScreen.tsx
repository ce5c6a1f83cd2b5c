import { SECOND_MS, needsSupportContact } from '@kitna/core';
import type { ReactElement } from 'react';
import { useServerTime } from '../../../infrastructure/clock';
import { useComplaintsStatus, useRideComplaints } from '../../../modules/complaints';
import { useRide } from '../../../modules/rides';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import { Screen } from '../../../shared/components/ui';
import { BackButton } from '../../../shared/navigation/HeaderButtons';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { RideNotLoaded } from '../../../shared/components/ride/RideNotLoaded';
import { CategoryList } from './CategoryList';
import { ComplaintCard } from './ComplaintCard';
import { HeaderSos } from './HeaderSos';
import { RideCard } from './RideCard';
import { SupportContacts } from './SupportContacts';

export const HelpScreen = ({ navigation, route }: RootScreenProps<'Help'>): ReactElement => {
  const { rideId } = route.params;
  const { ride, failure } = useRide(rideId);
  const complaints = useRideComplaints(rideId);
  const status = useComplaintsStatus();
  const now = useServerTime(15 * SECOND_MS);
  if (!ride) return <RideNotLoaded failure={failure} onBack={navigation.goBack} />;

  const isSupportFirst = complaints.some(complaint => needsSupportContact(complaint, now));
  return (
    <Screen
      // A new complaint is added at the top, so it resets the scroll position.
      key={complaints.length}
      scrolls
      title="Help with this ride"
      leading={<BackButton />}
      trailing={<HeaderSos ride={ride} now={now} />}
    >
      <OfflineBanner consequence="Complaints need a connection." status={status} />
      <RideCard ride={ride} now={now} />
      {complaints.map(complaint => (
        <ComplaintCard key={complaint.id} complaint={complaint} now={now} />
      ))}
      {isSupportFirst && <SupportContacts ride={ride} />}
      <CategoryList ride={ride} complaints={complaints} now={now} />
      {!isSupportFirst && <SupportContacts ride={ride} />}
    </Screen>
  );
};
