import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { watchConnectivity } from './src/infrastructure/connectivity';
import { provideServices, type Services } from './src/infrastructure/services';
import { useSessionStore, watchSession } from './src/modules/auth';
import { ScreenErrorBoundary } from './src/presentation/routes/ScreenErrorBoundary';
import { Navigation } from './src/presentation/routes/Navigation';
import { ThemeProvider, useInter } from './src/shared/theme';

void preventAutoHideAsync();

export const App = ({ services }: { services: Services }): ReactElement => {
  const fontsReady = useInter();
  const sessionKnown = useSessionStore(session => session.riderId !== undefined);

  useEffect(() => watchConnectivity(), []);
  useEffect(() => {
    provideServices(services);
    return watchSession();
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <ScreenErrorBoundary>{fontsReady && sessionKnown && <Navigation />}</ScreenErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
