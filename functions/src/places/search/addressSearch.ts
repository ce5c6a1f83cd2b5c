import type { Point } from '@kitna/core';
import type { PlaceSummary } from '../index/placeTable';
import { isInCircle, type Circle } from '../geometry';
import { isAirport, isArea, isMetropolis, isNotable, isWellKnown } from '../place';
import type { Address } from '../text/address';
import { splitSubdivisions } from '../text/subdivisions';
import { hasNameWord, SECTOR_WORDS, WordClass } from '../text/wordClasses';
import { endsPart, findAddressScope, type AddressScope } from './addressScope';
import { isWholeName, type LabelMatch } from './labelMatch';
import { rankMentions } from './mentionRanking';
import { findMentions, type Mention } from './mentions';
import { isCredibleLocally } from './nameSearch';
import type { RankedMatch } from './ranking';
import { isRegionCenter } from './regions';
import { toResults, type SearchContext, type SearchResult } from './searchContext';
import { areOverlapping, getSpanWords, isWholePart, listPhrases, type Span } from './spans';
import { QUALITY } from './terms';
import { findTownInName } from './townFallback';

/** How far from the centre of a locality or a PIN code a place in it can be. */
const AREA_RADIUS_KM = 3.5;

/** An address names its building in one of its first parts. */
const MAX_PARTS_TO_SEARCH = 3;

interface PhraseResults {
  /** More precise than the locality. */
  leading: SearchResult[];
  /** No better than the locality: a road through it, or one of its many banks. */
  trailing: SearchResult[];
}

/** Whether the mention says where the rest of the text is: "Jayanagar" in "apollo jayanagar". */
function isAnchor(mention: Mention): boolean {
  return mention.namesArea || (mention.place.kind === 'road' && !isWholePart(mention));
}

/** Finds the most precise known place that an address names, followed by the areas around it. */
export class AddressSearch {
  private readonly scope: AddressScope;
  private readonly allMentions: Mention[];
  /** Best first, without the cities. */
  private readonly mentions: Mention[];

  constructor(
    private readonly address: Address,
    private readonly context: SearchContext,
  ) {
    this.allMentions = address.parts.flatMap(part => findMentions(part, context.matcher));
    this.scope = findAddressScope(address, this.allMentions, context);
    const inScope = this.allMentions.filter(({ place }) => this.isInScope(place));
    this.mentions = rankMentions(inScope, address.parts, this.scope);
  }

  /** A point in the city of the address, if the address names any known place. */
  getLocation(): Point | undefined {
    const { pincodePlace, cityMentions } = this.scope;
    return pincodePlace ?? cityMentions[0]?.place ?? this.mentions[0]?.place;
  }

  listResults(): SearchResult[] {
    const { cityMentions, pincodePlace } = this.scope;
    const areaMentions = this.mentions.filter(isAnchor);
    const phrasesByPart = this.address.parts
      .map(part => listPhrases(part, cityMentions, areaMentions))
      .filter(phrases => phrases.length > 0);
    const phrases = phrasesByPart.slice(0, MAX_PARTS_TO_SEARCH).flat();
    const byPhrase = phrases.map(phrase => this.searchPhrase(phrase, phrasesByPart.length === 1));
    const parents = toResults(
      phrases.flatMap(phrase => this.findParent(phrase)),
      true,
    );
    const spots = [
      ...byPhrase.flatMap(({ leading }) => leading),
      ...parents.filter(({ place }) => !isArea(place)),
    ];
    const results = [
      ...spots,
      ...toResults(this.findSubdivision(areaMentions[0]), true),
      ...toResults(this.mentions, true),
      ...parents,
      ...toResults(pincodePlace ? [{ place: pincodePlace }] : [], true),
      ...(spots.length > 0 ? [] : byPhrase.flatMap(({ trailing }) => trailing)),
    ];
    return results.length > 0 ? results : toResults(this.findCityFallback(), true);
  }

  /** The last resort, for a text that matches no place by name or by address. */
  listTownResults(): SearchResult[] {
    const mentions = this.allMentions.filter(({ place }) => !this.isHomeMetropolis(place));
    const town = findTownInName(this.address, mentions, this.context);
    return toResults(town ? [town] : [], true);
  }

  /** The centre of the rider's own metropolis says nothing about where in it they want to go. */
  private isHomeMetropolis(place: PlaceSummary): boolean {
    const { near, homeRegion } = this.context;
    return near !== undefined && isMetropolis(place) && isRegionCenter(place, homeRegion);
  }

  private isInScope(place: PlaceSummary): boolean {
    const { region, state } = this.scope;
    if (!isInCircle(place, region)) return false;
    return state === undefined || this.context.matcher.places.readPlace(place).state === state;
  }

  /** The locality or PIN code that the rest of the address puts `phrase` in. */
  private findArea(phrase: Span): Circle | undefined {
    const mention = this.mentions.find(other => isAnchor(other) && !areOverlapping(other, phrase));
    const center = mention?.place ?? this.scope.pincodePlace;
    return center && { center, radiusKm: AREA_RADIUS_KM };
  }

  private findByName(
    words: string[],
    area: Circle | undefined,
    accepts: (match: LabelMatch) => boolean,
  ): RankedMatch[] {
    const { region, origin, cityMentions } = this.scope;
    return this.context.matcher.findByName({
      words,
      circle: area ?? this.scope.townCircle ?? region,
      origin: area?.center ?? origin,
      // "Delhi Public School" begins with a city, and need not be in it.
      notableOnly: !cityMentions.every(endsPart),
      accepts: match => accepts(match) && this.isInScope(match.place),
    });
  }

