import { formatRupees, type PricedQuote } from '@kitna/core';
import type { ReactElement } from 'react';
import { clearFilters } from '../../../modules/quotes';
import { Banner } from '../ui';

export const HiddenFareBanner = ({ quote }: { quote: PricedQuote }): ReactElement => (
  <Banner
    icon="sliders"
    message={`Filters hide a ${formatRupees(quote.fareMin)} fare.`}
    action={{ label: 'Clear filters', onPress: clearFilters }}
  />
);
