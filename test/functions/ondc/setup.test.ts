import { logEntries } from '../support/logEntries';
import { afterEach, expect, it, vi } from 'vitest';
import { fieldOverrides } from '../../../firestore.indexes.json';
import { configuredOndc } from '../../../functions/src/partners/ondc';
import { CLAIMS } from '../../../functions/src/partners/ondc/storage/claims';
import { REQUESTS } from '../../../functions/src/partners/ondc/storage/requests';
import { SEARCH_ANSWERS } from '../../../functions/src/partners/ondc/storage/searches';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SETTINGS = `
ONDC_SUBSCRIBER_ID=ondc.kitna.example
ONDC_SUBSCRIBER_URL=https://ondc.kitna.example
ONDC_KEY_ID=key-1
ONDC_GATEWAY_URL=https://gateway.example/search
ONDC_REGISTRY_URL=https://registry.example/lookup
ONDC_REGISTRY_PUBLIC_KEY=a2V5
ONDC_REQUEST_ID=request-1
ONDC_TERMS_URL=https://kitna.example/terms
ONDC_COURT_JURISDICTION="New Delhi"
`;

const deployWith = (files: Record<string, string>) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'kitna-ondc-'));
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(folder, name), text);
  vi.stubEnv('GCLOUD_PROJECT', 'live');
  const adapters = configuredOndc(folder);
  rmSync(folder, { recursive: true });
  return adapters;
};

afterEach(() => void vi.unstubAllEnvs());

it('has no adapter or secret without settings, and logs each one that is missing', () => {
  expect(deployWith({})).toEqual({});
  for (const [name] of SETTINGS.matchAll(/ONDC_\w+/g))
    expect(logEntries[0]?.message).toContain(`${name} is missing`);
});

it('names a setting that is wrong', () => {
  expect(
    deployWith({ '.env': SETTINGS, '.env.live': 'ONDC_REGISTRY_URL=http://registry.example' }),
  ).toEqual({});
  expect(logEntries[0]?.message).toBe('ONDC is off: ONDC_REGISTRY_URL is not an https address.');
});

it("binds its secrets from the project's settings file, which a deploy has not loaded yet", () => {
  const { ondc } = deployWith({ '.env.live': SETTINGS });
  const names = ['ONDC_SIGNING_KEY', 'ONDC_ENCRYPTION_KEY'];
  expect(ondc?.secrets).toMatchObject(names.map(name => ({ name })));
  const endpoint = ondc?.endpoints?.({ pushUpdate: async () => {} }).ondc?.__endpoint;
  expect(endpoint?.secretEnvironmentVariables).toEqual(names.map(key => ({ key })));
});

it('keeps one instance of the callback function warm', () => {
  const { ondc } = deployWith({ '.env': SETTINGS });
  expect(ondc?.endpoints?.({}).ondc?.__endpoint.minInstances).toBe(1);
});

it("has the index that finds a rider's search answers for account deletion", () => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup: SEARCH_ANSWERS,
    fieldPath: 'userId',
    indexes: [{ queryScope: 'COLLECTION_GROUP', order: 'ASCENDING' }],
  });
});

it('rejects a call whose stored state is malformed', async () => {
  const { ondc } = deployWith({ '.env': SETTINGS });
  const call = { partner: { externalId: 'seller.example' }, state: { transaction: 'txn' } };
  await expect(ondc?.follow(call)).rejects.toMatchObject({ name: 'ZodError' });
});

it.each([REQUESTS, SEARCH_ANSWERS, CLAIMS])('has Firestore expire %s', collectionGroup => {
  expect(fieldOverrides).toContainEqual(
    expect.objectContaining({ collectionGroup, fieldPath: 'expireAt', ttl: true }),
  );
});