  private searchPhrase(phrase: Span, isOnlyPhrase: boolean): PhraseResults {
    const words = getSpanWords(phrase);
    const area = this.findArea(phrase);
    const isNamed = hasNameWord(words);
    if (!isNamed && !isOnlyPhrase) return { leading: [], trailing: [] };
    const matches = this.findByName(words, area, match => {
      if (isOnlyPhrase && isNamed)
        return isCredibleLocally(match) && match.quality >= QUALITY.oneTypo;
      if (!isNamed && !area && !this.scope.cityMentions[0]) return isAirport(match.place);
      if (isWellKnown(match.place)) return match.quality >= QUALITY.oneTypo;
      if (!isNamed) return area !== undefined;
      // One word among several parts may be a person's name, so it must be the place's whole name.
      const isComplete = words.length > 1 ? isWholeName(match) : match.untypedClasses.length === 0;
      return isComplete && isCredibleLocally(match);
    });
    const isLeading = ({ place }: LabelMatch): boolean => {
      if (place.kind === 'road') return isOnlyPhrase && (isNamed || isWellKnown(place));
      if (!isNamed) return !area || isAirport(place);
      return !phrase.part.isContext || isWellKnown(place);
    };
    const isSubstitute = this.address.hasUnit || phrase.part.isContext || (!isOnlyPhrase && !area);
    return {
      leading: toResults(matches.filter(isLeading), isSubstitute),
      trailing: toResults(
        matches.filter(match => !isLeading(match)),
        isSubstitute || !isOnlyPhrase,
      ),
    };
  }

  /** Joins "Sector 14" or "5th Block" to the locality or city that the address names elsewhere. */
  private findSubdivision(areaMention: Mention | undefined): RankedMatch[] {
    const isSector = (words: string[]): boolean => words.some(word => SECTOR_WORDS.has(word));
    // The "east" of "East Point College, Andheri" is no side of Andheri.
    const subdivisions = this.address.parts.flatMap(part => {
      const split = splitSubdivisions(part.words);
      const isOfArea = part === areaMention?.part || split.baseWords.length === 0;
      return split.subdivisions.filter(words => isOfArea || isSector(words));
    });
    const isExact = (match: LabelMatch): boolean =>
      isWholeName(match) && match.quality >= QUALITY.oneTypo && match.place.kind !== 'road';
    const inArea = subdivisions.slice(-MAX_PARTS_TO_SEARCH).flatMap(words => {
      if (!areaMention) return [];
      const area = { center: areaMention.place, radiusKm: 2 * AREA_RADIUS_KM };
      return this.findByName([...getSpanWords(areaMention), ...words], area, isExact).slice(0, 1);
    });
    const sector = subdivisions.find(isSector);
    if (inArea.length > 0 || !sector) return inArea;

    const matches = this.findSector(sector, areaMention);
    // Sector 44-B lies in Sector 44.
    return matches.length > 0 ? matches : this.findSector(sector.slice(0, 2), areaMention);
  }

  /** Finds a sector whose name lacks the address's locality, by the town and PIN code around it. */
  private findSector(sector: string[], areaMention: Mention | undefined): RankedMatch[] {
    const [cityMention] = this.scope.cityMentions;
    const center = areaMention?.place ?? this.scope.pincodePlace;
    const town = cityMention && this.findTown(cityMention.place);
    const matches = this.findByName(
      sector,
      center && { center, radiusKm: (areaMention ? 1 : 3) * AREA_RADIUS_KM },
      ({ place, quality, untypedClasses }) =>
        quality >= QUALITY.synonym &&
        !untypedClasses.includes(WordClass.Designator) &&
        (isArea(place) || isWellKnown(place)) &&
        (town === undefined || this.findTown(place) === town),
    );
    if (center || cityMention) return matches;
    // Chandigarh has one Sector 34, but Delhi NCR has several.
    const areas = matches.filter(({ place }) => isArea(place));
    return areas.length === 1 ? areas : [];
  }

  private findTown(place: PlaceSummary): string | undefined {
    const { matcher, surroundings } = this.context;
    return surroundings.getTownNames(matcher.places.readPlace(place))[0];
  }

  /** BTM Layout for "btm 2nd stage", when that stage is not in the data. */
  private findParent(phrase: Span): RankedMatch[] {
    const { subdivisions, baseWords } = splitSubdivisions(getSpanWords(phrase));
    if (subdivisions.length === 0 || !(hasNameWord(baseWords) || baseWords.includes('airport')))
      return [];
    const accepts = (match: LabelMatch): boolean =>
      match.quality >= QUALITY.oneTypo &&
      (isAirport(match.place) || (isWholeName(match) && isNotable(match.place)));
    return this.findByName(baseWords, this.findArea(phrase), accepts).slice(0, 1);
  }

  private findCityFallback(): Mention[] {
    const isWholeAddress = (mention: Mention): boolean =>
      this.address.parts[0] === mention.part && isWholePart(mention);
    return this.scope.cityMentions
      .filter(endsPart)
      .filter(mention => isWholeAddress(mention) || !this.isHomeMetropolis(mention.place))
      .slice(0, 1);
  }
}
