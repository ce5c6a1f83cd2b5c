import moment, { type Moment } from 'moment';
import type { IsoTime } from './time';

const IST_OFFSET_MINUTES = 330;

type Instant = IsoTime | number;

/** Rides happen in India, so times read in IST whatever the phone's or the server's zone. */
export const inIst = (at: Instant): Moment => moment(at).utcOffset(IST_OFFSET_MINUTES);

export const formatClock = (at: Instant): string => inIst(at).format('HH:mm');

const getRelativeDayName = (at: Instant, now: number): string | undefined => {
  const dayOffset = inIst(at).startOf('day').diff(inIst(now).startOf('day'), 'days');
  return ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1];
};

export const formatDay = (at: Instant, now: number): string =>
  getRelativeDayName(at, now) ??
  inIst(at).format(inIst(at).year() === inIst(now).year() ? 'ddd, D MMM' : 'ddd, D MMM YYYY');

/** Like `formatDay`, for the middle of a sentence: "tomorrow" or "Sat, 9 Jan". */
export const formatInlineDay = (at: Instant, now: number): string =>
  getRelativeDayName(at, now)?.toLowerCase() ?? formatDay(at, now);

export const formatDayAndClock = (at: Instant, now: number): string =>
  `${formatDay(at, now)}, ${formatClock(at)}`;

export const formatInlineDayAndClock = (at: Instant, now: number): string =>
  `${formatInlineDay(at, now)}, ${formatClock(at)}`;
