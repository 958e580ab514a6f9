import { canRecordInBackground } from '../store/locationState';
import { isMeasuring } from '../store/stores';
import { useAppStore } from './useAppStore';

/** True while a measurement would stop if the app were hidden, until the user dismisses the notice. */
export function useNeedsBackgroundWarning(): boolean {
  const isMeasuringNow = useAppStore('session', isMeasuring);
  const canRecord = useAppStore('location', canRecordInBackground);
  const isDismissed = useAppStore('interaction', (state) => state.isBackgroundWarningDismissed);
  return isMeasuringNow && !canRecord && !isDismissed;
}
