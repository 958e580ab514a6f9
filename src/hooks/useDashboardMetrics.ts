import type { TileCapacity } from '../core/settings/tileLayout';
import { touchSize } from '../theme';
import { useSafeWindow } from './useSafeWindow';

const LARGE_SCALE = 1.45;
const MIN_WIDE_PHONE_WIDTH = 720;
const MIN_THREE_ROW_HEIGHT = 740;

export interface DashboardMetrics {
  /** Multiplies the sizes of labels, icons and controls. */
  scale: number;
  isLarge: boolean;
  isNarrow: boolean;
  railWidth: number;
  rowHeight: number;
  tileCapacity: TileCapacity;
}

export function useDashboardMetrics(): DashboardMetrics {
  const { width, height, isLarge } = useSafeWindow();
  const scale = isLarge ? LARGE_SCALE : 1;
  const isNarrow = width < MIN_WIDE_PHONE_WIDTH;
  const largeRowCount = height >= MIN_THREE_ROW_HEIGHT ? 3 : 2;
  return {
    scale,
    isLarge,
    isNarrow,
    railWidth: Math.round((isNarrow ? 60 : 64) * scale),
    rowHeight: Math.round(touchSize.driving * scale),
    tileCapacity: {
      sideTileCount: isLarge ? 3 : 2,
      rowCount: isLarge ? largeRowCount : 1,
      leftRowWeight: 3,
      rightRowWeight: isNarrow ? 2.7 : 3,
    },
  };
}
