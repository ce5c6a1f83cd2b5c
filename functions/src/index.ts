import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';
import { configuredOndc } from './partners/ondc';
import { taskQueueScheduler } from './rides/taskQueueScheduler';

initializeApp();

export = createFunctions({ adapters: { ...configuredOndc() }, scheduler: taskQueueScheduler });
