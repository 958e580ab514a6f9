import type { ServiceContext } from '../context';
import type { TripWriter } from '../recording/tripWriter';

export interface ExportService {
  /** The receiver of a share may read the file late, so exports are deleted at the next launch. */
  deleteOldExports(): void;
}

export function createExportService(
  { platform }: ServiceContext,
  writer: TripWriter,
): ExportService {
  return { deleteOldExports: () => platform.exportFiles.deleteAllFiles() };
}
