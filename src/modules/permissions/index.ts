export * from './hooks';
export * from './locationPermission';
