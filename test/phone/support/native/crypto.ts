import { createHash, randomFillSync, randomUUID } from 'node:crypto';

export const nativeCrypto = {
  randomUUID,
  getRandomValues: randomFillSync,
  digestStringAsync: async (algorithm: string, text: string, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
};
