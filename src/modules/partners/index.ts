export * from './hooks';
export * from './links';
