import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../../src/hooks/useAppStore';
import { useServices } from '../../../src/hooks/useServices';
import { TimeDialog } from '../../keypad/TimeDialog';
import { Button } from '../../ui/Button';

export function StartTimeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { instruments } = useServices();
  const startTimeMs = useAppStore('timers', (timers) => timers.startTimeMs);

  function saveStartTime(timeMs: number | null): void {
    instruments.setStartTime(timeMs);
    onClose();
  }

  return (
    <TimeDialog
      title={t('common.tile.startTime')}
      confirmLabel={t('dashboard.set')}
      initialTimeMs={startTimeMs}
      extraAction={
        startTimeMs !== null && (
          <Button label={t('dashboard.startTime.clear')} onPress={() => saveStartTime(null)} />
        )
      }
      onConfirm={saveStartTime}
      onCancel={onClose}
    />
  );
}
