import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { useCanEditTrip, useHasPermission } from '../../src/hooks/useDashboardState';
import { useServices } from '../../src/hooks/useServices';
import { spacing, touchSize } from '../../src/theme';
import { IconButton } from '../ui/IconButton';
import type { DialogOpenerProps } from './dashboardDialog';
import { RailButton } from './RailButton';
import { SignalBadge } from './SignalBadge';

/** The column at the left edge: menu, trip controls, `pager` and the state of the signal. */
export function Rail({
  pager,
  onOpenDialog,
}: DialogOpenerProps & { pager: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { recording, instruments } = useServices();
  const { railWidth, scale } = useDashboardMetrics();
  const status = useAppStore('session', ({ trip }) => trip.status);
  const hasPermission = useHasPermission();
  const canEditTrip = useCanEditTrip();

  return (
    <View style={[styles.rail, { width: railWidth }]}>
      <IconButton
        icon="menu-outline"
        iconSize={30 * scale}
        label={t('dashboard.menu')}
        onPress={() => onOpenDialog({ kind: 'menu' })}
        style={{ height: touchSize.minimum * scale }}
      />
      {status === 'recording' ? (
        <RailButton icon="pause" label={t('dashboard.pause')} onPress={recording.pauseRecording} />
      ) : (
        <RailButton
          icon="play"
          tone="primary"
          label={t(status === 'paused' ? 'dashboard.resume' : 'dashboard.start')}
          disabled={!hasPermission}
          onPress={recording.startRecording}
        />
      )}
      {status === 'paused' && (
        <RailButton
          icon="stop"
          label={t('dashboard.finish.short')}
          onPress={() => onOpenDialog({ kind: 'finishTrip' })}
        />
      )}
      <RailButton
        icon="flag"
        label={t('dashboard.waypoint.label')}
        disabled={!canEditTrip}
        onPress={instruments.addWaypoint}
      />
      {pager}
      <SignalBadge />
    </View>
  );
}

const styles = StyleSheet.create({ rail: { gap: spacing.tile } });
