import { assignDistanceColumn, type Column, type Columns } from './columns';
import { TableError } from './importError';
import { isQuantity, isSpeedUnit, parseDecimal, parseQuantity, type CellUnit } from './quantity';
import { getCell, type TableRecord } from './records';

/** A column with a smaller value is not taken for speeds without other evidence. */
export const MIN_TYPICAL_SPEED = 10;
const MAX_COLUMN_COUNT = 20;

interface NumberColumn extends Column {
  /** NaN for a cell that holds no number. */
  values: readonly number[];
  cellUnit: CellUnit | null;
}

function listNumberColumns(body: readonly TableRecord[]): NumberColumn[] {
  const columnCount = Math.max(...body.map(({ cells }) => cells.findLastIndex(isQuantity) + 1));
  if (columnCount > MAX_COLUMN_COUNT) return [];
  return Array.from({ length: columnCount }, (_, index) => {
    const quantities = body.map((record) => parseQuantity(getCell(record, index)));
    return {
      index,
      unit: null,
      values: quantities.map((quantity) => (quantity ? parseDecimal(quantity.numberText) : NaN)),
      cellUnit: quantities.find((quantity) => quantity?.unit)?.unit ?? null,
    };
  }).filter(({ values }) => values.some(Number.isFinite));
}

function isIncreasing({ values }: NumberColumn): boolean {
  const numbers = values.filter(Number.isFinite);
  return numbers.every((value, index) => value > (numbers[index - 1] ?? -Infinity));
}

function isRowNumbering({ values, cellUnit }: NumberColumn): boolean {
  return cellUnit === null && values.every((value, rowIndex) => value === rowIndex + 1);
}

/** The number of rows that begin where the row before ends. The first row must begin at 0. */
function countLinks(from: NumberColumn, to: NumberColumn): number {
  return from.values.filter((value, index) => value === (to.values[index - 1] ?? 0)).length;
}

/** The one pair that links the most rows, if it links half of them. The rest are reported later. */
function findLinkedPair(
  columns: readonly NumberColumn[],
  rowCount: number,
): { from: NumberColumn; to: NumberColumn } | undefined {
  const [best, runnerUp] = columns
    .flatMap((from) => columns.map((to) => ({ from, to, linkCount: countLinks(from, to) })))
    .filter(({ from, to, linkCount }) => from !== to && linkCount >= Math.max(2, rowCount / 2))
    .sort((first, second) => second.linkCount - first.linkCount);
  return best?.linkCount === runnerUp?.linkCount ? undefined : best;
}

/** Of two columns, the one that the strongest evidence marks as the distances. */
function selectDistanceColumn(first: NumberColumn, second: NumberColumn): NumberColumn | undefined {
  const criteria: ((distance: NumberColumn, speed: NumberColumn) => boolean)[] = [
    (distance, speed) =>
      isSpeedUnit(speed.cellUnit) ||
      (distance.cellUnit !== null && !isSpeedUnit(distance.cellUnit)),
    (distance) => distance.values[0] === 0,
    (distance, speed) =>
      isIncreasing(distance) && !speed.values.some((value) => value < MIN_TYPICAL_SPEED),
  ];
  const decisiveCriterion = criteria.find((isMet) => isMet(first, second) !== isMet(second, first));
  return decisiveCriterion && (decisiveCriterion(first, second) ? first : second);
}

function dropRowNumbering(columns: NumberColumn[], expectedCount: number): NumberColumn[] {
  const [first] = columns;
  const hasNumbering =
    columns.length > expectedCount && first && first.values.length > 1 && isRowNumbering(first);
  return hasNumbering ? columns.slice(1) : columns;
}

/** Decides the columns of a table with no header. A further column of numbers could be a pause. */
export function inferColumns(body: readonly TableRecord[]): Columns {
  const columns = listNumberColumns(body);
  const pair = findLinkedPair(columns, body.length);
  if (pair) {
    const { from, to } = pair;
    const otherColumns = columns.filter((column) => column !== from && column !== to);
    const [speed, extraColumn] = dropRowNumbering(otherColumns, 1);
    if (speed && !extraColumn) return { from, to, speed, isInferred: true };
  }

  const [first, second, extraColumn] = dropRowNumbering(columns, 2);
  const distance = first && second && !extraColumn && selectDistanceColumn(first, second);
  if (!distance || isRowNumbering(distance))
    throw new TableError('ambiguousColumns', body[0]?.rowNumber);
  const speed = distance === first ? second : first;
  return { ...assignDistanceColumn(distance, body), speed, isInferred: true };
}
