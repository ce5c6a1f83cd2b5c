import type { PartnerLink } from '@kitna/core';
import { useEffect, useState } from 'react';
import { getFailureReason, type FailureReason } from '../../infrastructure/failures';
import type { LiveStatus } from '../../infrastructure/liveQuery';
import { useUser } from '../profile';
import { fetchConsentUrl } from './partnersApi';
import { usePartnerLinksStore } from './usePartnerLinksStore';

/** Includes expired and revoked links. Undefined until this phone has loaded them once. */
export const usePartnerLinks = (): PartnerLink[] | undefined =>
  usePartnerLinksStore(state => state.links);

export const usePartnerLinksStatus = (): LiveStatus => usePartnerLinksStore(state => state.status);

export const usePartnerLink = (partnerId: string): PartnerLink | undefined =>
  usePartnerLinks()?.find(link => link.partnerId === partnerId);

interface ConsentUrl {
  url?: string;
  failure?: FailureReason;
}

/** The URL is single-use, so a retry must remount the component. */
export const useConsentUrl = (partnerId: string): ConsentUrl => {
  const [consentUrl, setConsentUrl] = useState<ConsentUrl>({});
  useEffect(() => {
    fetchConsentUrl(partnerId).then(
      url => setConsentUrl({ url }),
      (error: unknown) => setConsentUrl({ failure: getFailureReason(error) }),
    );
  }, [partnerId]);
  return consentUrl;
};

interface LinkAttempt {
  isRenewal: boolean;
  outcome?: 'linked' | 'denied';
}

/**
 * Only a link or denial recorded since the component mounted is an `outcome`: after a refused
 * booking, the store may still hold the expired link as `linked`.
 */
export const useLinkAttempt = (partnerId: string): LinkAttempt => {
  const link = usePartnerLink(partnerId);
  const denial = useUser()?.lastLinkDenial;
  const [initial] = useState({ link, denial });
  const isRenewal = initial.link !== undefined && initial.link.status !== 'revoked';

  if (link?.status === 'linked' && link.linkedAt !== initial.link?.linkedAt)
    return { isRenewal, outcome: 'linked' };
  if (denial?.partnerId === partnerId && denial.deniedAt !== initial.denial?.deniedAt)
    return { isRenewal, outcome: 'denied' };
  return { isRenewal };
};
