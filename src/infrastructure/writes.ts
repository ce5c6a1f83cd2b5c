import {
  getErrorMessage,
  getFailureReason,
  isOutcomeUnknown,
  ValidationError,
  type FailureReason,
} from './failures';
import { bindToStoreOwner, createRiderStore } from './stores';

/** A change that the rider asked for, sent through a callable or `commitChanges`. */
export interface Write {
  /** Identifies what is changed. Running a write withdraws the reported failure with its key. */
  key: string;
  /** With `verb`, forms the rider's message: "Your rating" wasn’t "saved". */
  subject: string;
  verb: string;
  /** Must be idempotent, because the rider can retry it. */
  send: () => Promise<unknown>;
  /** Returns true if live data already shows the change, which settles a lost response. */
  isApplied?: () => boolean;
}

export interface WriteFailure {
  /** A `failed` write is never applied. An `unknown` one was sent, and got no response. */
  status: 'failed' | 'unknown';
  write: Write;
  error: unknown;
  /** For the rider. */
  message: string;
}

export type WriteOutcome = { status: 'done' } | WriteFailure;

interface WriteFailuresState {
  /** The failures that no open screen can show, oldest first. */
  failures: WriteFailure[];
  reportFailure: (failure: WriteFailure) => void;
  dismissFailure: (key: string) => void;
}

export const useWriteFailuresStore = createRiderStore<WriteFailuresState>(set => ({
  failures: [],
  reportFailure: failure => set(({ failures }) => ({ failures: [...failures, failure] })),
  dismissFailure: key =>
    set(({ failures }) => ({ failures: failures.filter(({ write }) => write.key !== key) })),
}));

const TRANSIENT_REASONS: FailureReason[] = [
  'offline',
  'unreachable',
  'rate_limited',
  'partner_unavailable',
];

/** Returns true if the write that threw `error` could succeed unchanged. */
export const isRetryable = (error: unknown): boolean =>
  !(error instanceof ValidationError) && TRANSIENT_REASONS.includes(getFailureReason(error));

/** Runs `write` and never rejects. For a retry, pass the previous attempt's failure. */
export const runWrite = async (
  write: Write,
  previousFailure?: WriteFailure,
): Promise<WriteOutcome> => {
  const { key, subject, verb } = write;
  useWriteFailuresStore.getState().dismissFailure(key);
  try {
    await write.send();
    return { status: 'done' };
  } catch (error) {
    // A retry that does not get through proves nothing about the previous attempt.
    const isStillUnknown = previousFailure?.status === 'unknown' && isRetryable(error);
    if (!isOutcomeUnknown(error) && !isStillUnknown) {
      const message = `${subject} wasn’t ${verb}. ${getErrorMessage(error)}`;
      return { status: 'failed', write, error, message };
    }
    if (write.isApplied?.()) return { status: 'done' };
    const message = `${subject} may or may not have been ${verb}. Check your connection and try again.`;
    return { status: 'unknown', write, error, message };
  }
};

/** Runs a write that no screen waits for. A failure is shown over whichever screen is open. */
export const runWriteInBackground = async (
  write: Write,
  previousFailure?: WriteFailure,
): Promise<WriteOutcome> => {
  const reportFailure = bindToStoreOwner(useWriteFailuresStore.getState().reportFailure);
  const outcome = await runWrite(write, previousFailure);
  if (outcome.status !== 'done') reportFailure(outcome);
  return outcome;
};
