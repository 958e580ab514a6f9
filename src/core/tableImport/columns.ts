import { parseHeading, type ColumnRole } from './headings';
import { TableError } from './importError';
import { isQuantity, parseCellNumber, type CellUnit } from './quantity';
import { getCell, type TableRecord } from './records';
import { isSectionWord } from './vocabulary';
import { splitWords } from './words';

export interface Column {
  index: number;
  /** The unit in the column's heading. */
  unit: CellUnit | null;
}

/** At least one of `from` and `to` is present. */
export interface Columns {
  from?: Column;
  to?: Column;
  speed: Column;
  pause?: Column;
  /** A further column of distances, which must agree with `from` and `to`. */
  otherDistance?: Column;
  /** True if the values, and not a heading, decided what a column means. */
  isInferred: boolean;
}

function getNumber(record: TableRecord | undefined, { index }: Column): number {
  return record ? parseCellNumber(getCell(record, index)) : NaN;
}

export function isColumnRead({ from, to, speed, pause }: Columns, columnIndex: number): boolean {
  return [from, to, speed, pause].some((column) => column?.index === columnIndex);
}

/** Distances that begin at 0 are where the rows begin. Any others are where the rows end. */
export function assignDistanceColumn(
  column: Column,
  body: readonly TableRecord[],
): Pick<Columns, 'from' | 'to'> {
  return getNumber(body[0], column) === 0 ? { from: column } : { to: column };
}

/** True if each row's value in `column` is where the next row begins, and the last is further. */
function holdsEndDistances(column: Column, from: Column, body: readonly TableRecord[]): boolean {
  const lastRecord = body.at(-1);
  return (
    body.length > 1 &&
    getNumber(lastRecord, column) > getNumber(lastRecord, from) &&
    body
      .slice(1)
      .every((record, index) => getNumber(record, from) === getNumber(body[index], column))
  );
}

export function readHeaderColumns(header: TableRecord, body: readonly TableRecord[]): Columns {
  const headings = header.cells.map((cell, index) => ({ ...parseHeading(cell), index }));
  const hasNumbers = ({ index }: Column): boolean =>
    body.some((record) => isQuantity(getCell(record, index)));

  function selectOnly(candidates: readonly Column[]): Column | undefined {
    const [column, duplicate] = candidates.length > 1 ? candidates.filter(hasNumbers) : candidates;
    if (!duplicate) return column ?? candidates[0];
    throw new TableError('duplicateColumn', header.rowNumber, getCell(header, duplicate.index));
  }
  const listColumns = (role: ColumnRole): Column[] =>
    headings.filter((heading) => heading.role === role);

  const speed = selectOnly(listColumns('speed'));
  if (!speed) throw new TableError('missingSpeedColumn', header.rowNumber);
  const from = selectOnly(listColumns('from'));
  const stop = selectOnly(listColumns('stop'));
  const namedTo = selectOnly(listColumns('to'));
  const isStopTheEnd = from && !namedTo && stop && getNumber(body[0], stop) > 0;
  const to = isStopTheEnd ? stop : namedTo;

  const pauses = [...listColumns('pause'), ...(stop && !isStopTheEnd ? [stop] : [])];
  // A second pause column may hold clock durations, which `selectOnly` would pass over.
  const [pause, secondPause] = pauses;
  if (secondPause) {
    throw new TableError('duplicateColumn', header.rowNumber, getCell(header, secondPause.index));
  }

  const distances = [...listColumns('total'), ...listColumns('distance')];
  if (to) return { from, to, speed, pause, otherDistance: distances[0], isInferred: false };
  if (from) {
    const end = headings.find(
      (heading) => heading !== speed && heading !== pause && holdsEndDistances(heading, from, body),
    );
    return { from, to: end, speed, pause, otherDistance: distances[0], isInferred: Boolean(end) };
  }

  const total = selectOnly(listColumns('total'));
  const distance = total ?? selectOnly(listColumns('distance'));
  const assigned = distance && assignDistanceColumn(distance, body);
  // Beside a column such as "Leg", a plain "Distance" is often the length of that leg.
  const hasSectionColumn = header.cells.some((cell) => isSectionWord(splitWords(cell).join(' ')));
  if (!assigned || (assigned.to && !total && hasSectionColumn)) {
    throw new TableError('missingDistanceColumn', header.rowNumber);
  }
  return { ...assigned, speed, pause, isInferred: true };
}
