import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { switchStoreOwner } from '../../../src/infrastructure/stores';
import { watchConnectivity } from '../../../src/infrastructure/connectivity';
import { provideServices } from '../../../src/infrastructure/services';
import { useSessionStore } from '../../../src/modules/auth';
import { useRiderWatchers } from '../../../src/presentation/providers/useRiderWatchers';
import { PopupHost, ToastHost } from '../../../src/shared/components/ui';
import { WriteFailureNotice } from '../../../src/shared/components/writes/WriteFailureNotice';
import { ThemeProvider } from '../../../src/shared/theme';
import { App } from '../../../App';
import { backend, RIDER_ID, signedIn } from './backend';
import { testServices, type TestServices } from './testServices';

const Stack = createStackNavigator();

const settle = (): Promise<void> => act(async () => {});

const signIn = async (): Promise<void> => {
  signedIn.setState({ uid: RIDER_ID }, true);
  await backend.callable('ensureUser')({});
};

/** Starts the whole app, for a returning rider unless `guest` is set. */
export const renderApp = async ({ services = testServices(), guest = false } = {}): Promise<{
  services: TestServices;
}> => {
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  if (!guest) await signIn();
  render(<App services={services} />);
  await settle();
  return { services };
};

const RiderFrame = ({ children }: { children: ReactElement }): ReactElement => {
  useEffect(() => watchConnectivity(), []);
  useRiderWatchers();
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <PopupHost>
          {children}
          <WriteFailureNotice />
        </PopupHost>
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
};

interface ScreenOptions {
  params?: object;
  services?: TestServices;
  /** Runs once the rider's stores are emptied, before the first render. */
  prepare?: () => unknown;
}

/** Shows one screen to a signed-in rider. `navigated` gets each action that would leave it. */
export const renderScreen = async <Props,>(
  Screen: ComponentType<Props>,
  { params, services = testServices(), prepare }: ScreenOptions = {},
): Promise<{ services: TestServices; navigated: jest.Mock<void, [NavigationAction]> }> => {
  const navigated = jest.fn();
  provideServices(services);
  await signIn();
  await switchStoreOwner(RIDER_ID);
  useSessionStore.setState({ ...useSessionStore.getInitialState(), riderId: RIDER_ID }, true);
  await prepare?.();
  render(
    <NavigationContainer onUnhandledAction={navigated}>
      <RiderFrame>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tested" component={Screen as ComponentType} initialParams={params} />
        </Stack.Navigator>
      </RiderFrame>
    </NavigationContainer>,
  );
  await settle();
  return { services, navigated };
};
