import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClockTime } from '../../../src/core/format/duration';
import { computeRunStatistics, downsampleDeviations } from '../../../src/core/regularity/runReview';
import type { RecordedRun } from '../../../src/db/repositories/stageRunRepository';
import { useQuery } from '../../../src/hooks/useQuery';
import { useSafeWindow } from '../../../src/hooks/useSafeWindow';
import { useServices } from '../../../src/hooks/useServices';
import { spacing } from '../../../src/theme';
import { Dialog } from '../../ui/Dialog';
import { LoadFailedView, LoadingView, StatusView } from '../../ui/StatusView';
import { DialogHeader } from '../../ui/DialogHeader';
import { DeviationChart } from './DeviationChart';
import { RunStatisticsRow } from './RunStatisticsRow';

const MAX_CHART_SAMPLE_COUNT = 600;

interface RunReviewDialogProps {
  run: RecordedRun;
  onClose: () => void;
}

export function RunReviewDialog({ run, onClose }: RunReviewDialogProps): ReactElement {
  const { t } = useTranslation();
  const { stages } = useServices();
  const { isLarge } = useSafeWindow();
  const query = useQuery(
    useCallback(async () => {
      const samples = await stages.listRunSamples(run);
      return {
        statistics: computeRunStatistics(samples),
        chartSamples: downsampleDeviations(samples, MAX_CHART_SAMPLE_COUNT),
      };
    }, [stages, run]),
  );

  function renderContent(): ReactElement {
    if (query.status === 'loading') return <LoadingView />;
    if (query.status === 'failed') return <LoadFailedView onRetry={query.reload} />;
    const { statistics, chartSamples } = query.data;
    if (!statistics) {
      return (
        <StatusView
          icon="analytics-outline"
          title={t('stages.review.emptyTitle')}
          body={t('stages.review.emptyBody')}
        />
      );
    }
    return (
      <>
        <DeviationChart stage={run.stage} samples={chartSamples} />
        <RunStatisticsRow run={run} statistics={statistics} />
      </>
    );
  }

  return (
    <Dialog maxWidth={1040} onDismiss={onClose}>
      <DialogHeader
        title={run.stage.name}
        caption={t('stages.review.startedAt', { time: formatClockTime(run.startTimeMs) })}
        onClose={onClose}
      />
      <View style={[styles.content, { height: isLarge ? 520 : 340 }]}>{renderContent()}</View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, gap: spacing.tile, marginTop: -spacing.sm },
});
