import {
  applyKeypadKey,
  createKeypadInput,
  parseKeypadInput,
  type KeypadInput,
  type KeypadKey,
  type NumberShape,
} from '../format/keypadInput';
import {
  BLANK_ROW,
  isBlankRow,
  STAGE_LIMITS,
  type DraftRow,
  type RowField,
  type StageDraft,
} from './stage';
import { PROBLEM_FIELDS, validateRows, type RowProblem } from './stageValidation';

export const FIELD_SHAPES: Record<RowField, NumberShape> = {
  endDistance: { integerDigitCount: 4, decimalCount: 3 },
  speed: { integerDigitCount: 3, decimalCount: 2 },
  pauseS: { integerDigitCount: 4, decimalCount: 1 },
};

const MAX_UNDO_COUNT = 50;

export interface CellAddress {
  rowIndex: number;
  field: RowField;
}

export type DraftTable = Pick<StageDraft, 'rows' | 'unit'>;

export interface EditorState {
  /** Has at least one row. */
  draft: StageDraft;
  cell: CellAddress;
  /** Null until a key is typed into the selected cell. */
  input: KeypadInput | null;
  /** True after an action was refused because of the selected cell. */
  isProblemRevealed: boolean;
  undoStack: readonly { table: DraftTable; cell: CellAddress }[];
}

export function createEditorState(draft: StageDraft): EditorState {
  const cell: CellAddress = { rowIndex: 0, field: 'endDistance' };
  return { draft, cell, input: null, isProblemRevealed: false, undoStack: [] };
}

export function selectCell(state: EditorState, cell: CellAddress): EditorState {
  return { ...state, cell, input: null, isProblemRevealed: false };
}

function selectRow(state: EditorState, rowIndex: number): EditorState {
  return selectCell(state, { rowIndex, field: 'endDistance' });
}

export function selectFirstProblem(state: EditorState): EditorState {
  const { firstProblem } = validateRows(state.draft.rows);
  if (!firstProblem) return state;
  const cell = { rowIndex: firstProblem.rowIndex, field: PROBLEM_FIELDS[firstProblem.problem] };
  return { ...selectCell(state, cell), isProblemRevealed: true };
}

function pushUndoStep(state: EditorState): EditorState {
  const { rows, unit } = state.draft;
  const step = { table: { rows, unit }, cell: state.cell };
  return { ...state, undoStack: [...state.undoStack, step].slice(-MAX_UNDO_COUNT) };
}

function setRows(state: EditorState, rows: readonly DraftRow[]): EditorState {
  return { ...state, draft: { ...state.draft, rows: rows.length > 0 ? rows : [BLANK_ROW] } };
}

function createCellInput({ draft, cell }: EditorState): KeypadInput {
  const value = draft.rows[cell.rowIndex]?.[cell.field] ?? null;
  if (value === null || (cell.field === 'pauseS' && value === 0)) return createKeypadInput();
  return createKeypadInput(String(Number(value.toFixed(FIELD_SHAPES[cell.field].decimalCount))));
}

/** All keys typed into a cell make one undo step. */
export function typeKey(state: EditorState, key: KeypadKey): EditorState {
  const { rowIndex, field } = state.cell;
  const input = applyKeypadKey(state.input ?? createCellInput(state), key, FIELD_SHAPES[field]);
  const value = parseKeypadInput(input) ?? BLANK_ROW[field];
  const rows = state.draft.rows.map((row, index) =>
    index === rowIndex ? { ...row, [field]: value } : row,
  );
  const undoableState = state.input ? state : pushUndoStep(state);
  return { ...setRows(undoableState, rows), input, isProblemRevealed: false };
}

export function canAddRow({ draft }: EditorState): boolean {
  return draft.rows.length < STAGE_LIMITS.maxRowCount;
}

/** Inserts a blank row before the one at `rowIndex`, and selects it. */
export function insertRow(state: EditorState, rowIndex: number): EditorState {
  if (!canAddRow(state)) return state;
  const rows = [...state.draft.rows];
  rows.splice(rowIndex, 0, BLANK_ROW);
  return selectRow(setRows(pushUndoStep(state), rows), rowIndex);
}

/** Selects the blank row at the end, and adds it if there is none. */
export function appendRow(state: EditorState): EditorState {
  const { rows } = state.draft;
  const hasBlankRow = rows.slice(-1).some(isBlankRow);
  return hasBlankRow ? selectRow(state, rows.length - 1) : insertRow(state, rows.length);
}

export function deleteSelectedRow(state: EditorState): EditorState {
  const { rowIndex } = state.cell;
  const rows = state.draft.rows.filter((_, index) => index !== rowIndex);
  const selectedIndex = Math.max(0, Math.min(rowIndex, rows.length - 1));
  return selectRow(setRows(pushUndoStep(state), rows), selectedIndex);
}

/** Goes from distance to speed to the next row. Pauses are rare, so they are skipped. */
export function selectNextCell(state: EditorState): EditorState {
  const { rowIndex, field } = state.cell;
  const { rows } = state.draft;
  if (field === 'endDistance') return selectCell(state, { rowIndex, field: 'speed' });
  if (rowIndex < rows.length - 1) return selectRow(state, rowIndex + 1);
  // No row can follow an open end.
  return rows[rowIndex]?.endDistance === null ? selectRow(state, rowIndex) : appendRow(state);
}

export function replaceTable(state: EditorState, { rows, unit }: DraftTable): EditorState {
  return selectRow({ ...pushUndoStep(state), draft: { ...state.draft, rows, unit } }, 0);
}

export function undoEdit(state: EditorState): EditorState {
  const step = state.undoStack.at(-1);
  if (!step) return state;
  const draft = { ...state.draft, ...step.table };
  return selectCell({ ...state, draft, undoStack: state.undoStack.slice(0, -1) }, step.cell);
}

/** A number that is still being typed, or is about to be, is not an error yet. */
export function isProblemVisible(
  state: EditorState,
  rowIndex: number,
  problem: RowProblem,
): boolean {
  if (rowIndex !== state.cell.rowIndex || state.isProblemRevealed) return true;
  if (problem === 'missingDistance' || problem === 'missingSpeed') return false;
  return state.input === null || PROBLEM_FIELDS[problem] !== state.cell.field;
}
