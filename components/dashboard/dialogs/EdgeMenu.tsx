import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppStore } from '../../../src/hooks/useAppStore';
import { useDashboardMetrics } from '../../../src/hooks/useDashboardMetrics';
import { useIsTripOpen } from '../../../src/hooks/useDashboardState';
import { spacing } from '../../../src/theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { IconSquare } from '../../ui/IconSquare';
import { SideSheet } from '../../ui/SideSheet';
import { Touchable } from '../../ui/Touchable';
import type { DialogOpenerProps } from '../dashboardDialog';
import { SecondaryTile } from '../tiles/SecondaryTile';

const DESTINATIONS = [
  { screenName: 'Trips', icon: 'albums-outline', labelKey: 'common.screen.trips' },
  { screenName: 'Stages', icon: 'timer-outline', labelKey: 'common.screen.stages' },
  { screenName: 'Calibration', icon: 'speedometer-outline', labelKey: 'common.screen.calibration' },
  { screenName: 'Settings', icon: 'settings-outline', labelKey: 'common.screen.settings' },
] as const;

export type MenuDestination = (typeof DESTINATIONS)[number]['screenName'];

const CONTROL_TILES = ['note', 'stopwatch'] as const;

interface EdgeMenuProps extends DialogOpenerProps {
  onNavigate: (screenName: MenuDestination) => void;
  onClose: () => void;
}

export function EdgeMenu({ onNavigate, onOpenDialog, onClose }: EdgeMenuProps): ReactElement {
  const { t } = useTranslation();
  const { rowHeight } = useDashboardMetrics();
  const isTripOpen = useIsTripOpen();
  const hasStage = useAppStore('session', ({ trip }) => trip.stageRun !== null);
  const visibleTiles = useAppStore('settings', (settings) => settings.visibleTiles);
  const hiddenTiles = CONTROL_TILES.filter((tileId) => !visibleTiles.includes(tileId));
  const isWide = hiddenTiles.length > 0 || hasStage;

  return (
    <SideSheet side="left" width={isWide ? 500 : 290} onDismiss={onClose}>
      <AppText role="heading" variant="title" color="accent">
        {t('common.appName')}
      </AppText>
      <ScrollView contentContainerStyle={styles.panes}>
        <View style={styles.pane}>
          {DESTINATIONS.map(({ screenName, icon, labelKey }) => (
            <MenuItem
              key={screenName}
              icon={icon}
              label={t(labelKey)}
              onPress={() => onNavigate(screenName)}
            />
          ))}
          <MenuItem
            icon="alarm-outline"
            label={t('common.tile.startTime')}
            onPress={() => onOpenDialog({ kind: 'startTime' })}
          />
        </View>
        {hiddenTiles.length > 0 && (
          <View style={[styles.pane, styles.tiles]}>
            {hiddenTiles.map((tileId) => (
              <View key={tileId} style={{ height: rowHeight }}>
                <SecondaryTile tileId={tileId} onOpenDialog={onOpenDialog} />
              </View>
            ))}
          </View>
        )}
      </ScrollView>
      {isTripOpen && (
        <View style={styles.panes}>
          <Button
            icon="stop"
            label={t('dashboard.finish.label')}
            onPress={() => onOpenDialog({ kind: 'finishTrip' })}
            style={styles.pane}
          />
          {hasStage && (
            <Button
              icon="flag"
              label={t('dashboard.stage.endLabel')}
              onPress={() => onOpenDialog({ kind: 'endStage' })}
              style={styles.pane}
            />
          )}
        </View>
      )}
    </SideSheet>
  );
}

interface MenuItemProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function MenuItem({ icon, label, onPress }: MenuItemProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.item}>
      <IconSquare name={icon} />
      <AppText variant="strong" style={styles.itemLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: spacing.sm },
  pane: { flex: 1 },
  tiles: { gap: spacing.tile },
  item: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  itemLabel: { flexShrink: 1 },
});
