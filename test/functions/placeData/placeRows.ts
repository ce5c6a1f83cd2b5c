import type { PlaceRow } from '../../../functions/tools/places/placeFile';

/** A row at longitude 77, where 0.01 degrees of `lat` are 1.1 km. */
export const createRow = (name: string, lat: number, fields: Partial<PlaceRow> = {}): PlaceRow => ({
  name,
  lat,
  lng: 77,
  aliases: [],
  kind: 'locality',
  state: '',
  pincode: '',
  importance: 50,
  source: '',
  approx: false,
  ...fields,
});
