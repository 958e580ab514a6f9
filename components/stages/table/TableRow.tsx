import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_VALUE } from '../../../src/core/format/formatter';
import type { DraftRow, RowField } from '../../../src/core/regularity/stage';
import { FIELD_SHAPES, type CellAddress } from '../../../src/core/regularity/stageEditor';
import { PROBLEM_FIELDS, type RowProblem } from '../../../src/core/regularity/stageValidation';
import type { DistanceUnit } from '../../../src/core/units';
import { useColors } from '../../../src/hooks/useColors';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { spacing, type ColorName } from '../../../src/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { describeProblem, formatIdealTime, formatRowDistance } from '../stageText';
import { TableCell } from './TableCell';
import { tableStyles, type TableMetrics } from './tableLayout';

const FIELDS: readonly RowField[] = ['endDistance', 'speed', 'pauseS'];

interface TableRowProps {
  row: DraftRow;
  rowIndex: number;
  /** The previous row's distance. Undefined for the first row. */
  previousDistance: number | null | undefined;
  arrivalTimeS: number | undefined;
  isOpenEnd: boolean;
  unit: DistanceUnit;
  metrics: TableMetrics;
  problem?: RowProblem;
  selectedField?: RowField;
  /** The keys typed into the selected cell so far. */
  typedText?: string;
  /** Makes the row editable. */
  onSelectCell?: (cell: CellAddress) => void;
}

export const TableRow = memo(function TableRow({
  row,
  rowIndex,
  previousDistance = 0,
  arrivalTimeS,
  isOpenEnd,
  unit,
  metrics,
  problem,
  selectedField,
  typedText,
  onSelectCell,
}: TableRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter(unit);
  const isEmpty = (field: RowField): boolean => row[field] === (field === 'pauseS' ? 0 : null);

  function formatField(field: RowField): string {
    if (field === selectedField && typedText) {
      return typedText.replace('.', formatter.decimalSeparator);
    }
    if (field === 'endDistance' && isOpenEnd) return t('stages.table.open');
    const value = row[field];
    if (value === null || isEmpty(field)) return UNKNOWN_VALUE;
    return field === 'endDistance'
      ? formatRowDistance(value, formatter)
      : formatter.formatCompactNumber(value, FIELD_SHAPES[field].decimalCount);
  }

  function getFieldColor(field: RowField): ColorName {
    if (problem && PROBLEM_FIELDS[problem] === field) return 'danger';
    if (field === selectedField) return 'accent';
    return isEmpty(field) ? 'muted' : 'text';
  }

  return (
    <View testID={`row-${rowIndex + 1}`} style={[styles.row, { borderBottomColor: colors.border }]}>
      <View style={tableStyles.row}>
        <TableCell
          column="startDistance"
          color="muted"
          metrics={metrics}
          text={
            previousDistance === null
              ? UNKNOWN_VALUE
              : formatRowDistance(previousDistance, formatter)
          }
        />
        {FIELDS.map((field) => (
          <TableCell
            key={field}
            column={field}
            color={getFieldColor(field)}
            metrics={metrics}
            text={formatField(field)}
            selection={
              onSelectCell && {
                label: t(`stages.table.cell.${field}`, { number: rowIndex + 1 }),
                isSelected: field === selectedField,
                onSelect: () => onSelectCell({ rowIndex, field }),
              }
            }
          />
        ))}
        <TableCell
          column="idealTime"
          color="muted"
          metrics={metrics}
          text={
            arrivalTimeS === undefined ? UNKNOWN_VALUE : formatIdealTime(arrivalTimeS, formatter)
          }
        />
      </View>
      {problem && (
        <View role="alert" style={styles.problem}>
          <Icon name="alert-circle" size={16} color="danger" />
          <AppText variant="caption" color="danger" style={styles.problemText}>
            {describeProblem(problem, formatter, t)}
          </AppText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tile,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.tile,
  },
  problemText: { flex: 1 },
});
