import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { useIsGpsAvailable, useIsSignalOutdated } from '../../src/hooks/useDashboardState';
import { useFormatter } from '../../src/hooks/useFormatter';
import { Card } from '../ui/Card';
import { FitText } from '../ui/FitText';
import { TileLabel } from './TileLabel';

export function SpeedTile(): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed, speedSymbol } = useFormatter();
  const { scale, isNarrow, isLarge } = useDashboardMetrics();
  const isGpsAvailable = useIsGpsAvailable();
  const isOutdated = useIsSignalOutdated();
  const text = useAppStore('session', ({ receiver }) => formatSpeed(receiver.speedMps));
  const phoneDigitSize = isNarrow ? 92 : 108;
  const digitSize = isLarge ? 190 : phoneDigitSize;

  return (
    <Card accessible style={[styles.tile, { padding: 10 * scale, paddingBottom: 2 * scale }]}>
      <TileLabel label={t('dashboard.speed')} unit={speedSymbol} />
      <FitText
        testID="speed-value"
        align="right"
        text={isGpsAvailable ? text : t('dashboard.signal.unavailable')}
        color={isOutdated || !isGpsAvailable ? 'muted' : 'text'}
        maxFontSize={isGpsAvailable ? digitSize : digitSize / 2.5}
        style={[styles.digits, !isLarge && { maxHeight: digitSize }]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 5, justifyContent: 'space-between' },
  digits: { flex: 1 },
});
