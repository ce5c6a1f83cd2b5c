import { screen, waitFor } from '@testing-library/react-native';
import { COMMUTE_DOCUMENT, HOME, WORK } from '../core/commuteSamples';
import { writeDocument } from './support/adminFirestore';
import { createSession, launchApp } from './support/app';
import { killApp } from './support/appProcess';
import { nativeEmitter, pendingRequests } from './support/native/notifications';

test('a commute’s reminder launches a closed app into Compare', async () => {
  const riderId = await createSession();
  await writeDocument(`users/${riderId}/places/home`, HOME);
  await writeDocument(`users/${riderId}/places/work`, WORK);
  await writeDocument(`users/${riderId}/commutes/1`, COMMUTE_DOCUMENT);
  launchApp();
  await waitFor(() => expect(pendingRequests.size).toBeGreaterThan(0));
  await killApp();

  const [request] = pendingRequests.values();
  nativeEmitter.lastResponse = { notification: { request } };
  launchApp();

  expect(await screen.findAllByTestId('quote')).not.toHaveLength(0);
});
