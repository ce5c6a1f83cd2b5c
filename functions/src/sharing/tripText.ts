import {
  formatClock,
  formatDayAndClock,
  formatDuration,
  getCurrentEta,
  getStaleSince,
  getTrackingNotice,
  isScheduled,
  startOf,
  type Ride,
} from '@kitna/core';

const getTimingText = (ride: Ride, now: number): string | undefined => {
  if (ride.endedAt) return `At ${formatClock(ride.endedAt)} IST`;
  if (isScheduled(ride, now)) return `${formatDayAndClock(startOf(ride), now)} IST`;
  const etaMin = getCurrentEta(ride, now);
  if (etaMin === undefined || !ride.driver) return undefined;
  const duration = etaMin === 0 ? 'Under a minute' : `About ${formatDuration(etaMin)}`;
  return `${duration} to the ${ride.status === 'on_trip' ? 'drop' : 'pickup'}`;
};

/** Returns the line under the shared page's headline. */
export const getTripDetail = (ride: Ride, now: number): string =>
  [getTimingText(ride, now), ride.partnerName].filter(Boolean).join(' · ');

/** Returns the reasons why the shared page may be out of date or show no vehicle. */
export const getTripNotices = (ride: Ride, now: number): string[] => {
  const staleSince = getStaleSince(ride, now);
  const staleNotice =
    staleSince && `No news from ${ride.partnerName} since ${formatClock(staleSince)} IST.`;
  return [staleNotice, getTrackingNotice(ride)].filter(notice => notice !== undefined);
};
