/** Ways of bending the protocol, each seen in a real seller's certification logs. */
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
  | 'omitsOrderStatus';

export interface Seller {
  /** Its id in Firestore, in scenarios and on the roster, which has its name and tariffs. */
  partnerId: string;
  subscriberId: string;
  version: string;
  quoteTtl: string;
  habits: ReadonlySet<Habit>;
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
  habits: new Set([
    'repeatsClasses',
    'sendsOtpBeforeDriver',
    'changesFareAfterEnd',
    'staysSoftCancelled',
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
  ]),
};

/** Everyone on the network, by partner id. More can join through the registry. */
export const sellers = new Map([SHIKRA, NILGAI, GILHARI].map(seller => [seller.partnerId, seller]));

export const sellerUrl = ({ partnerId }: Seller): string =>
  `${process.env.KITNA_PARTNERS_URL}/ondc/sellers/${partnerId}`;
