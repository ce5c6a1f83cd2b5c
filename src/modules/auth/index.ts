export { ensureUser } from './authApi';
export * from './riderPaths';
export { signOut, watchSession } from './session';
export * from './signIn';
export * from './useSessionStore';
