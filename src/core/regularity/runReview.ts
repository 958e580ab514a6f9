import { computeIdealTimeS, createSpeedTable } from './speedTable';
import type { Stage } from './stage';
import type { StageSample } from './stageRun';

export const TOLERANCE_S = 1;

export type RecordedSample = Pick<StageSample, 'distanceM' | 'elapsedS'>;

export interface DeviationSample {
  distanceM: number;
  /** Positive when ahead. */
  deviationS: number;
}

export interface RunStatistics {
  /** The mean of the absolute deviation over distance, so that early and late do not cancel. */
  meanDeviationS: number;
  worstSample: DeviationSample;
  /** The fraction of the distance within ±TOLERANCE_S. */
  withinToleranceFraction: number;
}

/** Compares `samples` with the table as it was at the end of the run, up to its last distance. */
export function convertToDeviations(
  samples: readonly RecordedSample[],
  stage: Stage,
): DeviationSample[] {
  const table = createSpeedTable(stage.rows, stage.unit);
  return samples
    .filter(({ distanceM }) => distanceM <= (table.endM ?? Infinity))
    .map(({ distanceM, elapsedS }) => ({
      distanceM,
      deviationS: computeIdealTimeS(table, distanceM) - elapsedS,
    }));
}

/** The mean absolute value of a straight line from `startS` to `endS`. */
function computeMeanMagnitudeS(startS: number, endS: number): number {
  if (startS * endS >= 0) return Math.abs(startS + endS) / 2;
  return (startS ** 2 + endS ** 2) / (2 * Math.abs(endS - startS));
}

/** The fraction of a straight line from `startS` to `endS` that is within the tolerance. */
function computeFractionWithinTolerance(startS: number, endS: number): number {
  if (startS === endS) return Math.abs(startS) <= TOLERANCE_S ? 1 : 0;
  const clampToTolerance = (valueS: number): number =>
    Math.max(-TOLERANCE_S, Math.min(TOLERANCE_S, valueS));
  return (clampToTolerance(endS) - clampToTolerance(startS)) / (endS - startS);
}

/** Interpolates between `samples`, which are in order of distance. Null if they span none. */
export function computeRunStatistics(samples: readonly DeviationSample[]): RunStatistics | null {
  const [firstSample] = samples;
  if (!firstSample) return null;
  let previous = firstSample;
  let worstSample = firstSample;
  let deviationIntegral = 0;
  let withinToleranceM = 0;
  for (const sample of samples) {
    const lengthM = sample.distanceM - previous.distanceM;
    deviationIntegral += lengthM * computeMeanMagnitudeS(previous.deviationS, sample.deviationS);
    withinToleranceM +=
      lengthM * computeFractionWithinTolerance(previous.deviationS, sample.deviationS);
    if (Math.abs(sample.deviationS) > Math.abs(worstSample.deviationS)) worstSample = sample;
    previous = sample;
  }
  const spanM = previous.distanceM - firstSample.distanceM;
  if (spanM === 0) return null;
  return {
    meanDeviationS: deviationIntegral / spanM,
    worstSample,
    withinToleranceFraction: withinToleranceM / spanM,
  };
}

/** At most `maxCount` samples for drawing. The ends and each bucket's extremes are kept. */
export function downsampleDeviations(
  samples: readonly DeviationSample[],
  maxCount: number,
): readonly DeviationSample[] {
  if (samples.length <= maxCount) return samples;
  const bucketSize = Math.ceil(samples.length / Math.floor((maxCount - 2) / 2));
  const keptSamples = new Set([samples[0], samples.at(-1)]);
  for (let startIndex = 0; startIndex < samples.length; startIndex += bucketSize) {
    const bucket = samples.slice(startIndex, startIndex + bucketSize);
    bucket.sort((first, second) => first.deviationS - second.deviationS);
    keptSamples.add(bucket[0]).add(bucket.at(-1));
  }
  return samples.filter((sample) => keptSamples.has(sample));
}
