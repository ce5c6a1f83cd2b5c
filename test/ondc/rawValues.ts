import { selectValues } from './jsonPath';

/** A field, the value that the adapter read, and the expected one. Undefined expects nothing. */
export type Comparison = [field: string, actual: unknown, expected: unknown];

export const getText = (root: unknown, jsonPath: string): string =>
  String(selectValues(root, jsonPath)[0] ?? '');

/** 0 for a missing or unreadable value. */
export const getNumber = (root: unknown, jsonPath: string): number =>
  Number(getText(root, jsonPath)) || 0;

/** Undefined for a missing or zero amount. */
export const getRupees = (root: unknown, jsonPath: string): number | undefined =>
  Math.round(getNumber(root, jsonPath)) || undefined;

export const getItemFare = (item: unknown, end: 'minimum' | 'maximum'): number | undefined =>
  getRupees(item, `$.price.${end}_value`) ?? getRupees(item, '$.price.value');

export const findByIds = (root: unknown, jsonPath: string, ids: unknown[]): unknown[] =>
  selectValues(root, jsonPath).filter(entry => ids.map(String).includes(getText(entry, '$.id')));

export const findByCode = (root: unknown, jsonPath: string, code: string): unknown =>
  selectValues(root, jsonPath).findLast(entry => getText(entry, '$.descriptor.code') === code);

export const getCategoryCodes = (provider: unknown, item: unknown): string[] =>
  findByIds(provider, '$.categories', selectValues(item, '$.category_ids')).map(category =>
    getText(category, '$.descriptor.code'),
  );

/** True if a cab or an auto comes to the rider. */
export const hasPickup = (provider: unknown, item: unknown): boolean =>
  findByIds(provider, '$.fulfillments', selectValues(item, '$.fulfillment_ids')).some(
    fulfillment =>
      /^(DELIVERY)?$/.test(getText(fulfillment, '$.type')) &&
      /CAB|AUTO/i.test(getText(fulfillment, '$.vehicle.category')),
  );
