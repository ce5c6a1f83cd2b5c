import type { FareLine, RideUpdate } from '@kitna/core';
import type { RawOrder } from './rawOrder';

/** Only the titles that would be unclear if spelled out. */
const LINE_LABELS = new Map([
  ['ADD_ON', 'Extra time or distance'],
  ['ADD_ONS', 'Extra time or distance'],
  ['BUYER_ADDITIONAL_AMOUNT', 'Extra that you offered'],
  ['BUYER_FINDER_FEES', 'Booking fee'],
  ['CUSTOMER_SELECTED_FARE', 'Extra that you offered'],
  ['DEAD_KILOMETER_FARE', 'Pickup charge'],
  ['DEAD_KM_FARE', 'Pickup charge'],
  ['DRIVER_BATA', 'Driver’s allowance'],
  ['DRIVER_SELECTED_FARE', 'Extra asked by the driver'],
  ['NEGOTIATED_FARE_DELTA', 'Agreed fare change'],
]);

const ACRONYM = /\b(ac|[cis]?gst|mcd|tds|upi|vat)\b/g;

/** Some sellers repeat the total as a line. */
const TOTAL_TITLE = 'TOTAL_FARE';

/** Turns `AIRPORT_ENTRY_FEE` into `Airport entry fee`. */
const formatTitle = (title: string): string => {
  const words = title
    .toLowerCase()
    .replace(/_+/g, ' ')
    .trim()
    .replace(ACRONYM, acronym => acronym.toUpperCase());
  return words.charAt(0).toUpperCase() + words.slice(1);
};

/** Rounds the running total instead of each line, so that the lines add up to the rounded fare. */
const getBreakup = ({ quote }: RawOrder): FareLine[] | undefined => {
  const lines: FareLine[] = [];
  let totalPaise = 0;
  for (const { title, price = 0 } of quote?.breakup ?? []) {
    if (title === TOTAL_TITLE) continue;
    const previousRupees = Math.round(totalPaise / 100);
    totalPaise += Math.round(price * 100);
    const amount = Math.round(totalPaise / 100) - previousRupees;
    if (amount !== 0) lines.push({ label: LINE_LABELS.get(title) ?? formatTitle(title), amount });
  }
  return lines.length > 0 ? lines : undefined;
};

/** Returns undefined if no payment has a status. */
const isFullyPaid = ({ payments }: RawOrder): boolean | undefined => {
  const statuses = payments.flatMap(({ status }) => status ?? []);
  return statuses.length > 0 ? statuses.every(status => status === 'PAID') : undefined;
};

/** Returns what a finished order says about its fare and payment. */
export const getBill = (order: RawOrder): RideUpdate => ({
  fareFinal: order.quote?.total || undefined,
  fareBreakup: getBreakup(order),
  isPaid: isFullyPaid(order),
  invoiceUrl: order.documents.find(({ descriptor }) => descriptor.code === 'INVOICE')?.url,
});
