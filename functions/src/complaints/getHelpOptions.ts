import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { callable } from '../platform/callable';
import { findRecipient } from './findRecipient';

/** A callable, because the answer depends on the deployed adapters and not on stored data. */
export const getHelpOptions = ({ adapters }: Backend): HttpsFunction =>
  callable('getHelpOptions', {}, async ({ partnerId }) => ({
    takesComplaints: (await findRecipient(partnerId, adapters)) !== undefined,
  }));
