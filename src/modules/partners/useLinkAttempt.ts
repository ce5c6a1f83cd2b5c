import { useEffect, useState } from 'react';
import { callFunction } from '../../infrastructure/callables';
import { getFailureReason, type FailureReason } from '../../infrastructure/failures';
import { usePartnerLinks } from './links';

interface ConsentAddress {
  url?: string;
  failure?: FailureReason;
}

/** An address works once, so another try needs the component to mount again. */
export const useConsentAddress = (partnerId: string): ConsentAddress => {
  const [address, setAddress] = useState<ConsentAddress>({});
  useEffect(() => {
    callFunction('linkPartner', { partnerId }).then(setAddress, (error: unknown) =>
      setAddress({ failure: getFailureReason(error) }),
    );
  }, [partnerId]);
  return address;
};

/**
 * Only a link made since the attempt began counts: when a booking has just been refused, the phone
 * may not yet have heard that the old one expired.
 */
export const useLinkAttempt = (partnerId: string): { renewing: boolean; linked: boolean } => {
  const link = usePartnerLinks().find(each => each.partnerId === partnerId);
  const [before] = useState(link);
  return {
    renewing: before !== undefined && before.status !== 'revoked',
    linked: link?.status === 'linked' && link.linkedAt !== before?.linkedAt,
  };
};
