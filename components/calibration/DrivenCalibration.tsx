import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isCalibrating } from '../../src/core/calibration/calibrationRun';
import { computeFactor } from '../../src/core/calibration/factor';
import { UNKNOWN_VALUE } from '../../src/core/format/formatter';
import {
  applyKeypadKey,
  createKeypadInput,
  parseKeypadInput,
} from '../../src/core/format/keypadInput';
import { convertToMeters } from '../../src/core/units';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useServices } from '../../src/hooks/useServices';
import { getLocationProblem } from '../../src/store/locationState';
import { touchSize } from '../../src/theme';
import { Button } from '../ui/Button';
import { DialogActions } from '../ui/DialogActions';
import { CalibrationLayout, type CalibrationFormProps } from './CalibrationLayout';
import { StepCard } from './StepCard';

const DISTANCE_SHAPE = { integerDigitCount: 3, decimalCount: 3 };

export function DrivenCalibration({ onSave, onCancel }: CalibrationFormProps): ReactElement {
  const { t } = useTranslation();
  const { recording, location, reportError } = useServices();
  const { formatDistance, decimalSeparator, unit } = useFormatter();
  const run = useAppStore('session', (session) => session.calibrationRun);
  const hasLocationProblem = useAppStore('location', (state) => getLocationProblem(state) !== null);
  const [input, setInput] = useState(createKeypadInput);
  const officialDistance = parseKeypadInput(input);
  const result = computeFactor(
    run,
    officialDistance === null ? null : convertToMeters(officialDistance, unit),
  );
  const isMeasured = 'factor' in result || result.status === 'needsDistance';
  const isMeasuring = isCalibrating(run);
  const isWaiting = useAppStore('session', ({ receiver }) => receiver.odometer === null);

  function renderActions(): ReactElement {
    if (isMeasured) {
      return (
        <DialogActions
          confirmLabel={t('common.save')}
          isConfirmDisabled={result.status !== 'valid'}
          onConfirm={() => result.status === 'valid' && onSave(result.factor)}
          onCancel={onCancel}
        />
      );
    }
    const buttonProps = { tone: 'primary', style: styles.mainButton } as const;
    if (isMeasuring) {
      const label = t('settings.calibration.stop');
      return (
        <Button {...buttonProps} icon="stop" label={label} onPress={recording.stopCalibrationRun} />
      );
    }
    if (hasLocationProblem) {
      const label = t('settings.calibration.enableLocation');
      const resolveProblem = (): void => void location.resolveProblem().catch(reportError);
      return <Button {...buttonProps} icon="locate" label={label} onPress={resolveProblem} />;
    }
    const label = t(run ? 'settings.calibration.restart' : 'settings.calibration.start');
    return (
      <Button {...buttonProps} icon="play" label={label} onPress={recording.startCalibrationRun} />
    );
  }

  return (
    <CalibrationLayout
      result={result}
      actions={renderActions()}
      isKeypadDisabled={!isMeasured}
      onKeyPress={(key) => setInput((current) => applyKeypadKey(current, key, DISTANCE_SHAPE))}
      cards={
        <>
          <StepCard
            testID="calibration-measured"
            label={t(isWaiting ? 'settings.calibration.waiting' : 'settings.calibration.measured')}
            text={formatDistance(run?.measuredM ?? 0, 3)}
            unit={unit}
            isActive={isMeasuring}
          />
          <StepCard
            testID="calibration-official"
            label={t('settings.calibration.official')}
            text={input.text.replace('.', decimalSeparator) || UNKNOWN_VALUE}
            unit={unit}
            isActive={isMeasured}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ mainButton: { minHeight: touchSize.driving } });
