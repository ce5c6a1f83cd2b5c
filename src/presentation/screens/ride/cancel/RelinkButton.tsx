import type { Ride } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../../../shared/components/ui';
import type { RootNavigation } from '../../../../shared/navigation/params';

export interface RelinkButtonProps extends Pick<ButtonProps, 'compact' | 'style'> {
  ride: Ride;
  /** Called before the consent page opens, so that a popup can close. */
  onNavigate?: () => void;
}

export const RelinkButton = ({ ride, onNavigate, ...props }: RelinkButtonProps): ReactElement => {
  const { partnerId, partnerName } = ride;
  const navigation = useNavigation<RootNavigation>();
  const openConsentPage = (): void => {
    onNavigate?.();
    navigation.navigate('LinkPartner', { partnerId, partnerName });
  };
  return <Button {...props} label="Link account" onPress={openConsentPage} />;
};
