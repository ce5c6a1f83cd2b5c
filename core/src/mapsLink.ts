import type { Point } from './geo';

/** To about a metre. */
const rounded = (degrees: number): number => Number(degrees.toFixed(5));

/** Opens the point in a maps app, or in a browser on a phone that has none. */
export const mapsLink = ({ lat, lng }: Point): string =>
  `https://www.google.com/maps/search/?api=1&query=${rounded(lat)}%2C${rounded(lng)}`;
