import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

/** Removed after the test file that imports it. */
export const tempDirectory = mkdtempSync(path.join(os.tmpdir(), 'kitna-places-'));
afterAll(() => rmSync(tempDirectory, { recursive: true }));

export function writeTempCsv(contents: string | Buffer): string {
  const file = path.join(tempDirectory, 'table.csv');
  writeFileSync(file, contents);
  return file;
}
