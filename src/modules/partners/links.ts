import type { Unsubscribe } from '../../infrastructure/subscriptions';
import type { Write } from '../../infrastructure/writes';
import { subscribeToPartnerLinks, unlinkPartner } from './partnersApi';
import { usePartnerLinksStore } from './usePartnerLinksStore';

export const isLinked = (partnerId: string): boolean => {
  const { links = [] } = usePartnerLinksStore.getState();
  return links.some(link => link.partnerId === partnerId && link.status === 'linked');
};

export const watchPartnerLinks = (): Unsubscribe =>
  subscribeToPartnerLinks({
    getCachedData: () => usePartnerLinksStore.getState().links,
    onResult: usePartnerLinksStore.getState().receiveLinks,
  });

export const createUnlinkWrite = (partnerId: string, partnerName: string): Write => ({
  key: `partnerLink/${partnerId}`,
  subject: partnerName,
  verb: 'unlinked',
  send: () => unlinkPartner(partnerId),
  isApplied: () => !isLinked(partnerId),
});
