import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getGapOfferM } from '../../../src/core/trip/corrections';
import { useAppStore } from '../../../src/hooks/useAppStore';
import { useDashboardMetrics } from '../../../src/hooks/useDashboardMetrics';
import { useNeedsBackgroundWarning } from '../../../src/hooks/useNeedsBackgroundWarning';
import { useServices } from '../../../src/hooks/useServices';
import { getVisibleFault } from '../../../src/store/interaction';
import { getLocationProblem } from '../../../src/store/locationState';
import { spacing } from '../../../src/theme';
import { BackgroundNotice } from '../../location/BackgroundNotice';
import { LocationProblemNotice } from '../../location/LocationProblemNotice';
import { FaultNotice } from '../../ui/FaultNotice';
import { Notice } from '../../ui/Notice';
import { FeedbackNotice } from './FeedbackNotice';
import { GapNotice } from './GapNotice';
import { StageResultNotice } from './StageResultNotice';

/** The bottom-right row. It shows `children` unless there is a notice. */
export function NoticeArea({ children }: { children: ReactNode }): ReactElement {
  const { rowHeight } = useDashboardMetrics();
  return <View style={[styles.row, { height: rowHeight }]}>{useTopNotice() ?? children}</View>;
}

/** A brief answer to a tap comes first, then errors, then lasting offers and warnings. */
function useTopNotice(): ReactElement | null {
  const feedback = useAppStore('interaction', (interaction) => interaction.feedback);
  const fault = useAppStore('faults', getVisibleFault);
  const problem = useAppStore('location', getLocationProblem);
  const isTripRecovered = useAppStore('interaction', (interaction) => interaction.isTripRecovered);
  const hasGapOffer = useAppStore('session', ({ trip }) => getGapOfferM(trip) !== 0);
  const resultS = useAppStore('session', ({ trip }) => trip.stageRun?.resultS ?? null);
  const needsBackgroundWarning = useNeedsBackgroundWarning();

  if (feedback) return <FeedbackNotice feedback={feedback} />;
  if (fault) return <FaultNotice fault={fault} />;
  if (problem) return <LocationProblemNotice problem={problem} />;
  if (isTripRecovered) return <RecoveryNotice />;
  if (hasGapOffer) return <GapNotice />;
  if (resultS !== null) return <StageResultNotice resultS={resultS} />;
  return needsBackgroundWarning ? <BackgroundNotice /> : null;
}

function RecoveryNotice(): ReactElement {
  const { t } = useTranslation();
  const { recording } = useServices();
  return (
    <Notice
      tone="warning"
      title={t('dashboard.recovered.title')}
      body={t('dashboard.recovered.body')}
      action={{ label: t('dashboard.resume'), onPress: recording.startRecording }}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.tile } });
