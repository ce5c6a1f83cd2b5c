import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it } from 'vitest';
import { catalogCallback, orderCallback, providerOf } from './fixtures';
import { createRefundContent } from './issueFixtures';
import { RULES_FILE } from './sent';

const runCheck = (files: Record<string, object>) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'kitna-ondc-'));
  for (const [name, json] of Object.entries(files))
    writeFileSync(path.join(directory, name), JSON.stringify(json));
  const result = spawnSync(process.execPath, ['--import', 'tsx', 'test/ondc/check.ts', directory], {
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });
  return result;
};

it('prints a line for each 2.0.0 to 2.1.0 callback of a directory that holds only messages', () => {
  const catalog = catalogCallback(providerOf([{ price: { value: '99.50' } }]));
  const { status, stdout } = runCheck({
    'a.json': { context: { action: 'on_search', version: '2.0.0' }, ...catalog },
    'b.json': {
      context: { action: '/on_confirm', version: '2.0.1' },
      ...orderCallback('RIDE_CONFIRMED'),
    },
    'c.json': { context: { action: 'on_search', version: '2.1.0' }, ...catalog },
    'd.json': { context: { action: 'search', version: '2.0.1' } },
  });
  expect(
    stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toMatchObject([
    { file: 'a.json', quotes: [{ vehicleKind: 'sedan', fareMin: 100 }] },
    { file: 'b.json', update: { status: 'searching' } },
    { file: 'c.json', quotes: [{ fareMin: 100 }] },
  ]);
  expect(status).toBe(0);
});

it.each([
  ['an order whose state it cannot map', '2.1.0', 'RIDE_PAUSED', 'the state "RIDE_PAUSED"'],
  ['a ride callback that it skips', '3.0.0', 'RIDE_STARTED', 'skipped: version 3.0.0'],
])('fails on %s', (_name, version, state, expectedProblem) => {
  const context = { action: 'on_status', version };
  const { status, stderr } = runCheck({ 'a.json': { context, ...orderCallback(state) } });
  expect(stderr).toContain(`a.json: ${expectedProblem}`);
  expect(status).toBe(1);
});

it('fails on the rules that one of our messages breaks, and on those only', () => {
  const stops = '$.message.intent.fulfillment.stops[*]';
  const search = [
    { _NAME_: 'HAS_TTL', attr: '$.context.ttl', _RETURN_: 'attr are present' },
    { _NAME_: 'HAS_PET', attr: '$.message.pet', _RETURN_: 'attr are present' },
    {
      _NAME_: 'PET_KIND',
      attr: '$.message.pet',
      kinds: ['CAT'],
      _CONTINUE_: '!(attr are present)',
      _RETURN_: 'attr all in kinds',
    },
    { _NAME_: 'NO_END', attr: `${stops}.type`, types: ['START'], _RETURN_: 'attr all in types' },
    {
      _NAME_: 'SOUTH',
      _SCOPE_: stops,
      gps: '$.location.gps',
      south: ['^-'],
      _RETURN_: 'gps follow regex south',
    },
  ];
  const { status, stderr } = runCheck({ [RULES_FILE]: { _TESTS_: { search } } });
  const ruleNames = new Set(stderr.match(/(?<=Our search: breaks )\w+/g));
  expect([...ruleNames]).toEqual(['HAS_PET', 'NO_END', 'SOUTH']);
  expect(status).toBe(1);
});

it('prints the refund in an IGM 1.0.0 callback', () => {
  const context = { action: 'on_issue_status', version: '1.0.0' };
  const { stdout } = runCheck({ 'a.json': { context, ...createRefundContent('issue1') } });
  expect(JSON.parse(stdout)).toMatchObject({ issueId: 'issue1', reply: { refund: 65 } });
});

it("passes an IGM callback that lists the seller's actions newest first", () => {
  const actions = [
    { respondent_action: 'RESOLVED', updated_at: '2026-05-02T10:30:00.000Z' },
    { respondent_action: 'PROCESSING', updated_at: '2026-05-02T10:00:00.000Z' },
  ];
  const { status, stdout } = runCheck({
    'a.json': {
      context: { action: 'on_issue_status', version: '1.0.0' },
      message: { issue: { id: 'issue1', issue_actions: { respondent_actions: actions } } },
    },
  });
  expect(JSON.parse(stdout).reply.type).toBe('answer');
  expect(status).toBe(0);
});

it('applies the rules for a closed issue to our two closes only', () => {
  const rule = { _NAME_: 'HAS_PET', attr: '$.message.issue.pet', _RETURN_: 'attr are present' };
  const issue = [{ _NAME_: 'ISSUE_VALIDATION_CLOSED', _RETURN_: [rule] }];
  const { stderr } = runCheck({ [RULES_FILE]: { _TESTS_: { issue } } });
  expect(stderr.match(/Our issue: breaks HAS_PET/g)).toHaveLength(2);
});
