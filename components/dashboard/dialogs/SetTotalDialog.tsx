import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  applyKeypadKey,
  createKeypadInput,
  parseKeypadInput,
} from '../../../src/core/format/keypadInput';
import { getDisplayedCounter } from '../../../src/core/trip/display';
import { getSignedReadingM } from '../../../src/core/trip/counter';
import { COUNTING_MODES, type CountingMode } from '../../../src/core/trip/movement';
import { convertToMeters } from '../../../src/core/units';
import { useAppStore } from '../../../src/hooks/useAppStore';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { useServices } from '../../../src/hooks/useServices';
import { spacing } from '../../../src/theme';
import { KeypadDialog } from '../../keypad/KeypadDialog';
import { NumberField } from '../../keypad/NumberField';
import { AppText } from '../../ui/AppText';
import { FitText } from '../../ui/FitText';
import { Icon } from '../../ui/Icon';
import { getContentColor, type SurfaceTone } from '../../ui/tones';
import { TouchableCard } from '../../ui/TouchableCard';
import { COUNTING_MODE_ICONS } from '../countingModeIcons';

const DISTANCE_SHAPE = { integerDigitCount: 4, decimalCount: 3 };
const STEPS = [-0.1, -0.01, 0.01, 0.1];

interface SetTotalDialogProps {
  capturedTotalM: number;
  onClose: () => void;
}

export function SetTotalDialog({ capturedTotalM, onClose }: SetTotalDialogProps): ReactElement {
  const { t } = useTranslation();
  const { counters } = useServices();
  const { formatDistance, formatSignedNumber, decimalSeparator, unit } = useFormatter();
  const capturedText = formatDistance(capturedTotalM);
  const initialText = capturedText.replace(decimalSeparator, '.');
  const [input, setInput] = useState(() => createKeypadInput(initialText));
  const isEdited = input.text !== initialText;
  const distance = parseKeypadInput(input);

  function stepDistance(step: number): void {
    const text = Math.max(0, (distance ?? 0) + step).toFixed(DISTANCE_SHAPE.decimalCount);
    setInput(createKeypadInput(text.replace(/0$/, '')));
  }

  function saveDistance(): void {
    if (distance === null) return;
    counters.setTotal(convertToMeters(distance, unit));
    onClose();
  }

  return (
    <KeypadDialog
      title={t('dashboard.setTotal.title')}
      caption={t('dashboard.setTotal.captured', { distance: capturedText })}
      confirmLabel={t('dashboard.set')}
      hasDecimalKey
      isConfirmDisabled={distance === null}
      onKeyPress={(key) => setInput((current) => applyKeypadKey(current, key, DISTANCE_SHAPE))}
      onConfirm={saveDistance}
      onCancel={onClose}
    >
      <NumberField text={input.text.replace('.', decimalSeparator)} suffix={unit}>
        <DrivenSinceCapture />
      </NumberField>
      <View style={styles.row}>
        {STEPS.map((step) => (
          <TouchableCard
            key={step}
            tone="neutral"
            aria-label={formatSignedNumber(step, 2)}
            onPress={() => stepDistance(step)}
            style={styles.button}
          >
            <FitText align="center" text={formatSignedNumber(step, 2)} maxFontSize={20} />
          </TouchableCard>
        ))}
      </View>
      <CountingModeButtons onModeChange={() => !isEdited && onClose()} />
    </KeypadDialog>
  );
}

function DrivenSinceCapture(): ReactElement {
  const { t } = useTranslation();
  const { formatSignedDistance, unit } = useFormatter();
  const trip = useAppStore('session', (session) => session.trip);
  const distance = useAppStore('readings', ({ nowMs }) =>
    formatSignedDistance(
      getSignedReadingM(
        getDisplayedCounter(trip, trip.captures.total, nowMs),
        trip.calibrationFactor,
      ),
    ),
  );
  return (
    <AppText variant="caption" color="muted">
      {t('dashboard.setTotal.drivenSince', { distance, unit })}
    </AppText>
  );
}

/** A mode applies at the tap. The dialog then closes, unless it holds a typed distance. */
function CountingModeButtons({ onModeChange }: { onModeChange: () => void }): ReactElement {
  const { t } = useTranslation();
  const { counters } = useServices();
  const currentMode = useAppStore('session', ({ trip }) => trip.modeHistory.current);
  const getTone = (mode: CountingMode): SurfaceTone =>
    mode === currentMode ? 'selected' : 'neutral';
  return (
    <View role="radiogroup" style={styles.row}>
      {COUNTING_MODES.map((mode) => {
        const tone = getTone(mode);
        const label = t(`dashboard.mode.${mode}`);
        return (
          <TouchableCard
            key={mode}
            tone={tone}
            role="radio"
            aria-checked={mode === currentMode}
            aria-label={label}
            onPress={() => {
              if (mode === currentMode) return;
              counters.setCountingMode(mode);
              onModeChange();
            }}
            style={[styles.button, styles.modeButton]}
          >
            <Icon name={COUNTING_MODE_ICONS[mode]} size={18} color={getContentColor(tone)} />
            <FitText
              font="text"
              align="center"
              text={label}
              color={getContentColor(tone)}
              maxFontSize={15}
            />
          </TouchableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.tile },
  button: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  modeButton: { alignItems: 'center', gap: 2, height: 56 },
});
