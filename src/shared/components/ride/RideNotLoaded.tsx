import type { ReactElement } from 'react';
import { getFailureMessage } from '../../../infrastructure/failures';
import type { RideResult } from '../../../modules/rides';
import { Button, EmptyState, Screen, SkeletonRows } from '../ui';
import { BackButton } from '../../navigation/HeaderButtons';

const NOTICES = {
  ride_not_found: {
    icon: 'magnifying-glass',
    title: 'Nothing here',
    message: getFailureMessage('ride_not_found'),
  },
  unreachable: {
    icon: 'plug-circle-xmark',
    title: 'No connection',
    message: 'Your ride will open here as soon as you are back online.',
  },
};

interface RideNotLoadedProps extends Pick<RideResult, 'failure'> {
  onBack: () => void;
}

export const RideNotLoaded = ({ failure, onBack }: RideNotLoadedProps): ReactElement => (
  <Screen title="Your ride" leading={<BackButton />} scrolls={!failure}>
    {failure ? (
      <EmptyState accent="warning" {...NOTICES[failure]}>
        <Button variant="outline" label="Go back" onPress={onBack} />
      </EmptyState>
    ) : (
      <SkeletonRows label="Loading your ride" />
    )}
  </Screen>
);
