import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DrivenCalibration } from '../components/calibration/DrivenCalibration';
import { TripFactorDialog } from '../components/calibration/TripFactorDialog';
import { TypedCalibration } from '../components/calibration/TypedCalibration';
import { ChipGroup } from '../components/ui/ChipGroup';
import { Screen } from '../components/ui/Screen';
import { useServices } from '../src/hooks/useServices';
import type { ScreenProps } from './routes';

const METHODS = ['drive', 'type'] as const;

export function CalibrationScreen({ navigation }: ScreenProps<'Calibration'>): ReactElement {
  const { t } = useTranslation();
  const { settings, recording } = useServices();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('drive');
  const [isAskingAboutTrip, setIsAskingAboutTrip] = useState(false);

  function closeScreen(): void {
    if (method === 'drive') recording.discardCalibrationRun();
    setIsAskingAboutTrip(false);
    navigation.goBack();
  }

  function saveFactor(calibrationFactor: number): void {
    settings.update({ calibrationFactor, isCalibrationEnabled: true });
    if (recording.hasOutdatedTripFactor()) setIsAskingAboutTrip(true);
    else closeScreen();
  }

  const Form = method === 'drive' ? DrivenCalibration : TypedCalibration;
  return (
    <Screen
      title={t('common.screen.calibration')}
      actions={
        <ChipGroup
          options={METHODS.map((value) => ({
            value,
            label: t(`settings.calibration.method.${value}`),
          }))}
          selectedValue={method}
          onSelect={setMethod}
        />
      }
    >
      <Form onSave={saveFactor} onCancel={closeScreen} />
      {isAskingAboutTrip && <TripFactorDialog onClose={closeScreen} />}
    </Screen>
  );
}
