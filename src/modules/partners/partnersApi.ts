import type { PartnerLink } from '@kitna/core';
import { callFunction } from '../../infrastructure/callables';
import { subscribeToQuery, type LiveObserver } from '../../infrastructure/liveQuery';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { getRiderCollection } from '../auth';

export const subscribeToPartnerLinks = (observer: LiveObserver<PartnerLink[]>): Unsubscribe =>
  subscribeToQuery(getRiderCollection('partnerLinks'), observer);

export const fetchConsentUrl = async (partnerId: string): Promise<string> =>
  (await callFunction('linkPartner', { partnerId })).url;

export const unlinkPartner = async (partnerId: string): Promise<void> => {
  await callFunction('unlinkPartner', { partnerId });
};
