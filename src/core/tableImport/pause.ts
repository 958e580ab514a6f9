import { isAuxiliaryWord } from './headings';
import { TableError } from './importError';
import { findUnit, parseDecimal, parseQuantity } from './quantity';
import { isFromWord, isPauseWord, isStartWord, isTimeWord } from './vocabulary';
import { splitWords } from './words';

/** What a pause column's heading says about its cells. */
type PauseFormat = 's' | 'min' | 'm:ss' | 'h:mm' | 'h:mm:ss' | 'unstated' | 'unknown';

const CLOCK_FORMATS: readonly [PauseFormat, RegExp][] = [
  ['h:mm:ss', /\bhh?[:.](?:mm?|min)[:.](?:ss?|se[cgk])\b/i],
  ['h:mm', /\bhh?[:.](?:mm?|min)\b/i],
  ['m:ss', /\b(?:mm?|min|mn)[:.,' ]+(?:ss?|se[cgk])\b/i],
];
const CLOCK_DURATION = /^\d+(?::[0-5]\d){1,2}$/;
/** `2'`, `30"`, `1'30"` or `1'30`. */
const PRIME_DURATION = /^(?:(\d+)' ?(?:([0-5]\d)(?:"|'')?)?|(\d+)(?:"|''))$/;
/** `1.30` minutes is 78 s as a decimal and 90 s as minutes and seconds. */
const SECONDS_LIKE_FRACTION = /[.,](?!00)[0-5]\d$/;

function isPauseHeadingWord(word: string): boolean {
  const matchers = [isPauseWord, isTimeWord, isFromWord, isStartWord, isAuxiliaryWord];
  return word === 'stop' || matchers.some((isMatch) => isMatch(word));
}

export function parsePauseFormat(headingText: string): PauseFormat {
  const clockFormat = CLOCK_FORMATS.find(([, pattern]) => pattern.test(headingText));
  if (clockFormat) return clockFormat[0];
  // A digit is a scale, as in "1/100 min".
  if (/\d/.test(headingText)) return 'unknown';
  const words = splitWords(headingText);
  const unit = words.map(findUnit).find(Boolean);
  if (unit) return unit === 's' || unit === 'min' ? unit : 'unknown';
  if (/(?:"|'')\W*$/.test(headingText)) return 's';
  if (/'\W*$/.test(headingText)) return 'min';
  return words.every(isPauseHeadingWord) ? 'unstated' : 'unknown';
}

function parseClockDurationS(cellText: string, format: PauseFormat): number | null {
  const parts = cellText.split(':').map(Number);
  const value = parts.reduce((sum, part) => sum * 60 + part, 0);
  if (parts.length === 3 || value === 0) return value;
  if (format === 'h:mm') return value * 60;
  return format === 'h:mm:ss' || format === 'unknown' ? null : value;
}

function convertToSeconds(numberText: string, unit: string): number | null {
  const value = parseDecimal(numberText);
  if (value === 0 || unit === 's') return value;
  if (unit === 'min') {
    return SECONDS_LIKE_FRACTION.test(numberText) ? null : Math.round(value * 60_000) / 1000;
  }
  // A fraction without a unit is more likely of a minute than of a second.
  return unit === 'unstated' && Number.isInteger(value) ? value : null;
}

/** An empty cell gives 0. */
export function parsePauseS(cellText: string, format: PauseFormat, rowNumber: number): number {
  if (cellText === '') return 0;
  const primeMatch = PRIME_DURATION.exec(cellText);
  if (primeMatch) {
    const [, minutes = 0, secondsAfterMinutes, seconds = 0] = primeMatch;
    return Number(minutes) * 60 + Number(secondsAfterMinutes ?? seconds);
  }
  const quantity = parseQuantity(cellText);
  if (!quantity && !CLOCK_DURATION.test(cellText)) {
    throw new TableError('invalidNumber', rowNumber, cellText);
  }
  const pauseS = quantity
    ? convertToSeconds(quantity.numberText, quantity.unit ?? format)
    : parseClockDurationS(cellText, format);
  if (pauseS === null) throw new TableError('ambiguousPause', rowNumber, cellText);
  return pauseS;
}

/** True for a note such as "Pause 20 s" or "Stop 0:30", but not for "Stop sign in 200 m". */
export function describesPause(text: string): boolean {
  if (!/[a-z]{3}/i.test(text) || !/\d/.test(text)) return false;
  const words = splitWords(text);
  const units = words.map(findUnit);
  const hasDuration = units.includes('s') || units.includes('min') || /\d(?::\d|['"])/.test(text);
  if (hasDuration) return words.includes('stop') || words.some(isPauseWord);
  return words.some(isPauseWord) && words.every(isPauseHeadingWord);
}
