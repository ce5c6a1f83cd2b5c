import type { PartnerLink } from '@kitna/core';
import { callFunction } from '../../infrastructure/callables';
import { watchQuery } from '../../infrastructure/listeners';
import { createRiderCopy } from '../../infrastructure/riderStores';
import { riderCollection } from '../auth';

const useLinksCopy = createRiderCopy<{ links: PartnerLink[] }>('partnerLinks', { links: [] });

/** Expired and revoked links too. */
export const usePartnerLinks = (): PartnerLink[] => useLinksCopy(copy => copy.links);

export const isLinked = (partnerId: string): boolean =>
  useLinksCopy
    .getState()
    .links.some(link => link.partnerId === partnerId && link.status === 'linked');

export const watchPartnerLinks = (): (() => void) =>
  watchQuery<PartnerLink>(riderCollection('partnerLinks'), {
    onValue: links => void useLinksCopy.setState({ links }),
  });

export const unlinkPartner = async (partnerId: string): Promise<void> => {
  await callFunction('unlinkPartner', { partnerId });
};
