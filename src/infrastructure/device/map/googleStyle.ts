import type { MapStyleElement } from 'react-native-maps';
import type { MapColors } from './mapLook';

const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const hide = (featureType: string, elementType: string): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** A quiet map, on which the stops and vehicles stand out. Later rules win. */
export const googleStyle = (colors: MapColors): MapStyleElement[] => [
  paint('all', 'geometry', colors.land),
  paint('all', 'labels.text.fill', colors.label),
  paint('all', 'labels.text.stroke', colors.land),
  paint('landscape.man_made', 'geometry.stroke', colors.roadEdge),
  paint('poi.park', 'geometry', colors.park),
  paint('water', 'geometry', colors.water),
  paint('road', 'geometry.fill', colors.road),
  paint('road', 'geometry.stroke', colors.roadEdge),
  hide('poi', 'labels.icon'),
  hide('road', 'labels.icon'),
];
