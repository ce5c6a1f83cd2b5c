import { findCoordinates, type PastedPoint } from './coordinates';
import { decodePlusCode, findDigipin, findPlusCode, isShortPlusCode } from './gridCodes';
import { findLink, parseMapLink } from './mapLinks';

export const HINTS = {
  shortLink:
    'A short link doesn’t say where the place is, so open it and paste the address, plus code or coordinates instead.',
  linkWithoutPlace:
    'This link doesn’t say where the place is, so paste the address, plus code or coordinates instead.',
  plusCodeWithoutTown: 'Add the city after the plus code.',
};

interface PastedText {
  /** From coordinates, a map link, a full plus code or a DIGIPIN. */
  pastedPoint?: PastedPoint;
  /** To be decoded near the place that `searchText` names. */
  shortPlusCode?: string;
  /** What is left to search for by name. */
  searchText: string;
  /** Tells the rider what to paste instead. */
  hint?: string;
}

function parsePlainText(text: string): PastedText {
  const pastedPoint = findCoordinates(text);
  if (pastedPoint) return { pastedPoint, searchText: '' };
  const plusCode = findPlusCode(text);
  if (plusCode && isShortPlusCode(plusCode)) {
    return { shortPlusCode: plusCode, searchText: text.replace(plusCode, '').trim() };
  }
  const point = plusCode ? decodePlusCode(plusCode) : findDigipin(text);
  return point ? { pastedPoint: { point, approx: false }, searchText: '' } : { searchText: text };
}

/** Finds the exact location that the text holds, if it holds one. */
export function parsePastedText(text: string): PastedText {
  const link = findLink(text);
  if (!link) return parsePlainText(text);
  const { pastedPoint, placeText, isShort } = parseMapLink(link);
  if (pastedPoint) return { pastedPoint, searchText: '' };
  if (placeText) return parsePlainText(placeText);

  // Maps apps share a place's name and address together with its short link.
  const rest = parsePlainText(text.replace(link, '').trim());
  if (rest.pastedPoint || rest.shortPlusCode) return rest;
  return { ...rest, hint: isShort ? HINTS.shortLink : HINTS.linkWithoutPlace };
}
