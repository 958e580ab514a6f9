import type { TrackPoint } from '../trip/track';
import { findRange, formatPath, type Point, type Range, type Size } from './path';

export const PROFILE_KINDS = ['altitude', 'speed'] as const;
export type ProfileKind = (typeof PROFILE_KINDS)[number];

/** About one bin per 2 dp on a phone. More would draw the receiver's noise. */
const BIN_COUNT = 120;
/** Keeps a level road from being drawn as hills. */
const MIN_ALTITUDE_SPAN_M = 20;
const MIN_SPEED_SPAN_MPS = 1;
/** The counters' last digit. A shorter track is the noise of a parked car. */
const MIN_LENGTH_M = 10;

type ProfileSample = Pick<TrackPoint, 'drivenM' | 'altM' | 'speedMps'>;

export interface Profile {
  /** `x` is the fraction of the trip's distance, and `y` the fraction of `valueRange`. */
  points: Point[];
  /** In meters, or meters per second. */
  valueRange: Range;
  /** Uncalibrated. */
  lengthM: number;
}

export function isLongEnoughToDraw(track: readonly ProfileSample[]): boolean {
  return (track.at(-1)?.drivenM ?? 0) >= MIN_LENGTH_M;
}

/** Null if the trip is too short, or has too few known values, for a line. */
export function computeProfile(
  track: readonly ProfileSample[],
  kind: ProfileKind,
  maxSpeedMps: number,
): Profile | null {
  if (!isLongEnoughToDraw(track)) return null;
  const lengthM = track.at(-1)?.drivenM ?? 0;
  const samples = track.flatMap(({ drivenM, altM, speedMps }) => {
    const value = kind === 'altitude' ? altM : speedMps;
    return value === null ? [] : [{ x: drivenM / lengthM, y: value }];
  });
  const means = averageByBin(samples);
  if (means.length < 2) return null;

  const sampleRange = findRange(samples.map(({ y }) => y));
  // The samples can miss the fastest fix, and the axis must agree with the summary.
  const { min, max } =
    kind === 'altitude'
      ? {
          min: sampleRange.min,
          max: Math.max(sampleRange.max, sampleRange.min + MIN_ALTITUDE_SPAN_M),
        }
      : { min: 0, max: Math.max(sampleRange.max, maxSpeedMps, MIN_SPEED_SPAN_MPS) };
  return {
    points: means.map(({ x, y }) => ({ x, y: (y - min) / (max - min) })),
    valueRange: { min, max },
    lengthM,
  };
}

/** `samples` are in ascending order of `x`, from 0 to 1. */
function averageByBin(samples: readonly Point[]): Point[] {
  const valuesByBinIndex = new Map<number, number[]>();
  for (const { x, y } of samples) {
    const binIndex = Math.round(x * BIN_COUNT);
    const values = valuesByBinIndex.get(binIndex) ?? [];
    values.push(y);
    valuesByBinIndex.set(binIndex, values);
  }
  return [...valuesByBinIndex].map(([binIndex, values]) => ({
    x: binIndex / BIN_COUNT,
    y: values.reduce((sum, value) => sum + value) / values.length,
  }));
}

/** SVG path data for the line and the area under it. `padding` stays free above and below. */
export function formatProfilePaths(
  profile: Profile,
  { width, height }: Size,
  padding: number,
): { linePath: string; areaPath: string } {
  const points = profile.points.map(({ x, y }) => ({
    x: x * width,
    y: padding + (1 - y) * (height - 2 * padding),
  }));
  const xRange = findRange(points.map(({ x }) => x));
  const baseline = [
    { x: xRange.max, y: height },
    { x: xRange.min, y: height },
  ];
  return { linePath: formatPath(points), areaPath: `${formatPath([...points, ...baseline])}Z` };
}
