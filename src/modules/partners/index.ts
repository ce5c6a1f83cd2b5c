export * from './links';
export * from './useLinkAttempt';
