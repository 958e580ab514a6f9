import { parseHeading, type ColumnRole } from './headings';
import { TableError } from './importError';
import { parseDecimal, parseQuantity, type CellUnit } from './quantity';
import { getCell, type TableRecord } from './records';

export interface Column {
  index: number;
  /** The unit in the column's heading. */
  unit: CellUnit | null;
}

/** At least one of `from` and `to` is present. */
export interface Columns {
  from?: Column;
  to?: Column;
  speed: Column;
  pause?: Column;
  /** True if the values, and not a heading, decided what a column means. */
  isInferred: boolean;
}

/** Distances that begin at 0 are where the rows begin. Any others are where the rows end. */
export function assignDistanceColumn(
  column: Column,
  body: readonly TableRecord[],
): Pick<Columns, 'from' | 'to'> {
  const quantity = body[0] && parseQuantity(getCell(body[0], column.index));
  return quantity && parseDecimal(quantity.numberText) === 0 ? { from: column } : { to: column };
}

export function readHeaderColumns(header: TableRecord, body: readonly TableRecord[]): Columns {
  const headings = header.cells.map((cell, index) => ({ ...parseHeading(cell), index }));

  function findColumn(role: ColumnRole): Column | undefined {
    const [column, duplicate] = headings.filter((heading) => heading.role === role);
    if (!duplicate) return column;
    throw new TableError('duplicateColumn', header.rowNumber, getCell(header, duplicate.index));
  }

  const speed = findColumn('speed');
  if (!speed) throw new TableError('missingSpeedColumn', header.rowNumber);
  const pause = findColumn('pause');
  const from = findColumn('from');
  const to = findColumn('to');
  if (from || to) return { from, to, speed, pause, isInferred: false };

  const distance = findColumn('distance');
  if (!distance) throw new TableError('missingDistanceColumn', header.rowNumber);
  return { ...assignDistanceColumn(distance, body), speed, pause, isInferred: true };
}
