import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClockTime, formatCountdown, formatDuration } from '../../src/core/format/duration';
import {
  applyTimeKey,
  createKeypadInput,
  type KeypadInput,
} from '../../src/core/format/keypadInput';
import {
  findNearestOccurrenceMs,
  getNextFullMinuteMs,
  parseTimeDigits,
} from '../../src/core/time/timeOfDay';
import { useRallyTimeMs } from '../../src/hooks/useRallyTime';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { KeypadDialog } from './KeypadDialog';
import { NumberField } from './NumberField';

interface TimeDialogProps {
  title: string;
  confirmLabel: string;
  initialTimeMs: number | null;
  /** A further button beside "Next minute". */
  extraAction?: ReactNode;
  /** Gets the typed time's nearest occurrence on the rally clock. */
  onConfirm: (rallyTimeMs: number) => void;
  onCancel: () => void;
}

function createTimeInput(timeMs: number | null): KeypadInput {
  return createKeypadInput(timeMs === null ? '' : formatClockTime(timeMs).replaceAll(':', ''));
}

export function TimeDialog({
  initialTimeMs,
  extraAction,
  onConfirm,
  ...dialogProps
}: TimeDialogProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useRallyTimeMs();
  const [input, setInput] = useState(() => createTimeInput(initialTimeMs));
  const time = parseTimeDigits(input.text);
  const timeMs = time && findNearestOccurrenceMs(time, nowMs);
  const isInvalid = parseTimeDigits(input.text.padEnd(6, '0')) === null;

  function describeTime(): string {
    if (isInvalid) return t('common.timeDialog.invalid');
    if (timeMs === null) return t('common.timeDialog.hint');
    return timeMs > nowMs
      ? t('common.timeDialog.startsIn', { duration: formatCountdown(timeMs - nowMs) })
      : t('common.timeDialog.startedAgo', { duration: formatDuration(nowMs - timeMs) });
  }

  return (
    <KeypadDialog
      {...dialogProps}
      caption={t('common.timeDialog.now', { time: formatClockTime(nowMs) })}
      hasDecimalKey={false}
      isConfirmDisabled={timeMs === null}
      onKeyPress={(key) => setInput((current) => applyTimeKey(current, key))}
      onConfirm={() => timeMs !== null && onConfirm(timeMs)}
    >
      <NumberField
        text={input.text.padEnd(6, '−').replace(/(..)(..)(..)/, '$1:$2:$3')}
        hasError={isInvalid}
      />
      <AppText color={isInvalid ? 'danger' : 'muted'}>{describeTime()}</AppText>
      <View style={styles.shortcuts}>
        <Button
          tone="tinted"
          label={t('common.timeDialog.nextMinute')}
          onPress={() => setInput(createTimeInput(getNextFullMinuteMs(nowMs)))}
          style={styles.shortcut}
        />
        {extraAction}
      </View>
    </KeypadDialog>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: spacing.sm, marginTop: 'auto' },
  shortcut: { flex: 1 },
});
