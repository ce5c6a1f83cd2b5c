import anyAscii from 'any-ascii';

/** The words of a name or a query, in the one form in which they are compared. */
export function wordsOf(text: string): string[] {
  const words = text
    .normalize('NFKC')
    .replace(/(?![ -~])[\p{sc=Latin}\p{Nd}]/gu, anyAscii)
    .toLowerCase()
    .replace(/['’`\p{Cf}\p{sc=Inherited}]/gu, '')
    .replace(/&/g, ' and ')
    .replace(/(?<=\d)(st|nd|rd|th)(?!\p{L})/gu, '')
    .match(/\d+|\p{L}[\p{L}\p{M}]*/gu);
  if (!words) return [];
  // Initials are one word, so that "M. G. Road" is "MG Road".
  return words
    .join(' ')
    .replace(/(?<=(?:^| )[a-z]) (?=[a-z](?: |$))/g, '')
    .split(' ');
}

export function isLatin(word: string): boolean {
  return /^[a-z\d]+$/.test(word);
}

/** The dots that Indian scripts write for a nasal, all of which any-ascii reads as "m". */
const NASAL_SIGNS = /\u0901|\u0902|\u0982|\u0a02|\u0a70|\u0a82|\u0b02|\u0c02|\u0c82/g;

function romanise(word: string): string {
  return anyAscii(word.replace(NASAL_SIGNS, 'n'))
    .toLowerCase()
    .replace(/dh'/g, 'rh')
    .replace(/ch?/g, 'ch')
    .replace(/gan?v$/, 'gaon')
    .replace(/[^a-z]/g, '');
}

/** Applied in order. Each removes a way in which spellings of one Indian name differ. */
const SOUND_RULES: [RegExp, string][] = [
  [/tion/g, 'san'],
  [/ght/g, 't'],
  [/d?ge$/, 'j'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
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
export function soundOf(word: string): string {
  return SOUND_RULES.reduce(
    (sound, [spelling, replacement]) => sound.replace(spelling, replacement),
    isLatin(word) ? word : romanise(word),
  );
}

/** A sound's consonants: all that survives of an English word written in another script. */
export function outlineOf(sound: string): string {
  return sound
    .replace(/^[aeiou]/, '_')
    .replace(/(?<=.)[aeiouh]/g, '')
    .replace(/(.)\1+/g, '$1');
}
