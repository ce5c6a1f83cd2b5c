export * from './locationPermission';
