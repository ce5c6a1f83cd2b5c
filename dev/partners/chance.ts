import { hash } from 'node:crypto';

/** A number from 0 up to 1 that looks random and is always the same for the same key. */
export const chance = (key: string): number => hash('sha1', key, 'buffer').readUInt32BE() / 2 ** 32;

export const wholeBetween = (min: number, max: number, key: string): number =>
  min + Math.floor(chance(key) * (max - min + 1));

export const pick = <Item>(items: readonly Item[], key: string): Item =>
  items[wholeBetween(0, items.length - 1, key)] as Item;
