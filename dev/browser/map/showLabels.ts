import type { Point } from '@kitna/core';
import { bounds, divIcon, marker, type Bounds, type Map as LeafletMap, type Marker } from 'leaflet';
import { CITY_IMPORTANCE, type Label } from './labelFiles';
import { labelsWithin } from './labelsWithin';

const LETTER_WIDTH = 7;
const CLEARANCE = 26;
const STOP_RADIUS = 16;
const TEXT_BELOW_POINT = 20;
const MOST_CANDIDATES = 300;

const widthOf = ({ name }: Label): number => name.length * LETTER_WIDTH;

const roomFor = (map: LeafletMap, label: Label): Bounds => {
  const centre = map.latLngToContainerPoint(label);
  const half: [number, number] = [(widthOf(label) + CLEARANCE) / 2, CLEARANCE];
  return bounds(centre.subtract(half), centre.add(half));
};

const isUnder = (map: LeafletMap, label: Label, stop: Point): boolean => {
  const { x, y } = map.project(label).add([0, TEXT_BELOW_POINT]).subtract(map.project(stop));
  return Math.abs(y) < STOP_RADIUS && Math.abs(x) < STOP_RADIUS + widthOf(label) / 2;
};

/** Keeps each name that fits on the map, whole and once, beside the more important ones. */
const thinOut = (map: LeafletMap, labels: Label[]): Label[] => {
  const placed: { label: Label; room: Bounds }[] = [];
  const view = bounds(
    [-CLEARANCE / 2, -CLEARANCE / 2],
    map.getSize().add([CLEARANCE / 2, CLEARANCE / 2]),
  );
  for (const label of labels.slice(0, MOST_CANDIDATES)) {
    const room = roomFor(map, label);
    const taken = placed.some(
      other => other.room.overlaps(room) || other.label.name === label.name,
    );
    if (!taken && view.contains(room)) placed.push({ label, room });
  }
  return placed.map(({ label }) => label);
};

const markerOf = (label: Label): Marker => {
  const text = document.createElement('span');
  // Drawn by CSS, so that neither a screen reader nor a search for text meets the scenery.
  text.dataset.label = label.name;
  const className = label.importance >= CITY_IMPORTANCE ? 'map-label map-city' : 'map-label';
  const icon = divIcon({
    html: text,
    className,
    iconSize: [0, 0],
    iconAnchor: [0, -TEXT_BELOW_POINT],
  });
  return marker(label, { icon, pane: 'shadowPane', interactive: false, keyboard: false });
};

/** Keeps real place names on the map, clear of its stops, until the returned function is called. */
export const showLabels = (map: LeafletMap, stops: Point[]): (() => void) => {
  let shown: Marker[] = [];
  let latest = 0;

  const refresh = async (): Promise<void> => {
    if (!navigator.onLine) return;
    const turn = ++latest;
    // The map is of use without names.
    const labels = await labelsWithin(map.getBounds(), map.getZoom()).catch(() => []);
    if (turn !== latest) return;
    shown.forEach(old => old.remove());
    const clear = labels.filter(label => !stops.some(stop => isUnder(map, label, stop)));
    shown = thinOut(map, clear).map(label => markerOf(label).addTo(map));
  };

  map.on('moveend', refresh);
  void refresh();
  return () => {
    latest++;
    map.off('moveend', refresh);
    shown.forEach(old => old.remove());
  };
};
