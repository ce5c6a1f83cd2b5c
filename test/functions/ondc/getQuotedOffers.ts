import type { Offer, Trip } from '@kitna/core';
import { parseAnswer } from '../../../functions/src/partners/ondc/mapping/callback';
import { getTripOffers } from '../../../functions/src/partners/ondc/mapping/tripOffers';
import { answerSchema } from '../../../functions/src/partners/ondc/storage/storedAnswer';
import { filterUsableOffers } from '../../../functions/src/quotes/usableOffers';
import { catalogCallback, providerOf, type Listing } from '../../ondc/fixtures';

/** Returns what a rider is shown of `listings` for `trip`, after they are parsed and stored. */
export const getQuotedOffers = (trip: Trip, listings: Listing[], providerFields = {}): Offer[] => {
  const answer = parseAnswer(catalogCallback({ ...providerOf(listings), ...providerFields }));
  const { offers = [] } = answerSchema.parse(answer);
  return filterUsableOffers(getTripOffers(offers, trip));
};
