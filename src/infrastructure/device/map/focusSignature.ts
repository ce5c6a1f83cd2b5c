import type { MapViewProps } from '../../mapView';

/** Changes exactly when the camera should move, however often the props are built anew. */
export const focusSignature = ({ focus, focusKey, padding }: MapViewProps): string =>
  [focusKey, padding?.top, padding?.bottom, ...focus.flatMap(({ lat, lng }) => [lat, lng])].join();
