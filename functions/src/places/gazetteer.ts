import type { FoundPlace, Point, Replies } from '@kitna/core';
import type { CityRow } from './cityFile';
import { IndexFiles } from './index/indexFiles';
import { PlaceTable } from './index/placeTable';
import { Vocabulary } from './index/vocabulary';
import type { PastedPoint } from './pasted/coordinates';
import { decodePlusCode } from './pasted/gridCodes';
import { HINTS, parsePastedText } from './pasted/pastedText';
import { kmBetween } from './geometry';
import { isArea } from './place';
import { AddressSearch } from './search/addressSearch';
import { NameMatcher } from './search/nameMatcher';
import { ALL_INDIA, getRegionAround } from './search/regions';
import type { SearchContext } from './search/searchContext';
import { searchText } from './search/searchText';
import { TermExpander } from './search/terms';
import { Surroundings } from './surroundings';
import { parseAddress } from './text/address';
import { getSound, splitWords } from './text/words';

const MAX_RESULTS = 8;
const SAME_AREA_KM = 4;
const SAME_SPOT_KM = 0.5;

/** Finds places by what a rider types or pastes, and names the point under a pin. */
export class Gazetteer {
  private readonly places: PlaceTable;
  private readonly vocabulary: Vocabulary;
  private readonly expander: TermExpander;
  private readonly surroundings: Surroundings;
  private readonly cities: CityRow[];

  constructor(files: IndexFiles) {
    this.places = new PlaceTable(files);
    this.vocabulary = new Vocabulary(files);
    this.expander = new TermExpander(this.vocabulary);
    this.surroundings = new Surroundings(this.places, files.metadata);
    this.cities = files.metadata.cities;
  }

  /** Answers any text: a name, an address, coordinates, a map link, a plus code or a DIGIPIN. */
  resolveText(text: string, near?: Point): Replies['placeSearch'] {
    const pasted = parsePastedText(text);
    const pastedPoint = pasted.shortPlusCode
      ? this.locatePlusCode(pasted.shortPlusCode, pasted.searchText, near)
      : pasted.pastedPoint;
    if (pastedPoint) {
      return { places: [{ ...this.describePin(pastedPoint.point), approx: pastedPoint.approx }] };
    }
    if (pasted.shortPlusCode) return { places: [], hint: HINTS.plusCodeWithoutTown };
    return { places: this.search(pasted.searchText, near), hint: pasted.hint };
  }

  /** Finds places by name or address. */
  search(text: string, near?: Point): FoundPlace[] {
    const results: FoundPlace[] = [];
    for (const result of searchText(text, this.createContext(text, near))) {
      const place = this.places.readPlace(result.place);
      const { name, lat, lng, kind } = place;
      // The centre of an area is not an address, however accurate its coordinates are.
      const approx = place.approx || isArea(place) || result.isSubstitute;
      const found = { name, address: this.surroundings.getAddress(place), lat, lng, kind, approx };
      if (!results.some(earlier => areDuplicates(earlier, found))) results.push(found);
      if (results.length === MAX_RESULTS) break;
    }
    return results;
  }

  describePin(pin: Point): FoundPlace {
    return this.surroundings.describePin(pin);
  }

  private locatePlusCode(code: string, addressText: string, near?: Point): PastedPoint | undefined {
    const address = parseAddress(addressText);
    const location = new AddressSearch(
      address,
      this.createContext(addressText, near),
    ).getLocation();
    const reference = location ?? near;
    // The code of a town that is not in the data may belong far from the rider.
    const approx = !location && address.parts.length > 0;
    return reference && { point: decodePlusCode(code, reference), approx };
  }

  private createContext(text: string, near: Point | undefined): SearchContext {
    const { places, vocabulary, expander, surroundings, cities } = this;
    const matcher = new NameMatcher(places, vocabulary, expander, splitWords(text).at(-1));
    const homeRegion = near ? getRegionAround(near, cities) : ALL_INDIA;
    return { matcher, surroundings, cities, near, homeRegion };
  }
}

export function loadGazetteer(directory: string): Gazetteer {
  return new Gazetteer(new IndexFiles(directory));
}

/** Whether a rider could not tell two results apart, or would not care to. */
function areDuplicates(a: FoundPlace, b: FoundPlace): boolean {
  const isWide = isArea(a) || isArea(b) || a.approx || b.approx;
  const isClose = kmBetween(a, b) <= (isWide ? SAME_AREA_KM : SAME_SPOT_KM);
  if (!isClose) return a.name === b.name && a.address === b.address;
  return getSound(splitWords(a.name).join('')) === getSound(splitWords(b.name).join(''));
}
