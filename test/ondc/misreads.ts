// Compares the adapter's reading with the raw message. Expected values use none of its code.
import type { Answer } from '../../functions/src/partners/ondc/mapping/callback';
import {
  getTripOffers,
  type TripOffer,
} from '../../functions/src/partners/ondc/mapping/tripOffers';
import { compareSearchCases } from './itemMisreads';
import { selectValues } from './jsonPath';
import {
  findByCode,
  findByIds,
  getCategoryCodes,
  getNumber,
  getRupees,
  getText,
  hasPickup,
  type Comparison,
} from './rawValues';

const KIND_PATTERNS = { suv: /suv/i, sedan: /sedan/i, mini: /hatchback/i };
const STATUS_PATTERNS = {
  cancelled: /CANCELLED/,
  completed: /ENDED|COMPLETED/,
  on_trip: /STARTED/,
  arriving: /PICKUP/,
  searching: /CONFIRMED/,
};
const PARTY_PATTERNS = { rider: /CONSUMER/, partner: /PROVIDER/ };
const OTHER_SERVICE = /SELF_PICKUP|RIDE_OTP|INTER_CITY|RENTAL|SCHEDULED/;

const findMatchingKey = (patterns: Record<string, RegExp>, text: string): string | undefined =>
  Object.keys(patterns).find(key => patterns[key]?.test(text));

const compareOffer = (item: unknown, fulfillment: unknown, offer: TripOffer): Comparison[] => {
  const variant = getText(fulfillment, '$.vehicle.variant');
  const size =
    findMatchingKey(KIND_PATTERNS, variant) ??
    findMatchingKey(KIND_PATTERNS, getText(item, '$.descriptor.name'));
  return [
    ['seats', offer.seats, getNumber(fulfillment, '$.vehicle.capacity') || undefined],
    ['vehicleKind', offer.vehicleKind, offer.rideType === 'auto' ? 'auto' : size],
    ['the variant to echo', offer.vehicle.variant, variant || undefined],
    ['vehicleClass is a code', /_|\b(CABS?|[A-Z]{4,})\b/.test(offer.vehicleClass), false],
    ['another fulfillment type', OTHER_SERVICE.test(getText(fulfillment, '$.type')), false],
  ];
};

const compareItem = (provider: unknown, item: unknown, offer?: TripOffer): Comparison[] => {
  const categoryCodes = getCategoryCodes(provider, item);
  const isOnDemandTrip = categoryCodes.includes('ON_DEMAND_TRIP');
  if (offer) {
    const [fulfillment] = findByIds(provider, '$.fulfillments', [offer.ids.fulfillmentId]);
    const isOtherCategory = !isOnDemandTrip && OTHER_SERVICE.test(categoryCodes.join());
    return [
      ['another category', isOtherCategory, false],
      ...compareOffer(item, fulfillment, offer),
    ];
  }
  const hasNoCategory = !getText(provider, '$.categories') && !getText(item, '$.category_ids');
  const labels = ['code', 'name'].map(field => getText(item, `$.descriptor.${field}`));
  const isTrip =
    (isOnDemandTrip || hasNoCategory) && !/rental|scheduled|inter.?city/i.test(labels.join());
  return [['a bookable item is left out', hasPickup(provider, item) && isTrip, false]];
};

const compareCatalog = (message: unknown, { offers }: Answer): Comparison[] => [
  ['a catalog was read', offers !== undefined, true],
  ...selectValues(message, '$.catalog.providers').flatMap(provider =>
    selectValues(provider, '$.items').flatMap(item => {
      const itemId = getText(item, '$.id');
      const candidates = (offers ?? []).filter(
        ({ ids }) => ids.providerId === getText(provider, '$.id') && ids.itemId === itemId,
      );
      // Offers that share an id cannot be matched to their items.
      if (findByIds(provider, '$.items', [itemId]).length > 1) return [];
      const comparisons = [
        ...compareItem(provider, item, getTripOffers(candidates, {})[0]),
        ...compareSearchCases(provider, item, candidates),
      ];
      return comparisons.map(([field, ...values]): Comparison => [
        `item ${itemId}: ${field}`,
        ...values,
      ]);
    }),
  ),
];

/** The lowest fee that the rider can be told, going by the order's lines and fixed-amount terms. */
const getMinimumFee = (order: unknown, state: string): number => {
  const isSoftCancel = getText(order, '$.status') === 'SOFT_CANCEL';
  const getTermState = (term: unknown): string =>
    getText(term, '$.fulfillment_state.descriptor.code');
  const terms = selectValues(order, '$.cancellation_terms');
  const listsEarlierDues = terms.some(term => getTermState(term) === 'RIDE_CANCELLED');
  const feeTitle = listsEarlierDues ? 'RIDE_CANCELLATION_CHARGES' : 'CANCELLATION_CHARGES';
  const lineFees = selectValues(order, '$.quote.breakup')
    .filter(line => getText(line, '$.title') === feeTitle)
    .map(line => getRupees(line, '$.price.value') ?? 0);
  const termFees = terms
    .filter(term => isSoftCancel && [state, 'RIDE_CANCELLED'].includes(getTermState(term)))
    .map(term => getRupees(term, '$.cancellation_fee.amount.value') ?? 0);
  return Math.max(0, ...lineFees, ...termFees);
};

