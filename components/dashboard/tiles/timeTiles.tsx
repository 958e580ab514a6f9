import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatClockTime, formatSignedDuration } from '../../../src/core/format/duration';
import { UNKNOWN_VALUE } from '../../../src/core/format/formatter';
import { useAppStore } from '../../../src/hooks/useAppStore';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { Touchable } from '../../ui/Touchable';
import type { DialogOpenerProps } from '../dashboardDialog';
import { TileValue } from './TileValue';

export function TimeValue(): ReactElement {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormatter();
  const offsetMs = useAppStore('settings', (settings) => settings.rallyClockOffsetMs);
  const text = useAppStore('readings', ({ nowMs }) => formatClockTime(nowMs + offsetMs));
  if (offsetMs === 0) return <TileValue tileId="time" text={text} />;
  const label = t('dashboard.rallyTime', { offset: formatSignedNumber(offsetMs / 1000, 1) });
  return <TileValue tileId="time" text={text} label={label} labelColor="accent" />;
}

export function StartTimeValue({ onOpenDialog }: DialogOpenerProps): ReactElement {
  const { t } = useTranslation();
  const offsetMs = useAppStore('settings', (settings) => settings.rallyClockOffsetMs);
  const startTimeMs = useAppStore('timers', (timers) => timers.startTimeMs);
  const text = useAppStore('readings', ({ nowMs }) =>
    startTimeMs === null ? UNKNOWN_VALUE : formatSignedDuration(nowMs + offsetMs - startTimeMs),
  );
  const isCountingDown = useAppStore(
    'readings',
    ({ nowMs }) => startTimeMs !== null && nowMs + offsetMs < startTimeMs,
  );
  return (
    <Touchable
      testID="start-time-tile"
      accessibilityHint={t('dashboard.startTime.hint')}
      onPress={() => onOpenDialog({ kind: 'startTime' })}
      style={styles.target}
    >
      <TileValue
        tileId="startTime"
        label={
          startTimeMs === null
            ? undefined
            : t('dashboard.startTime.label', { time: formatClockTime(startTimeMs) })
        }
        text={text}
        color={isCountingDown ? 'warning' : 'text'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { flex: 1 } });
