import { useCallback, useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandCard } from '../components/location/BrandCard';
import { PermissionProblem } from '../components/location/PermissionProblem';
import { PermissionRequest } from '../components/location/PermissionRequest';
import { FaultNotice } from '../components/ui/FaultNotice';
import { useAppStore } from '../src/hooks/useAppStore';
import { useSafeWindow } from '../src/hooks/useSafeWindow';
import { useServices } from '../src/hooks/useServices';
import { getVisibleFault } from '../src/store/interaction';
import { getLocationProblem } from '../src/store/locationState';
import { spacing, touchSize } from '../src/theme';
import type { ScreenProps } from './routes';

const MIN_WIDE_WINDOW_WIDTH = 720;

export function PermissionScreen({ navigation }: ScreenProps<'Permission'>): ReactElement {
  const { settings } = useServices();
  const { width, isLarge } = useSafeWindow();
  const problem = useAppStore('location', getLocationProblem);
  const fault = useAppStore('faults', getVisibleFault);
  const margin = width < MIN_WIDE_WINDOW_WIDTH ? spacing.md : width * 0.045;

  const openDashboard = useCallback(() => {
    settings.update({ hasPassedPermissionScreen: true });
    navigation.replace('Dashboard');
  }, [navigation, settings]);
  useEffect(() => {
    if (problem === null) openDashboard();
  }, [openDashboard, problem]);

  return (
    <SafeAreaView style={styles.screen}>
      <View style={[styles.panes, { paddingHorizontal: margin, gap: margin }]}>
        <View style={styles.brandPane}>
          <BrandCard />
        </View>
        <ScrollView
          style={styles.textPane}
          contentContainerStyle={[styles.text, isLarge && styles.largeText]}
        >
          {problem === null || problem === 'undetermined' ? (
            <PermissionRequest />
          ) : (
            <PermissionProblem problem={problem} onContinue={openDashboard} />
          )}
        </ScrollView>
      </View>
      {fault && (
        <View style={[styles.fault, { marginHorizontal: margin }]}>
          <FaultNotice fault={fault} />
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  brandPane: { width: '38%', justifyContent: 'center', paddingVertical: spacing.md },
  textPane: { flex: 1 },
  text: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm + spacing.xs,
    paddingVertical: spacing.sm,
  },
  largeText: { gap: spacing.lg },
  fault: { height: touchSize.driving, marginBottom: spacing.sm },
});
