import type { TagValues } from '../protocol';
import type { OndcSettings } from '../settings';

export const createTagGroup = (code: string, values: TagValues): object => ({
  descriptor: { code },
  display: false,
  list: Object.entries(values).map(([name, value]) => ({ descriptor: { code: name }, value })),
});

/** The rider pays the seller and Kitna takes no fee, so there is never anything to settle. */
const getCommonTerms = ({ termsUrl }: OndcSettings): TagValues => ({
  BUYER_FINDER_FEES_PERCENTAGE: '0',
  DELAY_INTEREST: '0',
  STATIC_TERMS: termsUrl,
});

export const createSearchTerms = (settings: OndcSettings): object =>
  createTagGroup('BAP_TERMS', getCommonTerms(settings));

export const createOrderTerms = (settings: OndcSettings): object =>
  createTagGroup('BAP_TERMS', {
    ...getCommonTerms(settings),
    SETTLEMENT_AMOUNT: '0',
    SETTLEMENT_BASIS: 'DELIVERY',
    SETTLEMENT_TYPE: 'UPI',
    SETTLEMENT_WINDOW: 'P1D',
    MANDATORY_ARBITRATION: 'true',
    COURT_JURISDICTION: settings.courtJurisdiction,
  });
