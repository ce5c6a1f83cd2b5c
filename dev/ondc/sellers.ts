/** Ways of bending the protocol, nearly all seen in a real seller's certification logs or source. */
export type Habit =
  | 'changesFulfillmentIds'
  | 'assignsBeforeDriver'
  | 'pushesByUpdate'
  | 'tracksOnOwnPage'
  | 'leavesFareInCancelledQuote'
  | 'repeatsClasses'
  | 'sendsOtpBeforeDriver'
  | 'changesFareAfterEnd'
  | 'staysSoftCancelled'
  | 'misspellsCategories'
  | 'listsBikesAndRanks'
  | 'nestsTags'
  | 'sendsDummyPolyline'
  | 'omitsOrderStatus'
  | 'leavesStateOnCancel'
  | 'checksVersion'
  | 'readsRefIdAsOrderId'
  | 'requiresOwnVariant'
  | 'listsUnbookableItems'
  | 'statesFeeInTerms'
  | 'alertsDriversOnSelect'
  | 'usesWordErrorCodes'
  | 'admitsBuyerByCity'
  | 'statesStandardTerms'
  | 'sendsOwnRateCard'
  | 'estimatesRoute'
  | 'sendsInvalidDetails';

export interface Seller {
  /** Its id in Firestore, in scenarios and on the roster, which has its name and tariffs. */
  partnerId: string;
  subscriberId: string;
  version: string;
  quoteTtl: string;
  habits: ReadonlySet<Habit>;
  /** Defaults to 1, because the Functions emulator starts a process for each concurrent call. */
  connectionCount?: number;
  /** Sent as the `message` of every `on_search`, in place of a catalog from the tariffs. */
  loggedMessage?: unknown;
}

export const plainSeller = (partnerId: string): Seller => ({
  partnerId,
  subscriberId: `${partnerId}.example`,
  version: '2.0.1',
  quoteTtl: 'PT10M',
  habits: new Set(),
});

export const SHIKRA: Seller = {
  partnerId: 'shikra',
  subscriberId: 'api.shikra.example/beckn/rides',
  version: '2.0.0',
  quoteTtl: 'PT59.871204S',
  habits: new Set([
    'changesFulfillmentIds',
    'assignsBeforeDriver',
    'pushesByUpdate',
    'tracksOnOwnPage',
    'leavesFareInCancelledQuote',
  ]),
};

export const NILGAI: Seller = {
  ...plainSeller('nilgai'),
  version: '2.1.0',
  habits: new Set([
    'repeatsClasses',
    'sendsOtpBeforeDriver',
    'changesFareAfterEnd',
    'staysSoftCancelled',
    'leavesStateOnCancel',
    'statesStandardTerms',
    'estimatesRoute',
  ]),
};

export const GILHARI: Seller = {
  ...plainSeller('gilhari'),
  quoteTtl: 'P200S',
  habits: new Set([
    'misspellsCategories',
    'listsBikesAndRanks',
    'nestsTags',
    'sendsDummyPolyline',
    'omitsOrderStatus',
    'estimatesRoute',
    'sendsInvalidDetails',
  ]),
};

/** The strict seller. It refuses what Namma Yatri's source refuses. */
export const GHARIAL: Seller = {
  ...plainSeller('gharial'),
  version: '2.1.0',
  habits: new Set([
    'checksVersion',
    'readsRefIdAsOrderId',
    'requiresOwnVariant',
    'listsUnbookableItems',
    'statesFeeInTerms',
    'alertsDriversOnSelect',
    'usesWordErrorCodes',
    'admitsBuyerByCity',
    'sendsOwnRateCard',
    'changesFulfillmentIds',
    'pushesByUpdate',
    'leavesFareInCancelledQuote',
  ]),
};

/** Everyone on the network, by partner id. More can join through the registry. */
export const sellers = new Map(
  [SHIKRA, NILGAI, GILHARI, GHARIAL].map(seller => [seller.partnerId, seller]),
);

export const sellerUrl = ({ partnerId }: Seller): string =>
  `${process.env.KITNA_PARTNERS_URL}/ondc/sellers/${partnerId}`;
