import { FacebookAuthProvider, GoogleAuthProvider } from 'firebase/auth';
import type { Services } from '../../src/infrastructure/services';
import { ask } from './question';

export interface TestRider {
  name: string;
  email: string;
}

const TEST_RIDERS: TestRider[] = [
  { name: 'Asha Rao', email: 'asha@example.com' },
  { name: 'Imran Shaikh', email: 'imran@example.com' },
  { name: 'Meera Nair', email: 'meera@example.com' },
];

const PROVIDERS = { google: GoogleAuthProvider, facebook: FacebookAuthProvider };

/** Signs in through a chooser. The Auth emulator takes plain JSON for a provider's token. */
export const testRiderCredential =
  (extra?: TestRider): Services['providerCredential'] =>
  async provider => {
    const others = TEST_RIDERS.filter(
      ({ name, email }) => name !== extra?.name && email !== extra?.email,
    );
    const riders = extra ? [extra, ...others] : others;
    const chosen = await ask<TestRider | null>({
      title: 'Choose a test rider',
      message: 'These accounts exist only on this computer.',
      choices: [
        ...riders.map(rider => ({ label: rider.name, detail: rider.email, value: rider })),
        { label: 'Cancel', value: null },
      ],
    });
    return (
      chosen && PROVIDERS[provider].credential(JSON.stringify({ sub: chosen.email, ...chosen }))
    );
  };
