export * from './deleteAccount';
export * from './useProfileForm';
