import { MINUTE_MS, SECOND_MS, bareStop, metresBetween, type Stop } from '@kitna/core';
import { createRiderStore } from '../../infrastructure/riderStores';
import { getServices, type Fix } from '../../infrastructure/services';
import { describePoint } from '../places';
import { rememberArea } from './habits';

const GPS_TIMEOUT_MS = 4 * SECOND_MS;
/** A fix that has been out of sight for longer may be from the other end of a ride. */
const FIX_LIFETIME_MS = 2 * MINUTE_MS;
const GPS_JITTER_METRES = 20;

interface Position {
  fix?: { stop: Stop; named: boolean; at: number };
  /** The phone has failed, or is taking too long, to say where it is. */
  gaveUp: boolean;
  /** The latest read. A sign-out or `forgetPosition` clears it. */
  read?: symbol;
}

export const usePosition = createRiderStore<Position>({ gaveUp: false });

const isCurrent = (read: symbol): boolean => usePosition.getState().read === read;

const isAwaitingFix = (): boolean => {
  const { read, fix } = usePosition.getState();
  return read !== undefined && !fix;
};

/** Booked rides store this name and are offered again, so it must not mean "current position". */
const UNNAMED_STOP_NAME = 'Pinned location';

const applyFix = async ({ approx = false, ...point }: Fix): Promise<void> => {
  const at = Date.now();
  const storeStop = (stop: Stop, named: boolean): void =>
    usePosition.setState({ fix: { stop: { ...stop, approx }, named, at } });
  const { fix } = usePosition.getState();
  if (fix?.named && metresBetween(fix.stop, point) <= GPS_JITTER_METRES) {
    return storeStop(fix.stop, true);
  }
  rememberArea(point);
  // The rider can compare fares from here before the address arrives, or if it never does.
  storeStop(bareStop(point, UNNAMED_STOP_NAME), false);
  const stop = await describePoint(point);
  const latestStop = usePosition.getState().fix?.stop;
  if (stop && latestStop?.lat === point.lat && latestStop.lng === point.lng) storeStop(stop, true);
};

/** Reads the GPS. A late result still applies, unless a newer read has started and there is a fix. */
export const locate = async (): Promise<void> => {
  const read = Symbol();
  usePosition.setState(({ fix }) => ({
    read,
    gaveUp: false,
    fix: fix && Date.now() - fix.at < FIX_LIFETIME_MS ? fix : undefined,
  }));
  const giveUp = (): void => {
    if (isCurrent(read)) usePosition.setState({ gaveUp: true });
  };
  const timer = setTimeout(giveUp, GPS_TIMEOUT_MS);
  const point = await getServices().location.position().catch(giveUp);
  clearTimeout(timer);
  if (point && (isCurrent(read) || isAwaitingFix())) await applyFix(point);
};

/** A fix ages from when the rider last had it in front of them. */
export const markFixSeen = (): void =>
  usePosition.setState(({ fix }) => ({ fix: fix && { ...fix, at: Date.now() } }));

export const forgetPosition = (): void => usePosition.setState({ gaveUp: true }, true);
