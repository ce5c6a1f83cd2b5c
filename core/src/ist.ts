import moment, { type Moment } from 'moment';
import type { IsoTime } from './time';

const IST_OFFSET_MINUTES = 330;

type Instant = IsoTime | number;

/** Rides happen in India, so times read in IST whatever the phone's or the server's zone. */
export const inIst = (at: Instant): Moment => moment(at).utcOffset(IST_OFFSET_MINUTES);

export const formatClock = (at: Instant): string => inIst(at).format('HH:mm');

export const formatDay = (at: Instant, now: number): string => {
  const day = inIst(at).startOf('day');
  const today = inIst(now).startOf('day');
  const nearDay = ['Yesterday', 'Today', 'Tomorrow'][day.diff(today, 'days') + 1];
  return nearDay ?? day.format(day.year() === today.year() ? 'ddd, D MMM' : 'ddd, D MMM YYYY');
};

export const formatDayAndClock = (at: Instant, now: number): string =>
  `${formatDay(at, now)}, ${formatClock(at)}`;
