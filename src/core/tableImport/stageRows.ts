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

function readRows(
  body: readonly TableRecord[],
  columns: Columns,
  reader: CellReader,
): SourcedRow[] {
  const { from, to, speed } = columns;
  const rows: SourcedRow[] = [];
  for (const record of body) {
    const { rowNumber } = record;
    const isEndMarkerIn = ({ index }: Column): boolean =>
      record === body.at(-1) && isEndMarker(getCell(record, index));

    if (from) {
      const startDistance = reader.readDistance(record, from);
      linkToPreviousRow(rows.at(-1), startDistance, rowNumber, getCell(record, from.index));
      const hasNoSpeed = getCell(record, speed.index) === '' || isEndMarkerIn(speed);
      const isFinishLine = !to && record === body.at(-1) && record.cells.some(isEndMarker);
      if (isFinishLine && hasNoSpeed) break;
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
