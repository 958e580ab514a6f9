import type { DraftRow, StageRow } from '../regularity/stage';
import { PROBLEM_FIELDS, validateRows } from '../regularity/stageValidation';
import type { CellReader } from './cellReader';
import type { Column, Columns } from './columns';
import { isEndMarker } from './headings';
import { TableError } from './importError';
import { getCell, type TableRecord } from './records';

/** No stage holds one speed for this many kilometres, but many do for this many metres. */
const MIN_LENGTH_SUGGESTING_METERS = 200;

interface SourcedRow extends DraftRow {
  rowNumber: number;
  /** The record that gave `endDistance`: the next one in a table of start distances. */
  endRowNumber: number;
}

/** True if the last `record` of a table of start distances only says where the stage ends. */
function isFinishRow(
  record: TableRecord,
  previousRow: SourcedRow | undefined,
  columns: Columns,
  reader: CellReader,
): boolean {
  if (reader.readPauseS(record) !== 0) return false;
  const speedText = getCell(record, columns.speed.index);
  if (isEndMarker(speedText)) return true;
  // Under a heading such as "From", a row begins here unless a cell names the finish.
  if (speedText === '') return columns.isInferred || record.cells.some(isEndMarker);
  const hasFinishLabel = record.cells.some((cell) => isEndMarker(cell) && !cell.includes(' '));
  return hasFinishLabel && reader.readSpeed(record) === previousRow?.speed;
}

function readRows(
  body: readonly TableRecord[],
  columns: Columns,
  reader: CellReader,
): SourcedRow[] {
  const { from, to } = columns;
  const rows: SourcedRow[] = [];
  for (const record of body) {
    const { rowNumber } = record;
    const isEndMarkerIn = ({ index }: Column): boolean =>
      record === body.at(-1) && isEndMarker(getCell(record, index));

    if (from) {
      const startDistance = reader.readDistance(record, from);
      linkToPreviousRow(rows.at(-1), startDistance, rowNumber, getCell(record, from.index));
      const canBeFinish = !to && record === body.at(-1) && startDistance !== null;
      if (canBeFinish && isFinishRow(record, rows.at(-1), columns, reader)) break;
    }
    const row = {
      endDistance: to && !isEndMarkerIn(to) ? reader.readDistance(record, to) : null,
      speed: reader.readSpeed(record),
      pauseS: reader.readPauseS(record),
    };
    if (row.speed === null) throw new TableError('missingSpeed', rowNumber);
    rows.push({ ...row, rowNumber, endRowNumber: rowNumber });
  }
  return rows;
}

/** Ends `previousRow` at `startDistance`, or checks that it ends there already. */
function linkToPreviousRow(
  previousRow: SourcedRow | undefined,
  startDistance: number | null,
  rowNumber: number,
  cellText: string,
): void {
  if (!previousRow) {
    if (startDistance === null) throw new TableError('missingDistance', rowNumber);
    if (startDistance !== 0) throw new TableError('nonZeroStart', rowNumber, cellText);
  } else if (previousRow.endDistance === null) {
    previousRow.endDistance = startDistance;
    previousRow.endRowNumber = rowNumber;
  } else if (startDistance !== null && startDistance !== previousRow.endDistance) {
    throw new TableError('gapOrOverlap', rowNumber, cellText);
  }
}

function rejectUnmarkedMeters(rows: readonly SourcedRow[]): void {
  if (!rows.every(({ endDistance }) => Number.isInteger(endDistance ?? 0))) return;
  const longRow = rows.find(
    ({ endDistance }, rowIndex) =>
      (endDistance ?? 0) - (rows[rowIndex - 1]?.endDistance ?? 0) >= MIN_LENGTH_SUGGESTING_METERS,
  );
  if (longRow) {
    throw new TableError('ambiguousUnit', longRow.endRowNumber, String(longRow.endDistance));
  }
}

export function readStageRows(
  body: readonly TableRecord[],
  columns: Columns,
  reader: CellReader,
): StageRow[] {
  const rows = readRows(body, columns, reader);
  if (rows.length === 0) throw new TableError('noRows');
  const { firstProblem, validRows } = validateRows(rows);
  if (!reader.hasDistanceUnit && firstProblem?.problem !== 'missingDistance') {
    rejectUnmarkedMeters(rows);
  }
  if (firstProblem) {
    const { problem, rowIndex } = firstProblem;
    const row = rows[rowIndex];
    const isInDistance = PROBLEM_FIELDS[problem] === 'endDistance';
    throw new TableError(problem, isInDistance ? row?.endRowNumber : row?.rowNumber);
  }
  return validRows.map(({ endDistance, speed, pauseS }) => ({ endDistance, speed, pauseS }));
}
