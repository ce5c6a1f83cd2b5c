import { beforeEach, vi } from 'vitest';

/** What the functions logged in this test. Import it first: their logger keeps the console it finds. */
export const logEntries: Record<string, unknown>[] = [];

/** The functions log JSON. A stand-in or a library in the same process logs plain text. */
const parseLogLine = (line: unknown): Record<string, unknown> =>
  String(line).startsWith('{') ? JSON.parse(String(line)) : { message: line };

for (const level of ['info', 'warn', 'error'] as const) {
  vi.spyOn(console, level).mockImplementation(line => void logEntries.push(parseLogLine(line)));
}

beforeEach(() => {
  logEntries.length = 0;
});
