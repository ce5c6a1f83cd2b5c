import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildManifest } from '../../functions/buildManifest';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kitna-manifest-'));

const readLockEntries = (directory: string): { integrity: string; dev?: boolean }[] => {
  const { packages } = JSON.parse(readFileSync(path.join(directory, 'package-lock.json'), 'utf8'));
  return Object.keys(packages)
    .filter(location => location.includes('node_modules/'))
    .map(location => packages[location]);
};

beforeAll(() => buildManifest(outputDirectory));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

it('writes a lock file in which npm finds no missing, invalid or extraneous package', () => {
  const { stdout } = spawnSync('npm', ['ls', '--package-lock-only', '--all', '--json'], {
    cwd: outputDirectory,
    encoding: 'utf8',
  });
  const { problems, dependencies } = JSON.parse(stdout);

  expect(problems).toBeUndefined();
  expect(dependencies['firebase-admin'].dependencies).toHaveProperty(['@google-cloud/firestore']);
});

it('locks only tarballs that the root lock file has', () => {
  const rootHashes = readLockEntries('.').flatMap(entry => entry.integrity ?? []);
  const entries = readLockEntries(outputDirectory);

  expect(entries.filter(entry => !rootHashes.includes(entry.integrity))).toEqual([]);
});

it('marks no package as `dev`, which a production install omits', () => {
  expect(readLockEntries(outputDirectory).filter(entry => entry.dev)).toEqual([]);
});
