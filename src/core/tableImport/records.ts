import Papa from 'papaparse';
import { isEndMarker, isStartMarker, parseHeading } from './headings';
import { TableError } from './importError';
import { isQuantity, isSpeedUnit, parseUnit } from './quantity';

/** A row of the text that has at least one non-empty cell. */
export interface TableRecord {
  rowNumber: number;
  cells: readonly string[];
}

/** In order of preference. The comma is last because it is also a decimal mark. */
const DELIMITERS = ['\t', ';', '|', ' ', ','];
const SAMPLE_LINE_COUNT = 100;
const SEPARATOR_DECLARATION = /^"?sep=(.)"?[ ,;\t]*$/im;

function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/[\u00a0\u2009\u202f]/g, ' ')
    .replace(/[−–—]/g, '-')
    .replace(/[’´′]/g, "'")
    .replace(/″/g, "''");
}

/** Removes padding and a spreadsheet's text markers. A dash stands for an empty cell. */
function cleanCell(cellText: string): string {
  if (/^[\d.,]*$/.test(cellText)) return cellText;
  return cellText
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"(.*)"$|^'(.*?)'?$/, '$1$2')
    .replace(/^-+$/, '')
    .trim();
}

function countQuantities(cells: readonly string[]): number {
  return cells.filter(isQuantity).length;
}

/** In the header "From To km/h", the unit heads a column of its own. */
function isUnitOf(cellText: string, token: string): boolean {
  const unit = parseUnit(token);
  if (!unit || cellText.includes(' ') || parseUnit(cellText)) return false;
  return !isSpeedUnit(unit) || isQuantity(cellText) || parseHeading(cellText).role === 'speed';
}

function isSpeedHeading(text: string): boolean {
  return !/\d/.test(text) && parseHeading(text).role === 'speed';
}

/** True for a unit, and for the second word of a heading such as "Average speed". */
function continuesCell(cellText: string, token: string): boolean {
  return isUnitOf(cellText, token) || (isSpeedHeading(token) && isSpeedHeading(cellText));
}

/** True for words with one number, unless they are a row such as "Start 45" or "Finish 36". */
function isTitle(cells: readonly string[]): boolean {
  const [firstCell = '', secondCell = ''] = cells;
  if (!/^\D{2}/.test(firstCell) || countQuantities(cells) !== 1) return false;
  return !(isQuantity(secondCell) && (isStartMarker(firstCell) || isEndMarker(firstCell)));
}

/** A title such as "Stage 3" stays whole. */
function splitAtSpaces(line: string): string[] {
  const cells: string[] = [];
  for (const token of line.trim().split(/\s+/)) {
    const previousCell = cells.at(-1);
    if (previousCell && continuesCell(previousCell, token))
      cells[cells.length - 1] = `${previousCell} ${token}`;
    else cells.push(token);
  }
  return (isTitle(cells) ? [line] : cells).map(cleanCell);
}

function splitRows(text: string, delimiter: string): { rows: string[][]; errorRowIndex?: number } {
  if (delimiter === ' ') return { rows: text.split('\n').map(splitAtSpaces) };
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return { rows: data.map((cells) => cells.map(cleanCell)), errorRowIndex: errors[0]?.row };
}

/** Picks the delimiter that gives the most rows of two or more numbers. */
function detectDelimiter(text: string): string {
  const sample = text
    .split('\n')
    .filter((line) => /\d/.test(line))
    .slice(0, SAMPLE_LINE_COUNT)
    .join('\n');
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  const scores = candidates.map(
    (delimiter) =>
      splitRows(sample, delimiter).rows.filter((cells) => countQuantities(cells) >= 2).length,
  );
  return candidates[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function splitRecords(rawText: string): { records: TableRecord[]; delimiter: string } {
  const normalizedText = normalizeText(rawText);
  const text = normalizedText.replace(SEPARATOR_DECLARATION, '');
  const delimiter = SEPARATOR_DECLARATION.exec(normalizedText)?.[1] ?? detectDelimiter(text);
  const { rows, errorRowIndex } = splitRows(text, delimiter);
  if (errorRowIndex !== undefined) throw new TableError('unbalancedQuote', errorRowIndex + 1);
  const records = rows
    .map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
  return { records, delimiter };
}

export function getCell(record: TableRecord, columnIndex: number): string {
  return record.cells[columnIndex] ?? '';
}

export function getFilledCells(record: TableRecord): string[] {
  return record.cells.filter((cell) => cell !== '');
}

export function getLineText(record: TableRecord): string {
  return getFilledCells(record).join(' ');
}
