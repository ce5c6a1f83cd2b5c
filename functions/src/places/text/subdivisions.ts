import { DIRECTION_WORDS, isOrdinal, SUBDIVISION_WORDS } from './wordClasses';
import { toWordSet } from './wordLists';

/** Numbered like subdivisions, as in "5th Cross" and "Terminal 2". */
const NUMBERED_WORDS = new Set([...SUBDIVISION_WORDS, ...toWordSet('main cross terminal t')]);

interface SplitName {
  /** Each as its words: "sector 18 a", "2 stage" or "west". */
  subdivisions: string[][];
  baseWords: string[];
}

/** How many of the first words name a subdivision. */
function countSubdivisionWords([first = '', second = '', third = '']: string[]): number {
  if (NUMBERED_WORDS.has(first) && isOrdinal(second)) return /^[a-d]$/.test(third) ? 3 : 2;
  if (isOrdinal(first) && NUMBERED_WORDS.has(second)) return 2;
  return DIRECTION_WORDS.has(first) ? 1 : 0;
}

/** Separates "btm 2 stage" into the area's name and the subdivisions of that area. */
export function splitSubdivisions(words: string[]): SplitName {
  const split: SplitName = { subdivisions: [], baseWords: [] };
  let rest = words;
  while (rest.length > 0) {
    const count = countSubdivisionWords(rest);
    if (count > 0) split.subdivisions.push(rest.slice(0, count));
    else split.baseWords.push(...rest.slice(0, 1));
    rest = rest.slice(Math.max(count, 1));
  }
  return split;
}
