import type { ReactElement } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import type { StageRow } from '../../src/core/regularity/stage';
import { useColors } from '../../src/hooks/useColors';

const STROKE_WIDTH = 2;
const STEP_COUNT = 100;
/** An open last row is drawn this much beyond its start. */
const OPEN_END_FACTOR = 1.25;

interface SpeedProfileProps {
  rows: readonly StageRow[];
  width: number;
  height: number;
}

function sampleSpeeds(rows: readonly StageRow[]): number[] {
  const length = rows.at(-1)?.endDistance ?? (rows.at(-2)?.endDistance ?? 1) * OPEN_END_FACTOR;
  let rowIndex = 0;
  return Array.from({ length: STEP_COUNT }, (_, stepIndex) => {
    const distance = (length * stepIndex) / STEP_COUNT;
    while ((rows[rowIndex]?.endDistance ?? Infinity) <= distance) rowIndex++;
    return rows[rowIndex]?.speed ?? 0;
  });
}

/** A thumbnail of speed over distance. With no rows it is a dashed baseline. */
export function SpeedProfile({ rows, width, height }: SpeedProfileProps): ReactElement {
  const colors = useColors();
  if (rows.length === 0) {
    return (
      <Svg width={width} height={height}>
        <Line
          x2={width}
          y1={height / 2}
          y2={height / 2}
          stroke={colors.muted}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray="4 5"
        />
      </Svg>
    );
  }

  const speeds = sampleSpeeds(rows);
  const maxSpeed = Math.max(...speeds);
  const levels = speeds.map((speed) => height - ((height - STROKE_WIDTH) * speed) / maxSpeed);
  const steps = levels.map((y, stepIndex) => `V${y}H${(width * (stepIndex + 1)) / STEP_COUNT}`);
  const outline = `M0 ${levels[0]}${steps.join('')}`;
  return (
    <Svg width={width} height={height}>
      <Path d={`${outline}V${height}H0Z`} fill={colors.accentTint} />
      <Path d={outline} fill="none" stroke={colors.accent} strokeWidth={STROKE_WIDTH} />
    </Svg>
  );
}
