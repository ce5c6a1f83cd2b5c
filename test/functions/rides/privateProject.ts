import '../support/logEntries';
import { initializeApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { adminOptions } from '../../../dev/functions/adminOptions';
import { adminEnvironment } from '../../../dev/stack/environment';
import { db } from '../../../functions/src/platform/firestore';
import { testStack } from '../../support/address';

// A project of this file's own, out of reach of the stack's sweep and its real clock.
Object.assign(process.env, adminEnvironment(testStack));
initializeApp(adminOptions(`demo-rides-${randomUUID().slice(0, 8)}`));

/** Uses a new writer, because the shared one stalls when the clock goes back. */
export const deleteRiders = () => db().recursiveDelete(db().collection('users'), db().bulkWriter());
