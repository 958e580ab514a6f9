import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_VALUE } from '../../../src/core/format/formatter';
import { TOLERANCE_S, type RunStatistics } from '../../../src/core/regularity/runReview';
import type { RecordedRun } from '../../../src/db/repositories/stageRunRepository';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { useSafeWindow } from '../../../src/hooks/useSafeWindow';
import { spacing } from '../../../src/theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { FitText } from '../../ui/FitText';
import { DeviationText } from './DeviationText';

interface RunStatisticsRowProps {
  run: RecordedRun;
  statistics: RunStatistics;
}

export function RunStatisticsRow({ run, statistics }: RunStatisticsRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatDistance, unit } = useFormatter(run.stage.unit);
  const fontSize = useSafeWindow().isLarge ? 34 : 22;
  const { meanDeviationS, worstSample, withinToleranceFraction } = statistics;
  // Rounded down, so that 100% means the whole distance. The addend absorbs the error of the sum.
  const percent = Math.floor(withinToleranceFraction * 100 + 1e-9);
  const renderValue = (text: string): ReactElement => (
    <AppText variant="number" style={{ fontSize }}>
      {text}
    </AppText>
  );

  return (
    <View style={styles.row}>
      <Statistic testID="review-mean" label={t('stages.review.mean')}>
        {renderValue(t('stages.review.seconds', { seconds: formatNumber(meanDeviationS, 1) }))}
      </Statistic>
      <Statistic
        testID="review-worst"
        label={t('stages.review.worst', { distance: formatDistance(worstSample.distanceM), unit })}
      >
        <DeviationText deviationS={worstSample.deviationS} fontSize={fontSize} />
      </Statistic>
      <Statistic testID="review-within" label={t('stages.review.within', { seconds: TOLERANCE_S })}>
        {renderValue(t('stages.review.percent', { percent }))}
      </Statistic>
      <Statistic testID="review-result" label={t('stages.review.result')}>
        {run.resultS === null ? (
          renderValue(UNKNOWN_VALUE)
        ) : (
          <DeviationText deviationS={run.resultS} fontSize={fontSize} />
        )}
      </Statistic>
    </View>
  );
}

interface StatisticProps {
  label: string;
  testID: string;
  children: ReactNode;
}

function Statistic({ label, testID, children }: StatisticProps): ReactElement {
  return (
    <Card testID={testID} style={styles.statistic}>
      <FitText
        font="text"
        color="muted"
        text={label.toUpperCase()}
        maxFontSize={12}
        style={styles.label}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.tile },
  statistic: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  label: { height: 20 },
});
