import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { DashboardDialog } from '../components/dashboard/dashboardDialog';
import { DashboardLayout } from '../components/dashboard/DashboardLayout';
import { DashboardDialogs } from '../components/dashboard/dialogs/DashboardDialogs';
import { BackgroundAccessDialog } from '../components/location/BackgroundAccessDialog';
import { KeyListener } from '../components/remote/KeyListener';
import { useAppStore } from '../src/hooks/useAppStore';
import { useServices } from '../src/hooks/useServices';
import type { ScreenProps } from './routes';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>): ReactElement {
  const { readings, recording, handleKeyPress } = useServices();
  const isFocused = useIsFocused();
  const hasOverlay = useAppStore('interaction', ({ overlayCount }) => overlayCount > 0);
  const [dialog, setDialog] = useState<DashboardDialog | null>(null);
  useFocusEffect(readings.startTicking);

  async function finishTrip(): Promise<void> {
    navigation.navigate('TripDetail', { tripId: await recording.finishTrip() });
  }

  return (
    <SafeAreaView style={styles.screen}>
      <DashboardLayout onOpenDialog={setDialog} />
      {dialog && (
        <DashboardDialogs
          dialog={dialog}
          onOpenDialog={setDialog}
          onNavigate={(screenName) => {
            setDialog(null);
            navigation.navigate(screenName);
          }}
          onFinishTrip={() => void finishTrip()}
          onClose={() => setDialog(null)}
        />
      )}
      {isFocused && (
        <>
          <StatusBar hidden />
          <NavigationBar hidden />
          <BackgroundAccessDialog />
          {!hasOverlay && <KeyListener onKeyPress={handleKeyPress} />}
        </>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
