import { sortByDistance } from '../../../src/places/geometry';
import { addToMultimap } from '../../../src/places/multimap';
import { getSound } from '../../../src/places/text/words';
import { isGenericName } from '../genericNames';
import { getBaseName } from '../mergeDuplicates';
import { getDisplayName, type PlaceRow } from '../placeFile';
import { hasPostalPoint } from '../sources';

/** These are too large to stand for the post office that is named after them. */
const LARGE_KINDS = new Set(['city', 'airport', 'pincode']);

/** Equal for "Bidhan Nagar" and "Bidhannagr". Empty for a name with no Latin letter or digit. */
function getNameKey(name: string): string {
  const letters = name.toLowerCase().replace(/[^a-z\d]/g, '');
  return letters && getSound(letters);
}

/** The places whose points are not India Post's, by name. */
export class TrustedNamesakes {
  private readonly rowsByKey = new Map<string, PlaceRow[]>();

  constructor(rows: PlaceRow[]) {
    for (const row of rows) {
      if (hasPostalPoint(row) || LARGE_KINDS.has(row.kind)) continue;
      // A railway station's first alias is its code, which can sound like any short name.
      const names = row.kind === 'rail_station' ? [row.name] : [row.name, ...row.aliases];
      for (const name of names) {
        const key = getNameKey(getBaseName(name, row.kind));
        if (key) addToMultimap(this.rowsByKey, key, row);
      }
    }
  }

  /** Nearest first. */
  findByWholeName(office: PlaceRow): PlaceRow[] {
    return this.findByName(getDisplayName(office), office);
  }

  /** Longest name first: "Nungambakkam High Road" before "Nungambakkam". */
  findByLeadingWords(office: PlaceRow): PlaceRow[] {
    const words = getDisplayName(office).split(' ');
    return words
      .map((_, omittedCount) => words.slice(0, words.length - omittedCount).join(' '))
      .filter(name => !isGenericName(name, office.kind))
      .flatMap(name => this.findByName(name, office));
  }

  private findByName(name: string, office: PlaceRow): PlaceRow[] {
    return sortByDistance(this.rowsByKey.get(getNameKey(name)) ?? [], office);
  }
}
