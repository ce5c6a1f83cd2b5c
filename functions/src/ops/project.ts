import { SECOND_MS } from '@kitna/core';
import { initializeApp } from 'firebase-admin/app';
import pTimeout from 'p-timeout';
import { db } from '../platform/firestore';
import { applyChanges, readCatalog, type Plan, type StoredCatalog } from './catalogStore';

/** Left alone, Firestore's client keeps trying for minutes. */
const FIRESTORE_TIMEOUT_MS = 30 * SECOND_MS;

interface ProjectOptions {
  project?: string;
  dryRun?: boolean;
}

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Never taken from the credentials or from gcloud, whose project may be any other. */
const projectIdFrom = ({ project = '' }: ProjectOptions): string => {
  const id = project.trim().toLowerCase();
  if (!id) throw new Error('Name the Firebase project with --project or GOOGLE_CLOUD_PROJECT.');
  if (!/^[a-z][a-z\d-]{4,28}[a-z\d]$/.test(id))
    throw new Error(`"${project}" is not a project id. "firebase projects:list" shows yours.`);
  return id;
};

export const openProject = async (options: ProjectOptions): Promise<StoredCatalog> => {
  const projectId = projectIdFrom(options);
  console.log(`Project: ${projectId}`);
  initializeApp({ projectId });
  const catalog = await pTimeout(readCatalog(db()), { milliseconds: FIRESTORE_TIMEOUT_MS });
  for (const [path, fields] of catalog.malformed)
    console.log(`Kitna ignores ${path} until these fields are mended: ${fields}`);
  return catalog;
};

export const changeProject = async (options: ProjectOptions, plan: Plan): Promise<void> => {
  const changes = plan(await openProject(options));
  if (changes.length === 0) return console.log('Nothing to change.');
  for (const { words } of changes) console.log(`  ${words}`);
  const total = counted(changes.length, 'change');
  if (options.dryRun) return console.log(`Dry run: ${total} not made.`);
  await pTimeout(applyChanges(db(), changes), { milliseconds: FIRESTORE_TIMEOUT_MS });
  console.log(`Made ${total}. The functions follow within a minute.`);
};
