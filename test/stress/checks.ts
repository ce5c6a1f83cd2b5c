import { readFile } from 'node:fs/promises';
import { logFileOf } from '../../dev/stack/folders';
import type { Figure } from '../bench/figure';
import { testStack } from '../support/address';

const MAX_PRINTED_FAILURES = 10;
const MAX_PRINTED_CHARACTERS = 1000;

/** Logged at ERROR severity, but not caused by the code under test. */
const IGNORED_ERRORS = [
  // Firebase logs this when it responds to a malformed request with a 400.
  /Invalid request, unable to process/,
  // The Firestore emulator fails a write this way, with no details, if a listener on the document
  // closes at the same moment. Its own log then shows a StreamTransportClosedException.
  /Error: 2 UNKNOWN: \\n/,
];

/** Passes if `failures` is empty, and otherwise prints the first few. */
export const checkNoFailures = (description: string, failures: readonly unknown[]): Figure => {
  for (const failure of failures.slice(0, MAX_PRINTED_FAILURES)) {
    console.error(`${description}: ${JSON.stringify(failure).slice(0, MAX_PRINTED_CHARACTERS)}`);
  }
  const count = failures.length;
  return { what: description, figure: String(count), target: '0', passed: count === 0 };
};

/** Finds errors that reach no client, such as those thrown in a task. */
export const checkNoLoggedErrors = async (): Promise<Figure> => {
  const log = await readFile(logFileOf(testStack, 'functions'), 'utf8');
  const errorLines = log
    .split('\n')
    .filter(line => /"severity":"ERROR"|MaxListenersExceeded/.test(line))
    .filter(line => !IGNORED_ERRORS.some(pattern => pattern.test(line)));
  return checkNoFailures('Errors in the functions’ log', errorLines);
};
