export {
  compareFares,
  getSetAsidePartnerIds,
  refreshFares,
  startComparison,
  type CompareOptions,
} from './compareFares';
export {
  getComparedRideTypes,
  getProgress,
  isComparisonLoading,
  type Comparison,
  type ComparisonProgress,
} from './comparison';
export * from './hooks';
export * from './quoteText';
export * from './useExpired';
export { clearFilters, selectRideType, updateFilters, type CompareTarget } from './useQuotesStore';
export { watchQuotes } from './watchQuotes';
