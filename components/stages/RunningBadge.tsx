import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../src/hooks/useAppStore';
import { StatusBadge } from '../ui/StatusBadge';

/** Renders nothing unless `stageId` is the running stage. */
export function RunningBadge({ stageId }: { stageId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isRunning = useAppStore('session', ({ trip }) => trip.stageRun?.stage.id === stageId);
  if (!isRunning) return null;
  return <StatusBadge icon="ellipse" color="success" label={t('stages.running')} />;
}
