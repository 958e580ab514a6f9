import { UNKNOWN_VALUE } from '../core/format/formatter';
import { formatCoordinates } from '../core/geo/coordinates';
import type { Position } from '../core/geo/geodesic';
import { useAppStore } from './useAppStore';

/** `position` in the coordinate format that is chosen in Settings. */
export function usePositionText(position: Position): string {
  const format = useAppStore('settings', (settings) => settings.coordinateFormat);
  return formatCoordinates(position, format) ?? UNKNOWN_VALUE;
}
