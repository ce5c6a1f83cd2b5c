import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useRiderId } from '../../modules/auth';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { RentalPackageScreen } from '../screens/compare/terms/RentalPackageScreen';
import { ScheduleScreen } from '../screens/compare/terms/ScheduleScreen';
import { DataUseScreen } from '../screens/welcome/DataUseScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { MenuDrawer } from './MenuDrawer';
import type { RootParams } from './params';

const Stack = createStackNavigator<RootParams>();

export const RootStack = (): ReactElement => {
  const riderId = useRiderId();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
      {riderId ? (
        <Stack.Group>
          <Stack.Screen name="Menu" component={MenuDrawer} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="RentalPackage" component={RentalPackageScreen} />
          <Stack.Screen name="Schedule" component={ScheduleScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Stack.Screen name="DataUse" component={DataUseScreen} navigationKey={riderId ?? 'guest'} />
    </Stack.Navigator>
  );
};
