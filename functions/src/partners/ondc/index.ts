import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { defineSecret } from 'firebase-functions/params';
import type { Adapters } from '../adapter';
import { ondcAdapter } from './ondcAdapter';
import { ADAPTER_NAME } from './protocol';
import { readSettings } from './settings';

/** A deploy runs the bundle to list its functions and secrets before it loads functions/.env. */
const readEnvironment = (directory: string): NodeJS.ProcessEnv => {
  const files = ['.env', `.env.${process.env.GCLOUD_PROJECT}`]
    .map(name => join(directory, name))
    .filter(existsSync);
  return Object.assign({}, ...files.map(file => parseEnv(readFileSync(file, 'utf8'))), process.env);
};

/** Nothing until an operator sets ONDC up, since a deploy stops at a secret that does not exist. */
export const configuredOndc = (settingsDirectory = join(__dirname, '..')): Adapters => {
  const reading = readSettings(readEnvironment(settingsDirectory));
  if ('problems' in reading) {
    logger.warn(`ONDC is off: ${reading.problems.join(', ')}.`);
    return {};
  }
  const signingKey = defineSecret('ONDC_SIGNING_KEY');
  const encryptionKey = defineSecret('ONDC_ENCRYPTION_KEY');
  return {
    [ADAPTER_NAME]: ondcAdapter(
      {
        ...reading.settings,
        signingKey: () => signingKey.value(),
        encryptionKey: () => encryptionKey.value(),
      },
      [signingKey, encryptionKey],
    ),
  };
};
