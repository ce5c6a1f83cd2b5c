import * as z from 'zod';

export interface Tally {
  passed: number;
  failed: number;
}

const playwrightReport = z
  .object({
    stats: z.object({ expected: z.int(), flaky: z.int().default(0), unexpected: z.int() }),
  })
  .transform(({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky }));

const jestOrVitestReport = z
  .object({ numPassedTests: z.int(), numFailedTests: z.int() })
  .transform(report => ({ passed: report.numPassedTests, failed: report.numFailedTests }));

const reportSchema = z.union([playwrightReport, jestOrVitestReport]);

/** A runner that fails outside any test, or leaves no report, still counts as one failure. */
export const tallyOf = (report: unknown, succeeded: boolean): Tally => {
  const { passed, failed } = reportSchema.safeParse(report).data ?? { passed: 0, failed: 1 };
  return { passed, failed: succeeded ? failed : Math.max(1, failed) };
};

export const totalOf = (tallies: Tally[]): Tally => ({
  passed: tallies.reduce((sum, { passed }) => sum + passed, 0),
  failed: tallies.reduce((sum, { failed }) => sum + failed, 0),
});

export const formatTally = ({ passed, failed }: Tally): string =>
  `${passed} passed, ${failed} failed`;
