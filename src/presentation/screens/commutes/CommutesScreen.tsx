import { MAX_COMMUTES } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { COMMUTE_LIMIT_MESSAGE, useCommutes, useCommutesStatus } from '../../../modules/commutes';
import { useSavedPlaces, useSavedPlacesStatus } from '../../../modules/places';
import { NotLoaded } from '../../../shared/components/connection/NotLoaded';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import { RemindersOffBanner } from '../../../shared/components/reminders/RemindersOffBanner';
import { InlineEmptyState, Screen } from '../../../shared/components/ui';
import { AddButton } from '../../../shared/components/writes/AddButton';
import { MenuButton } from '../../../shared/navigation/HeaderButtons';
import type { RootNavigation } from '../../../shared/navigation/params';
import { CommuteCard } from './CommuteCard';

/** About one screen of cards. The others render in the background, after the first frame. */
const INITIAL_CARD_COUNT = 3;

const CommuteList = (): ReactNode => {
  const commutes = useCommutes();
  const places = useSavedPlaces();
  const commutesStatus = useCommutesStatus();
  const placesStatus = useSavedPlacesStatus();
  const cardCount = useDeferredValue(MAX_COMMUTES, INITIAL_CARD_COUNT);
  if (!commutes || !places)
    return <NotLoaded what="your commutes" status={commutes ? placesStatus : commutesStatus} />;
  if (commutes.length === 0) {
    return (
      <InlineEmptyState
        icon="route"
        title="No commutes yet"
        message="Add a trip that you make every week. Kitna reminds you before it, with the lowest fares ready."
      />
    );
  }
  return commutes
    .slice(0, cardCount)
    .map(commute => <CommuteCard key={commute.id} commute={commute} places={places} />);
};

export const CommutesScreen = (): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const commutes = useCommutes() ?? [];
  const status = useCommutesStatus();
  const footer = (
    <AddButton
      label="Add a commute"
      canAdd={commutes.length < MAX_COMMUTES}
      limitMessage={COMMUTE_LIMIT_MESSAGE}
      onPress={() => navigation.navigate('Commute', {})}
    />
  );
  return (
    <Screen scrolls title="Commutes" leading={<MenuButton />} footer={footer}>
      <OfflineBanner
        status={status}
        consequence="You can see your commutes, but not change them."
      />
      {commutes.some(({ reminderLeadMin }) => reminderLeadMin !== null) && <RemindersOffBanner />}
      <CommuteList />
    </Screen>
  );
};
