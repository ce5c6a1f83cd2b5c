import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from '../../App';
import { deviceServices } from '../../src/infrastructure/device/deviceServices';
import { sessionPersistence } from '../../src/infrastructure/device/sessionPersistence';
import type { Services } from '../../src/infrastructure/services';
import { connectToEmulators } from '../riders/localStack';
import { QuestionDialog } from '../riders/QuestionDialog';
import { testRiderCredential } from '../riders/testRiders';

const services: Services = {
  ...connectToEmulators(sessionPersistence),
  ...deviceServices,
  providerCredential: testRiderCredential(),
};

const PhoneEntry = (): ReactElement => (
  <>
    <App services={services} />
    <QuestionDialog />
  </>
);

registerRootComponent(PhoneEntry);
