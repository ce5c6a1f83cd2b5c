import { riseNeedsConsent, risePercent } from '@kitna/core';
import { useEffect, type ReactElement } from 'react';
import type { Draft } from '../../../modules/booking';
import { Button, Popup } from '../../../shared/components/ui';
import { FareRise } from '../../../shared/components/booking/FareRise';

interface PriceRisePopupProps {
  draft: Draft;
  onAccept: () => void;
  onCompareAgain: () => void;
  onClose: () => void;
}

export const PriceRisePopup = ({
  draft,
  onAccept,
  onCompareAgain,
  onClose,
}: PriceRisePopupProps): ReactElement => {
  const { quote, accepted } = draft;
  const compareAgain = (): void => {
    onClose();
    onCompareAgain();
  };

  // A refresh may bring the fare down again while the rider is deciding.
  useEffect(() => {
    if (!riseNeedsConsent(accepted, quote)) onClose();
  }, [accepted, quote, onClose]);

  return (
    <Popup
      icon="arrow-trend-up"
      accent="warning"
      title="The fare has gone up"
      message={`${quote.partnerName} now asks ${risePercent(accepted, quote)}% more.`}
      onDismiss={onClose}
    >
      <FareRise from={accepted} to={quote} />
      <Button label="Accept and book" onPress={onAccept} />
      <Button variant="ghost" label="Compare again" onPress={compareAgain} />
    </Popup>
  );
};
