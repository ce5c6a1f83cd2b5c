import type { Ride, RidePosition } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import {
  formatContactNames,
  formatTripText,
  shareTrip,
  useContacts,
  useShareLink,
  type ShareChannel,
} from '../../../modules/safety';
import { showShareFailure } from '../sharing/showShareFailure';
import { Button, Popup, Text, type ButtonProps } from '../ui';
import { useShareLinkRequest } from './useShareLinkRequest';

const WITH_LINK = 'Anyone with the link can follow this ride until an hour after it ends.';
const WITHOUT_LINK =
  'We couldn’t reach Kitna for a live link. You can still pass on the vehicle and where it was last seen.';

interface ShareTripButtonProps extends Pick<ButtonProps, 'style'> {
  ride: Ride;
  position?: RidePosition;
}

export const ShareTripButton = ({ ride, position, style }: ShareTripButtonProps): ReactElement => {
  const contacts = useContacts() ?? [];
  const link = useShareLink(ride.id);
  const [isPopupOpen, setIsPopupOpen] = useState(false);

  const closePopup = (): void => setIsPopupOpen(false);
  const shareOnChannel = (channel: ShareChannel, sharedLink: string | undefined): void => {
    closePopup();
    const text = formatTripText({ ride, link: sharedLink, vehiclePosition: position });
    shareTrip(ride.id, channel, text).catch(showShareFailure);
  };
  const { requestLink, isRequesting } = useShareLinkRequest(ride.id, obtainedLink => {
    if (obtainedLink && contacts.length === 0) shareOnChannel('shareSheet', obtainedLink);
    else setIsPopupOpen(true);
  });

  return (
    <>
      <Button
        compact
        variant="outline"
        icon="share-nodes"
        label="Share trip"
        busy={isRequesting}
        onPress={requestLink}
        style={style}
      />
      {isPopupOpen && (
        <Popup
          icon="share-nodes"
          accent={link ? 'primary' : 'warning'}
          title="Share this trip"
          message={link ? WITH_LINK : WITHOUT_LINK}
          onDismiss={closePopup}
        >
          {contacts.length > 0 && (
            <>
              <Button label="Text my contacts" onPress={() => shareOnChannel('contacts', link)} />
              <Text variant="small" color="secondary" centred>
                {formatContactNames(contacts)}
              </Text>
            </>
          )}
          <Button
            variant="outline"
            label="Choose an app"
            onPress={() => shareOnChannel('shareSheet', link)}
          />
          <Button variant="ghost" label="Not now" onPress={closePopup} />
        </Popup>
      )}
    </>
  );
};
