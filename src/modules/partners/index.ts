export * from './hooks';
export * from './links';
export { usePartnerLinksStore } from './usePartnerLinksStore';
