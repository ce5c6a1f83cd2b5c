export * from './hooks';
export * from './watchPositions';
