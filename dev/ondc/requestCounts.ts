import type { Context } from './requests';

type RequestCounts = Partial<Record<Context['action'], number>>;

const countsByRiderId = new Map<string, RequestCounts>();

/** Returns the number of requests that sellers have received for the rider, by ONDC action. */
export const getRequestCounts = (riderId: string): RequestCounts =>
  countsByRiderId.get(riderId) ?? {};

export const countRequest = (riderId: string, action: Context['action']): void => {
  const counts = getRequestCounts(riderId);
  countsByRiderId.set(riderId, { ...counts, [action]: (counts[action] ?? 0) + 1 });
};
