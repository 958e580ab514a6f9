import { useEffect, useRef, useState } from 'react';
import type { ExportOptions } from '../services/trips/exportChunks';
import type { ExportFailure } from '../services/trips/exportService';
import { useServices } from './useServices';

type ExportState =
  | { status: 'idle' }
  | { status: 'running'; percent: number }
  | { status: 'failed'; failure: ExportFailure };

interface TripExport {
  state: ExportState;
  startExport: (options: ExportOptions) => Promise<void>;
  cancelExport: () => void;
}

/** Unmounting cancels the export. */
export function useTripExport(tripId: string, onShared: () => void): TripExport {
  const { exports } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const runningExport = useRef<AbortController>(null);
  useEffect(() => () => runningExport.current?.abort(), []);

  async function startExport(options: ExportOptions): Promise<void> {
    if (runningExport.current) return;
    const controller = new AbortController();
    runningExport.current = controller;
    setState({ status: 'running', percent: 0 });
    const outcome = await exports.shareTrip(tripId, options, {
      signal: controller.signal,
      onProgress: (progress) =>
        setState({ status: 'running', percent: Math.floor(progress * 100) }),
    });
    runningExport.current = null;
    if (outcome === 'shared') onShared();
    else if (outcome === 'cancelled') setState({ status: 'idle' });
    else setState({ status: 'failed', failure: outcome });
  }

  return { state, startExport, cancelExport: () => runningExport.current?.abort() };
}
