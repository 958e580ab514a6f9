import { hasTotalLabel, isStartMarker, mentionsPause, parseHeading } from './headings';
import { TableError } from './importError';
import { isQuantity, parseUnit } from './quantity';
import { getCell, getFilledCells, getLineText, type TableRecord } from './records';

const MAX_TITLE_COUNT = 50;

export interface TableParts {
  titles: readonly TableRecord[];
  /** With the units of a second header row appended to its cells. */
  header: TableRecord | null;
  body: readonly TableRecord[];
  /** The comments, subheadings and footers among and after the rows. */
  remarks: readonly TableRecord[];
}

function hasQuantity(record: TableRecord): boolean {
  return record.cells.some(isQuantity);
}

function listRoles(record: TableRecord): string[] {
  return hasQuantity(record) ? [] : record.cells.flatMap((cell) => parseHeading(cell).role ?? []);
}

function isCompleteHeader(record: TableRecord): boolean {
  const roles = listRoles(record);
  return (
    roles.includes('speed') && roles.some((role) => !['speed', 'pause', 'stop'].includes(role))
  );
}

/** True even for a mistyped number, which must be reported and not skipped. */
function startsLikeData(record: TableRecord): boolean {
  return hasQuantity(record) || record.cells.some((cell) => /^[-.,]?\d\S*$/.test(cell));
}

/** Text that fills as many cells as a row of values, such as `n/a;n/a`, is a faulty row. */
function isFooter(record: TableRecord, valueCellCount: number): boolean {
  const cells = getFilledCells(record);
  const [firstCell = ''] = cells;
  if (hasTotalLabel(getLineText(record))) return true;
  return !startsLikeData(record) && !mentionsPause(firstCell) && cells.length !== valueCellCount;
}

/** A comment or a subheading between the rows. */
function isRemark(record: TableRecord): boolean {
  const [firstCell = '', ...otherCells] = getFilledCells(record);
  if (firstCell.startsWith('#') && !hasQuantity(record)) return true;
  return otherCells.length === 0 && !/\d/.test(firstCell) && !mentionsPause(firstCell);
}

function hasTwoQuantities({ cells }: TableRecord): boolean {
  return cells.filter(isQuantity).length >= 2;
}

/** True if `record` begins like `dataRecord` and has two numbers in the same columns. */
function resemblesData(record: TableRecord, dataRecord: TableRecord): boolean {
  const sharedCells = record.cells.filter(
    (cell, index) => isQuantity(cell) && isQuantity(getCell(dataRecord, index)),
  );
  const firstCell = getCell(record, 0);
  const hasLabel = !isQuantity(firstCell) && !isStartMarker(firstCell);
  return sharedCells.length >= 2 && !(hasLabel && isQuantity(getCell(dataRecord, 0)));
}

/** The first complete header, unless rows of the table stand above it. */
function findCompleteHeaderIndex(records: readonly TableRecord[]): number {
  const headerIndex = records.slice(0, MAX_TITLE_COUNT + 1).findIndex(isCompleteHeader);
  if (headerIndex < 0) return -1;
  const dataRecord = records.slice(headerIndex).find(hasTwoQuantities);
  const hasDataAbove = records
    .slice(0, headerIndex)
    .some((record) => resemblesData(record, dataRecord ?? record));
  return hasDataAbove ? -1 : headerIndex;
}

function findHeaderIndex(records: readonly TableRecord[]): number {
  const completeIndex = findCompleteHeaderIndex(records);
  if (completeIndex >= 0) return completeIndex;
  const dataIndex = records.findIndex(hasTwoQuantities);
  const leadingRecords = dataIndex < 0 ? records : records.slice(0, dataIndex);
  // A header that is understood in part is reported, because inference could contradict it.
  const lastRecord = leadingRecords.at(-1);
  const isPartialHeader =
    lastRecord && getFilledCells(lastRecord).length >= 2 && listRoles(lastRecord).length > 0;
  return isPartialHeader ? leadingRecords.length - 1 : -1;
}

/** Replaces "Start" by 0 where it stands above a number. */
function replaceStartMarker(record: TableRecord, nextRecord: TableRecord | undefined): TableRecord {
  const cells = record.cells.map((cell, index) =>
    isStartMarker(cell) && nextRecord && isQuantity(getCell(nextRecord, index)) ? '0' : cell,
  );
  return { ...record, cells };
}

function splitBody(
  records: readonly TableRecord[],
  header: TableRecord | null,
): Pick<TableParts, 'body' | 'remarks'> {
  const headerText = header?.cells.join();
  const firstDataRecord = records.find(hasQuantity);
  const valueCellCount = firstDataRecord ? getFilledCells(firstDataRecord).length : 0;
  const lastRowIndex = records.findLastIndex((record) => !isFooter(record, valueCellCount));
  const body: TableRecord[] = [];
  const remarks: TableRecord[] = [];
  records.forEach((record, index) => {
    if (record.cells.join() === headerText) return;
    (index > lastRowIndex || isRemark(record) ? remarks : body).push(record);
  });
  if (!body[0]) throw new TableError('noRows');
  body[0] = replaceStartMarker(body[0], body[1]);
  return { body, remarks };
}

/** Separates the rows of values from titles, the header, remarks and footers. */
export function findTableParts(records: readonly TableRecord[]): TableParts {
  const headerIndex = findHeaderIndex(records);
  const header = records[headerIndex];
  if (!header) {
    const bodyIndex = Math.max(0, records.findIndex(hasQuantity));
    return {
      titles: records.slice(0, bodyIndex),
      header: null,
      ...splitBody(records.slice(bodyIndex), null),
    };
  }

  const nextRecord = records[headerIndex + 1];
  const unitCells = nextRecord && getFilledCells(nextRecord).every(parseUnit) && nextRecord.cells;
  const cells = unitCells
    ? header.cells.map((cell, columnIndex) => `${cell} (${unitCells[columnIndex] ?? ''})`)
    : header.cells;
  return {
    titles: records.slice(0, headerIndex),
    header: { ...header, cells },
    ...splitBody(records.slice(headerIndex + (unitCells ? 2 : 1)), header),
  };
}
