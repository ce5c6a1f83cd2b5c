export * from './comparison';
export * from './useExpired';
