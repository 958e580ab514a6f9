import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FACTOR_DECIMAL_COUNT } from '../../src/core/calibration/factor';
import { getEffectiveFactor } from '../../src/core/settings/settings';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useServices } from '../../src/hooks/useServices';
import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Asks whether a changed calibration applies to the open trip too. */
export function TripFactorDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { recording } = useServices();
  const { formatNumber } = useFormatter();
  const newFactor = useAppStore('settings', getEffectiveFactor);
  const tripFactor = useAppStore('session', ({ trip }) => trip.calibrationFactor);
  return (
    <ConfirmDialog
      title={t('settings.calibration.trip.title')}
      body={t('settings.calibration.trip.body', {
        tripFactor: formatNumber(tripFactor, FACTOR_DECIMAL_COUNT),
        newFactor: formatNumber(newFactor, FACTOR_DECIMAL_COUNT),
      })}
      confirmLabel={t('settings.calibration.trip.confirm')}
      cancelLabel={t('settings.calibration.trip.decline')}
      onConfirm={() => {
        recording.applyCalibrationToTrip();
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
