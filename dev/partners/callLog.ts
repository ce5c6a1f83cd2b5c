import type { Action } from './protocol';

/** Times are epoch milliseconds with a fraction, comparable between processes on one machine. */
export interface LoggedCall {
  partnerId: string;
  action: Action;
  receivedAt: number;
  answeredAt?: number;
  /** The caller hung up before the answer. */
  abortedAt?: number;
}

const CALLS_KEPT_PER_RIDER = 10_000;

const calls = new Map<string, LoggedCall[]>();

export const preciseNow = (): number => performance.timeOrigin + performance.now();

/** Oldest first. */
export const callsOf = (riderId: string): LoggedCall[] => calls.get(riderId) ?? [];

export const logCall = (riderId: string, partnerId: string, action: Action): LoggedCall => {
  const call = { partnerId, action, receivedAt: preciseNow() };
  const log = callsOf(riderId);
  if (log.push(call) > CALLS_KEPT_PER_RIDER) log.shift();
  calls.set(riderId, log);
  return call;
};
