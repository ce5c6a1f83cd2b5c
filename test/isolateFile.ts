import { deleteApp, getApps } from 'firebase-admin/app';
import { afterAll, vi } from 'vitest';

// Test files share a worker, so each one reloads the project's modules and restores global state.
vi.resetModules();

afterAll(async () => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  await Promise.all(getApps().map(deleteApp));
});
