import type { ExportFormat, ExportPoint } from './exportFormat';

/** Turns consecutive pages of a track into text. A segment may span pages. */
interface TrackSerializer {
  serializePage(points: readonly ExportPoint[]): string;
  /** Closes the last segment and the track. */
  serializeEnd(): string;
}

export function createTrackSerializer(format: ExportFormat, tripName: string): TrackSerializer {
  let lastPoint: ExportPoint | null = null;
  let segmentPointCount = 0;

  function closeSegment(point: ExportPoint): string {
    const paddingCount = Math.max(0, format.minSegmentPointCount - segmentPointCount);
    return format.formatPoint(point).repeat(paddingCount) + format.segmentEnd;
  }

  return {
    serializePage(points) {
      const parts: string[] = [];
      for (const point of points) {
        if (point.segmentIndex !== lastPoint?.segmentIndex) {
          parts.push(
            lastPoint ? closeSegment(lastPoint) : format.formatTrackStart(tripName),
            format.formatSegmentStart(tripName, point.segmentIndex),
          );
          segmentPointCount = 0;
        }
        parts.push(format.formatPoint(point));
        segmentPointCount++;
        lastPoint = point;
      }
      return parts.join('');
    },
    serializeEnd: () => (lastPoint ? closeSegment(lastPoint) + format.trackEnd : ''),
  };
}
