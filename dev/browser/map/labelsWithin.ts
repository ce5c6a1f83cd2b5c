import type { LatLngBounds } from 'leaflet';
import { LABELS_FOLDER, OVERVIEW, squareOf, type Label, type Overview } from './labelFiles';

const TOWNS_FROM_ZOOM = 7;

const files = new Map<string, Promise<unknown>>();

const load = <Content>(name: string): Promise<Content> => {
  if (!files.has(name)) {
    const content = fetch(`/${LABELS_FOLDER}/${name}.json`).then(response => response.json());
    content.catch(() => files.delete(name));
    files.set(name, content);
  }
  return files.get(name) as Promise<Content>;
};

const squaresWithin = (bounds: LatLngBounds): string[] => {
  const squares = [];
  for (let lat = Math.floor(bounds.getSouth()); lat <= bounds.getNorth(); lat++) {
    for (let lng = Math.floor(bounds.getWest()); lng <= bounds.getEast(); lng++) {
      squares.push(squareOf({ lat, lng }));
    }
  }
  return squares;
};

/** The names inside the bounds, most important first. */
export const labelsWithin = async (bounds: LatLngBounds, zoom: number): Promise<Label[]> => {
  const overview = await load<Overview>(OVERVIEW);
  const squares = zoom >= TOWNS_FROM_ZOOM ? squaresWithin(bounds) : [];
  const local = await Promise.all(
    squares.filter(square => overview.squares.includes(square)).map(load<Label[]>),
  );
  return overview.labels
    .concat(...local)
    .filter(({ lat, lng }) => bounds.contains([lat, lng]))
    .sort((a, b) => b.importance - a.importance);
};
