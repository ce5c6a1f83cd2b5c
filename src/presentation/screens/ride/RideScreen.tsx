import { isUnfinished } from '@kitna/core';
import type { ReactElement } from 'react';
import { useRide } from '../../../modules/rides';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { Ending } from './ended/Ending';
import { Summary } from './ended/Summary';
import { RideNotLoaded } from './RideNotLoaded';
import { UnfinishedRide } from './UnfinishedRide';

export const RideScreen = ({ navigation, route }: RootScreenProps<'Ride'>): ReactElement => {
  const { rideId } = route.params;
  const { ride, failure } = useRide(rideId);
  const goHome = (): void => navigation.popTo('Menu', { screen: 'Home' });

  if (!ride) return <RideNotLoaded failure={failure} onBack={navigation.goBack} />;
  if (isUnfinished(ride)) return <UnfinishedRide ride={ride} onMinimise={navigation.goBack} />;
  const Ended = ride.status === 'completed' ? Summary : Ending;
  return <Ended ride={ride} onDone={goHome} />;
};
