import type { TrackPoint } from './track';

const MAX_SAMPLE_COUNT = 1000;

/** What the route and the profiles draw. */
export type SampledPoint = Pick<
  TrackPoint,
  'segmentIndex' | 'lat' | 'lon' | 'altM' | 'speedMps' | 'drivenM'
>;

/** Evenly spaced point indexes, with the first and the last. */
export function listSampleIndexes(pointCount: number): number[] {
  const sampleCount = Math.min(pointCount, MAX_SAMPLE_COUNT);
  const stride = sampleCount > 1 ? (pointCount - 1) / (sampleCount - 1) : 0;
  return Array.from({ length: sampleCount }, (_, index) => Math.round(index * stride));
}
