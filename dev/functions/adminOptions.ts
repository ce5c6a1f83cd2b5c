import type { AppOptions } from 'firebase-admin/app';

/** Without a service account, every enqueue would ask the cloud metadata address for one. */
export const adminOptions = (projectId: string | undefined): AppOptions => ({
  projectId,
  serviceAccountId: `dev@${projectId}.iam.gserviceaccount.com`,
});
