import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../src/core/format/duration';
import { getGapOfferDurationMs, getGapOfferM } from '../../../src/core/trip/corrections';
import { useAppStore } from '../../../src/hooks/useAppStore';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { useServices } from '../../../src/hooks/useServices';
import { Notice } from '../../ui/Notice';

export function GapNotice(): ReactElement {
  const { t } = useTranslation();
  const { counters } = useServices();
  const { formatSignedDistance, unit } = useFormatter();
  const distance = useAppStore('session', ({ trip }) => formatSignedDistance(getGapOfferM(trip)));
  const duration = useAppStore('session', ({ trip }) =>
    formatDuration(getGapOfferDurationMs(trip)),
  );
  return (
    <Notice
      tone="warning"
      title={t('dashboard.gap.title', { duration })}
      body={t('dashboard.gap.body')}
      action={{ label: `${distance} ${unit}`, onPress: counters.addGaps }}
      onDismiss={counters.dismissGaps}
    />
  );
}
