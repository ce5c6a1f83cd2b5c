import type { Point } from '@kitna/core';
import type { PlaceSummary } from '../index/placeTable';
import { isInCircle, kmBetween, type Circle } from '../geometry';
import { isWellKnown } from '../place';
import type { Address } from '../text/address';
import { hasNameWord } from '../text/wordClasses';
import { toWordSet } from '../text/wordLists';
import { isLatin } from '../text/words';
import type { Mention } from './mentions';
import { getPoints, sortByPoints } from './ranking';
import { ALL_INDIA, getRegionAround, isRegionCenter } from './regions';
import type { SearchContext } from './searchContext';
import { containsSpan, getSpanWords, isWholePart, keepLongest } from './spans';
import { QUALITY } from './terms';

/** A PIN code further than this from the city in its address is mistyped. */
const PINCODE_TO_CITY_KM = 80;
const MIN_UNMISTAKABLE_LENGTH = 6;
const MIN_UNMISTAKABLE_IMPORTANCE = 60;
const LESSER_CITY_RADIUS_KM = 18;
const REMOTE_TOWN_KM = 300;
const SAME_STATE_POINTS = 100;

/** These may follow a city's name, as may a postal zone: "Bengaluru Urban", "Chennai 20". */
const CITY_SUFFIXES = toWordSet('urban rural suburban city north south east west');

/** The part of India that an address is in. */
export interface AddressScope {
  region: Circle;
  /** Set when the address names a lesser city of the region, such as Noida. */
  townCircle?: Circle;
  origin: Point | undefined;
  /** The mentions of cities in the region, or of its one town, the most specific first. */
  cityMentions: Mention[];
  pincodePlace: PlaceSummary | undefined;
  /** Set when the address names its state and nothing narrower. */
  state?: string;
}

export function endsPart({ part, end }: Mention): boolean {
  return part.words.slice(end).every(word => CITY_SUFFIXES.has(word) || /^\d/.test(word));
}

/** Gandhi Nagar and Sri Nagar are localities of many cities. */
export function isCommonLocalityName(mention: Mention): boolean {
  return getSpanWords(mention)[1] === 'nagar';
}

function findPincodePlace(
  { pincode }: Address,
  { matcher }: SearchContext,
): PlaceSummary | undefined {
  const wordId = pincode === undefined ? undefined : matcher.vocabulary.findId(pincode);
  if (wordId === undefined) return undefined;
  return matcher.places
    .findNotableWithWord(wordId, ALL_INDIA)
    .find(({ kind }) => kind === 'pincode');
}

/** Many shops and buildings are named after a town, so its position in the text matters. */
function canNameRegion(mention: Mention, address: Address): boolean {
  const { place, part, start, quality } = mention;
  const [firstWord = ''] = getSpanWords(mention);
  if (isCommonLocalityName(mention) && address.state === undefined) return false;
  const isLongWord = isLatin(firstWord) && firstWord.length >= MIN_UNMISTAKABLE_LENGTH;
  if (quality < QUALITY.longestPrefix && !isLongWord) return false;
  if (place.kind === 'city')
    return endsPart(mention) || (start === 0 && address.parts.length === 1);
  if (!endsPart(mention) || !hasNameWord(getSpanWords(mention))) return false;
  if (quality < QUALITY.synonym && address.parts.length === 1) return false;
  const isLastPart = part === address.parts.at(-1);
  if (place.kind === 'locality')
    return (
      isLastPart &&
      (address.parts.length > 1 || address.hasUnit) &&
      isWholePart(mention) &&
      isWellKnown(place)
    );
  if (place.kind !== 'town') return false;
  if (isWholePart(mention)) return isLastPart || part !== address.parts[0];
  const isUnmistakable = isLongWord && place.importance >= MIN_UNMISTAKABLE_IMPORTANCE;
  return isLastPart && (address.state !== undefined || isUnmistakable);
}

/** The last city in the address, or else its last town, unless that is also a local name. */
function chooseRegionMention(
  address: Address,
  mentions: Mention[],
  { matcher, near, homeRegion }: SearchContext,
): Mention | undefined {
  const isInState = ({ place }: Mention): boolean =>
    address.state === undefined || matcher.places.readPlace(place).state === address.state;
  const localMentions = mentions.filter(
    mention =>
      near &&
      mention.place.kind !== 'city' &&
      isInCircle(mention.place, homeRegion) &&
      isInState(mention),
  );
  const isPlausible = (candidate: Mention): boolean => {
    const { place, quality } = candidate;
    const localNamesakes = localMentions.filter(local => containsSpan(local, candidate));
    if (place.kind === 'city') {
      return (
        isInCircle(place, homeRegion) || localNamesakes.every(local => local.quality < quality)
      );
    }
    // A remote small town is more often the namesake of a neighbourhood that the data lacks.
    const isRemote = near !== undefined && kmBetween(place, near) > REMOTE_TOWN_KM;
    const isDoubtful = isRemote && !isWellKnown(place) && address.state === undefined;
    return localNamesakes.length === 0 && !isDoubtful;
  };
  const candidates = keepLongest(
    mentions.filter(mention => canNameRegion(mention, address)),
  ).filter(isPlausible);
  const last =
    candidates.findLast(({ place, part }) => place.kind === 'city' && part !== address.parts[0]) ??
    candidates.findLast(mention => mention.place.kind === 'city' || isInState(mention));
  const namesakes = candidates.filter(mention => last && containsSpan(last, mention));
  const scored = namesakes.map(mention => ({
    mention,
    points:
      getPoints(mention.place, mention.quality, near) +
      (isInState(mention) ? SAME_STATE_POINTS : 0),
  }));
  return sortByPoints(scored)[0]?.mention;
}

export function findAddressScope(
  address: Address,
  mentions: Mention[],
  context: SearchContext,
): AddressScope {
  let regionMention = chooseRegionMention(address, mentions, context);
  let pincodePlace = findPincodePlace(address, context);
  if (
    regionMention &&
    pincodePlace &&
    kmBetween(regionMention.place, pincodePlace) > PINCODE_TO_CITY_KM
  ) {
    if (regionMention.place.kind === 'city') pincodePlace = undefined;
    else regionMention = undefined;
  }

  const center = pincodePlace ?? regionMention?.place;
  if (!center) {
    const { state } = address;
    const region = state ? ALL_INDIA : context.homeRegion;
    return { region, origin: context.near, cityMentions: [], pincodePlace, state };
  }
  const region = getRegionAround(center, context.cities);
  const cityMentions = keepLongest(
    mentions.filter(
      mention =>
        (mention === regionMention && mention.place.kind !== 'locality') ||
        (mention.place.kind === 'city' && endsPart(mention) && isInCircle(mention.place, region)),
    ),
  );
  const city = cityMentions[0]?.place;
  const isLesserCity = city && !isRegionCenter(city, region);
  const townCircle = isLesserCity ? { center: city, radiusKm: LESSER_CITY_RADIUS_KM } : undefined;
  return { region, townCircle, origin: pincodePlace ?? city ?? center, cityMentions, pincodePlace };
}
