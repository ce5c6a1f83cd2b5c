import type { PlaceKind } from '../../../modules/places';

export const SAVED_ICONS: Record<PlaceKind, string> = {
  home: 'house',
  work: 'briefcase',
  custom: 'star',
};

const FOUND_ICONS = new Map(
  Object.entries({
    airport: 'plane',
    airport_terminal: 'plane',
    apartment: 'building',
    bus_station: 'bus',
    bus_stop: 'bus',
    business_park: 'building',
    city: 'city',
    college: 'graduation-cap',
    hospital: 'hospital',
    hotel: 'hotel',
    junction: 'signs-post',
    landmark: 'landmark',
    mall: 'bag-shopping',
    metro_station: 'train-subway',
    office: 'building',
    park: 'tree',
    pin: 'map-pin',
    police: 'building-shield',
    rail_station: 'train',
    road: 'road',
    school: 'school',
    station: 'train',
    worship: 'place-of-worship',
  }),
);

/** An operator's place files may bring kinds of their own. */
export const getPlaceKindIcon = (kind: string): string => FOUND_ICONS.get(kind) ?? 'location-dot';
