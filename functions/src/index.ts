import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';
import { taskQueueScheduler } from './rides/taskQueueScheduler';

initializeApp();

export = createFunctions({ adapters: {}, scheduler: taskQueueScheduler });
