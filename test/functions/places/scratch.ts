import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

/** A folder that lasts as long as the test file that imports it. */
export const scratch = mkdtempSync(path.join(os.tmpdir(), 'kitna-places-'));
afterAll(() => rmSync(scratch, { recursive: true }));

export function saved(contents: string | Buffer): string {
  const file = path.join(scratch, 'table.csv');
  writeFileSync(file, contents);
  return file;
}
