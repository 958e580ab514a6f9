import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from './useServices';

export type QueryState<Data> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; data: Data };

/**
 * Runs `load` whenever the screen gains the focus, and keeps the previous data meanwhile.
 * `load` must be memoized.
 */
export function useQuery<Data>(
  load: () => Promise<Data>,
): QueryState<Data> & { reload: () => void } {
  const { platform } = useServices();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const latestRequest = useRef<Promise<Data>>(null);

  const reload = useCallback(() => {
    const request = load();
    latestRequest.current = request;
    request.then(
      (data) => {
        if (latestRequest.current === request) setState({ status: 'ready', data });
      },
      (error: unknown) => {
        platform.logError(error);
        if (latestRequest.current === request) setState({ status: 'failed' });
      },
    );
  }, [load, platform]);

  useFocusEffect(reload);
  return { ...state, reload };
}
