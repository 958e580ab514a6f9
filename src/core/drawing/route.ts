import type { Position } from '../geo/geodesic';
import { findRange, formatPath, type Point, type Size } from './path';

/** About 100 m, so that the position noise of a parked car is not enlarged to fill the box. */
const MIN_SPAN_DEG = 0.0009;

type ProjectPosition = (position: Position) => Point;

/**
 * An equirectangular projection, north up, that centers `positions` in `size` and keeps `padding`
 * free on each side. `positions` must not be empty.
 */
export function fitProjection(
  positions: readonly Position[],
  size: Size,
  padding: number,
): ProjectPosition {
  const latRange = findRange(positions.map(({ lat }) => lat));
  const centerLat = (latRange.min + latRange.max) / 2;
  const lonScale = Math.cos((centerLat * Math.PI) / 180);
  const originLon = positions[0]?.lon ?? 0;
  // Relative to the first position, so that a route across longitude 180 stays in one piece.
  const getEastDeg = ({ lon }: Position): number =>
    (((lon - originLon + 540) % 360) - 180) * lonScale;
  const eastRange = findRange(positions.map(getEastDeg));
  const centerEastDeg = (eastRange.min + eastRange.max) / 2;
  const scale = Math.min(
    (size.width - 2 * padding) / Math.max(eastRange.max - eastRange.min, MIN_SPAN_DEG),
    (size.height - 2 * padding) / Math.max(latRange.max - latRange.min, MIN_SPAN_DEG),
  );
  return (position) => ({
    x: size.width / 2 + (getEastDeg(position) - centerEastDeg) * scale,
    y: size.height / 2 - (position.lat - centerLat) * scale,
  });
}

/** SVG path data for the recorded stretches, and for the pauses and gaps between them. */
export function formatRoutePaths(
  track: readonly (Position & { segmentIndex: number })[],
  project: ProjectPosition,
): { segmentPath: string; gapPath: string } {
  const segments: Point[][] = [];
  const gaps: Point[][] = [];
  track.forEach((position, index) => {
    const previous = track[index - 1];
    if (position.segmentIndex !== previous?.segmentIndex) {
      segments.push([]);
      if (previous) gaps.push([project(previous), project(position)]);
    }
    segments.at(-1)?.push(project(position));
  });
  return { segmentPath: segments.map(formatPath).join(''), gapPath: gaps.map(formatPath).join('') };
}
