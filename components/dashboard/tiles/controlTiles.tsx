import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getElapsedMs } from '../../../src/core/time/stopwatch';
import { useAppStore } from '../../../src/hooks/useAppStore';
import { useHasPermission } from '../../../src/hooks/useDashboardState';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { useServices } from '../../../src/hooks/useServices';
import { TileButton } from '../TileButton';
import { TileValue } from './TileValue';

export function NoteControls(): ReactElement {
  const { t } = useTranslation();
  const { counters } = useServices();
  const hasPermission = useHasPermission();
  const noteNumber = useAppStore('session', ({ trip }) => trip.noteNumber);
  return (
    <>
      <TileButton
        icon="remove"
        label={t('dashboard.note.previous')}
        disabled={!hasPermission}
        onPress={() => counters.stepNote(-1)}
      />
      <TileValue tileId="note" text={String(noteNumber)} isBetweenButtons />
      <TileButton
        icon="add"
        label={t('dashboard.note.next')}
        disabled={!hasPermission}
        onPress={() => counters.stepNote(1)}
      />
    </>
  );
}

export function StopwatchControls(): ReactElement {
  const { t } = useTranslation();
  const { instruments } = useServices();
  const isRunning = useAppStore('timers', ({ stopwatch }) => stopwatch.runningSinceMs !== null);
  const isArmed = useAppStore('interaction', ({ armedResets }) => armedResets.stopwatch);
  return (
    <>
      <StopwatchValue />
      <TileButton
        icon={isRunning ? 'stop' : 'play'}
        label={t(isRunning ? 'dashboard.stopwatch.stop' : 'dashboard.stopwatch.start')}
        onPress={instruments.toggleStopwatch}
      />
      <TileButton
        icon="refresh"
        label={t('dashboard.stopwatch.reset')}
        isArmed={isArmed}
        onPress={instruments.pressResetStopwatch}
        style={styles.adjacentButton}
      />
    </>
  );
}

function StopwatchValue(): ReactElement {
  const { formatStopwatch } = useFormatter();
  const stopwatch = useAppStore('timers', (timers) => timers.stopwatch);
  const text = useAppStore('readings', ({ nowMs }) =>
    formatStopwatch(getElapsedMs(stopwatch, nowMs)),
  );
  return <TileValue tileId="stopwatch" text={text} isBetweenButtons />;
}

const styles = StyleSheet.create({ adjacentButton: { marginLeft: 1 } });
