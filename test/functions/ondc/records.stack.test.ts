import '../rides/privateProject';
import { HOUR_MS } from '@kitna/core';
import { expect, it } from 'vitest';
import { createRiderRecord } from '../../../functions/src/partners/ondc/storage/records';
import { db } from '../../../functions/src/platform/firestore';
import { refusedFor } from '../support/callDirectly';

it('refuses only the deleted rider among records that share a transaction', async () => {
  await db().doc('users/active').set({ name: 'Asha Rao' });
  const records = db().collection('records');

  const results = await Promise.allSettled(
    ['deleted', 'active', 'active'].map(userId =>
      createRiderRecord(records.doc(), { userId }, Date.now() + HOUR_MS),
    ),
  );

  expect(results).toMatchObject([
    { status: 'rejected', reason: refusedFor('account_missing') },
    { status: 'fulfilled' },
    { status: 'fulfilled' },
  ]);
  expect((await records.get()).docs.map(record => record.get('userId'))).toEqual([
    'active',
    'active',
  ]);
});
