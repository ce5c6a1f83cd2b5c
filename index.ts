import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { readSettings } from './src/config/settings';
import { deviceServices } from './src/infrastructure/device/deviceServices';
import { connectFirebase } from './src/infrastructure/device/firebase';
import { providerSignIn } from './src/infrastructure/device/providerSignIn';
import { sessionPersistence } from './src/infrastructure/device/sessionPersistence';
import type { Services } from './src/infrastructure/services';

const settings = readSettings();

const services: Services = {
  ...connectFirebase(settings.firebase, sessionPersistence, settings.functionsUrl),
  ...deviceServices,
  providerCredential: providerSignIn(settings.signIn),
};

registerRootComponent(() => createElement(App, { services }));
