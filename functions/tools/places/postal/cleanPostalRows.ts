import type { Point } from '@kitna/core';
import { kmBetween } from '../../../src/places/geometry';
import { addToMultimap } from '../../../src/places/multimap';
import type { PlaceRow } from '../placeFile';
import { hasPostalPoint, isPostOffice } from '../sources';
import { getRelativeDistance, PostalDistricts, type PostalDistrict } from './postalDistricts';
import { TrustedNamesakes } from './trustedNamesakes';

/** A trusted namesake this close confirms a post office's point. */
const CONFIRMATION_KM = 2.5;
/** Inside a district's circle, a namesake beyond this distance counts as another place. */
const SAME_PLACE_KM = 15;
/** Districts are not round, so a confirmed point may lie this many radii from the centre. */
const MAX_CONFIRMED_RADII = 2;
/** A confirmed point extends its district by this share of the radius. */
const EXTENSION_RADII = 0.4;
/** A district with a smaller radius is a city, where a PIN code covers a few kilometres. */
const MAX_URBAN_RADIUS_KM = 25;
const URBAN_PIN_CODE_KM = 5;
const RURAL_PIN_CODE_KM = 20;

function moveRow(row: PlaceRow, { lat, lng }: Point): PlaceRow {
  return { ...row, lat, lng, approx: true };
}

/** Checks India Post's points against neighbouring PIN codes and trusted namesakes. */
class PostalPointChecker {
  private readonly confirmedRows = new Set<PlaceRow>();
  private readonly confirmedByDistrict = new Map<PostalDistrict, PlaceRow[]>();
  private readonly namesakes: TrustedNamesakes;

  constructor(
    rows: PlaceRow[],
    private readonly districts: PostalDistricts,
  ) {
    this.namesakes = new TrustedNamesakes(rows);
    for (const row of rows) {
      const district = districts.getDistrict(row);
      if (!district || !this.isConfirmed(row, district)) continue;
      this.confirmedRows.add(row);
      addToMultimap(this.confirmedByDistrict, district, row);
    }
  }

  /** Returns `row`, a corrected copy, or undefined if it is wrong and cannot be corrected. */
  correctRow(row: PlaceRow): PlaceRow | undefined {
    const district = this.districts.getDistrict(row);
    if (!district || this.confirmedRows.has(row)) return row;
    const isPlausible = (point: Point): boolean => this.isInDistrict(point, row.pincode, district);
    if (!hasPostalPoint(row) && row.kind !== 'pincode') {
      // The point is another provider's, so only the PIN code can be wrong.
      return isPlausible(row) ? row : { ...row, pincode: '' };
    }
    const namesake = this.namesakes.findByWholeName(row).find(isPlausible);
    if (namesake && this.isSamePlace(row, namesake, district)) return moveRow(row, namesake);
    if (isPlausible(row)) return row;
    const partialNamesake = this.namesakes.findByLeadingWords(row).find(isPlausible);
    return partialNamesake && moveRow(row, partialNamesake);
  }

  private isConfirmed(row: PlaceRow, district: PostalDistrict): boolean {
    if (getRelativeDistance(row, district) > MAX_CONFIRMED_RADII) return false;
    if (this.districts.isInOtherDistrict(row, row.pincode)) return false;
    if (!hasPostalPoint(row)) return true;
    const [namesake] = this.namesakes.findByWholeName(row);
    return namesake !== undefined && kmBetween(row, namesake) <= CONFIRMATION_KM;
  }

  private isInDistrict(point: Point, pincode: string, district: PostalDistrict): boolean {
    if (this.districts.isInOtherDistrict(point, pincode)) return false;
    if (getRelativeDistance(point, district) <= 1) return true;
    const confirmedRows = this.confirmedByDistrict.get(district) ?? [];
    return confirmedRows.some(row => kmBetween(point, row) <= EXTENSION_RADII * district.radiusKm);
  }

  /** A city can have several places of one name, such as Gandhi Nagar. */
  private isSamePlace(row: PlaceRow, namesake: PlaceRow, district: PostalDistrict): boolean {
    const hasConfirmedNeighbour = this.confirmedByDistrict
      .get(district)
      ?.some(
        other =>
          other.pincode === row.pincode && kmBetween(other, row) < kmBetween(other, namesake),
      );
    if (hasConfirmedNeighbour) return false;
    return getRelativeDistance(row, district) > 1 || kmBetween(row, namesake) <= SAME_PLACE_KM;
  }
}

/** Removes the PIN code of a row far from `pinCodePoint`, and drops a post office twice as far. */
function checkPinCode(
  row: PlaceRow,
  pinCodePoint: Point,
  district: PostalDistrict | undefined,
): PlaceRow | undefined {
  const isUrban = district && district.radiusKm <= MAX_URBAN_RADIUS_KM;
  const limitKm = isUrban ? URBAN_PIN_CODE_KM : RURAL_PIN_CODE_KM;
  const distanceKm = kmBetween(row, pinCodePoint);
  if (distanceKm <= limitKm) return row;
  return isPostOffice(row) && distanceKm > 2 * limitKm ? undefined : { ...row, pincode: '' };
}

/** Moves or drops the wrong points among `rows`, and removes PIN codes that are another place's. */
export function cleanPostalRows(rows: PlaceRow[]): PlaceRow[] {
  const districts = new PostalDistricts(rows);
  const checker = new PostalPointChecker(rows, districts);
  const correctedRows = rows.flatMap(row => checker.correctRow(row) ?? []);
  const pinCodePoints = new Map(
    correctedRows.filter(({ kind }) => kind === 'pincode').map(row => [row.pincode, row]),
  );
  return correctedRows.flatMap(row => {
    const point = pinCodePoints.get(row.pincode);
    return point ? (checkPinCode(row, point, districts.getDistrict(row)) ?? []) : row;
  });
}
