import { browserLocalPersistence } from 'firebase/auth';
import type { Services } from '../../src/infrastructure/services';
import { connectToEmulators } from '../riders/localStack';
import { testRiderCredential } from '../riders/testRiders';
import { PreviewMap } from './map/PreviewMap';
import { ConsentFrame } from './phone/ConsentFrame';
import { dial } from './phone/dialler';
import { location } from './phone/location';
import { notifications } from './phone/notifications';
import { record } from './phone/outbox';
import { extraRider } from './query';

export const browserServices: Services = {
  ...connectToEmulators(browserLocalPersistence),
  MapView: PreviewMap,
  ConsentPage: ConsentFrame,
  providerCredential: testRiderCredential(extraRider()),
  location,
  notifications,
  dial,
  sms: {
    isAvailable: async () => true,
    compose: async (numbers, text) => record({ kind: 'sms', numbers, text }),
  },
  share: async text => record({ kind: 'share', text }),
  shareFile: async file => record({ kind: 'file', file }),
  deleteSharedFiles: async () => undefined,
  // The preview has no sheets or keyboard of the phone's to colour.
  setAppearance: () => undefined,
};
