import { ensureUser } from './account/ensureUser';
import type { Backend } from './backend';
import { placeSearch } from './places/placeSearch';
import { getQuotes } from './quotes/getQuotes';
import { nearbyVehicles } from './quotes/nearbyVehicles';
import { createShareLink } from './sharing/createShareLink';
import { tripPage } from './sharing/tripPage';

/** Every function that Kitna deploys, by name. */
export const createFunctions = (backend: Backend): Record<string, unknown> => ({
  ensureUser: ensureUser(backend),
  getQuotes: getQuotes(backend),
  nearbyVehicles: nearbyVehicles(backend),
  placeSearch,
  createShareLink,
  tripPage,
});
