import path from 'node:path';

function getDataPath(fileName: string): string {
  return path.join(__dirname, '../../data', fileName);
}

export const SHIPPED_CITY_FILE = getDataPath('cities.csv');
export const POSTAL_TOWN_FILE = getDataPath('postal-towns.csv');
export const SHIPPED_PLACE_FILES = [
  'places.csv',
  'well-known-places.csv',
  'metro-stations.csv',
  'destinations.csv',
].map(getDataPath);
