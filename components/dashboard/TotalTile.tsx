import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { useCanEditTrip } from '../../src/hooks/useDashboardState';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useServices } from '../../src/hooks/useServices';
import { spacing } from '../../src/theme';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { CounterDigits } from './CounterDigits';
import type { DialogOpenerProps } from './dashboardDialog';
import { TileButton } from './TileButton';
import { TileLabel } from './TileLabel';
import { TripStatusLabel } from './TripStatusLabel';

export function TotalTile({ onOpenDialog }: DialogOpenerProps): ReactElement {
  const { t } = useTranslation();
  const { counters } = useServices();
  const { unit } = useFormatter();
  const { scale } = useDashboardMetrics();
  const canEditTrip = useCanEditTrip();
  const hasStage = useAppStore('session', ({ trip }) => trip.stageRun !== null);
  const isArmed = useAppStore('interaction', ({ armedResets }) => armedResets.total);

  return (
    <Card style={styles.tile}>
      <Touchable
        testID="total-tile"
        accessibilityHint={t('dashboard.setTotal.title')}
        onPress={() => {
          if (canEditTrip)
            onOpenDialog({ kind: 'setTotal', capturedTotalM: counters.captureTotal() });
        }}
        style={[styles.reading, { paddingHorizontal: 10 * scale }]}
      >
        <View style={[styles.labels, { width: 74 * scale, paddingVertical: 8 * scale }]}>
          <TileLabel label={t('dashboard.total')} unit={unit} />
          <TripStatusLabel />
        </View>
        <CounterDigits counterName="total" maxFontSize={110 * scale} />
      </Touchable>
      <TileButton
        icon="refresh"
        label={t('dashboard.resetTotal.label')}
        caption={t('dashboard.reset')}
        isArmed={isArmed}
        disabled={!canEditTrip || hasStage}
        onPress={() => counters.pressResetTotal() && onOpenDialog({ kind: 'resetTotal' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 80, flexDirection: 'row' },
  reading: { flex: 1, flexDirection: 'row', gap: spacing.xs, paddingVertical: 2 },
  labels: { justifyContent: 'space-between' },
});
