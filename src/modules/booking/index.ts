export * from './draft';
export * from './useBooking';
export * from './useDraft';
