import * as z from 'zod';

/** One line as a person meant it: no control characters, no padding, single spaces. */
export const tidyLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

export const lineSchema = (maxLength: number, noun = 'some text'): z.ZodString =>
  z
    .string()
    .overwrite(tidyLine)
    .min(1, `Enter ${noun}.`)
    .max(maxLength, `Use at most ${maxLength} characters.`);

/** Safe as one segment of a Firestore path, where `__name__` is reserved. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
