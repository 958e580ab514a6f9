import type { ExportFormat } from './exportFormat';
import { GPX_FORMAT } from './gpx';
import { KML_FORMAT } from './kml';

/** Each name is also the file extension. */
export const EXPORT_FORMAT_NAMES = ['gpx', 'kml'] as const;
export type ExportFormatName = (typeof EXPORT_FORMAT_NAMES)[number];

export const EXPORT_FORMATS: Record<ExportFormatName, ExportFormat> = {
  gpx: GPX_FORMAT,
  kml: KML_FORMAT,
};
