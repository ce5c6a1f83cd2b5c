import { beforeEach, vi } from 'vitest';

/** What the functions logged in this test. Import it first: their logger keeps the console it finds. */
export const logEntries: Record<string, unknown>[] = [];

for (const level of ['info', 'warn', 'error'] as const) {
  vi.spyOn(console, level).mockImplementation(
    (...[line]) => void logEntries.push(JSON.parse(line)),
  );
}

beforeEach(() => {
  logEntries.length = 0;
});
