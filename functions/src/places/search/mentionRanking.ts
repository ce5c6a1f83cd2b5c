import type { Point } from '@kitna/core';
import { kmBetween } from '../geometry';
import { isArea, isWellKnown } from '../place';
import type { AddressPart } from '../text/address';
import { endsPart, type AddressScope } from './addressScope';
import type { Mention } from './mentions';
import { getPoints, sortByPoints } from './ranking';
import { areOverlapping, containsSpan, isWholePart, keepLongest } from './spans';

/** Two places this close in one address confirm each other. */
const CORROBORATION_KM = 5;
/** Two places this far apart cannot both be where the address is. */
const CONTRADICTION_KM = 10;
/** An area contradicts an earlier mention unless that is more important by over this. */
const CONTRADICTION_IMPORTANCE_MARGIN = 8;

const POINTS = {
  corroborated: 40,
  contradicted: -30,
  atPincode: 15,
  position: 15,
  wholePart: 12,
  spot: 12,
  context: -10,
  road: -15,
  stationAsArea: -15,
};

function areCorroborating(a: Point, b: Point): boolean {
  return kmBetween(a, b) <= CORROBORATION_KM;
}

/** The station "Whitefield Bangalore" must not outweigh Whitefield by its longer name. */
function preferAreas(mentions: Mention[]): Mention[] {
  const areas = mentions.filter(({ place }) => isArea(place));
  const isRedundantStation = (mention: Mention): boolean =>
    mention.namesArea &&
    !isArea(mention.place) &&
    areas.some(
      area =>
        areOverlapping(area, mention) &&
        !containsSpan(area, mention) &&
        areCorroborating(area.place, mention.place),
    );
  return mentions.filter(mention => !isRedundantStation(mention));
}

function getKindPoints({ place, namesArea }: Mention, isCorroborated: boolean): number {
  if (namesArea) return isArea(place) ? 0 : POINTS.stationAsArea;
  if (place.kind === 'road') return POINTS.road;
  // A hospital far from the locality that the text names is another branch.
  return isCorroborated ? POINTS.spot : -POINTS.spot;
}

function scoreMention(
  mention: Mention,
  mentions: Mention[],
  parts: AddressPart[],
  { origin, pincodePlace }: AddressScope,
): Mention & { points: number; isCorroborated: boolean } {
  const { place, part, quality } = mention;
  const partIndex = parts.indexOf(part);
  const pincodeKm = pincodePlace ? kmBetween(place, pincodePlace) : Infinity;
  const isCorroborated =
    pincodeKm <= CORROBORATION_KM ||
    mentions.some(other => !areOverlapping(other, mention) && areCorroborating(other.place, place));
  const contradicts = (other: Mention): boolean =>
    other.namesArea &&
    isWholePart(other) &&
    !other.part.isContext &&
    other.place.importance + CONTRADICTION_IMPORTANCE_MARGIN >= place.importance &&
    parts.indexOf(other.part) > partIndex &&
    kmBetween(other.place, place) > CONTRADICTION_KM;
  // An address goes from narrow to wide. A narrow name is more precise, but has more namesakes.
  const positionPoints = (isCorroborated ? -1 : 1) * POINTS.position * (partIndex / parts.length);
  const points =
    getPoints(place, (1 + quality) / 2, origin) +
    getKindPoints(mention, isCorroborated) +
    positionPoints +
    POINTS.atPincode * Math.max(0, 1 - pincodeKm / CORROBORATION_KM) +
    (isCorroborated ? POINTS.corroborated : 0) +
    (mentions.some(contradicts) ? POINTS.contradicted : 0) +
    (isWholePart(mention) ? POINTS.wholePart : 0) +
    (part.isContext ? POINTS.context : 0);
  return { ...mention, points, isCorroborated };
}

/**
 * Orders the mentions inside a city by how likely each is to be where the address is. Keeps the
 * best and the mentions around it, and the rival readings too when nothing confirms the best.
 */
export function rankMentions(
  mentions: Mention[],
  parts: AddressPart[],
  scope: AddressScope,
): Mention[] {
  const { cityMentions, pincodePlace } = scope;
  const citySpans = [...cityMentions, ...mentions.filter(({ place }) => place.kind === 'city')];
  const isBelowCity = (mention: Mention): boolean =>
    !citySpans.some(city => containsSpan(city, mention));
  // Riders get a PIN code wrong more often than a well-known locality.
  const isCompatibleWithPincode = (mention: Mention): boolean =>
    !pincodePlace ||
    areCorroborating(mention.place, pincodePlace) ||
    (isWellKnown(mention.place) && endsPart(mention));
  const candidates = keepLongest(preferAreas(mentions))
    .filter(isBelowCity)
    .filter(isCompatibleWithPincode);
  const [best, ...others] = sortByPoints(
    candidates.map(mention => scoreMention(mention, candidates, parts, scope)),
  );
  if (!best) return [];
  const isAlternative = (other: Mention): boolean =>
    areCorroborating(other.place, best.place) ||
    (!best.isCorroborated && (areOverlapping(other, best) || isWholePart(other)));
  return [best, ...others.filter(isAlternative)];
}
