// The Firestore emulator ignores indexes, so this checks the source's queries against the config.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import ts from 'typescript';
import { describe, expect, it, onTestFinished } from 'vitest';
import deployedConfig from '../../firestore.indexes.json';
import { findIndexError, type IndexConfig } from './findIndexError';
import { findQueries, type Query } from './findQueries';

const listErrors = (queries: Query[], config: IndexConfig): string[] =>
  queries.flatMap(({ location, terms }) => {
    const error = findIndexError(terms, config);
    return error ? `${location}: ${error}` : [];
  });

describe('firestore.indexes.json', () => {
  const queries = findQueries(
    ['src', 'functions/src', 'core/src'].flatMap(directory =>
      ts.sys.readDirectory(path.resolve(directory), ['.ts', '.tsx']),
    ),
  );

  it('serves every query of the app and the functions', () => {
    expect(listErrors(queries, deployedConfig)).toEqual([]);
  });

  it.each(deployedConfig.indexes)('needs its composite index %#, on $collectionGroup', index => {
    const indexes = deployedConfig.indexes.filter(otherIndex => otherIndex !== index);
    expect(listErrors(queries, { ...deployedConfig, indexes })).not.toEqual([]);
  });
});

describe('the index check', () => {
  const config: IndexConfig = {
    indexes: [
      {
        collectionGroup: 'rides',
        queryScope: 'COLLECTION',
        fields: [
          { fieldPath: 'status', order: 'ASCENDING' },
          { fieldPath: 'endedAt', order: 'DESCENDING' },
        ],
      },
    ],
    fieldOverrides: [
      { collectionGroup: 'rides', fieldPath: 'route', indexes: [] },
      { collectionGroup: 'tokens', fieldPath: '*', indexes: [] },
    ],
  };

  const checkSource = (source: string): string[] => {
    const directory = mkdtempSync(path.join(tmpdir(), 'kitna-query-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const fileName = path.join(directory, 'query.ts');
    writeFileSync(fileName, `const rides = db.collection(\`users/\${id}/rides\`); ${source}`);
    return listErrors(findQueries([fileName]), config);
  };

  it.each([
    `rides.where('status', '==', 1).where('partnerId', 'in', [2])`,
    `rides.where('fare', '>', 1).orderBy('fare', 'desc')`,
    `rides.where('tags', 'array-contains', 1)`,
    `query(rides, where('status', '==', 1), orderBy('endedAt', 'desc'), orderBy(documentId(), 'desc'))`,
  ])('accepts %s', source => {
    expect(checkSource(source)).toEqual([]);
  });

  it.each([
    `rides.where('status', '==', 1).orderBy('endedAt')`,
    `rides.where('status', '==', 1).where('fare', '>', 1)`,
    `rides.where('status', '==', 1).where('paid', '==', 1).limit(1).orderBy('endedAt', 'desc')`,
    `rides.where('route.dashed', '==', true)`,
    `db.collection('tokens').where('userId', '==', 1)`,
    `db.collectionGroup('rides').where('status', '==', 1)`,
    `query(rides, orderBy(documentId(), 'desc'))`,
    `query(rides, ...(isAll ? [] : [where('paid', '==', 1)]), orderBy('endedAt'))`,
    `const read = (...rest) => query(rides, ...rest); read(where('paid', '==', 1), orderBy('fare'))`,
    `function read(name) { return db.collection(name).where('id', '==', 1); } read('rides'); read('tokens')`,
  ])('rejects %s', source => {
    expect(checkSource(source)).toEqual([expect.stringContaining('No index serves')]);
  });

  it.each([
    `let paged = rides; paged = paged.where('status', '==', 1)`,
    `rides.where(request.field, '==', 1)`,
    `watch({ constraints: [where('status', '==', 1)] })`,
  ])('fails on %s, which it cannot evaluate', source => {
    expect(checkSource(source)).toEqual([expect.stringContaining('Cannot evaluate')]);
  });
});
