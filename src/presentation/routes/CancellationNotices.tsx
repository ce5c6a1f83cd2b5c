import { isUnfinished } from '@kitna/core';
import { StackActions } from '@react-navigation/native';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { getCancelText, useOpenCancellations, type OpenCancellation } from '../../modules/rides';
import { FloatingNotice } from '../../shared/components/ui';
import { navigationRef } from './navigationRef';

const subscribeToNavigation = (onChange: () => void): (() => void) =>
  navigationRef.addListener('state', onChange);

const useIsRouteFocused = (name: 'Ride' | 'Sos', rideId?: string): boolean =>
  useSyncExternalStore(subscribeToNavigation, () => {
    const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
    const params: { rideId?: string } | undefined = route?.params as object | undefined;
    return route?.name === name && params?.rideId === rideId;
  });

const CancellationNotice = ({ ride, status }: OpenCancellation): ReactElement | null => {
  const isRideFocused = useIsRouteFocused('Ride', ride.id);
  const isSosFocused = useIsRouteFocused('Sos');
  const [isSeen, setIsSeen] = useState(false);
  if (isRideFocused && !isSeen) setIsSeen(true);
  if (isSeen || isSosFocused) return null;

  const { title, message } = getCancelText(ride, status);
  // `navigate` would replace the ride of a Ride screen that is already open.
  const openRide = (): void =>
    navigationRef.dispatch(StackActions.push('Ride', { rideId: ride.id }));
  return (
    <FloatingNotice
      accent={status.state === 'failed' ? 'danger' : 'warning'}
      message={`${title}${isUnfinished(ride) ? '' : ' for your earlier ride'}. ${message}`}
      action={{ label: 'View ride', onPress: openRide }}
      onDismiss={() => setIsSeen(true)}
    />
  );
};

/** Reports, over any other screen, each cancellation that has failed, needs a fee or got no response. */
export const CancellationNotices = (): ReactElement[] =>
  useOpenCancellations()
    .filter(({ status }) => status.state !== 'pending')
    .map(({ ride, status }) => (
      <CancellationNotice key={`${ride.id}/${status.state}`} ride={ride} status={status} />
    ));
