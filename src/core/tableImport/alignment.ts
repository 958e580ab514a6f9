import { isColumnRead, type Columns } from './columns';
import { TableError } from './importError';
import { findDecimalMarks, isQuantity } from './quantity';
import type { TableRecord } from './records';
import type { TableParts } from './tableParts';

/** An unquoted decimal comma in a comma-separated table shifts the cells after it. */
export function checkCellCounts({ header, body }: TableParts, delimiter: string): void {
  const canHaveSplitDecimals =
    delimiter === ',' && findDecimalMarks(body.flatMap(({ cells }) => cells)).size === 0;
  const minCellCount = Math.min(
    ...body.map(({ cells }) => cells.length).filter((count) => count > 1),
  );
  const faultyRecord = body.find(
    ({ cells }) =>
      (header && cells.slice(header.cells.length).some(isQuantity)) ||
      (canHaveSplitDecimals && cells.slice(minCellCount).some(isQuantity)),
  );
  if (faultyRecord) throw new TableError('cellCountMismatch', faultyRecord.rowNumber);
}

/**
 * Between spaces, a heading of two words or an empty cell shifts the columns after it. A row may
 * differ from the header only in its last column, and only if that is a pause or text.
 */
export function checkSpacedColumns({ header, body }: TableParts, columns: Columns): void {
  if (!header) return;
  const lastIndex = header.cells.length - 1;
  const areOthersRead = header.cells.slice(0, -1).every((_, index) => isColumnRead(columns, index));
  const lastCells = body.flatMap(({ cells }) => cells[lastIndex] ?? []);
  // A last word with no cell below it is part of the heading before it, as in "Speed limit".
  const isLastText =
    !isColumnRead(columns, lastIndex) &&
    lastCells.length > 0 &&
    !lastCells.some((cell) => /^\d/.test(cell));
  const isLastOptional = isLastText || columns.pause?.index === lastIndex;

  function isAligned({ cells }: TableRecord): boolean {
    // A single cell is a finish distance, or is reported when the row is read.
    if (cells.length === lastIndex + 1 || cells.length === 1) return true;
    const hasOnlyTextLeft = cells.length >= lastIndex && !cells.slice(lastIndex).some(isQuantity);
    return areOthersRead && isLastOptional && hasOnlyTextLeft;
  }

  const faultyRecord = body.find((record) => !isAligned(record));
  if (faultyRecord) throw new TableError('unalignedColumns', faultyRecord.rowNumber);
}
