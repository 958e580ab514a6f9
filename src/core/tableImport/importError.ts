import type { RowProblem } from '../regularity/stageValidation';

export type ImportCause =
  | RowProblem
  | 'tooLarge'
  | 'tooManyRows'
  | 'notText'
  | 'noRows'
  | 'unbalancedQuote'
  | 'missingSpeedColumn'
  | 'missingDistanceColumn'
  | 'duplicateColumn'
  | 'ambiguousColumns'
  | 'cellCountMismatch'
  | 'unalignedColumns'
  | 'valueOutsideTable'
  | 'pauseInNote'
  | 'ambiguousPause'
  | 'invalidNumber'
  | 'ambiguousNumber'
  | 'ambiguousUnit'
  | 'unexpectedUnit'
  | 'mixedUnits'
  | 'nonZeroStart'
  | 'gapOrOverlap';

export interface ImportError {
  cause: ImportCause;
  /** Counted from 1 as in a spreadsheet, with title and empty rows. Null for the whole table. */
  rowNumber: number | null;
  /** The cell at fault, where one cell is. */
  cellText: string | null;
}

/** Ends the parsing at any depth. `parseSpeedTable` returns its `details`. */
export class TableError extends Error {
  readonly details: ImportError;

  constructor(cause: ImportCause, rowNumber: number | null = null, cellText: string | null = null) {
    super(`Speed table rejected: cause ${cause}, rowNumber ${rowNumber}, cellText ${cellText}`);
    this.details = { cause, rowNumber, cellText };
  }
}
