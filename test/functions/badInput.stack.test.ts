// A small sample of `npm run stress -- badInput`.
import { expect, it } from 'vitest';
import { createFunctions } from '../../functions/src/createFunctions';
import type { AdapterHost } from '../../functions/src/partners/adapter';
import { createIssueHandlers } from '../../functions/src/partners/ondc/complaints/issueHandlers';
import { createCallbackHandlers } from '../../functions/src/partners/ondc/flows/receiving';
import { ondcAdapter } from '../../functions/src/partners/ondc/ondcAdapter';
import { CONFIG } from '../ondc/fixtures';
import { sendMutatedRequests } from '../stress/badInput/fuzzer';
import { TARGETS } from '../stress/badInput/targets';
import {
  createCallRequest,
  getFunctionName,
  getRefusalReason,
  sendRequest,
} from '../support/httpClient';
import { backendWith } from './support/callDirectly';

it('has a bad-input target for every deployed function', () => {
  const deployedNames = Object.keys(createFunctions(backendWith({ ondc: ondcAdapter(CONFIG) })));
  const targetNames = TARGETS.map(({ path }) => getFunctionName(path));
  expect(new Set(targetNames)).toEqual(new Set(deployedNames));
});

it('has a bad-input target for every ONDC callback', () => {
  const host = {} as AdapterHost;
  const actions = Object.keys({ ...createCallbackHandlers(host), ...createIssueHandlers(host) });
  const targetPaths = TARGETS.map(({ path }) => path);
  expect(actions.filter(action => !targetPaths.includes(`ondc/${action}`))).toEqual([]);
});

it.each(TARGETS)('$path accepts or clearly refuses mutated input', async target => {
  const options = { seed: TARGETS.indexOf(target), mutationsPerField: 2, maxMutations: 6 };
  const exchanges = await sendMutatedRequests(target, options);
  expect(exchanges.filter(({ violation }) => violation)).toEqual([]);
});

it('followRide refuses data with an unknown @type', async () => {
  const response = await sendRequest(createCallRequest('followRide', { '@type': 'unknown' }));
  expect(getRefusalReason(response)).toBe('invalid_input');
});

it('a callable refuses a token that has no uid', async () => {
  const response = await sendRequest(createCallRequest('ensureUser', {}, 'a.b.c'));
  expect(getRefusalReason(response)).toBe('signed_out');
});
