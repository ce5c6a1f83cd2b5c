import type { ReactElement } from 'react';
import {
  askForLocation,
  openLocationSettings,
  useLocationPermission,
  useShouldPromptForLocation,
} from '../../../modules/permissions';
import { usePickup, useReturnToGps } from '../../../modules/trip';
import { Banner } from '../../../shared/components/ui';

/** Says why the pickup has not filled itself in. */
export const LocationBanner = (): ReactElement | null => {
  const permission = useLocationPermission();
  const shouldPrompt = useShouldPromptForLocation();
  const { stop, locating } = usePickup();
  const returnToGps = useReturnToGps();

  if (permission && permission !== 'granted') {
    return (
      <Banner
        icon="location-crosshairs"
        message="Location is off for Kitna."
        action={{
          label: shouldPrompt ? 'Turn on' : 'Open settings',
          onPress: () => void (shouldPrompt ? askForLocation() : openLocationSettings()),
        }}
      />
    );
  }
  if (stop || locating) return null;
  return (
    <Banner
      icon="location-crosshairs"
      message="We couldn’t find you. Check that GPS is on, or enter your pickup."
      action={{ label: 'Try again', onPress: () => void returnToGps() }}
    />
  );
};
