import type { OndcSettings } from './settings';

const tagGroup = (code: string, values: Record<string, string>): object => ({
  descriptor: { code },
  display: false,
  list: Object.entries(values).map(([name, value]) => ({ descriptor: { code: name }, value })),
});

/** The rider pays the seller and Kitna takes no fee, so there is never anything to settle. */
const terms = ({ termsUrl }: OndcSettings, settlement: Record<string, string>): object[] => [
  tagGroup('BUYER_FINDER_FEES', { BUYER_FINDER_FEES_PERCENTAGE: '0' }),
  tagGroup('SETTLEMENT_TERMS', { DELAY_INTEREST: '0', STATIC_TERMS: termsUrl, ...settlement }),
];

export const searchTerms = (settings: OndcSettings): object[] => terms(settings, {});

export const orderTerms = (settings: OndcSettings): object[] =>
  terms(settings, {
    SETTLEMENT_AMOUNT: '0',
    SETTLEMENT_BASIS: 'DELIVERY',
    SETTLEMENT_TYPE: 'UPI',
    SETTLEMENT_WINDOW: 'P1D',
    MANDATORY_ARBITRATION: 'true',
    COURT_JURISDICTION: settings.courtJurisdiction,
  });
