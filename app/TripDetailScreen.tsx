import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TripDetailView } from '../components/trips/TripDetailView';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { LoadFailedView, LoadingView, StatusView } from '../components/ui/StatusView';
import { useServices } from '../src/hooks/useServices';
import { useTripQuery } from '../src/hooks/useTripQuery';
import type { ScreenProps } from './routes';

export function TripDetailScreen({ navigation, route }: ScreenProps<'TripDetail'>): ReactElement {
  const { t } = useTranslation();
  const { trips } = useServices();
  const { tripId } = route.params;
  const query = useTripQuery(useCallback(() => trips.loadTripDetail(tripId), [trips, tripId]));

  if (query.status === 'ready' && query.data) {
    return (
      <TripDetailView
        detail={query.data}
        onChanged={query.reload}
        onDeleted={() => navigation.goBack()}
      />
    );
  }
  return (
    <Screen title={t('common.screen.trips')}>
      {query.status === 'loading' && <LoadingView />}
      {query.status === 'failed' && <LoadFailedView onRetry={query.reload} />}
      {query.status === 'ready' && (
        <StatusView
          icon="save-outline"
          title={t('trips.unsaved.title')}
          body={t('trips.unsaved.body')}
        >
          <Button
            tone="primary"
            label={t('trips.unsaved.showTrips')}
            onPress={() => navigation.popTo('Trips')}
          />
        </StatusView>
      )}
    </Screen>
  );
}
