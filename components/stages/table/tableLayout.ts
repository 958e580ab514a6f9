import { StyleSheet } from 'react-native';
import { useSafeWindow } from '../../../src/hooks/useSafeWindow';
import { spacing, touchSize } from '../../../src/theme';

export const tableStyles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  cell: { justifyContent: 'center', paddingHorizontal: spacing.tile },
});

/** The header and the rows share these widths. */
export const columnStyles = StyleSheet.create({
  startDistance: { flex: 5 },
  endDistance: { flex: 5.5 },
  speed: { flex: 5 },
  pauseS: { flex: 4.5 },
  idealTime: { flex: 6.5 },
});

export interface TableMetrics {
  rowHeight: number;
  fontSize: number;
}

const PHONE_METRICS: TableMetrics = { rowHeight: touchSize.minimum, fontSize: 24 };
const TABLET_METRICS: TableMetrics = { rowHeight: 64, fontSize: 34 };

/** For rows that are only read. */
export const COMPACT_METRICS: TableMetrics = { rowHeight: 34, fontSize: 20 };

export function useEditorMetrics(): TableMetrics {
  return useSafeWindow().isLarge ? TABLET_METRICS : PHONE_METRICS;
}
