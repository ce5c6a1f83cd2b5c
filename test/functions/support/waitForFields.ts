import { expect } from 'vitest';
import { db } from '../../support/admin';

export const waitForFields = (documentPath: string, expected: object) =>
  expect.poll(async () => (await db.doc(documentPath).get()).data()).toMatchObject(expected);
