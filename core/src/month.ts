import { inIst } from './ist';
import { toIso, type IsoTime } from './time';

/** A calendar month in IST, as `YYYY-MM`. */
export type Month = string;

const MONTH_FORMAT = 'YYYY-MM';

const getMonthStart = (month: Month): number => Date.parse(`${month}-01T00:00:00+05:30`);

export const getMonth = (at: IsoTime | number): Month => inIst(at).format(MONTH_FORMAT);

export const addMonths = (month: Month, count: number): Month =>
  inIst(getMonthStart(month)).add(count, 'months').format(MONTH_FORMAT);

/** Returns every month from that of the latest of `times` back to that of the earliest. */
export const listMonthsSpanning = (times: readonly (IsoTime | number)[]): Month[] => {
  const timestamps = times.map(time => new Date(time).getTime());
  const firstMonth = getMonth(Math.min(...timestamps));
  const lastMonth = getMonth(Math.max(...timestamps));
  const monthSpan = inIst(getMonthStart(lastMonth)).diff(getMonthStart(firstMonth), 'months');
  return Array.from({ length: monthSpan + 1 }, (_, index) => addMonths(lastMonth, -index));
};

/** `start` is inclusive and `end` is exclusive. */
export const getMonthRange = (month: Month): { start: IsoTime; end: IsoTime } => ({
  start: toIso(getMonthStart(month)),
  end: toIso(getMonthStart(addMonths(month, 1))),
});

/** "January", or "December 2026" in any other year than that of `now`. */
export const formatMonth = (month: Month, now: number): string => {
  const start = inIst(getMonthStart(month));
  return start.format(start.year() === inIst(now).year() ? 'MMMM' : 'MMMM YYYY');
};
