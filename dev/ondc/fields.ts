import type { Point } from '@kitna/core';
import type { Seller } from './sellers';

export const formatMoney = (rupees: unknown): string =>
  typeof rupees === 'number' ? rupees.toFixed(2) : 'N/A';

export const formatGps = ({ lat, lng }: Point): string => `${lat.toFixed(6)},${lng.toFixed(6)}`;

/** `groups` holds each group's values by the group's code. */
export const createTags = (
  { habits }: Seller,
  groups: Record<string, Record<string, unknown>>,
): unknown => {
  const tags = Object.entries(groups).map(([code, values]) => ({
    descriptor: { code },
    list: Object.entries(values).map(([name, value]) => ({
      descriptor: { code: name },
      value: value?.toString(),
    })),
  }));
  return habits.has('nestsTags') ? [null, tags] : tags;
};

export const createQuote = (
  { quoteTtl }: Seller,
  total: unknown,
  lines: Record<string, unknown>,
): object => ({
  price: { currency: 'INR', value: formatMoney(total) },
  breakup: Object.entries(lines).map(([title, rupees]) => ({
    title,
    price: { currency: 'INR', value: formatMoney(rupees) },
  })),
  ttl: quoteTtl,
});
