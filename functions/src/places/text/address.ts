import { splitWords } from './words';
import { findState } from './states';
import { FILLER_WORDS, RELATION_WORDS, toWordSet } from './wordLists';

/** The words between two commas, or after "near" or "in". */
export interface AddressPart {
  words: string[];
  /** The part names something near the place or around it: a landmark or a district. */
  isContext: boolean;
}

export interface Address {
  parts: AddressPart[];
  pincode?: string;
  state?: string;
  /** The text had a flat, floor, gate or house number, which no place in the data has. */
  hasUnit: boolean;
}

const PHONE_NUMBER = /(?<!\d)(\+?91[ -]?|0)?[6-9]\d{4}[ -]?\d{5}(?!\d)/g;
const PINCODE = /(?<!\d)[1-8]\d\d(\d{3}| [01]\d\d)(?!\d)/g;
const FIELD_LABEL =
  /\b((address|landmark|location|ph|phone|mob|mobile|tel)\W{0,2}:|pin( ?code)?(?=\W*\d))/gi;
const BRACKETED_DIRECTION = /[(,-]\s*(e|w|east|west)\.?\s*(\)|(?=[,-]|$))/gi;
/** "Hotel in Ooty" has two parts, but Ahmedabad's Drive In Road is one. */
const PART_SEPARATOR = /[,;:()[\]|\n]|\s[-–—]+\s|\sin\s(?!(?:road|rd)\b)/i;

const UNIT_NOUNS =
  'flat|house|h|hno|door|plot|shop|sco|scf|room|office|unit|suite|villa|building|bldg|tower|wing|floor|level|gate|exit|platform|pillar|survey|sy|khasra';
const UNITS = [
  /\b(\d+|ground|first|second|third|fourth|fifth|top) (floor|flr)\b/g,
  new RegExp(`\\b(${UNIT_NOUNS})( [a-z])? \\d+( [a-z]\\b)?`, 'g'),
  /\b([a-z] wing|(wing|tower) [a-z])\b/g,
  // A house number, unless it belongs to "80 Feet Road" or "4th Block".
  /^ *([a-z] )?(\d+\b(?! (feet|ft|main|cross|avenue|street|block|stage|phase|sector(?! \d))\b) ?)+([a-z]$)?/,
];

const COUNTRY_WORDS = toWordSet('india ind bharat भारत ncr');
const DISTRICT_WORDS = toWordSet('district dist distt dt taluk taluka tehsil mandal');
const MAX_STATE_WORDS = 2;

function splitAtRelations(words: string[]): AddressPart[] {
  const parts: AddressPart[] = [{ words: [], isContext: false }];
  for (const word of words) {
    if (RELATION_WORDS.has(word)) parts.push({ words: [], isContext: true });
    else if (!FILLER_WORDS.has(word)) parts.at(-1)?.words.push(word);
  }
  return parts.filter(part => part.words.length > 0);
}

function removeUnits(part: AddressPart): AddressPart {
  const rest = UNITS.reduce((text, unit) => text.replace(unit, ''), part.words.join(' '));
  return { ...part, words: rest.split(' ').filter(Boolean) };
}

function markDistrict(part: AddressPart): AddressPart {
  const words = part.words.filter(word => !DISTRICT_WORDS.has(word));
  return { words, isContext: part.isContext || words.length < part.words.length };
}

/** Splits the state and the country off the end of `words`. */
function splitOffState(words: string[]): { rest: string[]; state?: string } {
  const rest = COUNTRY_WORDS.has(words.at(-1) ?? '') ? words.slice(0, -1) : words;
  for (let count = Math.min(MAX_STATE_WORDS, rest.length); count > 0; count--) {
    const state = findState(rest.slice(-count));
    if (state) return { rest: rest.slice(0, -count), state };
  }
  return { rest };
}

/** A state is a whole part, or ends the last one. Elsewhere it belongs to a name. */
function extractState(parts: AddressPart[]): Pick<Address, 'parts' | 'state'> {
  const result: Pick<Address, 'parts' | 'state'> = { parts: [] };
  for (const part of parts.toReversed()) {
    const { rest, state } = splitOffState(part.words);
    const isLast = result.parts.every(({ isContext }) => isContext);
    // Bank of India and Bank of Maharashtra are landmarks in every state.
    const endsInState = rest.length === 0 || (isLast && rest.at(-1) !== 'bank');
    const words = endsInState ? rest : part.words;
    if (endsInState) result.state ??= state;
    if (words.length > 0) result.parts.unshift({ ...part, words });
  }
  return result;
}

function countWords(parts: AddressPart[]): number {
  return parts.flatMap(({ words }) => words).length;
}

/** Splits typed or pasted text into the parts that may name a place. */
export function parseAddress(text: string): Address {
  const cleanText = text.replace(PHONE_NUMBER, ',').replace(FIELD_LABEL, ',');
  const pincode = cleanText.match(PINCODE)?.at(-1)?.replace(' ', '');
  const rawParts = cleanText
    .replace(PINCODE, ',')
    .replace(BRACKETED_DIRECTION, ' $1,')
    .split(PART_SEPARATOR)
    .flatMap(piece => splitAtRelations(splitWords(piece)));

  const partsWithoutUnits = rawParts.map(removeUnits);
  const hasUnit = countWords(partsWithoutUnits) < countWords(rawParts);
  return { ...extractState(partsWithoutUnits.map(markDistrict)), pincode, hasUnit };
}
