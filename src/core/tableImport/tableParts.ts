import { isTotalLabel, mentionsPause, parseHeading } from './headings';
import { TableError } from './importError';
import { findDecimalMarks, isQuantity, parseUnit } from './quantity';
import { getFilledCells, type TableRecord } from './records';

export interface TableParts {
  titles: readonly TableRecord[];
  /** With the units of a second header row appended to its cells. */
  header: TableRecord | null;
  body: readonly TableRecord[];
}

function hasQuantity(record: TableRecord): boolean {
  return record.cells.some(isQuantity);
}

function listRoles(record: TableRecord): string[] {
  return hasQuantity(record) ? [] : record.cells.flatMap((cell) => parseHeading(cell).role ?? []);
}

function isCompleteHeader(record: TableRecord): boolean {
  const roles = listRoles(record);
  return roles.includes('speed') && roles.some((role) => role !== 'speed' && role !== 'pause');
}

/** True even for a mistyped number, which must be reported and not skipped. */
function startsLikeData(record: TableRecord): boolean {
  return hasQuantity(record) || record.cells.some((cell) => /^[-.,]?\d\S*$/.test(cell));
}

/** Text that fills as many cells as a row of values, such as `n/a;n/a`, is a faulty row. */
function isFooter(record: TableRecord, valueCellCount: number): boolean {
  const cells = getFilledCells(record);
  const [firstCell = ''] = cells;
  if (isTotalLabel(firstCell)) return true;
  return !startsLikeData(record) && !mentionsPause(firstCell) && cells.length !== valueCellCount;
}

/** A comment or a subheading between the rows. */
function isRemark(record: TableRecord): boolean {
  const [firstCell = '', ...otherCells] = getFilledCells(record);
  if (firstCell.startsWith('#') && !hasQuantity(record)) return true;
  return otherCells.length === 0 && !/\d/.test(firstCell) && !mentionsPause(firstCell);
}

function findHeaderIndex(records: readonly TableRecord[]): number {
  const dataIndex = records.findIndex(({ cells }) => cells.filter(isQuantity).length >= 2);
  const leadingRecords = dataIndex < 0 ? records : records.slice(0, dataIndex);
  const completeIndex = leadingRecords.findIndex(isCompleteHeader);
  if (completeIndex >= 0) return completeIndex;
  // A header that is understood in part is reported, because inference could contradict it.
  const lastRecord = leadingRecords.at(-1);
  const isPartialHeader =
    lastRecord && getFilledCells(lastRecord).length >= 2 && listRoles(lastRecord).length > 0;
  return isPartialHeader ? leadingRecords.length - 1 : -1;
}

function selectBody(records: readonly TableRecord[], header: TableRecord | null): TableRecord[] {
  const headerText = header?.cells.join();
  const valueCellCount = records.filter(hasQuantity).map(getFilledCells)[0]?.length ?? 0;
  const body = records
    .slice(0, records.findLastIndex((record) => !isFooter(record, valueCellCount)) + 1)
    .filter((record) => !isRemark(record) && record.cells.join() !== headerText);
  if (body.length === 0) throw new TableError('noRows');
  return body;
}

/** Separates the rows of values from titles, the header, remarks and footers. */
export function findTableParts(records: readonly TableRecord[]): TableParts {
  const headerIndex = findHeaderIndex(records);
  const header = records[headerIndex];
  if (!header) {
    const bodyIndex = Math.max(0, records.findIndex(hasQuantity));
    const body = selectBody(records.slice(bodyIndex), null);
    return { titles: records.slice(0, bodyIndex), header: null, body };
  }

  const nextRecord = records[headerIndex + 1];
  const unitCells = nextRecord && getFilledCells(nextRecord).every(parseUnit) && nextRecord.cells;
  const cells = unitCells
    ? header.cells.map((cell, columnIndex) => `${cell} (${unitCells[columnIndex] ?? ''})`)
    : header.cells;
  return {
    titles: records.slice(0, headerIndex),
    header: { ...header, cells },
    body: selectBody(records.slice(headerIndex + (unitCells ? 2 : 1)), header),
  };
}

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
