import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripSummary } from '../../src/core/trip/summary';
import { useServices } from '../../src/hooks/useServices';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteTripDialogProps {
  trip: TripSummary;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteTripDialog({
  trip,
  onDeleted,
  onClose,
}: DeleteTripDialogProps): ReactElement {
  const { t } = useTranslation();
  const { trips, reportError } = useServices();
  const [isDeleting, setIsDeleting] = useState(false);

  // The dialog stays open meanwhile, because a long trip takes a moment to delete.
  function deleteTrip(): void {
    setIsDeleting(true);
    void trips.deleteTrip(trip.id).then(onDeleted, reportError).finally(onClose);
  }

  return (
    <ConfirmDialog
      isDestructive
      isConfirmDisabled={isDeleting}
      title={t('trips.delete.title')}
      body={t('trips.delete.body', { name: trip.name })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteTrip}
      onCancel={isDeleting ? () => undefined : onClose}
    />
  );
}
