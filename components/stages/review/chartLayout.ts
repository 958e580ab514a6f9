import { createSpeedTable } from '../../../src/core/regularity/speedTable';
import type { Stage } from '../../../src/core/regularity/stage';
import type { DeviationSample } from '../../../src/core/regularity/runReview';
import { convertFromMeters, convertFromMps, convertToMeters } from '../../../src/core/units';
import type { BoxSize } from '../../../src/hooks/useBoxSize';

const MARGINS = { left: 48, right: 2, top: 20, bottom: 20 };
/** Keeps the tolerance band narrower than the chart. */
const MIN_LIMIT_S = 2;
const MIN_TICK_SPACING = 80;
const MIN_MARK_SPACING = 4;
const LABEL_WIDTH = 40;

interface ChartLayout {
  plot: { left: number; right: number; top: number; bottom: number };
  /** The vertical axis runs from −`limitS` to +`limitS`. */
  limitS: number;
  getX: (distanceM: number) => number;
  getY: (deviationS: number) => number;
  /** `distance` is in the stage's unit. */
  distanceTicks: { x: number; distance: number }[];
  /** The start and the speed changes. Those too close to tell apart are left out. */
  speedMarks: { x: number; speed: number; hasLabel: boolean }[];
}

/** The smallest of 1, 2 or 5 times a power of ten that is at least `value`. */
function roundUpToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= value) ?? 10);
}

function roundUpToOneDigit(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * Math.ceil(value / magnitude);
}

function listSpeedMarks(
  stage: Stage,
  getX: ChartLayout['getX'],
  plotRight: number,
): ChartLayout['speedMarks'] {
  const marks: { x: number; speed: number }[] = [];
  for (const { startM, speedMps } of createSpeedTable(stage.rows, stage.unit).sections) {
    const x = getX(startM);
    if (x < plotRight && x - (marks.at(-1)?.x ?? -Infinity) >= MIN_MARK_SPACING) {
      marks.push({ x, speed: convertFromMps(speedMps, stage.unit) });
    }
  }
  return marks.map((mark, markIndex) => ({
    ...mark,
    hasLabel: (marks[markIndex + 1]?.x ?? plotRight) - mark.x >= LABEL_WIDTH,
  }));
}

/** `samples` must span some distance. */
export function computeChartLayout(
  stage: Stage,
  samples: readonly DeviationSample[],
  { width, height }: BoxSize,
): ChartLayout {
  const plot = { ...MARGINS, right: width - MARGINS.right, bottom: height - MARGINS.bottom };
  const plotWidth = plot.right - plot.left;
  const lengthM = samples.at(-1)?.distanceM ?? 0;
  const limitS = roundUpToOneDigit(
    Math.max(MIN_LIMIT_S, ...samples.map(({ deviationS }) => Math.abs(deviationS))),
  );
  const getX = (distanceM: number): number => plot.left + (plotWidth * distanceM) / lengthM;
  const getY = (deviationS: number): number =>
    plot.top + ((plot.bottom - plot.top) * (limitS - deviationS)) / (2 * limitS);

  const length = convertFromMeters(lengthM, stage.unit);
  const tickStep = roundUpToStep((length * MIN_TICK_SPACING) / plotWidth);
  const distanceTicks = Array.from({ length: Math.ceil(length / tickStep) }, (_, tickIndex) => {
    const distance = tickIndex * tickStep;
    return { x: getX(convertToMeters(distance, stage.unit)), distance };
  }).filter(({ x }) => x < plot.right - MIN_TICK_SPACING);

  const speedMarks = listSpeedMarks(stage, getX, plot.right);
  return { plot, limitS, getX, getY, distanceTicks, speedMarks };
}
