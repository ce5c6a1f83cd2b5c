import anyAscii from 'any-ascii';
import { translateLocalWords } from './localWords';
import { applyRules, removeVoicing, romanise, type Rules } from './romanise';

/** Older Malayalam keyboards write each of these letters as consonant, virama and joiner. */
const CHILLU_LETTERS: Record<string, string> = { ണ: 'ൺ', ന: 'ൻ', ര: 'ർ', ല: 'ൽ', ള: 'ൾ' };

/** The words of a name or a query, in the one form in which they are compared. */
export function splitWords(text: string): string[] {
  const words = text
    .normalize('NFKC')
    .replace(/(?![ -~])[\p{sc=Latin}\p{Nd}]/gu, anyAscii)
    .replace(/([ണനരലള])\u0d4d\u200d/g, (match, letter: string) => CHILLU_LETTERS[letter] ?? match)
    .toLowerCase()
    .replace(/['’`\p{Cf}\p{sc=Inherited}]/gu, '')
    .replace(/&/g, ' and ')
    .replace(/(?<=\d)(st|nd|rd|th)(?!\p{L})/gu, '')
    .match(/\d+|\p{L}[\p{L}\p{M}]*/gu);
  if (!words) return [];
  // Initials are one word, so that "M. G. Road" is "MG Road".
  return translateLocalWords(words)
    .join(' ')
    .replace(/(?<=(?:^| )[a-z]) (?=[a-z](?: |$))/g, '')
    .split(' ')
    .filter(Boolean);
}

export function isLatin(word: string): boolean {
  return /^[a-z\d]+$/.test(word);
}

/** Applied in order. Each removes a way in which spellings of one Indian name differ. */
const SOUND_RULES: Rules = [
  [/tion/g, 'san'],
  [/ght/g, 't'],
  [/^chr(?=[io])/, 'kr'],
  [/d?ge$/, 'j'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/zh/g, 'l'],
  [/z/g, 'j'],
  [/ph/g, 'f'],
  [/(?<=[bcdgjkrstw])h+/g, ''],
  [/ee|ea/g, 'i'],
  [/oo/g, 'u'],
  [/ai|[ae]y(?![aeiou])/g, 'e'],
  [/au|oa|[ao]w(?![aeiou])/g, 'o'],
  [/w/g, 'v'],
  [/y/g, 'i'],
  // Indian scripts leave a short "a" unwritten.
  [/(?<=.)a/g, ''],
  [/n(?=[bp])/g, 'm'],
  [/([a-z])\1+/g, '$1'],
];

/** Equal for spellings that are read alike: "Koramangala", "Kormangla" and "कोरमंगला". */
export function getSound(word: string): string {
  return applyRules(isLatin(word) ? word : romanise(word), SOUND_RULES);
}

const CONSONANT_RULES: Rules = [
  [/^[aeiou]/, '_'],
  [/(?<=.)[aeiouh]/g, ''],
  [/m/g, 'n'],
  [/(.)\1+/g, '$1'],
];

/** A sound's consonants: all that survives of an English word written in another script. */
export function getConsonants(sound: string): string {
  return applyRules(sound, CONSONANT_RULES);
}

/** A sound's consonants without the distinctions that some script does not write. */
export function getOutline(sound: string): string {
  return getConsonants(removeVoicing(sound.replaceAll('v', 'b')));
}
