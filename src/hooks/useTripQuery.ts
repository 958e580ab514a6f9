import { useEffect } from 'react';
import { useQuery } from './useQuery';
import { useServices } from './useServices';

/** A query that also runs when changes that could not be saved have reached the database. */
export function useTripQuery<Data>(load: () => Promise<Data>): ReturnType<typeof useQuery<Data>> {
  const { faults } = useServices().stores;
  const query = useQuery(load);
  const { reload } = query;
  useEffect(
    () =>
      faults.subscribe((current, previous) => {
        if (previous.tripWrite && !current.tripWrite) reload();
      }),
    [faults, reload],
  );
  return query;
}
