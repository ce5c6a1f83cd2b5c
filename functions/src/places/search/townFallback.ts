import { kmBetween } from '../geometry';
import { isMetropolis, isPopularDestination, isWellKnown } from '../place';
import type { Address } from '../text/address';
import { endsPart, isCommonLocalityName } from './addressScope';
import type { Mention } from './mentions';
import { getPoints, sortByPoints } from './ranking';
import type { SearchContext } from './searchContext';
import { QUALITY } from './terms';

/** A rider this close to the centre of a town is in it. */
const OWN_TOWN_KM = 10;
/** Beyond this, only a city or a popular destination is a likely end of a ride. */
const OUTSTATION_RANGE_KM = 400;

/**
 * Kinds of place that are named after the town that they are in. Hotel, palace, house, garden and
 * the like are left out, since businesses anywhere have such names: Udupi Hotel, Patiala House.
 */
const TOWN_FEATURES = [
  'bus (stand|station|stop|depot|adda)|railway station|(civil|government|govt) hospital',
  '(mall|palace|station) road',
  'resorts?|home ?stays?',
  'lake|beach|(water)?falls|dam|fort|zoo|botanical gardens?|temple|mandir',
].join('|');
const FEATURE_AFTER_TOWN = new RegExp(`^(new |old )?(${TOWN_FEATURES})( road)?( hotel| resort)?$`);
const FEATURE_BEFORE_TOWN = new RegExp(`\\b(${TOWN_FEATURES})$`);

/** True for "ooty lake" and "sterling resort ooty", but not for "ooty chocolates". */
function isNextToFeature(mention: Mention): boolean {
  const { part, start, end } = mention;
  return endsPart(mention)
    ? FEATURE_BEFORE_TOWN.test(part.words.slice(0, start).join(' '))
    : FEATURE_AFTER_TOWN.test(part.words.slice(end).join(' '));
}

/** Whether the text names a place in the mentioned town, and not one named after it. */
function isLocationOfText(mention: Mention, { near }: SearchContext): boolean {
  const { place } = mention;
  const distanceKm = near ? kmBetween(place, near) : Infinity;
  if (distanceKm <= OWN_TOWN_KM) return !isMetropolis(place);
  // Pune has an Omkareshwar Temple of its own, 470 km from the town.
  const isLikelyDestination =
    distanceKm <= OUTSTATION_RANGE_KM ? isWellKnown(place) : isPopularDestination(place);
  return isLikelyDestination && isNextToFeature(mention);
}

/** Finds the town or city that an unknown name such as "coorg resort" is in. */
export function findTownInName(
  { parts, state }: Address,
  mentions: Mention[],
  context: SearchContext,
): Mention | undefined {
  // In a longer address, "near Tirupati Temple" is a landmark of the neighbourhood.
  if (parts.length !== 1) return undefined;
  const { matcher, near } = context;
  const candidates = mentions
    .filter(({ place }) => place.kind === 'city' || place.kind === 'town')
    .filter(mention => mention.quality >= QUALITY.transliterated && !isCommonLocalityName(mention))
    .filter(({ place }) => state === undefined || matcher.places.readPlace(place).state === state)
    .filter(mention => isLocationOfText(mention, context))
    .map(mention => ({ ...mention, points: getPoints(mention.place, mention.quality, near) }));
  return sortByPoints(candidates)[0];
}
