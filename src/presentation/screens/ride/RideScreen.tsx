import { isUnfinished, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { useRide } from '../../../modules/rides';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { useCancelFlow } from './cancel/useCancelFlow';
import { Ending } from './ended/Ending';
import { Summary } from './ended/Summary';
import { RideNotLoaded } from '../../../shared/components/ride/RideNotLoaded';
import { UnfinishedRide } from './UnfinishedRide';

interface LoadedRideProps {
  ride: Ride;
  onMinimise: () => void;
  onDone: () => void;
}

const LoadedRide = ({ ride, onMinimise, onDone }: LoadedRideProps): ReactElement => {
  // It is held here because a switch to another partner continues after the ride has ended.
  const cancelFlow = useCancelFlow(ride);
  if (isUnfinished(ride))
    return <UnfinishedRide ride={ride} cancelFlow={cancelFlow} onMinimise={onMinimise} />;
  if (ride.status === 'completed') return <Summary ride={ride} onDone={onDone} />;
  return <Ending ride={ride} cancelFlow={cancelFlow} onDone={onDone} />;
};

export const RideScreen = ({ navigation, route }: RootScreenProps<'Ride'>): ReactElement => {
  const { rideId } = route.params;
  const { ride, failure } = useRide(rideId);
  // A slow `closeRide` call can finish after the rider has opened SOS, which must stay open.
  const goHome = (): void => {
    if (navigation.isFocused()) navigation.popTo('Menu', { screen: 'Home' });
  };

  if (!ride) return <RideNotLoaded failure={failure} onBack={navigation.goBack} />;
  return <LoadedRide key={rideId} ride={ride} onMinimise={navigation.goBack} onDone={goHome} />;
};
