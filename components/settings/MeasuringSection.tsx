import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FACTOR_DECIMAL_COUNT } from '../../src/core/calibration/factor';
import { ACCURACY_FILTER_RANGE_M, LOG_INTERVAL_RANGE_S } from '../../src/core/settings/settings';
import { DISTANCE_UNITS } from '../../src/core/units';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useServices } from '../../src/hooks/useServices';
import { TripFactorDialog } from '../calibration/TripFactorDialog';
import { BackgroundAccessRow } from '../location/BackgroundAccessRow';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { Stepper } from './Stepper';

const ACCURACY_STEP_M = 5;

export function MeasuringSection(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { unit, accuracyFilterM, logIntervalS } = useAppStore('settings', (state) => state);
  const accuracyText = `${accuracyFilterM} m`;
  const intervalText = `${logIntervalS} s`;
  return (
    <>
      <ListRow
        isFirst
        title={t('settings.unit.title')}
        description={t('settings.unit.description')}
      >
        <ChipGroup
          options={DISTANCE_UNITS.map((value) => ({ value, label: t(`settings.unit.${value}`) }))}
          selectedValue={unit}
          onSelect={(value) => settings.update({ unit: value })}
        />
      </ListRow>
      <CalibrationRows />
      <ListRow
        title={t('settings.accuracy.title')}
        description={t('settings.accuracy.description')}
      >
        <Stepper
          label={t('settings.accuracy.title')}
          text={accuracyText}
          value={accuracyFilterM}
          step={ACCURACY_STEP_M}
          range={ACCURACY_FILTER_RANGE_M}
          onChange={(value) => settings.update({ accuracyFilterM: value })}
        />
      </ListRow>
      <ListRow
        title={t('settings.logInterval.title')}
        description={t('settings.logInterval.description')}
      >
        <Stepper
          label={t('settings.logInterval.title')}
          text={intervalText}
          value={logIntervalS}
          step={1}
          range={LOG_INTERVAL_RANGE_S}
          onChange={(value) => settings.update({ logIntervalS: value })}
        />
      </ListRow>
      <BackgroundAccessRow />
    </>
  );
}

function CalibrationRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<{ Calibration: undefined }>>();
  const { settings, recording } = useServices();
  const { formatNumber } = useFormatter();
  const { isCalibrationEnabled, calibrationFactor } = useAppStore('settings', (state) => state);
  const [isAskingAboutTrip, setIsAskingAboutTrip] = useState(false);
  return (
    <>
      <SwitchRow
        title={t('settings.calibration.enable')}
        description={t('settings.calibration.enableDescription')}
        isOn={isCalibrationEnabled}
        onChange={(isOn) => {
          settings.update({ isCalibrationEnabled: isOn });
          setIsAskingAboutTrip(recording.hasOutdatedTripFactor());
        }}
      />
      <ListRow
        title={t('settings.calibration.factor', {
          factor: formatNumber(calibrationFactor, FACTOR_DECIMAL_COUNT),
        })}
      >
        <Button
          tone="tinted"
          label={t('settings.calibration.open')}
          onPress={() => navigation.navigate('Calibration')}
        />
      </ListRow>
      {isAskingAboutTrip && <TripFactorDialog onClose={() => setIsAskingAboutTrip(false)} />}
    </>
  );
}
