import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it } from 'vitest';
import { catalogCallback, orderCallback, providerOf } from './fixtures';
import { RULES_FILE } from './sent';

const check = (files: Record<string, object>) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'kitna-ondc-'));
  for (const [name, json] of Object.entries(files))
    writeFileSync(path.join(folder, name), JSON.stringify(json));
  const result = spawnSync(process.execPath, ['--import', 'tsx', 'test/ondc/check.ts', folder], {
    encoding: 'utf8',
  });
  rmSync(folder, { recursive: true });
  return result;
};

it('prints a line for each 2.0.x callback of a folder that holds only messages', () => {
  const catalog = catalogCallback(providerOf([{ price: { value: '99.50' } }]));
  const { status, stdout } = check({
    'a.json': { context: { action: 'on_search', version: '2.0.0' }, ...catalog },
    'b.json': {
      context: { action: 'on_confirm', version: '2.0.1' },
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
  ]);
  expect(status).toBe(0);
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
  const { status, stderr } = check({ [RULES_FILE]: { _TESTS_: { search } } });
  expect(stderr.match(/(?<=Our search: breaks )\w+/g)).toEqual(['HAS_PET', 'NO_END', 'SOUTH']);
  expect(status).toBe(1);
});
