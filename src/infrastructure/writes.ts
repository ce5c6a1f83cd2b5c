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

interface WritesState {
  /** The failures that no open screen can show, oldest first. */
  failures: WriteFailure[];
  /** The keys whose latest write has the outcome `unknown`. */
  unknownKeys: string[];
  recordOutcome: (key: string, outcome: WriteOutcome) => void;
  reportFailure: (failure: WriteFailure) => void;
  dismissFailure: (key: string) => void;
}

export const useWritesStore = createRiderStore<WritesState>(set => ({
  failures: [],
  unknownKeys: [],
  recordOutcome: (key, { status }) =>
    set(({ unknownKeys }) => {
      const otherKeys = unknownKeys.filter(unknownKey => unknownKey !== key);
      return { unknownKeys: status === 'unknown' ? [...otherKeys, key] : otherKeys };
    }),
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

const classifyError = (write: Write, error: unknown): WriteOutcome => {
  const { key, subject, verb } = write;
  // A retry that does not get through proves nothing about the previous attempt.
  const isStillUnknown = useWritesStore.getState().unknownKeys.includes(key) && isRetryable(error);
  if (!isOutcomeUnknown(error) && !isStillUnknown) {
    const message = `${subject} wasn’t ${verb}. ${getErrorMessage(error)}`;
    return { status: 'failed', write, error, message };
  }
  if (write.isApplied?.()) return { status: 'done' };
  const message = `${subject} may or may not have been ${verb}. Check your connection and try again.`;
  return { status: 'unknown', write, error, message };
};

/**
 * Runs `write` and never rejects. A failure is shown over whichever screen is open, unless
 * `canShowFailure` then returns true, in which case the caller must show it.
 */
export const runWrite = async (
  write: Write,
  canShowFailure = (): boolean => false,
): Promise<WriteOutcome> => {
  const { dismissFailure, recordOutcome, reportFailure } = useWritesStore.getState();
  const handleOutcome = bindToStoreOwner((outcome: WriteOutcome) => {
    recordOutcome(write.key, outcome);
    if (outcome.status !== 'done' && !canShowFailure()) reportFailure(outcome);
  });

  dismissFailure(write.key);
  let outcome: WriteOutcome = { status: 'done' };
  try {
    await write.send();
  } catch (error) {
    outcome = classifyError(write, error);
  }
  handleOutcome(outcome);
  return outcome;
};
