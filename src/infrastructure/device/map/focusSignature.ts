import type { MapViewProps } from '../../mapView';

/** Equal for props with the same `focus` points and `focusKey`, whatever their identity. */
export const getFocusSignature = ({ focus, focusKey }: MapViewProps): string =>
  [focusKey, ...focus.flatMap(({ lat, lng }) => [lat, lng])].join();
