import type { Position } from '../../core/geo/geodesic';
// EGM96 at every whole degree, from scripts/generateGeoidGrid.ts.
import encodedRows from './geoidGrid.json';

const LAST_ROW_INDEX = 180;
const LAST_COLUMN_INDEX = 360;

function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

function getRowHeightM(rowIndex: number, lon: number): number {
  const bytes = atob(encodedRows[rowIndex] ?? '');
  const columnIndex = Math.min(Math.floor(lon + 180), LAST_COLUMN_INDEX - 1);
  const [westM = NaN, eastM = NaN] = Int8Array.of(
    bytes.charCodeAt(columnIndex),
    bytes.charCodeAt(columnIndex + 1),
  );
  return interpolateValue(westM, eastM, lon + 180 - columnIndex);
}

/** The height of sea level above the WGS84 ellipsoid. */
export function getGeoidHeightM({ lat, lon }: Position): number {
  const rowIndex = Math.min(Math.floor(lat + 90), LAST_ROW_INDEX - 1);
  return interpolateValue(
    getRowHeightM(rowIndex, lon),
    getRowHeightM(rowIndex + 1, lon),
    lat + 90 - rowIndex,
  );
}
