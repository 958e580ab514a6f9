import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../../src/hooks/useColors';
import { spacing, type ColorName } from '../../../src/theme';
import { FitText } from '../../ui/FitText';
import { Touchable } from '../../ui/Touchable';
import { columnStyles, tableStyles, type TableMetrics } from './tableLayout';

interface TableCellProps {
  column: keyof typeof columnStyles;
  text: string;
  color: ColorName;
  metrics: TableMetrics;
  /** Makes the cell a control. */
  selection?: { label: string; isSelected: boolean; onSelect: () => void };
}

export function TableCell({
  column,
  text,
  color,
  metrics,
  selection,
}: TableCellProps): ReactElement {
  const colors = useColors();
  const content = (
    <View style={[tableStyles.cell, { height: metrics.rowHeight }]}>
      {selection?.isSelected && (
        <View
          style={[
            styles.highlight,
            { backgroundColor: colors.accentTint, borderColor: colors[color] },
          ]}
        />
      )}
      <FitText
        align="right"
        text={text}
        color={color}
        maxFontSize={metrics.fontSize}
        style={styles.value}
      />
    </View>
  );
  if (!selection) return <View style={columnStyles[column]}>{content}</View>;
  return (
    <Touchable
      aria-label={selection.label}
      aria-valuetext={text}
      aria-selected={selection.isSelected}
      onPress={selection.onSelect}
      style={columnStyles[column]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: spacing.sm,
  },
  value: { flex: 1 },
});
