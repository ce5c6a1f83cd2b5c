import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { callbackActionSchema } from '../../functions/src/partners/ondc/mapping/envelope';
import { maybe, parseJson } from '../../functions/src/partners/ondc/mapping/fields';
import { DOMAIN } from '../../functions/src/partners/ondc/protocol';

export interface LoggedCallback {
  /** Relative to the directory that was read. */
  file: string;
  action: string;
  version?: string;
  /** Undefined if the file is not valid JSON. */
  payload: unknown;
}

const RIDE_ACTION = /^on_(search|select|init|confirm|status|update|cancel|track|rating)$/;

const headerSchema = z.object({
  context: z.object({
    action: callbackActionSchema,
    domain: maybe(z.string()),
    version: maybe(z.string()),
    core_version: maybe(z.string()),
  }),
});

export const isSupportedVersion = (version = ''): boolean => /^2\.[01]\.\d+$/.test(version);

export const listFiles = (directory: string): string[] =>
  readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => !entry.isDirectory())
    .map(entry => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .sort();

const readCallback = (directory: string, file: string): LoggedCallback | undefined => {
  // TextDecoder drops a byte order mark.
  const text = new TextDecoder().decode(readFileSync(path.join(directory, file)));
  const payload = parseJson(text);
  if (payload === undefined) {
    const [, action = ''] = /"action"\s*:\s*"\/?(\w+)"/.exec(text) ?? [];
    return { file, action, payload };
  }
  const { context } = headerSchema.safeParse(payload).data ?? {};
  if (!context || (context.domain ?? DOMAIN) !== DOMAIN) return undefined;
  return {
    file,
    action: context.action,
    version: context.version ?? context.core_version,
    payload,
  };
};

/** Returns the JSON files under `directory` whose action matches, readable or not. */
export const readCallbacks = (directory: string, actionPattern: RegExp): LoggedCallback[] =>
  listFiles(directory)
    .filter(file => file.endsWith('.json'))
    .flatMap(file => readCallback(directory, file) ?? [])
    .filter(({ action }) => actionPattern.test(action));

export const readRideCallbacks = (directory: string): LoggedCallback[] =>
  readCallbacks(directory, RIDE_ACTION);
