import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { useServices } from '../../../src/hooks/useServices';
import type { Feedback } from '../../../src/store/interaction';
import { Notice } from '../../ui/Notice';

export function FeedbackNotice({ feedback }: { feedback: Feedback }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { formatDistance, formatSplitTime, unit } = useFormatter();

  switch (feedback.kind) {
    case 'waypointSaved':
      return (
        <Notice
          tone="success"
          title={t('dashboard.waypoint.saved', { number: feedback.sequenceNumber })}
          body={`${t('dashboard.total')} ${formatDistance(feedback.totalM)} ${unit}`}
        />
      );
    case 'waypointRefused':
      return (
        <Notice
          tone="warning"
          title={t('dashboard.waypoint.refused')}
          body={t('dashboard.waypoint.refusedReason')}
        />
      );
    case 'coordinatesCopied':
      return <Notice tone="success" title={t('dashboard.coordinates.copied')} />;
    case 'split':
      return (
        <Notice
          tone="accent"
          title={t('dashboard.split.distances', {
            total: formatDistance(feedback.totalM),
            partial: formatDistance(feedback.partialM),
          })}
          body={t('dashboard.split.time', {
            time: formatSplitTime(feedback.rallyTimeMs),
          })}
          onDismiss={services.feedback.dismissFeedback}
        />
      );
    case 'corrected': {
      const isPartialOnly =
        feedback.correction === 'resetPartial' || feedback.correction === 'nudge';
      return (
        <Notice
          tone="accent"
          title={t(`dashboard.correction.${feedback.correction}`)}
          body={t(
            isPartialOnly
              ? 'dashboard.correction.previousPartial'
              : 'dashboard.correction.previousBoth',
            {
              total: formatDistance(feedback.previousTotalM),
              partial: formatDistance(feedback.previousPartialM),
              unit,
            },
          )}
          action={{
            label: t('dashboard.correction.undo'),
            onPress: services.counters.undoCorrection,
          }}
        />
      );
    }
  }
}
