import { afterEach, expect, it, vi } from 'vitest';
import { functionUrl } from '../../../functions/src/platform/functionUrl';

afterEach(() => void vi.unstubAllEnvs());

it.each([
  ['', 'https://asia-south1-kitna-live.cloudfunctions.net/tripPage'],
  ['https://go.kitna.example', 'https://go.kitna.example/tripPage'],
  ['https://kitna.example/api/', 'https://kitna.example/api/tripPage'],
])('gives a function’s address when the setting is "%s"', (setting, url) => {
  vi.stubEnv('FIREBASE_CONFIG', JSON.stringify({ projectId: 'kitna-live' }));
  vi.stubEnv('KITNA_FUNCTIONS_URL', setting);
  expect(functionUrl('tripPage')).toBe(url);
});
