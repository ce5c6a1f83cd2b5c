import * as z from 'zod';

// U+2800 is the blank Braille pattern.
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

/**
 * Trims `text`, and replaces each run of whitespace, control characters and unpaired surrogates with
 * one space. An unpaired surrogate has no UTF-8 encoding, so Firestore would reject the write.
 * Returns an empty string if no visible character remains.
 */
export const normalizeLine = (text: string): string => {
  const line = text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
  return VISIBLE_CHARACTER.test(line) ? line : '';
};

export const lineSchema = (maxLength: number, noun = 'some text'): z.ZodString =>
  z
    .string()
    .overwrite(normalizeLine)
    .min(1, `Enter ${noun}.`)
    .max(maxLength, `Use at most ${maxLength} characters.`);

/** Safe as one segment of a Firestore path, where `__name__` is reserved. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
