import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { checkFactor, FACTOR_DECIMAL_COUNT } from '../../src/core/calibration/factor';
import { UNKNOWN_VALUE } from '../../src/core/format/formatter';
import {
  applyKeypadKey,
  createKeypadInput,
  parseKeypadInput,
} from '../../src/core/format/keypadInput';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useFormatter } from '../../src/hooks/useFormatter';
import { DialogActions } from '../ui/DialogActions';
import { CalibrationLayout, type CalibrationFormProps } from './CalibrationLayout';
import { StepCard } from './StepCard';

const FACTOR_SHAPE = { integerDigitCount: 2, decimalCount: FACTOR_DECIMAL_COUNT };

export function TypedCalibration({ onSave, onCancel }: CalibrationFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, decimalSeparator } = useFormatter();
  const savedFactor = useAppStore('settings', (settings) => settings.calibrationFactor);
  const [input, setInput] = useState(createKeypadInput);
  const result = checkFactor(parseKeypadInput(input));

  return (
    <CalibrationLayout
      result={result}
      onKeyPress={(key) => setInput((current) => applyKeypadKey(current, key, FACTOR_SHAPE))}
      actions={
        <DialogActions
          confirmLabel={t('common.save')}
          isConfirmDisabled={result.status !== 'valid'}
          onConfirm={() => result.status === 'valid' && onSave(result.factor)}
          onCancel={onCancel}
        />
      }
      cards={
        <>
          <StepCard
            testID="calibration-saved"
            label={t('settings.calibration.savedFactor')}
            text={formatNumber(savedFactor, FACTOR_DECIMAL_COUNT)}
          />
          <StepCard
            testID="calibration-typed"
            label={t('settings.calibration.typedFactor')}
            text={input.text.replace('.', decimalSeparator) || UNKNOWN_VALUE}
            isActive
          />
        </>
      }
    />
  );
}
