export const TURN_MS = 600;

/** The same heading, counted the short way round: from 350°, 10° is 370°. */
export const nearestTurn = (from: number, heading: number): number =>
  heading + 360 * Math.round((from - heading) / 360);
