import { inIst } from './ist';
import type { IsoTime } from './time';

const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 6;

/** Returns true from 21:00 (inclusive) to 06:00 (exclusive) in IST. */
export const isNight = (at: IsoTime | number): boolean => {
  const hour = inIst(at).hour();
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
};
