import { STAGE_LIMITS, type StageRow } from '../regularity/stage';
import { isColumnRead, type Columns } from './columns';
import { hasTotalLabel } from './headings';
import { TableError } from './importError';
import { MIN_TYPICAL_SPEED } from './inferColumns';
import { describesPause } from './pause';
import { findUnit, isSpeedUnit, parseCellNumber } from './quantity';
import { getCell, getLineText, type TableRecord } from './records';
import type { TableParts } from './tableParts';
import { isStartWord, isToWord } from './vocabulary';
import { splitWords } from './words';

/** Covers two distances that were each rounded to two decimals. */
const DISTANCE_TOLERANCE = 0.011;

/** A column of numbers that the import does not use. */
export interface IgnoredColumn {
  /** Counted from 1. */
  columnNumber: number;
  /** Empty if the column has none. */
  heading: string;
}

function mayStateSpeed(lineText: string): boolean {
  if (/\d/.test(lineText) && splitWords(lineText).map(findUnit).some(isSpeedUnit)) return true;
  return lineText
    .split(/: |[\s=@()]/)
    .map((token) => parseCellNumber(token.replace(/[.,;]$/, '')))
    .some((value) => value >= MIN_TYPICAL_SPEED && value <= STAGE_LIMITS.maxSpeed);
}

function mayStateFinish(lineText: string): boolean {
  return /\d/.test(lineText) && splitWords(lineText).some(isToWord);
}

/** Refuses a title, remark or footer that may hold a speed, a pause or the finish of the stage. */
export function checkIgnoredLines({ titles, header, remarks }: TableParts, columns: Columns): void {
  // Only if the first distance was taken for the end of a row can a title hold the first speed.
  const canLackFirstRow = columns.isInferred && !columns.from;
  const faultyTitle = titles.find((record) => {
    const lineText = getLineText(record);
    const isAboutStart = !header || splitWords(lineText).some(isStartWord);
    return (canLackFirstRow && isAboutStart && mayStateSpeed(lineText)) || describesPause(lineText);
  });
  const faultyRemark = remarks.find((record) => {
    const lineText = getLineText(record);
    if (hasTotalLabel(lineText)) return false;
    return mayStateSpeed(lineText) || mayStateFinish(lineText) || describesPause(lineText);
  });
  const record = faultyTitle ?? faultyRemark;
  if (record) throw new TableError('valueOutsideTable', record.rowNumber, getLineText(record));
}

/** Refuses a pause in a note, which does not say at which distance it counts. */
export function checkIgnoredCells(body: readonly TableRecord[], columns: Columns): void {
  for (const { cells, rowNumber } of body) {
    const note = cells.find((cell, index) => describesPause(cell) && !isColumnRead(columns, index));
    if (note) throw new TableError('pauseInNote', rowNumber, note);
  }
}

/**
 * A second column of distances holds each row's start, end or length. If it does not, "From" and
 * "To" may be note numbers. A unit in their heading rules that out.
 */
export function checkOtherDistances(
  { header, body }: TableParts,
  { from, to, otherDistance }: Columns,
  rows: readonly StageRow[],
): void {
  if (!header || !otherDistance || from?.unit || to?.unit) return;
  const factor = otherDistance.unit === 'm' ? 0.001 : 1;
  const hasConflict = body.some((record, rowIndex) => {
    const start = rows[rowIndex - 1]?.endDistance ?? 0;
    const end = rows[rowIndex]?.endDistance;
    const value = parseCellNumber(getCell(record, otherDistance.index)) * factor;
    const previousLength = start - (rows[rowIndex - 2]?.endDistance ?? 0);
    const candidates = end ? [start, end, end - start, previousLength] : [value];
    return candidates.every((candidate) => Math.abs(candidate - value) > DISTANCE_TOLERANCE);
  });
  if (hasConflict) {
    throw new TableError('duplicateColumn', header.rowNumber, getCell(header, otherDistance.index));
  }
}

export function listIgnoredColumns(
  { header, body }: TableParts,
  columns: Columns,
): IgnoredColumn[] {
  const columnCount = Math.max(...body.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => index)
    .filter((index) => !isColumnRead(columns, index))
    .filter((index) => body.some((record) => /^[+-]?[.,]?\d/.test(getCell(record, index))))
    .map((index) => ({ columnNumber: index + 1, heading: header ? getCell(header, index) : '' }));
}
