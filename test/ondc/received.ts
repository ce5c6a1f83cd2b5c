import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { parseAnswer } from '../../functions/src/partners/ondc/mapping/callback';
import { parseJson } from '../../functions/src/partners/ondc/mapping/fields';
import { usableOffers } from '../../functions/src/quotes/usableOffers';

export interface Reading {
  file: string;
  problem?: string;
  [field: string]: unknown;
}

const callbackSchema = z.object({
  context: z.object({
    action: z.string().startsWith('on_'),
    version: z.string().startsWith('2.0.'),
  }),
});

/** What the adapter makes of a file; undefined if the file is no 2.0.x callback. */
export const readingOf = (folder: string, file: string): Reading | undefined => {
  // TextDecoder drops a byte order mark.
  const json = parseJson(new TextDecoder().decode(readFileSync(path.join(folder, file))));
  if (json === undefined) console.error(`${file} is not JSON: skipped`);
  const action = callbackSchema.safeParse(json).data?.context.action;
  if (!action) return undefined;

  try {
    const { offers = [], ...answer } = parseAnswer(json);
    if (action !== 'on_search') return { file, action, ...answer };
    return { file, quotes: usableOffers(offers), ...answer };
  } catch (error) {
    return { file, problem: String(error) };
  }
};
