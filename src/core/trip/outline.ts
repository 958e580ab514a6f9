import type { Position } from '../geo/geodesic';

const INITIAL_SPACING_M = 20;
const MAX_POSITION_COUNT = 96;

/** A route sample of bounded size, stored with the trip so that a list reads no track points. */
export interface Outline {
  positions: readonly Position[];
  spacingM: number;
  nextSampleAtM: number;
}

export const EMPTY_OUTLINE: Outline = {
  positions: [],
  spacingM: INITIAL_SPACING_M,
  nextSampleAtM: 0,
};

/** When the sample is full, every second position is dropped and the spacing doubles. */
export function extendOutline(outline: Outline, { lat, lon }: Position, drivenM: number): Outline {
  if (drivenM < outline.nextSampleAtM) return outline;
  const isFull = outline.positions.length >= MAX_POSITION_COUNT;
  const positions = isFull
    ? outline.positions.filter((_, index) => index % 2 === 0)
    : outline.positions;
  const spacingM = isFull ? outline.spacingM * 2 : outline.spacingM;
  return { positions: [...positions, { lat, lon }], spacingM, nextSampleAtM: drivenM + spacingM };
}
