import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_VALUE } from '../../src/core/format/formatter';
import { convertFromMps } from '../../src/core/units';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { useFormatter } from '../../src/hooks/useFormatter';
import { spacing } from '../../src/theme';
import { Card } from '../ui/Card';
import { FitText } from '../ui/FitText';
import { TileLabel } from './TileLabel';

/** Replaces the target buttons during a stage. It uses the dashboard's unit, like the counters. */
export function StageSpeeds(): ReactElement {
  const { t } = useTranslation();
  const { scale, isNarrow } = useDashboardMetrics();
  const { formatCompactNumber, formatDistance, speedSymbol, unit } = useFormatter();
  const formatSpeed = (speedMps: number): string =>
    formatCompactNumber(convertFromMps(speedMps, unit), 2);
  const speed = useAppStore('readings', ({ stage }) => formatSpeed(stage?.speedMps ?? 0));
  const nextSpeed = useAppStore('readings', ({ stage }) =>
    stage?.nextSpeedMps ? formatSpeed(stage.nextSpeedMps) : null,
  );
  const remaining = useAppStore('readings', ({ stage }) =>
    stage && stage.remainingM !== null ? formatDistance(stage.remainingM) : null,
  );
  const pauseS = useAppStore('readings', ({ stage }) => stage?.nextPauseS ?? 0);
  const valueSizes = { maxFontSize: 27 * scale, suffixFontSize: 12 * scale };
  const lastSectionText = remaining === null ? UNKNOWN_VALUE : t('dashboard.stage.end');

  return (
    <>
      <Card accessible tone="primary" style={styles.current}>
        <FitText
          testID="stage-speed"
          align="center"
          color="onFill"
          text={speed}
          maxFontSize={31 * scale}
        />
        <FitText
          font="text"
          align="center"
          color="onFill"
          text={t('dashboard.stage.speedNow', { unit: speedSymbol })}
          maxFontSize={12.5 * scale}
        />
      </Card>
      <Card accessible style={[styles.next, { paddingHorizontal: 10 * scale }]}>
        <View style={styles.value}>
          {pauseS > 0 ? (
            <TileLabel
              color="warning"
              label={t('dashboard.stage.nextWithPause', {
                seconds: formatCompactNumber(pauseS, 1),
              })}
            />
          ) : (
            <TileLabel label={t('dashboard.stage.next')} />
          )}
          <FitText
            testID="stage-next-speed"
            text={nextSpeed ?? lastSectionText}
            suffix={nextSpeed === null || isNarrow ? undefined : speedSymbol}
            {...valueSizes}
          />
        </View>
        {remaining !== null && (
          <View style={styles.value}>
            <TileLabel align="right" label={t('dashboard.stage.in')} />
            <FitText
              testID="stage-remaining"
              align="right"
              color="accent"
              text={remaining}
              suffix={unit}
              {...valueSizes}
            />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  current: { flex: 3, justifyContent: 'center', gap: 2, paddingHorizontal: spacing.xs },
  next: { flex: 7, flexDirection: 'row', gap: spacing.xs },
  value: { flex: 1, justifyContent: 'center', gap: spacing.xs },
});
