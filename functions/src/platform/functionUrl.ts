import { REGION } from '@kitna/core';
import { projectID } from 'firebase-functions/params';

/** The public address of an HTTP function, under the setting `KITNA_FUNCTIONS_URL`. */
export const functionUrl = (name: string): string => {
  const base =
    process.env.KITNA_FUNCTIONS_URL || `https://${REGION}-${projectID.value()}.cloudfunctions.net`;
  return `${base.replace(/\/+$/, '')}/${name}`;
};
