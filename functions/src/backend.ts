import type { Adapters } from './partners/adapter';
import type { Scheduler } from './rides/scheduler';

/** What an entry point hands to `createFunctions`. */
export interface Backend {
  adapters: Adapters;
  scheduler: Scheduler;
}
