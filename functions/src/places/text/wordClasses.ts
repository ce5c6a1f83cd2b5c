import { KIND_NAMES, SYNONYMS, toWordSet } from './wordLists';

export enum WordClass {
  /** Identifies a place: "Koramangala". */
  Name,
  /** Says what sort of place it is: "road", "nagar". */
  Generic,
  /** Tells the parts of one place apart: "west", "sector", "2", "B". */
  Designator,
}

function addSynonyms(words: Set<string>): Set<string> {
  const groups = SYNONYMS.filter(([headWord = '']) => words.has(headWord));
  return new Set([...words, ...groups.flat()]);
}

export const DIRECTION_WORDS = addSynonyms(toWordSet('east west north south'));
export const SECTOR_WORDS = addSynonyms(toWordSet('sector'));
/** Each names a part of an area together with a number or a letter. */
export const SUBDIVISION_WORDS = addSynonyms(toWordSet('sector phase stage block pocket part'));
/** A road is often named after where it leads: Mysore Road is not in Mysore. */
export const ROAD_WORDS = addSynonyms(toWordSet('road highway expressway bypass street lane link'));

const NUMERAL_WORDS = addSynonyms(toWordSet('1 2 3 4 5 6 7 8 9'));

const GENERIC_WORDS = addSynonyms(
  new Set([
    ...KIND_NAMES,
    ...ROAD_WORDS,
    ...toWordSet(`
      main cross avenue feet high ring outer inner service bridge gate gali
      nagar colony layout extension enclave vihar puram area industrial estate village town city
      cantonment market garden lake fort beach hill hills ground stadium camp quarters
      building towers residency complex plaza arcade house bhavan centre heights villa
      bank atm school institute clinic nursing home medical church masjid mosque club hall
      post police petrol pump restaurant cafe store shop limited ltd pvt
      new old central public government general national sri saint dr
    `),
  ]),
);

/** A number, a numeral or a single letter. */
export function isOrdinal(word: string): boolean {
  return /^(\d{1,5}|[a-z])$/.test(word) || NUMERAL_WORDS.has(word);
}

export function classifyWord(word: string): WordClass {
  if (isOrdinal(word) || DIRECTION_WORDS.has(word) || SUBDIVISION_WORDS.has(word)) {
    return WordClass.Designator;
  }
  return GENERIC_WORDS.has(word) ? WordClass.Generic : WordClass.Name;
}

export function hasNameWord(words: string[]): boolean {
  return words.some(word => classifyWord(word) === WordClass.Name);
}
