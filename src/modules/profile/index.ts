export * from './profile';
export * from './useProfileForm';
export { useUser, useUserStatus } from './useProfileStore';
