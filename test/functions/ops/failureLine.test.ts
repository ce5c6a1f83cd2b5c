import { TimeoutError } from 'p-timeout';
import { expect, it } from 'vitest';
import { failureLine } from '../../../functions/src/ops/failureLine';

const withCode = (code: number, message = 'details'): Error =>
  Object.assign(new Error(message), { code });

// The emulator asks for no credentials, so these are the errors as Google's libraries word them.
it.each([
  ['No credentials were found', new Error('Could not load the default credentials. Browse to…')],
  [
    'The credentials file is missing',
    new Error('The file at k does not exist, or it is not a file.'),
  ],
  ['have expired', withCode(2, 'Getting metadata from plugin failed with error: invalid_grant')],
  ['Google refused the credentials', withCode(16)],
  ['roles/datastore.user', withCode(7)],
  ['no Firestore database', withCode(5)],
  ['Firestore did not answer', withCode(14)],
  ['Firestore did not answer', new TimeoutError()],
  ['two lines', new Error('two\n  lines')],
])('says "%s"', (words, error) => expect(failureLine(error)).toContain(words));
