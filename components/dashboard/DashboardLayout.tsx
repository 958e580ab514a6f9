import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listPageTiles, paginateTiles } from '../../src/core/settings/tileLayout';
import type { TileId } from '../../src/core/settings/tiles';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { spacing } from '../../src/theme';
import { FitText } from '../ui/FitText';
import type { DialogOpenerProps } from './dashboardDialog';
import { DeviationTile } from './DeviationTile';
import { NoticeArea } from './notices/NoticeArea';
import { PartialControls } from './PartialControls';
import { PartialTile } from './PartialTile';
import { Rail } from './Rail';
import { SpeedTile } from './SpeedTile';
import { StageCountdownTile } from './StageCountdownTile';
import { StageSpeeds } from './StageSpeeds';
import { TargetButtons } from './TargetButtons';
import { TilePager } from './TilePager';
import { SecondaryTile } from './tiles/SecondaryTile';
import { TotalTile } from './TotalTile';

export const DashboardLayout = memo(function DashboardLayout({
  onOpenDialog,
}: DialogOpenerProps): ReactElement {
  const { t } = useTranslation();
  const { rowHeight, tileCapacity, scale } = useDashboardMetrics();
  const pages = paginateTiles(
    useAppStore('settings', (settings) => settings.visibleTiles),
    tileCapacity,
  );
  const hasStage = useAppStore('readings', ({ stage }) => stage !== null);
  const isStageArmed = useAppStore('readings', ({ stage }) => stage?.phase === 'armed');
  const hasDeviation = useAppStore('readings', ({ deviation }) => deviation !== null);
  const [pageIndex, selectPage] = usePageIndex(
    pages.findIndex((candidate) => listPageTiles(candidate).includes('startTime')),
  );
  const page = pages[pageIndex] ?? pages[0];
  const noticeRow = page.rightRows.at(-1) ?? [];

  const renderTiles = (tileIds: readonly TileId[]): ReactElement[] =>
    tileIds.map((tileId) => (
      <SecondaryTile key={tileId} tileId={tileId} onOpenDialog={onOpenDialog} />
    ));
  const renderRow = (tileIds: readonly TileId[]): ReactElement => (
    <View key={tileIds.join()} style={[styles.row, { height: rowHeight }]}>
      {renderTiles(tileIds)}
    </View>
  );

  return (
    <View style={styles.dashboard}>
      <Rail
        onOpenDialog={onOpenDialog}
        pager={
          pages.length > 1 && (
            <TilePager
              pageIndex={pages.indexOf(page)}
              pageCount={pages.length}
              onSelectPage={selectPage}
            />
          )
        }
      />
      <View style={styles.counterColumn}>
        <TotalTile onOpenDialog={onOpenDialog} />
        <PartialTile />
        <PartialControls />
        {page.leftRows.map(renderRow)}
      </View>
      <View style={styles.speedColumn}>
        <View style={styles.speedRow}>
          <SpeedTile />
          {page.side.length > 0 && <View style={styles.side}>{renderTiles(page.side)}</View>}
        </View>
        {hasDeviation && (isStageArmed ? <StageCountdownTile /> : <DeviationTile />)}
        <View style={[styles.row, { height: rowHeight }]}>
          {hasStage ? <StageSpeeds /> : <TargetButtons onOpenDialog={onOpenDialog} />}
        </View>
        {page.rightRows.slice(0, -1).map(renderRow)}
        <NoticeArea>
          {noticeRow.length > 0 ? (
            renderTiles(noticeRow)
          ) : (
            <FitText
              font="text"
              align="center"
              color="muted"
              text={t('common.appName')}
              maxFontSize={20 * scale}
              style={styles.wordmark}
            />
          )}
        </NoticeArea>
      </View>
    </View>
  );
});

/** The selected page. Setting a start time selects `startTimePageIndex`. */
function usePageIndex(startTimePageIndex: number): [number, (pageIndex: number) => void] {
  const startTimeMs = useAppStore('timers', (timers) => timers.startTimeMs);
  const [selection, setSelection] = useState({ pageIndex: 0, startTimeMs });
  const hasNewStartTime = startTimeMs !== null && startTimeMs !== selection.startTimeMs;
  return [
    hasNewStartTime ? startTimePageIndex : selection.pageIndex,
    (pageIndex) => setSelection({ pageIndex, startTimeMs }),
  ];
}

const styles = StyleSheet.create({
  dashboard: { flex: 1, flexDirection: 'row', gap: spacing.tile, padding: spacing.tile },
  counterColumn: { flex: 55, gap: spacing.tile },
  speedColumn: { flex: 45, gap: spacing.tile },
  speedRow: { flex: 1, minHeight: 108, flexDirection: 'row', gap: spacing.tile },
  side: { flex: 4, gap: spacing.tile },
  row: { flexDirection: 'row', gap: spacing.tile },
  wordmark: { flex: 1 },
});
