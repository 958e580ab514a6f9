import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  applyKeypadKey,
  createKeypadInput,
  parseKeypadInput,
} from '../../../src/core/format/keypadInput';
import { TARGET_SPEED_RANGE } from '../../../src/core/settings/settings';
import { useAppStore } from '../../../src/hooks/useAppStore';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { useServices } from '../../../src/hooks/useServices';
import { KeypadDialog } from '../../keypad/KeypadDialog';
import { NumberField } from '../../keypad/NumberField';
import { AppText } from '../../ui/AppText';

/** One digit more than the largest speed has, so that 1000 is refused instead of read as 100. */
const SPEED_SHAPE = { integerDigitCount: 4, decimalCount: 0 };

interface TargetSpeedDialogProps {
  targetIndex: number;
  onClose: () => void;
}

export function TargetSpeedDialog({ targetIndex, onClose }: TargetSpeedDialogProps): ReactElement {
  const { t } = useTranslation();
  const { instruments } = useServices();
  const { speedSymbol } = useFormatter();
  const currentSpeed = useAppStore('settings', (settings) => settings.targetSpeeds[targetIndex]);
  const [input, setInput] = useState(() => createKeypadInput(String(currentSpeed)));
  const speed = parseKeypadInput(input);
  const isValid =
    speed !== null && speed >= TARGET_SPEED_RANGE.min && speed <= TARGET_SPEED_RANGE.max;
  const hasError = speed !== null && !isValid;

  function saveSpeed(): void {
    if (!isValid) return;
    instruments.setTargetSpeed(targetIndex, speed);
    onClose();
  }

  return (
    <KeypadDialog
      title={t('dashboard.target.title', { number: targetIndex + 1 })}
      confirmLabel={t('common.save')}
      hasDecimalKey={false}
      isConfirmDisabled={!isValid}
      onKeyPress={(key) => setInput((current) => applyKeypadKey(current, key, SPEED_SHAPE))}
      onConfirm={saveSpeed}
      onCancel={onClose}
    >
      <AppText color="muted">{t('dashboard.target.description')}</AppText>
      <NumberField text={input.text} suffix={speedSymbol} hasError={hasError} />
      {hasError && (
        <AppText role="alert" color="danger">
          {t('dashboard.target.invalid', { ...TARGET_SPEED_RANGE })}
        </AppText>
      )}
    </KeypadDialog>
  );
}
