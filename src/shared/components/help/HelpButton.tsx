import { hasReachedPartner, type Ride } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RootNavigation } from '../../navigation/params';
import { Button, IconButton, type ButtonProps } from '../ui';

interface HelpButtonProps extends Pick<ButtonProps, 'variant' | 'compact' | 'style'> {
  ride: Ride;
  /** Shows only the icon, as a square over the map. */
  floating?: boolean;
}

/** Renders nothing for a ride that never reached its partner. */
export const HelpButton = ({ ride, floating, ...props }: HelpButtonProps): ReactElement | null => {
  const navigation = useNavigation<RootNavigation>();
  if (!hasReachedPartner(ride)) return null;
  const action = {
    icon: 'life-ring',
    label: 'Get help',
    onPress: () => navigation.navigate('Help', { rideId: ride.id }),
  };
  return floating ? (
    <IconButton floating {...action} />
  ) : (
    <Button variant="outline" {...action} {...props} />
  );
};
