import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { paginateTiles } from '../../src/core/settings/tileLayout';
import { TILE_IDS, TILE_PRESETS } from '../../src/core/settings/tiles';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { useServices } from '../../src/hooks/useServices';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { ChipGroup } from '../ui/ChipGroup';
import { TilePreview } from './TilePreview';
import { TileRow } from './TileRow';

const PRESET_NAMES = ['roadbook', 'regularity', 'touring'] as const;

/** The two panes scroll apart, so that the preview stays in view while the list is edited. */
export function TilesSection(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const visibleTiles = useAppStore('settings', (state) => state.visibleTiles);
  const pages = paginateTiles(visibleTiles, useDashboardMetrics().tileCapacity);
  const hiddenTiles = TILE_IDS.filter((tileId) => !visibleTiles.includes(tileId));

  return (
    <View style={styles.panes}>
      <ScrollView style={styles.previewPane} contentContainerStyle={styles.preview}>
        <AppText variant="label" color="muted">
          {t('settings.tiles.preview', { count: pages.length })}
        </AppText>
        {pages.map((page, pageIndex) => (
          <TilePreview key={pageIndex} page={page} />
        ))}
        <ChipGroup
          options={PRESET_NAMES.map((value) => ({ value, label: t(`settings.tiles.${value}`) }))}
          selectedValue={PRESET_NAMES.find(
            (name) => TILE_PRESETS[name].join() === visibleTiles.join(),
          )}
          onSelect={(name) => settings.update({ visibleTiles: [...TILE_PRESETS[name]] })}
        />
      </ScrollView>
      <ScrollView style={styles.listPane}>
        {[...visibleTiles, ...hiddenTiles].map((tileId) => (
          <TileRow key={tileId} tileId={tileId} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  previewPane: { flex: 2, flexBasis: 0 },
  preview: { gap: spacing.tile, padding: 12, paddingRight: spacing.xs },
  listPane: { flex: 3, flexBasis: 0 },
});
