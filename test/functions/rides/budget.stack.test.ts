import { startStandInWorld } from './standInWorld';
import { DAY_MS, MINUTE_MS, POLL_INTERVAL_MS } from '@kitna/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { playBookings } from '../../../dev/partners/bookings';
import { countFirestoreOperations } from '../../support/countFirestoreOperations';

it('x', () => {});
