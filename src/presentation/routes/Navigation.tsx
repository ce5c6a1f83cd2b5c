import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactElement } from 'react';
import { getServices } from '../../infrastructure/services';
import { watchLocationPermission } from '../../modules/permissions';
import { restoreEmergency } from '../../modules/safety';
import { FloatingNoticeStack, PopupHost, ToastHost } from '../../shared/components/ui';
import { WriteFailureNotice } from '../../shared/components/writes/WriteFailureNotice';
import { useTheme, useThemeChoice } from '../../shared/theme';
import { ReminderScheduler } from '../providers/ReminderScheduler';
import { useRiderWatchers } from '../providers/useRiderWatchers';
import { CancellationNotices } from './CancellationNotices';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

const handleReady = (): void => {
  const emergencyRide = restoreEmergency();
  if (emergencyRide) navigationRef.navigate('Sos', { ride: emergencyRide });
  hideSplash();
};

export const Navigation = (): ReactElement => {
  useRiderWatchers();
  useEffect(() => watchLocationPermission(), []);
  const { choice } = useThemeChoice();
  useEffect(() => getServices().setAppearance(choice), [choice]);
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        ...colors,
        card: colors.background,
        border: colors.line,
        notification: colors.danger,
      },
    }),
    [dark, colors],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={handleReady}
      documentTitle={{ enabled: false }}
    >
      <PopupHost>
        <RootStack />
        <FloatingNoticeStack>
          <WriteFailureNotice />
          <CancellationNotices />
        </FloatingNoticeStack>
      </PopupHost>
      <ToastHost />
      <ReminderScheduler />
    </NavigationContainer>
  );
};
