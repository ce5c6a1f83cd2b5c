export { usePartners, watchCatalog } from './catalog';
export { useCoverage } from './useCoverage';
