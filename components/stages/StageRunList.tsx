import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClockTime } from '../../src/core/format/duration';
import type { RecordedRun } from '../../src/db/repositories/stageRunRepository';
import { useColors } from '../../src/hooks/useColors';
import { useQuery } from '../../src/hooks/useQuery';
import { useServices } from '../../src/hooks/useServices';
import { spacing, touchSize } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { DeviationText } from './review/DeviationText';
import { RunReviewDialog } from './review/RunReviewDialog';

/** Renders nothing for a trip without runs, which most trips are. */
export function StageRunList({ tripId }: { tripId: string }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { stages } = useServices();
  const query = useQuery(useCallback(() => stages.listRuns(tripId), [stages, tripId]));
  const [reviewedRun, setReviewedRun] = useState<RecordedRun | null>(null);

  if (query.status === 'failed') {
    return (
      <Card style={styles.failure}>
        <AppText color="muted">{t('stages.review.loadFailed')}</AppText>
        <Button label={t('common.retry')} onPress={query.reload} />
      </Card>
    );
  }
  if (query.status === 'loading' || query.data.length === 0) return null;
  return (
    <Card>
      <AppText variant="label" color="muted" style={styles.heading}>
        {t('common.screen.stages')}
      </AppText>
      {query.data.map((run, runIndex) => (
        <Touchable
          key={run.id}
          aria-label={t('stages.review.open', { name: run.stage.name })}
          onPress={() => setReviewedRun(run)}
          style={[styles.run, runIndex > 0 && { borderTopWidth: 1, borderTopColor: colors.border }]}
        >
          <View style={styles.text}>
            <AppText testID="user-text" variant="strong" numberOfLines={1}>
              {run.stage.name}
            </AppText>
            <AppText variant="caption" color="muted">
              {formatClockTime(run.startTimeMs)}
            </AppText>
          </View>
          {run.resultS !== null && <DeviationText deviationS={run.resultS} fontSize={18} />}
          <Icon name="chevron-forward" size={18} color="muted" />
        </Touchable>
      ))}
      {reviewedRun && <RunReviewDialog run={reviewedRun} onClose={() => setReviewedRun(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  failure: { padding: 12, gap: spacing.sm },
  heading: { paddingHorizontal: 12, paddingTop: spacing.sm + 2 },
  run: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: touchSize.driving,
    paddingLeft: 12,
    paddingRight: spacing.sm,
  },
  text: { flex: 1 },
});
