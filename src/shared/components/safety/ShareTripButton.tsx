import type { Ride, RidePosition } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  formatContactNames,
  obtainShareLink,
  shareText,
  textContacts,
  formatTripText,
  useContacts,
  useShareLink,
} from '../../../modules/safety';
import { Button, Popup, Text, showToast, type ButtonProps } from '../ui';

const WITH_LINK = 'Anyone with the link can follow this ride until an hour after it ends.';
const WITHOUT_LINK =
  'We couldn’t reach Kitna for a live link. You can still pass on the vehicle and where it was last seen.';

interface ShareTripButtonProps extends Pick<ButtonProps, 'style'> {
  ride: Ride;
  position?: RidePosition;
}

export const ShareTripButton = ({ ride, position, style }: ShareTripButtonProps): ReactElement => {
  const navigation = useNavigation();
  const contacts = useContacts() ?? [];
  const link = useShareLink(ride.id);
  const [step, setStep] = useState<'linking' | 'choosing'>();
  const text = formatTripText({ ride, link, vehiclePosition: position });

  const closePopup = (): void => setStep(undefined);
  const handleShareRequest = (request: Promise<void>): void => {
    closePopup();
    request.catch(() => showToast('Sharing didn’t open. Try again.'));
  };
  const startSharing = async (): Promise<void> => {
    setStep('linking');
    const obtainedLink = await obtainShareLink(ride.id);
    // The rider may have gone on to SOS meanwhile, and nothing may cover that.
    if (!navigation.isFocused()) return closePopup();
    if (!obtainedLink || contacts.length > 0) return setStep('choosing');
    handleShareRequest(shareText(formatTripText({ ride, link: obtainedLink })));
  };

  return (
    <>
      <Button
        compact
        variant="outline"
        icon="share-nodes"
        label="Share trip"
        busy={step === 'linking'}
        onPress={() => void startSharing()}
        style={style}
      />
      {step === 'choosing' && (
        <Popup
          icon="share-nodes"
          accent={link ? 'primary' : 'warning'}
          title="Share this trip"
          message={link ? WITH_LINK : WITHOUT_LINK}
          onDismiss={closePopup}
        >
          {contacts.length > 0 && (
            <>
              <Button
                label="Text my contacts"
                onPress={() => handleShareRequest(textContacts(contacts, text))}
              />
              <Text variant="small" color="secondary" centred>
                {formatContactNames(contacts)}
              </Text>
            </>
          )}
          <Button
            variant="outline"
            label="Choose an app"
            onPress={() => handleShareRequest(shareText(text))}
          />
          <Button variant="ghost" label="Not now" onPress={closePopup} />
        </Popup>
      )}
    </>
  );
};
