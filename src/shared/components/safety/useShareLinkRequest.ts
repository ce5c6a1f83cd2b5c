import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { obtainShareLink } from '../../../modules/safety';

interface ShareLinkRequest {
  requestLink: () => void;
  isRequesting: boolean;
}

/** `requestLink` calls `onResult` with the ride's link, or with undefined if the request fails. */
export const useShareLinkRequest = (
  rideId: string,
  onResult: (link: string | undefined) => void,
): ShareLinkRequest => {
  const navigation = useNavigation();
  const [isRequesting, setIsRequesting] = useState(false);

  const requestLink = async (): Promise<void> => {
    setIsRequesting(true);
    const link = await obtainShareLink(rideId);
    setIsRequesting(false);
    // The rider may have opened SOS meanwhile, and nothing may cover that.
    if (navigation.isFocused()) onResult(link);
  };
  return { requestLink: () => void requestLink(), isRequesting };
};