const getOtp = (fulfillment: unknown, stopType: string): string | undefined => {
  const stop = selectValues(fulfillment, '$.stops').find(
    entry => getText(entry, '$.type') === stopType,
  );
  return getText(stop, '$.authorization.token').trim() || undefined;
};

const compareBill = (order: unknown, { update = {} }: Answer): Comparison[] => {
  const { fareBreakup = [], isPaid = false, invoiceUrl } = update;
  const statedSum = selectValues(order, '$.quote.breakup')
    .filter(line => !/^(TOTAL.FARE)?$/i.test(getText(line, '$.title')))
    .reduce((sum: number, line) => sum + getNumber(line, '$.price.value'), 0);
  const breakupSum = fareBreakup.reduce((sum, { amount }) => sum + amount, 0);
  const paymentStatuses = new Set(selectValues(order, '$.payments.status'));
  const statedUrl = getText(findByCode(order, '$.documents', 'INVOICE'), '$.url');
  return [
    [`update.fareBreakup sums to ${statedSum}`, Math.abs(breakupSum - statedSum) < 1, true],
    ['a breakup label is a code', fareBreakup.some(({ label }) => /_|[A-Z]{5}/.test(label)), false],
    ['update.isPaid', isPaid, paymentStatuses.size === 1 && paymentStatuses.has('PAID')],
    ['update.invoiceUrl', invoiceUrl, statedUrl.startsWith('https://') ? statedUrl : undefined],
  ];
};

const compareOrder = (action: string, order: unknown, answer: Answer): Comparison[] => {
  const total = getRupees(order, '$.quote.price.value') ?? getRupees(order, '$.quote.value');
  const common: Comparison[] = [
    ['an order was read', answer.order !== undefined, true],
    ['order.total', answer.order?.total, total],
  ];
  const [fulfillment] = selectValues(order, '$.fulfillments');
  const isFareRevision = action === 'on_update' && !fulfillment && total !== undefined;
  if (action === 'on_select' || action === 'on_init' || isFareRevision) return common;

  const { status, cancelledBy, driver, fareFinal, otp, endOtp } = answer.update ?? {};
  const state = getText(fulfillment, '$.state.descriptor.code');
  const expectedStatus =
    getText(order, '$.status') === 'CANCELLED'
      ? 'cancelled'
      : findMatchingKey(STATUS_PATTERNS, state);
  const party = findMatchingKey(PARTY_PATTERNS, getText(order, '$.cancellation.cancelled_by'));
  const showsDriver = status === 'assigned' || status === 'arriving' || status === 'on_trip';
  const namesDriver = getText(fulfillment, '$.agent.person.name').trim() !== '';
  const minimumFee = action === 'on_cancel' ? getMinimumFee(order, state) : 0;
  return [
    ...common,
    [`the state "${state}" is mapped`, status !== undefined, true],
    ['update.status', status === 'no_driver' ? 'cancelled' : status, expectedStatus],
    ['update.cancelledBy', cancelledBy, status === 'cancelled' ? party : undefined],
    ['the driver is missing', showsDriver && namesDriver && !driver, false],
    ['update.otp', otp, showsDriver ? getOtp(fulfillment, 'START') : undefined],
    ['update.endOtp', endOtp, showsDriver ? getOtp(fulfillment, 'END') : undefined],
    ...(status === 'completed' ? compareBill(order, answer) : []),
    ['update.fareFinal', fareFinal, status === 'completed' ? total : undefined],
    [`order.cancelFee is below ${minimumFee}`, (answer.order?.cancelFee ?? 0) < minimumFee, false],
  ];
};

const compareTracking = (message: unknown, { update }: Answer): Comparison[] => {
  const latitude = parseFloat(getText(message, '$.tracking.location.gps')) || undefined;
  return [
    ['tracking was read', update?.tracking !== undefined, true],
    ['update.position.lat', update?.position?.lat, latitude],
  ];
};

const compareCallback = (action: string, payload: unknown, answer: Answer): Comparison[] => {
  const [message] = selectValues(payload, '$.message');
  if (answer.errorCode || action === 'on_rating') return [];
  if (action === 'on_search') return compareCatalog(message, answer);
  if (action === 'on_track') return compareTracking(message, answer);
  return compareOrder(action, selectValues(message, '$.order')[0], answer);
};

/** Returns one message for each value of `answer` that contradicts `payload`. */
export const findMisreads = (action: string, payload: unknown, answer: Answer): string[] =>
  compareCallback(action, payload, answer)
    .filter(([, actual, expected]) => expected !== undefined && actual !== expected)
    .map(([field, actual, expected]) => `${field}: expected ${expected}, got ${actual}`);
