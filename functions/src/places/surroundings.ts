import { cityAt, type FoundPlace, type Point } from '@kitna/core';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { isArea, isWellKnown, kmBetween, type Place, type PlaceData } from './placeData';

const RIGHT_THERE_KM = 0.06;
const LANDMARK_KM = 0.3;
const AIRPORT_KM = 1.5;
const LOCALITY_KM = 1.5;
const PIN_CODE_KM = 5;
const OWN_TOWN_KM = 4;
const NEAR_KM = 10;
/** A service area reaches out to its airport, but an address this far out is another town's. */
const CITY_PROPER_KM = 25;

type Spot = Point & Pick<Place, 'name' | 'kind' | 'state' | 'pincode'>;

/** Says where a point is, in the words of the places around it. */
export class Surroundings {
  private readonly tree: KDBush;

  constructor(private readonly data: PlaceData) {
    this.tree = new KDBush(data.places.length);
    for (const { lng, lat } of data.places) this.tree.add(lng, lat);
    this.tree.finish();
  }

  /** The line under a name: "Koramangala, Bengaluru 560034". */
  addressOf(spot: Spot): string {
    if (spot.kind === 'city') return spot.state;
    const town = this.townOf(spot);
    const names = [this.localityOf(spot, town[0]), ...town].filter(
      name => name && name !== spot.name,
    );
    return `${names.join(', ') || spot.state} ${spot.pincode}`.trim();
  }

  /** Names a pin without moving it. */
  describePin({ lat, lng }: Point): FoundPlace {
    const pin = { lat, lng, kind: 'pin', approx: false };
    const place =
      this.bestKnown(pin, LANDMARK_KM, other => !isArea(other)) ??
      this.nearest(pin, AIRPORT_KM, other => other.kind === 'airport') ??
      this.bestKnown(pin, LOCALITY_KM, isNeighbourhood) ??
      this.nearest(pin, NEAR_KM, () => true);
    if (!place) {
      return { ...pin, name: 'Dropped pin', address: `${lat.toFixed(5)}, ${lng.toFixed(5)}` };
    }
    const isThere = !place.approx && kmBetween(pin, place) <= RIGHT_THERE_KM;
    // A neighbour's PIN code need not be the pin's.
    const neighbour = { ...place, ...(isArea(place) && { lat, lng }), pincode: '' };
    const address = this.addressOf(isThere ? place : neighbour);
    return { ...pin, name: isThere ? place.name : `Near ${place.name}`, address };
  }

  /** Most localities are obscure post offices, which would help nobody to place a spot. */
  private localityOf(spot: Spot, town: string | undefined): string | undefined {
    if (isArea(spot) || spot.kind === 'airport') return undefined;
    const locality = this.bestKnown(
      spot,
      LOCALITY_KM,
      other => isNeighbourhood(other) && isWellKnown(other),
    );
    if (!locality || locality.name === town || spot.name.includes(locality.name)) return undefined;
    return this.townOf(locality)[0] === town ? locality.name : undefined;
  }

  /** A city by itself, or a lesser town with its state. */
  private townOf(spot: Spot): string[] {
    const inState = ({ state }: { state: string }): boolean => !spot.state || state === spot.state;
    const pincode =
      spot.pincode ||
      this.nearest(spot, PIN_CODE_KM, other => other.pincode !== '' && inState(other))?.pincode;
    const postalTown = [6, 5, 4, 3]
      .map(digits => pincode && this.data.townsByPinPrefix[pincode.slice(0, digits)])
      .find(Boolean);
    if (postalTown) return [postalTown];

    const city = cityAt(spot, this.data.cities);
    if (city && inState(city)) {
      const isOutlying = kmBetween(spot, city.center) > CITY_PROPER_KM && spot.kind !== 'airport';
      if (!isOutlying) return [city.name];
    }
    const town = this.nearest(spot, OWN_TOWN_KM, ({ kind }) => kind === 'town' || kind === 'city');
    return town && inState(town) ? [town.name, town.state] : [spot.state];
  }

  private nearest(point: Point, km: number, accepts: (place: Place) => boolean): Place | undefined {
    return this.within(point, km, accepts, 1)[0];
  }

  /** Prefers a well-known or confirmed place to a slightly nearer obscure one. */
  private bestKnown(
    point: Point,
    km: number,
    accepts: (place: Place) => boolean,
  ): Place | undefined {
    const remoteness = (place: Place): number =>
      (kmBetween(point, place) + (place.approx ? km / 4 : km / 20)) / place.importance ** 2;
    return this.within(point, km, accepts, 12).sort((a, b) => remoteness(a) - remoteness(b))[0];
  }

  private within(
    point: Point,
    km: number,
    accepts: (place: Place) => boolean,
    count: number,
  ): Place[] {
    const { places } = this.data;
    const acceptsId = (id: number): boolean => places[id] !== undefined && accepts(places[id]);
    return around(this.tree, point.lng, point.lat, count, km, acceptsId).flatMap(
      id => places[id] ?? [],
    );
  }
}

function isNeighbourhood({ kind }: Place): boolean {
  return kind === 'locality' || kind === 'town';
}
