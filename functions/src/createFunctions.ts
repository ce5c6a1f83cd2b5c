import type { Backend } from './backend';

/** Every function that Kitna deploys, by name. */
export const createFunctions = (backend: Backend): Record<string, unknown> => ({});
