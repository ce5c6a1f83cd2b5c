import { useState } from 'react';
import type { MapMarker } from '../../mapView';

export interface MarkerSlot {
  marker: MapMarker;
  /** The marker has left, and the slot waits unseen for the next of its kind. */
  vacant: boolean;
}

const refill = (slots: readonly MarkerSlot[], markers: readonly MapMarker[] = []): MarkerSlot[] => {
  const next = slots.map(({ marker }) => ({
    marker,
    vacant: !markers.some(({ id }) => id === marker.id),
  }));
  for (const marker of markers) {
    const slot =
      next.find(each => each.marker.id === marker.id) ??
      next.find(each => each.vacant && each.marker.kind === marker.kind);
    next[slot ? next.indexOf(slot) : next.length] = { marker, vacant: false };
  }
  return next;
};

/**
 * A list that only ever grows at its end. Android's map loses track of a child when another is
 * inserted before it, and brings back one that was removed while its screen was hidden.
 */
export const useMarkerSlots = (markers: MapMarker[] | undefined): MarkerSlot[] => {
  const [filled, setFilled] = useState(() => ({ markers, slots: refill([], markers) }));
  if (filled.markers !== markers) setFilled({ markers, slots: refill(filled.slots, markers) });
  return filled.slots;
};
