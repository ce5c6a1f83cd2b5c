import anyAscii from 'any-ascii';

export type Rules = [pattern: RegExp, replacement: string][];

export function applyRules(text: string, rules: Rules): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** The letters that place names romanise differently from any-ascii. */
const SCRIPT_RULES: Rules = [
  // The anusvara is "m" at the end of a Kannada or Telugu word, and "n" elsewhere.
  [/[\u0c02\u0c82]$/g, 'm'],
  [/\u0901|\u0902|\u0982|\u0a02|\u0a70|\u0a82|\u0b02|\u0c02|\u0c82/g, 'n'],
  [/\u0981/g, ''],
  // Vocalic r, as in Krishna.
  [/\u0943|\u09c3|\u0c43|\u0cc3|\u0d43/g, 'ri'],
  [/റ്റ/g, 'tt'],
  [/ന്റ|ൻറ/g, 'nt'],
  [/ങ്ങ/g, 'ng'],
  [/ഞ്ഞ/g, 'nj'],
  [/ற்ற/g, 'tr'],
  [/ன்ற/g, 'ndr'],
  [/ஃப/g, 'f'],
  // Bengali য is "j", unless it has a nukta or follows a consonant.
  [/(?<!\u09cd)য(?!\u09bc)/g, 'j'],
  [/ড\u09bc/g, 'r'],
];

const LATIN_RULES: Rules = [
  [/dh'/g, 'rh'],
  [/ch?/g, 'ch'],
  [/gan?v$/, 'gaon'],
  [/[^a-z]/g, ''],
];

/** A word of an Indian script in Latin letters, without the unwritten short "a". */
export function romanise(word: string): string {
  return applyRules(anyAscii(applyRules(word, SCRIPT_RULES)).toLowerCase(), LATIN_RULES);
}

const UNVOICING_RULES: Rules = [
  [/g/g, 'k'],
  [/d/g, 't'],
  [/[bf]/g, 'p'],
  [/[cj]/g, 's'],
];

export function removeVoicing(sound: string): string {
  return applyRules(sound, UNVOICING_RULES);
}

const BENGALI_RULES: Rules = [
  [/v/g, 'b'],
  [/(?<=.)o/g, ''],
];

/**
 * Returns a function that removes from a sound the distinctions that `word`'s script does not
 * write. Tamil and Malayalam write "g" as "k", and Bengali writes "v" as "b".
 */
export function createSoundNormaliser(word: string): (sound: string) => string {
  if (/[\p{sc=Tamil}\p{sc=Malayalam}]/u.test(word)) return removeVoicing;
  if (/\p{sc=Bengali}/u.test(word)) return sound => applyRules(sound, BENGALI_RULES);
  return sound => sound;
}
