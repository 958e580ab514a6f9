import type { ReactElement } from 'react';
import type { TripSummary } from '../../src/core/trip/summary';
import { CardList } from '../ui/CardList';
import { TripRow } from './TripRow';

interface TripListProps {
  trips: readonly TripSummary[];
  onOpen: (trip: TripSummary) => void;
  onDelete: (trip: TripSummary) => void;
}

export function TripList({ trips, onOpen, onDelete }: TripListProps): ReactElement {
  return (
    <CardList
      items={trips}
      renderCard={(trip) => (
        <TripRow trip={trip} onOpen={() => onOpen(trip)} onDelete={() => onDelete(trip)} />
      )}
    />
  );
}
