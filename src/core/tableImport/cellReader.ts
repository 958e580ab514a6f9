import type { DistanceUnit } from '../units';
import type { Column, Columns } from './columns';
import { TableError } from './importError';
import { parsePauseFormat, parsePauseS } from './pause';
import {
  findDecimalMarks,
  findUnit,
  isSpeedUnit,
  parseQuantity,
  resolveNumber,
  type CellUnit,
} from './quantity';
import { getCell, type TableRecord } from './records';
import type { TableParts } from './tableParts';
import { splitWords } from './words';

/** The factors that convert each accepted unit to the stage's unit. */
type UnitFactors = Partial<Record<CellUnit, number>>;
const DISTANCE_FACTORS: UnitFactors = { km: 1, mi: 1, m: 0.001 };
const SPEED_FACTORS: UnitFactors = { 'km/h': 1, mph: 1 };

const STAGE_UNITS: Partial<Record<CellUnit, DistanceUnit>> = {
  km: 'km',
  m: 'km',
  'km/h': 'km',
  mi: 'mi',
  mph: 'mi',
};

/** Beside km or mi, `2 350` is more likely a number that lost its decimal mark. */
const SPACED_THOUSANDS = /\d \d{3}(?![.,]\d)/;

/** Enough for any typed value, and few enough to drop the binary error of a conversion. */
const SIGNIFICANT_DIGIT_COUNT = 12;

/** Reads cells in the stage's unit. An empty cell gives null. */
export interface CellReader {
  /** The unit that the table names, if it names one. */
  unit: DistanceUnit | null;
  hasDistanceUnit: boolean;
  readDistance(record: TableRecord, column: Column): number | null;
  readSpeed(record: TableRecord): number | null;
  readPauseS(record: TableRecord): number;
}

interface UnitMention {
  unit: CellUnit;
  rowNumber: number;
}

function listUnitMentions({ header, body }: TableParts, columns: Column[]): UnitMention[] {
  return [...(header ? [header] : []), ...body].flatMap((record) =>
    columns.flatMap((column) => {
      const unit =
        record === header ? column.unit : parseQuantity(getCell(record, column.index))?.unit;
      return unit ? [{ unit, rowNumber: record.rowNumber }] : [];
    }),
  );
}

/** In a title, "miles" counts only after "in": the "Mille Miglia" is run in kilometres. */
function listTitleMentions({ titles }: TableParts): UnitMention[] {
  return titles.flatMap(({ cells, rowNumber }) =>
    splitWords(cells.join(' ')).flatMap((word, index, words) => {
      const unit = findUnit(word);
      const isDeclared = unit === 'mi' && ['in', 'em', 'en'].includes(words[index - 1] ?? '');
      return unit && (isSpeedUnit(unit) || isDeclared) ? [{ unit, rowNumber }] : [];
    }),
  );
}

function findStageUnit(mentions: readonly UnitMention[]): DistanceUnit | null {
  const stageUnit = mentions.map(({ unit }) => STAGE_UNITS[unit]).find(Boolean);
  const conflict = mentions.find(({ unit }) => (STAGE_UNITS[unit] ?? stageUnit) !== stageUnit);
  if (conflict) throw new TableError('mixedUnits', conflict.rowNumber);
  return stageUnit ?? null;
}

export function createCellReader(parts: TableParts, columns: Columns): CellReader {
  const distanceColumns = [columns.from, columns.to].filter((column) => column !== undefined);
  const valueColumns = [...distanceColumns, columns.speed];
  const distanceMentions = listUnitMentions(parts, distanceColumns);
  const hasMeters = distanceMentions.some(({ unit }) => unit === 'm');
  const decimalMarks = findDecimalMarks(
    parts.body.flatMap((record) => valueColumns.map(({ index }) => getCell(record, index))),
  );
  const pauseFormat = parsePauseFormat(
    parts.header && columns.pause ? getCell(parts.header, columns.pause.index) : '',
  );

  function readValue(record: TableRecord, column: Column, factors: UnitFactors): number | null {
    const cellText = getCell(record, column.index);
    if (cellText === '') return null;
    const quantity = parseQuantity(cellText);
    if (!quantity) throw new TableError('invalidNumber', record.rowNumber, cellText);
    const unit = quantity.unit ?? column.unit;
    const factor = unit ? factors[unit] : 1;
    if (!factor) {
      const source = quantity.unit ? record : (parts.header ?? record);
      throw new TableError('unexpectedUnit', source.rowNumber, getCell(source, column.index));
    }
    const value = resolveNumber({ ...quantity, unit }, decimalMarks);
    if (value === null || (unit && unit !== 'm' && SPACED_THOUSANDS.test(cellText))) {
      throw new TableError('ambiguousNumber', record.rowNumber, cellText);
    }
    if (factors === DISTANCE_FACTORS && hasMeters && !unit && value !== 0) {
      throw new TableError('ambiguousUnit', record.rowNumber, cellText);
    }
    return Number((value * factor).toPrecision(SIGNIFICANT_DIGIT_COUNT));
  }

  return {
    unit:
      findStageUnit(listUnitMentions(parts, valueColumns)) ??
      findStageUnit(listTitleMentions(parts)),
    hasDistanceUnit: distanceMentions.length > 0,
    readDistance: (record, column) => readValue(record, column, DISTANCE_FACTORS),
    readSpeed: (record) => readValue(record, columns.speed, SPEED_FACTORS),
    readPauseS(record) {
      if (!columns.pause) return 0;
      return parsePauseS(getCell(record, columns.pause.index), pauseFormat, record.rowNumber);
    },
  };
}
