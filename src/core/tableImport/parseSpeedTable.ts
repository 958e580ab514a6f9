import { STAGE_LIMITS, type StageRow } from '../regularity/stage';
import type { DistanceUnit } from '../units';
import { checkCellCounts, checkSpacedColumns } from './alignment';
import { createCellReader } from './cellReader';
import { readHeaderColumns } from './columns';
import {
  checkIgnoredCells,
  checkIgnoredLines,
  checkOtherDistances,
  listIgnoredColumns,
  type IgnoredColumn,
} from './ignoredContent';
import { TableError, type ImportError } from './importError';
import { inferColumns } from './inferColumns';
import { splitRecords } from './records';
import { readStageRows } from './stageRows';
import { findTableParts } from './tableParts';

export const MAX_TABLE_SIZE_BYTES = 1_000_000;
/** Leaves room for titles, repeated headers and footers. */
const MAX_LINE_COUNT = STAGE_LIMITS.maxRowCount + 1000;
const MAX_LINE_LENGTH = 20_000;

export interface ParsedTable {
  /** Valid for `createSpeedTable`. */
  rows: readonly StageRow[];
  unit: DistanceUnit;
  /** True if the table names no unit, so that `unit` is the default. */
  isUnitAssumed: boolean;
  /** True if the values, and not a header, decided what a column means. */
  hasInferredColumns: boolean;
  ignoredColumns: readonly IgnoredColumn[];
}

export type ParseResult =
  ({ status: 'parsed' } & ParsedTable) | { status: 'failed'; error: ImportError };

/** Refuses what cannot be a speed table before any cell is parsed. */
function checkText(text: string): void {
  if (text.length > MAX_TABLE_SIZE_BYTES) throw new TableError('tooLarge');
  // A workbook, a PDF or UTF-16 text.
  if (text.includes('\0') || text.startsWith('%PDF')) throw new TableError('notText');
  const lines = text.split(/[\r\n]/).filter((line) => /\w/.test(line));
  if (lines.length > MAX_LINE_COUNT) throw new TableError('tooManyRows');
  if (lines.some((line) => line.length > MAX_LINE_LENGTH)) throw new TableError('notText');
}

function readTable(text: string, defaultUnit: DistanceUnit): ParsedTable {
  checkText(text);
  const { records, delimiter } = splitRecords(text);
  const parts = findTableParts(records);
  const { header, body } = parts;
  if (body.length > STAGE_LIMITS.maxRowCount) throw new TableError('tooManyRows');
  checkCellCounts(parts, delimiter);

  const columns = header ? readHeaderColumns(header, body) : inferColumns(body);
  if (delimiter === ' ') checkSpacedColumns(parts, columns);
  checkIgnoredLines(parts, columns);
  checkIgnoredCells(body, columns);

  const reader = createCellReader(parts, columns);
  const rows = readStageRows(body, columns, reader);
  checkOtherDistances(parts, columns, rows);
  return {
    rows,
    unit: reader.unit ?? defaultUnit,
    isUnitAssumed: reader.unit === null,
    hasInferredColumns: columns.isInferred,
    ignoredColumns: listIgnoredColumns(parts, columns),
  };
}

/** Reads CSV or pasted text. `defaultUnit` applies if the table names no unit. */
export function parseSpeedTable(text: string, defaultUnit: DistanceUnit): ParseResult {
  try {
    return { status: 'parsed', ...readTable(text, defaultUnit) };
  } catch (error) {
    if (error instanceof TableError) return { status: 'failed', error: error.details };
    throw error;
  }
}
