import {
  isBlankRow,
  STAGE_LIMITS,
  type DraftRow,
  type RowField,
  type Stage,
  type StageDraft,
  type StageRow,
} from './stage';

export const PROBLEM_FIELDS = {
  missingDistance: 'endDistance',
  distanceNotIncreasing: 'endDistance',
  distanceOutOfRange: 'endDistance',
  missingSpeed: 'speed',
  speedOutOfRange: 'speed',
  pauseOutOfRange: 'pauseS',
} as const satisfies Record<string, RowField>;

export type RowProblem = keyof typeof PROBLEM_FIELDS;

export interface RowValidation {
  /** One entry per row. Blank rows after the last used row have none: they are ignored. */
  problems: readonly (RowProblem | null)[];
  firstProblem: { rowIndex: number; problem: RowProblem } | null;
  /** The rows before the first problem. */
  validRows: readonly StageRow[];
}

function findRowProblem(row: DraftRow, startDistance: number, isLast: boolean): RowProblem | null {
  const { endDistance, speed, pauseS } = row;
  if (endDistance === null) {
    if (!isLast) return 'missingDistance';
  } else {
    if (endDistance <= startDistance) return 'distanceNotIncreasing';
    if (endDistance > STAGE_LIMITS.maxDistance) return 'distanceOutOfRange';
  }
  if (speed === null) return 'missingSpeed';
  if (speed < STAGE_LIMITS.minSpeed || speed > STAGE_LIMITS.maxSpeed) return 'speedOutOfRange';
  return pauseS < 0 || pauseS > STAGE_LIMITS.maxPauseS ? 'pauseOutOfRange' : null;
}

function hasSpeed(row: DraftRow): row is StageRow {
  return row.speed !== null;
}

export function validateRows(rows: readonly DraftRow[]): RowValidation {
  const usedRows = rows.slice(0, Math.max(1, rows.findLastIndex((row) => !isBlankRow(row)) + 1));
  let startDistance = 0;
  const problems = usedRows.map((row, rowIndex) => {
    const problem = findRowProblem(row, startDistance, rowIndex === usedRows.length - 1);
    startDistance = row.endDistance ?? startDistance;
    return problem;
  });
  const rowIndex = problems.findIndex((problem) => problem !== null);
  const problem = problems[rowIndex];
  return {
    problems,
    firstProblem: problem ? { rowIndex, problem } : null,
    validRows: (problem ? usedRows.slice(0, rowIndex) : usedRows).filter(hasSpeed),
  };
}

/** The stage that can be run, or null while a row has a problem. */
export function convertToStage(draft: StageDraft): Stage | null {
  const { firstProblem, validRows } = validateRows(draft.rows);
  return firstProblem || validRows.length === 0 ? null : { ...draft, rows: validRows };
}

/** True if `draft` is the saved form of `stage` and no longer has the same table. */
export function hasChangedTable(draft: StageDraft, stage: Stage): boolean {
  if (draft.id !== stage.id) return false;
  const rows = convertToStage(draft)?.rows;
  return (
    draft.unit !== stage.unit ||
    rows?.length !== stage.rows.length ||
    rows.some(({ endDistance, speed, pauseS }, rowIndex) => {
      const row = stage.rows[rowIndex];
      return endDistance !== row?.endDistance || speed !== row.speed || pauseS !== row.pauseS;
    })
  );
}
