import type { VehicleKind } from '@kitna/core';
import type { Vehicle } from '../protocol';

/** Words of a variant or an item's name that give a cab's size. The first match applies. */
const SIZE_WORDS: [VehicleKind, string[]][] = [
  ['suv', ['SUV', 'MUV', 'MPV', 'XL']],
  ['sedan', ['SEDAN']],
  ['mini', ['HATCHBACK', 'MINI']],
];

const SIZE_LABELS: Partial<Record<VehicleKind, string>> = {
  suv: 'SUV',
  sedan: 'Sedan',
  mini: 'Hatchback',
};

const ACRONYMS = new Set(['AC', 'CNG', 'EV', 'MPV', 'MUV', 'SUV', 'XL']);

/** Item names that only repeat the vehicle's category. */
const CATEGORY_NAME = /^(CABS?|AUTO([ _-]?RICKSHAW)?)$/i;

const findCabSize = (label = ''): VehicleKind | undefined => {
  const words = label.toUpperCase().split(/[^A-Z]+/);
  return SIZE_WORDS.find(([, sizeWords]) => sizeWords.some(word => words.includes(word)))?.[0];
};

/** A cab of no stated size is shown as the smallest, so that the picture promises nothing. */
export const getVehicleKind = ({ category, variant }: Vehicle, itemName?: string): VehicleKind =>
  category === 'AUTO_RICKSHAW' ? 'auto' : (findCabSize(variant) ?? findCabSize(itemName) ?? 'mini');

const toTitleCase = (word: string): string =>
  ACRONYMS.has(word) ? word : word.charAt(0) + word.slice(1).toLowerCase();

/** Turns `AUTO-RICKSHAW-EV` into `Auto Rickshaw EV`, and leaves `Non-AC Mini` unchanged. */
const formatItemName = (itemName: string): string => {
  const separators = /[a-z]/.test(itemName) ? /_+/g : /[_-]+/g;
  const words = itemName.replace(separators, ' ').replace(/\b[A-Z]{2,}\b/g, toTitleCase);
  return /[A-Z]/.test(words) ? words : words.charAt(0).toUpperCase() + words.slice(1);
};

/** Returns the label that riders read. */
export const getVehicleClass = ({ category, variant }: Vehicle, itemName?: string): string => {
  if (itemName && !CATEGORY_NAME.test(itemName)) return formatItemName(itemName);
  if (category === 'AUTO_RICKSHAW') return 'Auto';
  const size = findCabSize(variant);
  return (size && SIZE_LABELS[size]) ?? 'Cab';
};
