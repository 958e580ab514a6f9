import { NO_FIX_TIMEOUT_MS } from '../../core/gps/receiver';
import type { SatelliteCounts, Unsubscribe } from '../../platform/locationSource';
import type { ServiceContext } from '../context';
import { createTimeout } from '../timeout';

/** Keeps the satellite counts in the location store, and clears them when they are outdated. */
export interface SatelliteMonitor {
  setEnabled(isEnabled: boolean): void;
}

export function createSatelliteMonitor({ platform, stores }: ServiceContext): SatelliteMonitor {
  const expiryTimeout = createTimeout();
  let unsubscribe: Unsubscribe | null = null;

  function clearCounts(): void {
    expiryTimeout.cancel();
    stores.location.setState({ satellites: null });
  }

  function handleCounts(satellites: SatelliteCounts): void {
    stores.location.setState({ satellites });
    expiryTimeout.schedule(clearCounts, NO_FIX_TIMEOUT_MS);
  }

  return {
    setEnabled(isEnabled) {
      if (isEnabled) {
        unsubscribe ??= platform.location.subscribeToSatellites(handleCounts);
      } else if (unsubscribe) {
        unsubscribe();
        unsubscribe = null;
        clearCounts();
      }
    },
  };
}
