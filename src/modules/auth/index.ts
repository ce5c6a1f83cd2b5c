export { createRiderList } from './riderList';
export { riderCollection, riderDocument, useRiderId, useSession, watchSession } from './session';
export { PROVIDER_NAMES, signIn, signOut } from './signIn';
export { useUser, watchUser } from './user';
