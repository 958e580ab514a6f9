import { assignDistanceColumn, type Column, type Columns } from './columns';
import { TableError } from './importError';
import { isSpeedUnit, parseDecimal, parseQuantity, type CellUnit } from './quantity';
import { getCell, type TableRecord } from './records';

/** A column with a smaller value is not taken for speeds without other evidence. */
const MIN_TYPICAL_SPEED = 10;
const MAX_COLUMN_COUNT = 50;

interface NumberColumn extends Column {
  /** NaN for a cell that holds no number. */
  values: readonly number[];
  cellUnit: CellUnit | null;
}

function listNumberColumns(body: readonly TableRecord[]): NumberColumn[] {
  const columnCount = Math.max(...body.map(({ cells }) => cells.length));
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => {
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

/** True if most rows begin where the row before ends. The exceptions are reported later. */
function isChained(from: NumberColumn, to: NumberColumn): boolean {
  const matchCount = from.values.filter((value, index) => value === to.values[index - 1]).length;
  return (
    from !== to && isIncreasing(from) && matchCount >= Math.max(1, (from.values.length - 1) / 2)
  );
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
  const numbering = columns.length > expectedCount && columns.find(isRowNumbering);
  return columns.filter((column) => column !== numbering);
}

/** Decides the columns of a table with no header. A further column of numbers could be a pause. */
export function inferColumns(body: readonly TableRecord[]): Columns {
  const columns = listNumberColumns(body);
  for (const from of columns) {
    const to = columns.find((column) => isChained(from, column));
    const otherColumns = columns.filter((column) => column !== from && column !== to);
    const [speed, extraColumn] = dropRowNumbering(otherColumns, 1);
    if (to && speed && !extraColumn) return { from, to, speed, isInferred: true };
  }

  const [first, second, extraColumn] = dropRowNumbering(columns, 2);
  const distance = first && second && !extraColumn && selectDistanceColumn(first, second);
  if (!distance) throw new TableError('ambiguousColumns', body[0]?.rowNumber);
  const speed = distance === first ? second : first;
  return { ...assignDistanceColumn(distance, body), speed, isInferred: true };
}
