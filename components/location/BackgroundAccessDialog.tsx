import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useServices } from '../../src/hooks/useServices';
import { isMeasuring } from '../../src/store/stores';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { BACKGROUND_OPTION_KEY } from './backgroundOptionKey';

/** Explains background location once, after the first measurement has begun to count. */
export function BackgroundAccessDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { location, settings, reportError } = useServices();
  const isMeasuringNow = useAppStore('session', isMeasuring);
  const hasSeenExplanation = useAppStore('settings', (state) => state.hasSeenBackgroundExplanation);
  const canAsk = useAppStore(
    'location',
    (state) => state.permission === 'granted' && state.backgroundPermission !== 'granted',
  );
  // It would cover the counters at a start line. The warning notice shows meanwhile.
  const hasStage = useAppStore('session', ({ trip }) => trip.stageRun !== null);
  if (!isMeasuringNow || hasStage || hasSeenExplanation || !canAsk) return null;

  const closeDialog = (): void => settings.update({ hasSeenBackgroundExplanation: true });
  return (
    <ConfirmDialog
      title={t('location.background.dialog.title')}
      body={t('location.background.dialog.body', { option: t(BACKGROUND_OPTION_KEY) })}
      confirmLabel={t('location.allow')}
      cancelLabel={t('location.background.dialog.decline')}
      onConfirm={() => {
        closeDialog();
        location.requestBackgroundAccess().catch(reportError);
      }}
      onCancel={closeDialog}
    />
  );
}
