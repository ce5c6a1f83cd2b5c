import { normalizeLine } from '@kitna/core';
import { GrpcStatus } from 'firebase-admin/firestore';
import { TimeoutError } from 'p-timeout';

const SIGN_IN =
  'Run "gcloud auth application-default login", or point GOOGLE_APPLICATION_CREDENTIALS at a service account key.';
const NO_ANSWER =
  'Firestore did not answer. Check the connection; every command is safe to repeat.';

const BY_STATUS = new Map<unknown, string>([
  [GrpcStatus.UNAUTHENTICATED, `Google refused the credentials. ${SIGN_IN}`],
  [
    GrpcStatus.PERMISSION_DENIED,
    'Access was denied. Check the project id, that it has Firestore, and that your account has the role roles/datastore.user.',
  ],
  [GrpcStatus.NOT_FOUND, 'The project has no Firestore database. Deploy it first.'],
  [GrpcStatus.ALREADY_EXISTS, 'Someone else has just added the same thing. Run the command again.'],
  [GrpcStatus.UNAVAILABLE, NO_ANSWER],
  [GrpcStatus.DEADLINE_EXCEEDED, NO_ANSWER],
]);

/** Google's sign-in library gives its errors no code. */
const BY_MESSAGE: [RegExp, string][] = [
  [/Could not load the default credentials/, `No credentials were found. ${SIGN_IN}`],
  [
    /Unable to read the credential file|does not exist, or it is not a file|The incoming JSON object/,
    `The credentials file is missing or is not a key. ${SIGN_IN}`,
  ],
  [/invalid_grant|invalid_rapt/, `The credentials have expired or were revoked. ${SIGN_IN}`],
];

/** Any failure as one line that says what to do. */
export const failureLine = (error: unknown): string => {
  if (error instanceof TimeoutError) return NO_ANSWER;
  if (!(error instanceof Error)) return normalizeLine(String(error));
  return (
    BY_MESSAGE.find(([pattern]) => pattern.test(error.message))?.[1] ??
    BY_STATUS.get('code' in error && error.code) ??
    normalizeLine(error.message)
  );
};
