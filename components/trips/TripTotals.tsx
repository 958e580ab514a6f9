import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTripDistanceM, type TripSummary } from '../../src/core/trip/summary';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useFormatter } from '../../src/hooks/useFormatter';
import { AppText } from '../ui/AppText';

export function TripTotals({ trips }: { trips: readonly TripSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatDistance, unit } = useFormatter();
  const distanceM = useAppStore('session', ({ trip: openTrip }) =>
    trips.reduce(
      (sum, trip) => sum + getTripDistanceM(trip.id === openTrip.id ? openTrip : trip),
      0,
    ),
  );
  const count = t('trips.count', {
    count: trips.length,
    formattedCount: formatCount(trips.length),
  });
  return (
    <AppText variant="caption" color="muted">
      {`${count} · ${formatDistance(distanceM)} ${unit}`}
    </AppText>
  );
}
