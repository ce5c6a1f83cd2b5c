import type { Partner } from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { findPartner } from '../catalog/loadCatalog';
import { callable } from '../platform/callable';
import { functionUrl } from '../platform/functionUrl';
import { refusal } from '../platform/refusal';
import { listSecrets, type AccountLinking, type Adapters } from './adapter';
import { issueLinkState } from './linkState';

export interface LinkablePartner {
  partner: Partner;
  linking: AccountLinking;
}

export const findLinkablePartner = async (
  partnerId: string,
  adapters: Adapters,
): Promise<LinkablePartner | undefined> => {
  const partner = await findPartner(partnerId);
  // Also when not `active`, because a booked ride needs a valid token to be followed or cancelled.
  if (!partner?.needsLink) return undefined;
  const linking = adapters[partner.adapter]?.link;
  return linking && { partner, linking };
};

/** Gives the address of the partner's consent page, which ends at `linkCallback`. */
export const linkPartner = ({ adapters }: Backend): HttpsFunction =>
  callable(
    'linkPartner',
    { secrets: listSecrets(adapters) },
    async ({ partnerId }, { riderId }) => {
      const found = await findLinkablePartner(partnerId, adapters);
      if (!found) throw refusal('partner_not_found');
      const state = await issueLinkState(riderId, partnerId);
      const callbackUrl = functionUrl('linkCallback');
      return { url: found.linking.consentUrl(found.partner, { state, callbackUrl }) };
    },
  );
