import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatSignedDuration } from '../../src/core/format/duration';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { Card } from '../ui/Card';
import { FitText } from '../ui/FitText';
import { TileLabel } from './TileLabel';

const FINAL_COUNTDOWN_MS = 5000;

export function StageCountdownTile(): ReactElement {
  const { t } = useTranslation();
  const { scale } = useDashboardMetrics();
  const text = useAppStore('readings', ({ stage }) => formatSignedDuration(stage?.elapsedMs ?? 0));
  const isFinal = useAppStore(
    'readings',
    ({ stage }) => (stage?.elapsedMs ?? 0) >= -FINAL_COUNTDOWN_MS,
  );
  return (
    <Card
      accessible
      tone={isFinal ? 'warning' : 'card'}
      style={[styles.tile, { padding: 10 * scale, paddingBottom: 0 }]}
    >
      <TileLabel label={t('dashboard.stage.startsIn')} color={isFinal ? 'onFill' : 'warning'} />
      <FitText
        testID="stage-countdown"
        align="right"
        text={text}
        color={isFinal ? 'onFill' : 'warning'}
        maxFontSize={100 * scale}
        style={styles.tile}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
