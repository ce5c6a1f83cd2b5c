import { backend } from '../backend';

export const { FunctionsError } = jest.requireActual('firebase/functions');

export const httpsCallable = (_functions: unknown, name: string): object =>
  Object.assign(async (request: unknown) => ({ data: await backend.callable(name)(request) }), {
    stream: async (request: unknown) => ({
      stream: await backend.callable(name)(request),
      data: Promise.resolve(),
    }),
  });
