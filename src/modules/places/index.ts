export * from './hooks';
export {
  canAddCustomPlace,
  getUnsavedKinds,
  isSamePlace,
  PLACE_KIND_NAMES,
  PLACE_LIMIT_MESSAGE,
  type PlaceFields,
  type PlaceKind,
} from './placeRules';
export { describePoint } from './placesApi';
export { createDeletePlaceWrite, watchSavedPlaces } from './savedPlaces';
export * from './usePinnedStop';
export * from './usePlaceForm';
export * from './usePlaceSearch';
export { addRecentPick, clearRecentPicks, setPlaceNote } from './usePlacesStore';
