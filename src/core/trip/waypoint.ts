import type { Position } from '../geo/geodesic';

export interface Waypoint extends Position {
  id: string;
  tripId: string;
  /** Counts from 1 within a trip and is never reused. */
  sequenceNumber: number;
  noteNumber: number;
  timestampMs: number;
  altM: number | null;
  /** The counters as displayed, so calibrated and corrected. */
  totalDistanceM: number;
  partialDistanceM: number;
  text: string;
}
