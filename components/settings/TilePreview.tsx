import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTileWeight, type TilePage } from '../../src/core/settings/tileLayout';
import type { TileId } from '../../src/core/settings/tiles';
import { useColors } from '../../src/hooks/useColors';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { spacing } from '../../src/theme';
import { FitText } from '../ui/FitText';
import { Icon } from '../ui/Icon';
import { TILE_ICONS } from './tileIcons';

/** One page of the dashboard in miniature. Tiles carry the icons that they have in the list. */
export function TilePreview({ page }: { page: TilePage }): ReactElement {
  const colors = useColors();
  const { formatDistance, formatSpeed } = useFormatter();
  const { isLarge } = useSafeWindow();

  const renderTile = (tileId: TileId): ReactElement => (
    <View
      key={tileId}
      style={[
        styles.cell,
        styles.tile,
        { flex: getTileWeight(tileId), backgroundColor: colors.accent },
      ]}
    >
      <Icon name={TILE_ICONS[tileId]} size={13} color="onFill" />
    </View>
  );
  const renderRow = (tileIds: readonly TileId[]): ReactElement => (
    <View key={tileIds.join()} style={styles.row}>
      {tileIds.map(renderTile)}
    </View>
  );
  const renderValue = (text: string, flex: number): ReactElement => (
    <View style={[styles.cell, { flex, backgroundColor: colors.control }]}>
      <FitText
        align="right"
        color="muted"
        text={text}
        maxFontSize={14 * flex}
        style={styles.value}
      />
    </View>
  );

  return (
    <View
      aria-hidden
      style={[
        styles.page,
        {
          aspectRatio: isLarge ? 1.44 : 2,
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      ]}
    >
      <View style={styles.column}>
        {renderValue(formatDistance(0), 1.2)}
        {renderValue(formatDistance(0), 2)}
        {page.leftRows.map(renderRow)}
      </View>
      <View style={styles.column}>
        <View style={styles.speedRow}>
          {renderValue(formatSpeed(0), 1.6)}
          {page.side.length > 0 && <View style={styles.column}>{page.side.map(renderTile)}</View>}
        </View>
        {page.rightRows.map(renderRow)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexDirection: 'row', gap: 2, padding: 3, borderWidth: 1, borderRadius: spacing.sm },
  column: { flex: 1, gap: 2 },
  speedRow: { flex: 1, flexDirection: 'row', gap: 2 },
  row: { height: 18, flexDirection: 'row', gap: 2 },
  cell: { borderRadius: spacing.xs },
  tile: { alignItems: 'center', justifyContent: 'center' },
  value: { flex: 1, marginHorizontal: 3 },
});
