import { describe, expect, it } from 'vitest';
import { faultsOf, MAX_BYTECODE_BYTES, type Artifact } from '../release/rules';
import { formatTally, tallyOf, totalOf } from '../support/tally';

describe('the release check', () => {
  const bundleWith = (sources: string[], bytes = MAX_BYTECODE_BYTES): Artifact => ({
    name: 'It',
    bytes,
    maxBytes: MAX_BYTECODE_BYTES,
    sources: ['index.ts', ...sources],
    entry: 'index.ts',
  });

  it("passes the app's fonts and a library's own dev folder", () => {
    const sources = ['node_modules/expo/dev/tools.js', 'node_modules/inter/Inter_700Bold.ttf'];
    expect(faultsOf(bundleWith(sources))).toEqual([]);
  });

  it('names tooling, unused fonts and an oversize bundle', () => {
    const sources = ['dev/riders/list.ts', 'test/seed.ts', 'node_modules/icons/Ionicons.ttf'];
    expect(faultsOf(bundleWith(sources, MAX_BYTECODE_BYTES + 1))).toEqual([
      'It holds dev/riders/list.ts',
      'It holds test/seed.ts',
      'It ships the unused font Ionicons.ttf',
      'It is over 7.00 MB',
    ]);
  });

  it('does not pass sources whose paths it cannot read', () => {
    const sources = ['../kitna/index.ts', '../kitna/dev/start.ts'];
    expect(faultsOf({ ...bundleWith([]), sources })).toHaveLength(1);
  });
});

describe('the last line of npm test', () => {
  it("adds up the runners' reports", () => {
    const tallies = [
      tallyOf({ stats: { expected: 12, unexpected: 2 } }, false),
      tallyOf({ numPassedTests: 30, numFailedTests: 0 }, true),
    ];
    expect(formatTally(totalOf(tallies))).toBe('42 passed, 2 failed');
  });

  it('counts a test that passed only on a retry as failed', () => {
    const report = { stats: { expected: 12, flaky: 1, unexpected: 0 } };
    expect(tallyOf(report, true)).toEqual({ passed: 12, failed: 1 });
  });

  it('counts a file that would not load, or a missing report, as a failure', () => {
    expect(tallyOf({ numPassedTests: 30, numFailedTests: 0 }, false).failed).toBe(1);
    expect(tallyOf(null, true).failed).toBe(1);
  });
});
