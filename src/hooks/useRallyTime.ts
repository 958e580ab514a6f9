import { useEffect, useState } from 'react';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 100;

/** The time on the rally clock, for a clock in a dialog or in Settings. */
export function useRallyTimeMs(): number {
  const { platform } = useServices();
  const offsetMs = useAppStore('settings', (settings) => settings.rallyClockOffsetMs);
  const [nowMs, setNowMs] = useState(platform.getNowMs);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(platform.getNowMs()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [platform]);
  return nowMs + offsetMs;
}
