import type { TrackPoint } from '../trip/track';

export type ExportLocation = Pick<TrackPoint, 'lat' | 'lon' | 'altM' | 'timestampMs'>;
export type ExportPoint = ExportLocation & Pick<TrackPoint, 'segmentIndex'>;

export interface ExportWaypoint extends ExportLocation {
  name: string;
  /** The user's text. */
  description: string;
  /** The note number and the Total. */
  comment: string;
}

/** The parts of a file in their order, so that it can be written without holding the track. */
export interface ExportFormat {
  mimeType: string;
  uniformTypeIdentifier: string;
  /** The points of a shorter segment are padded with its last one. */
  minSegmentPointCount: number;
  formatHeader(tripName: string, startedAtMs: number): string;
  formatWaypoint(waypoint: ExportWaypoint): string;
  formatTrackStart(tripName: string): string;
  formatSegmentStart(tripName: string, segmentIndex: number): string;
  formatPoint(point: ExportLocation): string;
  segmentEnd: string;
  trackEnd: string;
  footer: string;
}
