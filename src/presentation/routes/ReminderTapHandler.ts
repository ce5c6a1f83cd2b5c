import { createLegTrip } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import {
  clearReminderTap,
  useReminderDestination,
  type ReminderDestination,
} from '../../modules/reminders';
import { preserveUnseenEndings } from '../../modules/rides';
import { useUsualRideType } from '../../modules/trip';
import { showToast } from '../../shared/components/ui';
import type { RootNavigation } from '../../shared/navigation/params';
import { useOpenCompare } from '../../shared/navigation/useOpenCompare';

/** Opens the screen of a tapped reminder. Render it in the root stack's first screen. */
export const ReminderTapHandler = (): null => {
  const navigation = useNavigation<RootNavigation>();
  const openCompare = useOpenCompare();
  const rideType = useUsualRideType();
  const tappedDestination = useReminderDestination();

  const openDestination = useEffectEvent((destination: ReminderDestination) => {
    if (navigation.getState().routes.some(({ name }) => name === 'Sos')) return;
    if (destination.type === 'compare') {
      openCompare(createLegTrip(destination.leg, rideType), { reusesComparison: true });
    } else if (destination.type === 'ride') {
      navigation.navigate('Ride', { rideId: destination.rideId }, { pop: true });
    } else {
      navigation.popTo('Menu', { screen: 'Commutes' });
      showToast('That trip is no longer one of your commutes.');
    }
  });

  useEffect(() => {
    if (!tappedDestination) return;
    clearReminderTap();
    preserveUnseenEndings(() => openDestination(tappedDestination));
  }, [tappedDestination]);
  return null;
};
