import { PARTNER_TIMEOUT_MS, idSchema } from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import type { Backend } from '../backend';
import { noticePage, pageFunction, type Page } from '../platform/page';
import { listSecrets, type Adapters } from './adapter';
import { findLinkablePartner, type LinkablePartner } from './linkPartner';
import { spendLinkState } from './linkState';
import { recordLinkDenial, saveLink } from './linkStore';
import { runPartnerCall } from './partnerCall';

const credentialSchema = z.string().min(1).max(16_384);

const querySchema = z.object({
  state: idSchema,
  code: credentialSchema.optional().catch(undefined),
  error: z.unknown().optional(),
});

const problem = (status: number, title: string, text: string): Page =>
  noticePage({ status, tone: 'problem', title, text });

const STALE = problem(
  400,
  'This page has expired',
  'It works once, for 10 minutes. Close it, and link the account again from Kitna.',
);

const tokenFor = async (
  { partner, linking }: LinkablePartner,
  riderId: string,
  code: string,
): Promise<string | undefined> => {
  try {
    const token = await runPartnerCall({ partner, riderId, timeoutMs: PARTNER_TIMEOUT_MS }, call =>
      linking.exchangeCode(call, code),
    );
    return credentialSchema.parse(token);
  } catch {
    logger.warn('A partner gave no token for a consent code', { partnerId: partner.id });
    return undefined;
  }
};

const finishLinking = async (query: unknown, adapters: Adapters): Promise<Page> => {
  const { data: consent } = querySchema.safeParse(query);
  const issued = consent && (await spendLinkState(consent.state));
  const found = issued && (await findLinkablePartner(issued.partnerId, adapters));
  if (!consent || !issued || !found) return STALE;

  const { id, name } = found.partner;
  if (!consent.code || consent.error) {
    await recordLinkDenial(issued.userId, id);
    return problem(200, `${name} is not linked`, 'Close this page to go back to Kitna.');
  }
  const token = await tokenFor(found, issued.userId, consent.code);
  if (!token) return problem(502, `${name} could not be linked`, 'Close this page and try again.');
  if (!(await saveLink(issued.userId, id, token))) return STALE;
  const text = 'You can now book its rides in Kitna.';
  return noticePage({ status: 200, tone: 'done', title: `${name} is linked`, text });
};

/** Where a consent page ends. The rider and the partner come from the state, never the request. */
export const linkCallback = ({ adapters }: Backend): HttpsFunction =>
  pageFunction({ secrets: listSecrets(adapters) }, ({ query }) => finishLinking(query, adapters));
