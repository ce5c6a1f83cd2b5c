export * from './draft';
export * from './useBooking';
export * from './useDraft';
export * from './useDriverNote';
export * from './useUnresolvedBooking';
