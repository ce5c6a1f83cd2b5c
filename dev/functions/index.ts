import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/createFunctions';
import { ondcAdapter } from '../../functions/src/partners/ondc/ondcAdapter';
import { taskQueueScheduler } from '../../functions/src/rides/taskQueueScheduler';
import { standInOndcConfig } from '../ondc/config';
import { STAND_IN_ADAPTER } from '../partners/roster';
import { adminOptions } from './adminOptions';
import { standInAdapter } from './standInAdapter';
import { waitingScheduler } from './waitingScheduler';

// The CLI first loads this with none of our settings, only to list the functions.
const partnersUrl = process.env.KITNA_PARTNERS_URL ?? '';

initializeApp(adminOptions(process.env.GCLOUD_PROJECT));

export = createFunctions({
  adapters: {
    [STAND_IN_ADAPTER]: standInAdapter(partnersUrl),
    ondc: ondcAdapter(standInOndcConfig(process.env)),
  },
  scheduler: waitingScheduler(taskQueueScheduler),
});
