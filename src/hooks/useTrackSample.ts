import { useCallback, useEffect } from 'react';
import type { SampledPoint } from '../core/trip/trackSample';
import type { Session } from '../store/stores';
import type { QueryState } from './useQuery';
import { useServices } from './useServices';
import { useTripQuery } from './useTripQuery';

/** About every 10 s at the default logging interval. */
const POINTS_PER_RELOAD = 10;

/** The points to draw. They follow the track of the open trip as it grows. */
export function useTrackSample(
  tripId: string,
): QueryState<SampledPoint[]> & { reload: () => void } {
  const { stores, trips } = useServices();
  const query = useTripQuery(useCallback(() => trips.loadTrackSample(tripId), [trips, tripId]));
  const { reload } = query;

  useEffect(() => {
    const getBatchIndex = ({ trip }: Session): number =>
      Math.floor((trip.trackTail?.point.pointIndex ?? -1) / POINTS_PER_RELOAD);
    return stores.session.subscribe((session, previous) => {
      if (session.trip.id === tripId && getBatchIndex(session) !== getBatchIndex(previous))
        reload();
    });
  }, [stores, tripId, reload]);
  return query;
}
