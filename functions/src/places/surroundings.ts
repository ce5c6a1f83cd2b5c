import type { FoundPlace, Point } from '@kitna/core';
import type { IndexMetadata } from './index/indexFiles';
import type { PlaceSummary, PlaceTable } from './index/placeTable';
import { kmBetween, sortByDistance } from './geometry';
import { isAirport, isArea, TERMINAL_TO_AIRPORT_KM, type Place } from './place';
import { findServiceArea } from './search/regions';

const AT_PLACE_KM = 0.06;
const LANDMARK_KM = 0.3;
const AIRPORT_KM = 1.5;
const LOCALITY_KM = 1.5;
const PIN_CODE_KM = 5;
const OWN_TOWN_KM = 4;
const NEAR_KM = 10;
/** A service area reaches out to its airport, but an address this far out is another town's. */
const CITY_PROPER_KM = 25;
const MAX_CANDIDATES = 12;

const NEIGHBOURHOOD_KINDS = ['locality', 'town'];
const REMOTE_LANDMARK_KINDS = ['locality', 'town', 'city', 'pincode', 'rail_station', 'airport'];

type Spot = Point & Pick<Place, 'name' | 'kind' | 'state' | 'pincode'>;

/** Says where a point is, in the words of the places around it. */
export class Surroundings {
  private readonly spotKinds: string[];

  constructor(
    private readonly places: PlaceTable,
    private readonly metadata: IndexMetadata,
  ) {
    this.spotKinds = places.kinds.filter(kind => !isArea({ kind }));
  }

  /** The line under a name: "Koramangala, Bengaluru 560034". */
  getAddress(spot: Spot): string {
    if (spot.kind === 'city') return spot.state;
    // The terminals of one airport have one address, by which the app groups them.
    const airport =
      spot.kind === 'airport_terminal' &&
      this.findNearest(spot, TERMINAL_TO_AIRPORT_KM, ['airport']);
    if (airport) return airport.name;
    const townNames = this.getTownNames(spot);
    const names = [this.getLocalityName(spot, townNames[0]), ...townNames].filter(
      name => name && name !== spot.name,
    );
    return `${names.join(', ') || spot.state} ${spot.pincode}`.trim();
  }

  /** Names a pin without moving it. */
  describePin({ lat, lng }: Point): FoundPlace {
    const pin = { lat, lng, kind: 'pin', approx: false };
    const place =
      this.chooseBestKnown(this.findAround(pin, LANDMARK_KM, this.spotKinds), pin, LANDMARK_KM) ??
      this.findNearest(pin, AIRPORT_KM, ['airport']) ??
      this.chooseBestKnown(
        this.findAround(pin, LOCALITY_KM, NEIGHBOURHOOD_KINDS),
        pin,
        LOCALITY_KM,
      ) ??
      this.findNearest(pin, NEAR_KM, REMOTE_LANDMARK_KINDS);
    if (!place) {
      return { ...pin, name: 'Dropped pin', address: `${lat.toFixed(5)}, ${lng.toFixed(5)}` };
    }
    const isAtPlace = !place.approx && kmBetween(pin, place) <= AT_PLACE_KM;
    // A neighbour's PIN code need not be the pin's.
    const neighbour = { ...place, ...(isArea(place) && { lat, lng }), pincode: '' };
    const address = this.getAddress(isAtPlace ? place : neighbour);
    return { ...pin, name: isAtPlace ? place.name : `Near ${place.name}`, address };
  }

  /** A city by itself, or a lesser town with its state. */
  getTownNames(spot: Spot): string[] {
    const { townsByPinPrefix } = this.metadata;
    // The PIN code nearest to Sector 56 Noida is Ghaziabad's.
    const sectorTown = /^Sector \w+ (.+)$/.exec(spot.name)?.[1];
    if (sectorTown && Object.values(townsByPinPrefix).includes(sectorTown)) return [sectorTown];

    const isInState = ({ state }: { state: string }): boolean =>
      !spot.state || state === spot.state;
    const pincode = spot.pincode || this.findNearestPincode(spot, isInState);
    const postalTown = [6, 5, 4, 3]
      .map(digits => pincode && townsByPinPrefix[pincode.slice(0, digits)])
      .find(Boolean);
    if (postalTown) return [postalTown];

    const city = findServiceArea(spot, this.metadata.cities);
    if (city && isInState(city)) {
      const isOutlying = kmBetween(spot, city.center) > CITY_PROPER_KM;
      if (!isOutlying || isAirport(spot)) return [city.name];
    }
    const town = this.findNearest(spot, OWN_TOWN_KM, ['town', 'city']);
    return town && isInState(town) ? [town.name, town.state] : [spot.state || (city?.state ?? '')];
  }

  /** Most localities are obscure post offices, which would help nobody to place a spot. */
  private getLocalityName(spot: Spot, town: string | undefined): string | undefined {
    if (isArea(spot) || spot.kind === 'airport') return undefined;
    const localities = this.findWellKnownLocalities(spot);
    const locality = this.chooseBestKnown(localities, spot, LOCALITY_KM);
    if (!locality || locality.name === town || spot.name.includes(locality.name)) return undefined;
    return this.getTownNames(locality)[0] === town ? locality.name : undefined;
  }

  private findNearestPincode(point: Point, accepts: (place: Place) => boolean): string | undefined {
    const candidates = [
      ...this.findWellKnownLocalities(point),
      ...this.findAround(point, PIN_CODE_KM, ['pincode']),
    ];
    for (const candidate of sortByDistance(candidates, point)) {
      const place = this.places.readPlace(candidate);
      if (place.pincode && accepts(place)) return place.pincode;
    }
    return undefined;
  }

  private findNearest(point: Point, radiusKm: number, kinds: string[]): Place | undefined {
    const [nearest] = sortByDistance(this.findAround(point, radiusKm, kinds), point);
    return nearest && this.places.readPlace(nearest);
  }

  /** Prefers a well-known or confirmed place to a slightly nearer obscure one. */
  private chooseBestKnown(
    places: PlaceSummary[],
    point: Point,
    radiusKm: number,
  ): Place | undefined {
    const getRemoteness = (place: Place): number =>
      (kmBetween(point, place) + radiusKm / (place.approx ? 4 : 20)) / place.importance ** 2;
    return sortByDistance(places, point)
      .slice(0, MAX_CANDIDATES)
      .map(place => this.places.readPlace(place))
      .sort((a, b) => getRemoteness(a) - getRemoteness(b))[0];
  }

  private findWellKnownLocalities(center: Point): PlaceSummary[] {
    const circle = { center, radiusKm: LOCALITY_KM };
    return NEIGHBOURHOOD_KINDS.flatMap(kind => this.places.findWellKnownOfKind(kind, circle));
  }

  private findAround(center: Point, radiusKm: number, kinds: string[]): PlaceSummary[] {
    return kinds.flatMap(kind => this.places.findOfKind(kind, { center, radiusKm }));
  }
}
