export * from './listing';
export * from './statement';
