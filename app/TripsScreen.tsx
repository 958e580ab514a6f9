import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteTripDialog } from '../components/trips/DeleteTripDialog';
import { TripList } from '../components/trips/TripList';
import { TripTotals } from '../components/trips/TripTotals';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { LoadFailedView, LoadingView, StatusView } from '../components/ui/StatusView';
import type { TripSummary } from '../src/core/trip/summary';
import { useServices } from '../src/hooks/useServices';
import { useTripQuery } from '../src/hooks/useTripQuery';
import type { ScreenProps } from './routes';

export function TripsScreen({ navigation }: ScreenProps<'Trips'>): ReactElement {
  const { t } = useTranslation();
  const query = useTripQuery(useServices().trips.listTrips);
  const [tripToDelete, setTripToDelete] = useState<TripSummary | null>(null);
  const trips = query.status === 'ready' ? query.data : [];

  return (
    <Screen
      title={t('common.screen.trips')}
      actions={trips.length > 0 && <TripTotals trips={trips} />}
    >
      {query.status === 'loading' && <LoadingView />}
      {query.status === 'failed' && <LoadFailedView onRetry={query.reload} />}
      {query.status === 'ready' && trips.length === 0 && (
        <StatusView icon="trail-sign-outline" title={t('trips.empty')}>
          <Button
            tone="primary"
            label={t('common.goToDashboard')}
            onPress={() => navigation.popTo('Dashboard')}
          />
        </StatusView>
      )}
      {trips.length > 0 && (
        <TripList
          trips={trips}
          onOpen={({ id }) => navigation.navigate('TripDetail', { tripId: id })}
          onDelete={setTripToDelete}
        />
      )}
      {tripToDelete && (
        <DeleteTripDialog
          trip={tripToDelete}
          onDeleted={query.reload}
          onClose={() => setTripToDelete(null)}
        />
      )}
    </Screen>
  );
}
