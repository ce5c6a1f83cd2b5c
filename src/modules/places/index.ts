export * from './describePoint';
export * from './recentPicks';
export * from './savedPlaces';
export * from './usePinnedStop';
export * from './usePlaceSearch';
export * from './usePlaceForm';
