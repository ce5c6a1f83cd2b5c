import { randomUUID } from 'node:crypto';

const partnerByCode = new Map<string, string>();
const revokedTokens = new Set<string>();

export const issueCode = (partnerId: string): string => {
  const code = randomUUID();
  partnerByCode.set(code, partnerId);
  return code;
};

/** A code buys one token, from the partner that issued it. */
export const redeemCode = (partnerId: string, code: string): string | undefined => {
  if (partnerByCode.get(code) !== partnerId) return undefined;
  partnerByCode.delete(code);
  return `${partnerId}-token-${randomUUID()}`;
};

export const revokeToken = (token: string): void => void revokedTokens.add(token);

export const isRevoked = (token: string): boolean => revokedTokens.has(token);
