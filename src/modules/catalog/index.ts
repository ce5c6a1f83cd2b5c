export { watchCatalog } from './catalog';
export * from './hooks';
