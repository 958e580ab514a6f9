import { createWordMatcher, splitWords } from './words';

const KILOMETER_WORDS = `km kms kilometer kilometers kilometre kilometres kilometro kilometros
  quilometro quilometros chilometro chilometri`;
const MILE_WORDS = 'mi mile miles mls mileage milhas miglia millas milles meilen';

function appendPerHour(wordList: string): string {
  return wordList.replace(/\S+/g, '$&/h');
}

const UNIT_MATCHERS = [
  ['km/h', createWordMatcher(`kmh kph kmph ${appendPerHour(KILOMETER_WORDS)}`)],
  ['mph', createWordMatcher(`mph ${appendPerHour(MILE_WORDS)}`)],
  ['km', createWordMatcher(KILOMETER_WORDS)],
  ['mi', createWordMatcher(MILE_WORDS)],
  ['m', createWordMatcher('m mt mts mtr mtrs meter meters metre metres metros metri')],
  [
    's',
    createWordMatcher(`s ss sec secs second seconds seg segs segundo segundos secondo secondi seconde
      secondes sek sekunde sekunden`),
  ],
  ['min', createWordMatcher('min mins mn minute minutes minuto minutos minuti minuten')],
  ['unsupported', createWordMatcher('m/s mps m/h ft feet yd yds yards kn kt knots hm nm h ms')],
] as const;

export type CellUnit = (typeof UNIT_MATCHERS)[number][0];

/** A number whose decimal mark has not been decided yet. */
interface Quantity {
  /** An optional minus sign, digits, points and commas. */
  numberText: string;
  unit: CellUnit | null;
}

const QUANTITY_PATTERN = /^([^\d.,+-]*)([+-]?(?:\d[\d.,' ]*\d|\d|[.,]\d+))([^\d.,][^\d]*)?$/;
const SPACED_GROUPS = /^-?\d{1,3}(?:[ ']\d{3})+(?:[.,]\d+)?$/;
/** A decimal mark in Spain and a thousands separator in Switzerland, so it counts as a comma. */
const SINGLE_APOSTROPHE = /^(-?\d+)'(\d+)$/;
const PLAIN_NUMBER = /^-?\d*[.,]?\d+$/;
const GROUPED_DECIMAL = /^-?\d{1,3}(?:(?:\.\d{3})+,|(?:,\d{3})+\.)\d+$/;
/** Either a decimal with three places or a whole number with a thousands separator. */
const THREE_DIGIT_FRACTION = /^-?[1-9]\d{0,2}([.,])\d{3}$/;

export function findUnit(word: string): CellUnit | null {
  return UNIT_MATCHERS.find(([, isMatch]) => isMatch(word))?.[0] ?? null;
}

export function isSpeedUnit(unit: CellUnit | null): boolean {
  return unit === 'km/h' || unit === 'mph';
}

/** The unit if `text` holds nothing else, as in `(km)`. */
export function parseUnit(text: string): CellUnit | null {
  if (/\d/.test(text)) return null;
  const [word, ...otherWords] = splitWords(text);
  return word && otherWords.length === 0 ? findUnit(word) : null;
}

/** Reads `5,25`, `5.25 km` or `km 5.25`. Returns null for anything else. */
export function parseQuantity(cellText: string): Quantity | null {
  if (PLAIN_NUMBER.test(cellText)) return { numberText: cellText, unit: null };
  const match = QUANTITY_PATTERN.exec(cellText);
  if (!match) return null;
  const [, prefix = '', signedText = '', suffix = ''] = match;
  const unitText = `${prefix} ${suffix}`.trim();
  const unit = unitText === '' ? null : parseUnit(unitText);
  if (unitText !== '' && unit === null) return null;

  let numberText = signedText.replace('+', '').replace(SINGLE_APOSTROPHE, '$1,$2');
  if (SPACED_GROUPS.test(numberText)) numberText = numberText.replace(/[ ']/g, '');
  if (GROUPED_DECIMAL.test(numberText)) numberText = numberText.replace(/[.,](?=.*[.,])/g, '');
  return PLAIN_NUMBER.test(numberText) ? { numberText, unit } : null;
}

export function isQuantity(cellText: string): boolean {
  return parseQuantity(cellText) !== null;
}

/** The marks that `cellTexts` use in numbers where they can only be decimal marks. */
export function findDecimalMarks(cellTexts: readonly string[]): Set<string> {
  return new Set(
    cellTexts.flatMap((cellText) => {
      const numberText = parseQuantity(cellText)?.numberText ?? '';
      return THREE_DIGIT_FRACTION.test(numberText) ? [] : (numberText.match(/[.,]/g) ?? []);
    }),
  );
}

export function parseDecimal(numberText: string): number {
  return Number(numberText.replace(',', '.'));
}

/** For comparing columns: ignores the unit, and gives NaN for a cell that holds no number. */
export function parseCellNumber(cellText: string): number {
  const quantity = parseQuantity(cellText);
  return quantity ? parseDecimal(quantity.numberText) : NaN;
}

/**
 * Road books give kilometres and miles to three decimals and metres to none, so `1.234` is a
 * decimal unless it is in metres. Returns null if the table's `decimalMarks` contradict that.
 */
export function resolveNumber(
  { numberText, unit }: Quantity,
  decimalMarks: ReadonlySet<string>,
): number | null {
  const mark = THREE_DIGIT_FRACTION.exec(numberText)?.[1];
  if (!mark) return parseDecimal(numberText);
  if (unit === 'm') return decimalMarks.has(mark) ? null : Number(numberText.replace(mark, ''));
  return decimalMarks.size === 0 || decimalMarks.has(mark) ? parseDecimal(numberText) : null;
}
