import { createFileName } from '../../core/export/fileName';
import { EXPORT_FORMATS } from '../../core/export/formats';
import { isTripOpen } from '../../core/trip/trip';
import { findTrip } from '../../db/repositories/tripRepository';
import type { ExportFile } from '../../platform/exportFiles';
import type { ServiceContext } from '../context';
import type { TripWriter } from '../recording/tripWriter';
import { generateExportChunks, type ExportOptions } from './exportChunks';

export type ExportFailure = 'storageFull' | 'unsaved' | 'read' | 'write' | 'share';
export type ExportOutcome = 'shared' | 'cancelled' | ExportFailure;

export interface ExportMonitor {
  signal?: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export interface ExportService {
  /** Writes the file and opens the share sheet. Never rejects; only `shared` leaves a file. */
  shareTrip(
    tripId: string,
    options: ExportOptions,
    monitor?: ExportMonitor,
  ): Promise<ExportOutcome>;
  /** The receiver of a share may read the file late, so exports are deleted at the next launch. */
  deleteOldExports(): void;
}

export function createExportService(context: ServiceContext, writer: TripWriter): ExportService {
  const { database, platform, stores } = context;
  const { exportFiles } = platform;

  /** A file that remains is deleted at the next launch, so a failure is only logged. */
  function cleanUp(deleteFiles: () => void): void {
    try {
      deleteFiles();
    } catch (error) {
      platform.logError(error);
    }
  }

  async function shareTrip(
    tripId: string,
    options: ExportOptions,
    { signal, onProgress }: ExportMonitor = {},
  ): Promise<ExportOutcome> {
    let step: 'read' | 'write' | 'share' = 'read';
    let fileToDiscard: ExportFile | null = null;
    try {
      await writer.flush();
      const hasUnsavedChanges = stores.faults.getState().tripWrite;
      const trip = await database.read((connection) => findTrip(connection, tripId));
      // A trip that is stored as finished is complete, whichever other trip failed to save.
      if (!trip || (isTripOpen(trip) && hasUnsavedChanges)) return 'unsaved';

      step = 'write';
      const file = exportFiles.createFile(createFileName(trip.name, options.formatName));
      fileToDiscard = file;
      step = 'read';
      for await (const { text, progress } of generateExportChunks(context, trip, options)) {
        if (signal?.aborted) return 'cancelled';
        step = 'write';
        file.append(text);
        onProgress?.(progress);
        step = 'read';
      }
      step = 'write';
      const uri = file.commit();

      step = 'share';
      const { mimeType, uniformTypeIdentifier } = EXPORT_FORMATS[options.formatName];
      await exportFiles.shareFile(uri, { mimeType, uniformTypeIdentifier });
      fileToDiscard = null;
      return 'shared';
    } catch (error) {
      platform.logError(error);
      return step === 'write' && exportFiles.isStorageFull(error) ? 'storageFull' : step;
    } finally {
      cleanUp(() => fileToDiscard?.discard());
    }
  }

  return { shareTrip, deleteOldExports: () => cleanUp(() => exportFiles.deleteAllFiles()) };
}
