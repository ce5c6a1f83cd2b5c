import { getApps, initializeApp } from 'firebase-admin/app';
import { readClaim } from '../../functions/src/partners/ondc/storage/claims';
import { getRequestReference } from '../../functions/src/partners/ondc/storage/requests';
import { adminOptions } from '../functions/adminOptions';
import type { Context } from './requests';

// Scenarios are per rider and no ONDC message names one, so the sellers peek at the adapter's records.

const connect = (): void => {
  if (getApps().length === 0) initializeApp(adminOptions(process.env.GCLOUD_PROJECT));
};

export const riderWhoSearched = async (search: Context): Promise<string | undefined> => {
  connect();
  return (await getRequestReference(search).get()).get('userId');
};

export const rideIdOf = async ({ transaction_id }: Context): Promise<string> => {
  connect();
  return (await readClaim(transaction_id))?.rideId ?? transaction_id;
};
