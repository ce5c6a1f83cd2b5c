import type { Point } from '@kitna/core';
import KDBush from 'kdbush';
import { kmBetween } from '../../../src/places/geometry';
import { addToMultimap } from '../../../src/places/multimap';
import type { PlaceRow } from '../placeFile';

const MIN_CODE_COUNT = 5;
const MIN_RADIUS_KM = 15;
/** A district's radius, in median distances of its PIN codes from its centre. */
const RADIUS_FACTOR = 2;
/** About 5 km. */
const VICINITY_DEGREES = 0.045;

/** The circle that holds most PIN codes of a sorting district. */
export interface PostalDistrict {
  center: Point;
  radiusKm: number;
}

/** The first three digits of a PIN code name its sorting district. */
function getDistrictCode(pincode: string): string {
  return pincode.slice(0, 3);
}

function getMedian(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;
}

/** Uses medians, so that the wrong points in a district do not move or widen it. */
function measureDistrict(points: Point[]): PostalDistrict {
  const center = {
    lat: getMedian(points.map(({ lat }) => lat)),
    lng: getMedian(points.map(({ lng }) => lng)),
  };
  const medianKm = getMedian(points.map(point => kmBetween(point, center)));
  return { center, radiusKm: Math.max(MIN_RADIUS_KM, RADIUS_FACTOR * medianKm) };
}

/** 0 at the centre of `district`, and 1 on its circle. */
export function getRelativeDistance(point: Point, district: PostalDistrict): number {
  return kmBetween(point, district.center) / district.radiusKm;
}

/** Where each sorting district lies, going by the points of its PIN codes. */
export class PostalDistricts {
  private readonly districtsByCode = new Map<string, PostalDistrict>();
  private readonly pinCodeRows: PlaceRow[];
  private readonly tree: KDBush;

  constructor(rows: PlaceRow[]) {
    this.pinCodeRows = rows.filter(({ kind }) => kind === 'pincode');
    this.tree = new KDBush(this.pinCodeRows.length);
    const pointsByCode = new Map<string, Point[]>();
    for (const row of this.pinCodeRows) {
      this.tree.add(row.lng, row.lat);
      addToMultimap(pointsByCode, getDistrictCode(row.pincode), row);
    }
    this.tree.finish();
    for (const [code, points] of pointsByCode) {
      if (points.length < MIN_CODE_COUNT) continue;
      this.districtsByCode.set(code, measureDistrict(points));
    }
  }

  /** Undefined for a row with no PIN code, and for a district with too few codes to measure. */
  getDistrict({ pincode }: PlaceRow): PostalDistrict | undefined {
    return this.districtsByCode.get(getDistrictCode(pincode));
  }

  /** Whether `point` lies among many PIN codes, none of them from the district of `pincode`. */
  isInOtherDistrict({ lat, lng }: Point, pincode: string): boolean {
    const nearbyCodes = this.tree
      .within(lng, lat, VICINITY_DEGREES)
      .flatMap(index => this.pinCodeRows[index]?.pincode ?? [])
      .filter(other => other !== pincode)
      .map(getDistrictCode);
    return nearbyCodes.length >= MIN_CODE_COUNT && !nearbyCodes.includes(getDistrictCode(pincode));
  }
}
