import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button, Popup } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation/params';

/** Either answer closes the calling screen. */
export const CommuteOffer = (): ReactElement | null => {
  const navigation = useNavigation<RootNavigation>();
  // The screen stays mounted during its closing animation.
  const [isAnswered, setIsAnswered] = useState(false);
  if (isAnswered) return null;

  const acceptOffer = (): void => {
    setIsAnswered(true);
    navigation.replace('Commute', {});
  };
  const declineOffer = (): void => {
    setIsAnswered(true);
    navigation.goBack();
  };
  return (
    <Popup
      icon="route"
      title="Make it a commute?"
      message="Home and Work are saved. Tell us when you travel, and Kitna will have the fares ready."
      onDismiss={declineOffer}
    >
      <Button label="Set up my commute" onPress={acceptOffer} />
      <Button variant="ghost" label="Not now" onPress={declineOffer} />
    </Popup>
  );
};
