export * from './draft';
export * from './rememberMobile';
export * from './useBooking';
export * from './useDraft';
