import { summarizeTrip, type TripSummary } from '../core/trip/summary';
import { useAppStore } from './useAppStore';

/** `stored`, with the values of the latest fix if it is the open trip. */
export function useLiveTrip(stored: TripSummary): TripSummary {
  const openTrip = useAppStore('session', ({ trip }) => (trip.id === stored.id ? trip : null));
  return openTrip ? summarizeTrip(openTrip, stored) : stored;
}

export function useIsOpenTrip(tripId: string): boolean {
  return useAppStore('session', ({ trip }) => trip.id === tripId);
}
