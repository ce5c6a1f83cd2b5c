import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { findPartner } from '../catalog/loadCatalog';
import { takesComplaints } from '../partners/adapter';
import { callable } from '../platform/callable';

/** A callable, because the answer depends on the deployed adapters and not on stored data. */
export const getHelpOptions = ({ adapters }: Backend): HttpsFunction =>
  callable('getHelpOptions', {}, async ({ partnerId }) => {
    const partner = await findPartner(partnerId);
    return { takesComplaints: partner !== undefined && takesComplaints(partner, adapters) };
  });
