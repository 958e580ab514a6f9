import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useAppStore } from '../src/hooks/useAppStore';
import { useServices } from '../src/hooks/useServices';
import { CalibrationScreen } from './CalibrationScreen';
import { DashboardScreen } from './DashboardScreen';
import { createNavigationTheme } from './libraryThemes';
import { PermissionScreen } from './PermissionScreen';
import type { RouteParameters } from './routes';
import { SettingsScreen } from './SettingsScreen';
import { StageEditorScreen } from './StageEditorScreen';
import { StagesScreen } from './StagesScreen';
import { TripDetailScreen } from './TripDetailScreen';
import { TripsScreen } from './TripsScreen';

const Stack = createNativeStackNavigator<RouteParameters>();

export function Navigator(): ReactElement {
  const { stores } = useServices();
  const themeName = useAppStore('settings', (settings) => settings.theme);
  const theme = useMemo(() => createNavigationTheme(themeName), [themeName]);
  const needsPermissionScreen =
    stores.location.getState().permission !== 'granted' &&
    !stores.settings.getState().hasPassedPermissionScreen;

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        initialRouteName={needsPermissionScreen ? 'Permission' : 'Dashboard'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Permission" component={PermissionScreen} />
        <Stack.Screen
          name="Dashboard"
          component={DashboardScreen}
          options={{ autoHideHomeIndicator: true }}
        />
        <Stack.Screen name="Trips" component={TripsScreen} />
        <Stack.Screen name="TripDetail" component={TripDetailScreen} />
        <Stack.Screen name="Stages" component={StagesScreen} />
        <Stack.Screen name="StageEditor" component={StageEditorScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
