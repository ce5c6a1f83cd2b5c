import { SECOND_MS, UNNAMED_GPS_STOP, bareStop, metresBetween } from '@kitna/core';
import { getServices, type Fix } from '../../infrastructure/services';
import { describePoint } from '../places';
import { useTripStore } from './useTripStore';

const GPS_TIMEOUT_MS = 4 * SECOND_MS;
const GPS_JITTER_METRES = 20;

const { failGpsRequest, setFix, startGpsRequest } = useTripStore.getState();

const applyFix = async ({ approx = false, ...point }: Fix): Promise<void> => {
  const { fix } = useTripStore.getState();
  if (fix?.hasAddress && metresBetween(fix.stop, point) <= GPS_JITTER_METRES)
    return setFix({ ...fix.stop, approx }, true);

  // The rider can compare fares from here before the address arrives, or if it never does.
  setFix({ ...bareStop(point, UNNAMED_GPS_STOP), approx }, false);
  const stop = await describePoint(point);
  const latestStop = useTripStore.getState().fix?.stop;
  if (stop && latestStop?.lat === point.lat && latestStop.lng === point.lng)
    setFix({ ...stop, approx }, true);
};

/** Reads the GPS. A late result still applies, unless a newer read has started and there is a fix. */
export const refreshFix = async (): Promise<void> => {
  const requestId = Symbol();
  startGpsRequest(requestId);
  const handleFailure = (): void => failGpsRequest(requestId);
  const timer = setTimeout(handleFailure, GPS_TIMEOUT_MS);
  const point = await getServices().location.position().catch(handleFailure);
  clearTimeout(timer);

  const { gpsRequestId, fix } = useTripStore.getState();
  const isAwaitingFix = gpsRequestId !== undefined && !fix;
  if (point && (gpsRequestId === requestId || isAwaitingFix)) await applyFix(point);
};
