export * from './listing';
export { useHistoryInterrupted, watchHistory } from './pages';
export * from './useHistory';
