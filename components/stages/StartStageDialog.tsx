import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Stage } from '../../src/core/regularity/stage';
import type { StageStart } from '../../src/core/regularity/stageRun';
import { getNextFullMinuteMs } from '../../src/core/time/timeOfDay';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useServices } from '../../src/hooks/useServices';
import type { Services } from '../../src/services/createServices';
import { getLocationProblem } from '../../src/store/locationState';
import { TimeDialog } from '../keypad/TimeDialog';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface StartStageDialogProps {
  stage: Stage;
  onStarted: () => void;
  onClose: () => void;
}

/** The start time on the dashboard if it is still ahead, or else the next full minute. */
function suggestStartTimeMs({ platform, stores }: Services): number {
  const rallyTimeMs = platform.getNowMs() + stores.settings.getState().rallyClockOffsetMs;
  const { startTimeMs } = stores.timers.getState();
  return startTimeMs !== null && startTimeMs > rallyTimeMs
    ? startTimeMs
    : getNextFullMinuteMs(rallyTimeMs);
}

/** Asks its questions first, so that nothing stands between "Start now" and the start. */
export function StartStageDialog({
  stage,
  onStarted,
  onClose,
}: StartStageDialogProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { location, platform, recording, reportError } = services;
  const locationProblem = useAppStore('location', getLocationProblem);
  const [replacedStage, setReplacedStage] = useState(
    () => services.stores.session.getState().trip.stageRun?.stage,
  );

  function startStage(start: StageStart): void {
    recording.startStage(stage, start);
    onClose();
    onStarted();
  }

  if (locationProblem) {
    return (
      <ConfirmDialog
        title={t('stages.start.locationTitle')}
        body={t('stages.start.locationBody')}
        confirmLabel={t('stages.start.locationAction')}
        onConfirm={() => void location.resolveProblem().catch(reportError)}
        onCancel={onClose}
      />
    );
  }
  if (replacedStage) {
    return (
      <ConfirmDialog
        title={t('stages.start.replaceTitle')}
        body={t('stages.start.replaceBody', { name: replacedStage.name })}
        confirmLabel={t('stages.start.replaceAction')}
        onConfirm={() => setReplacedStage(undefined)}
        onCancel={onClose}
      />
    );
  }
  return (
    <TimeDialog
      title={t('common.tile.startTime')}
      confirmLabel={t('stages.start.arm')}
      initialTimeMs={suggestStartTimeMs(services)}
      extraAction={
        <Button
          tone="tinted"
          label={t('stages.start.now')}
          onPress={() => startStage({ clock: 'phone', timeMs: platform.getNowMs() })}
          style={styles.shortcut}
        />
      }
      onConfirm={(timeMs) => startStage({ clock: 'rally', timeMs })}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({ shortcut: { flex: 1 } });
