import { metresBetween, type City, type Point } from '@kitna/core';
import type { StdArea } from '../../../places/cityFile';

/**
 * Only centres are known, and a city reaches further than its neighbours do: Delhi's airport is
 * nearer to the centre of Gurugram than to its own. This ratio best fits the places around Delhi.
 */
const CITY_REACH = 2.2;

/** A subclass, because a comparison logs only an error's class name. */
class MissingStdCode extends Error {}

/** Sellers go by the dialling code of the pickup's own town: Gurugram is not Delhi. */
export const cityCodeAt = (pickup: Point, city: City, towns: readonly StdArea[]): string => {
  const [town] = towns
    .filter(({ center }) => metresBetween(center, city.center) <= city.radiusKm * 1000)
    .map(({ center, stdCode }) => ({ stdCode, metres: metresBetween(pickup, center) }))
    .filter(({ metres }) => metres * CITY_REACH < metresBetween(pickup, city.center))
    .sort((a, b) => a.metres - b.metres);
  const { stdCode } = town ?? city;
  if (!stdCode) throw new MissingStdCode(`The city ${city.id} has no stdCode`);
  return `std:${stdCode}`;
};
