import type { PricedQuote, Trip } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { isLinked } from '../../modules/partners';
import type { CompareOptions } from '../../modules/quotes';
import type { RootNavigation } from './params';

/** To Confirm, by way of the partner's consent page when it needs a link that the rider lacks. */
export const useOpenQuote = (): ((
  trip: Trip,
  quote: PricedQuote,
  options?: CompareOptions,
) => void) => {
  const navigation = useNavigation<RootNavigation>();
  return useCallback(
    (trip, quote, options) => {
      const { partnerId, partnerName, needsLink } = quote;
      // A comparison for a cab trip also has auto quotes, and the reverse.
      const booking = { trip: { ...trip, rideType: quote.rideType }, quote, options };
      if (!needsLink || isLinked(partnerId)) navigation.navigate('Confirm', booking);
      else navigation.navigate('LinkPartner', { partnerId, partnerName, booking });
    },
    [navigation],
  );
};
