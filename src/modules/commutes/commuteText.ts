import {
  DAY_MS,
  WEEKDAYS,
  formatClock,
  formatDayAndClock,
  formatDuration,
  formatRupees,
  inIst,
  returnsNextDay,
  type CommuteDeparture,
  type CommuteFields,
  type CommuteStats,
  type ResolvedCommute,
  type Weekday,
} from '@kitna/core';

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

/** "Every day", "Mon–Fri" or "Sat, Sun". */
export const formatWeekdays = (days: readonly Weekday[]): string => {
  if (days.length === WEEKDAYS.length) return 'Every day';
  const names = [...days].sort((a, b) => a - b).map(day => WEEKDAY_NAMES[day].slice(0, 3));
  const isRange = days.length > 2 && Math.max(...days) - Math.min(...days) === days.length - 1;
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
};

/** "08:30" */
export const formatMinuteOfDay = (minute: number): string =>
  [Math.floor(minute / 60), minute % 60].map(part => String(part).padStart(2, '0')).join(':');

/** "Mon–Fri · 08:30, back at 18:30" */
export const formatSchedule = (commute: CommuteFields): string => {
  const { days, leaveMinute, returnMinute } = commute;
  const outwardText = `${formatWeekdays(days)} · ${formatMinuteOfDay(leaveMinute)}`;
  if (returnMinute === null) return outwardText;
  const daySuffix = returnsNextDay(commute) ? ' next day' : '';
  return `${outwardText}, back at ${formatMinuteOfDay(returnMinute)}${daySuffix}`;
};

/** "Leave for Work at 08:30" */
export const formatDepartureTitle = ({ leg, time }: CommuteDeparture): string =>
  `Leave for ${leg.to.label} at ${formatClock(time)}`;

/** For use inside a sentence: "today, 18:30", "Sat, 07:00" or, from a week ahead, with the date. */
export const formatDepartureTime = (time: number, now: number): string => {
  const dayCount = Math.floor((time - inIst(now).startOf('day').valueOf()) / DAY_MS);
  if (dayCount >= WEEKDAYS.length) return formatDayAndClock(time, now);
  return `${['today', 'tomorrow'][dayCount] ?? inIst(time).format('ddd')}, ${formatClock(time)}`;
};

/** "You usually pay ₹290 and take 52 min". Undefined if neither is known. */
export const formatUsualRide = (stats: CommuteStats): string | undefined => {
  const { usualFare, usualDurationMin } = stats;
  const clauses = [
    usualFare !== undefined && `pay ${formatRupees(usualFare)}`,
    usualDurationMin !== undefined && `take ${formatDuration(usualDurationMin)}`,
  ].filter(Boolean);
  return clauses.length > 0 ? `You usually ${clauses.join(' and ')}` : undefined;
};

/** Returns the warning for deleting a place that `commutes` use. Undefined if there are none. */
export const formatPlaceInUse = (commutes: readonly ResolvedCommute[]): string | undefined => {
  if (commutes.length === 0) return undefined;
  const names = commutes.map(({ from, to }) => `${from.label} to ${to.label}`).join(', ');
  return commutes.length === 1
    ? `Your commute from ${names} uses this place, and will be deleted too.`
    : `${commutes.length} commutes use this place, and will be deleted too: ${names}.`;
};
