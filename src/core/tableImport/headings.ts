import { findUnit, isSpeedUnit, type CellUnit } from './quantity';
import {
  isCumulativeWord,
  isDistanceWord,
  isFillerWord,
  isFromPreposition,
  isFromWord,
  isLimitWord,
  isPauseWord,
  isSectionWord,
  isSpeedWord,
  isStartWord,
  isTargetWord,
  isTimeWord,
  isToPreposition,
  isTotalWord,
  isToWord,
} from './vocabulary';
import { splitWords } from './words';

/**
 * `total` and `distance` do not say whether a row begins or ends there, and `distance` does not
 * say that it is measured from the start. `stop` is a pause or the column after "Start".
 */
export type ColumnRole = 'from' | 'to' | 'total' | 'distance' | 'speed' | 'pause' | 'stop';

interface Heading {
  role: ColumnRole | null;
  unit: CellUnit | null;
}

/** True for a unit, an article or a preposition, none of which changes what a heading names. */
export function isAuxiliaryWord(word: string): boolean {
  return (
    findUnit(word) !== null ||
    isFillerWord(word) ||
    isFromPreposition(word) ||
    isToPreposition(word)
  );
}

function isMeasureWord(word: string): boolean {
  return isDistanceWord(word) || isCumulativeWord(word) || isTotalWord(word);
}

function isDirectionWord(word: string): boolean {
  return isFromWord(word) || isStartWord(word) || isToWord(word) || word === 'stop';
}

/**
 * Null unless every word is known, because one more word can turn a distance from the start into
 * a length ("Leg distance") or a note number ("Bis Bild").
 */
function findDistanceRole(words: readonly string[]): ColumnRole | null {
  const canNameSection = words.some(isDirectionWord) && !words.some(isDistanceWord);
  const isKnown = (word: string): boolean =>
    isAuxiliaryWord(word) ||
    isMeasureWord(word) ||
    isDirectionWord(word) ||
    (canNameSection && isSectionWord(word));
  if (!words.every(isKnown)) return null;

  // "Distance from start" names the origin of the distances, and not the beginning of a row.
  if (words.some(isFromWord) && words.some(isStartWord)) return 'total';
  if (words.some(isFromWord) || words.some(isStartWord)) return 'from';
  if (words.some(isDirectionWord)) return 'to';
  if (words.some(isCumulativeWord) || words.some(isTotalWord)) return 'total';
  if (words.some(isToPreposition)) return 'to';
  if (words.some(isFromPreposition)) return 'from';
  return words.every(isFillerWord) ? null : 'distance';
}

function findRole(words: readonly string[], unit: CellUnit | null): ColumnRole | null {
  if (words.some(isLimitWord)) return null;
  if (isSpeedUnit(unit)) return 'speed';
  if (words.some(isPauseWord)) return 'pause';
  const isTime = words.some(isTimeWord) || unit === 's' || unit === 'min';
  if (words.includes('stop') && isTime) return 'pause';
  if (words.includes('stop') && !unit && !words.some(isMeasureWord)) return 'stop';
  if (isTime) return null;
  if (words.some(isSpeedWord) || (words.length === 1 && words.some(isTargetWord))) return 'speed';
  return findDistanceRole(words);
}

export function parseHeading(cellText: string): Heading {
  const words = splitWords(cellText);
  const unit = words.map(findUnit).find((wordUnit) => wordUnit !== null) ?? null;
  return { role: findRole(words, unit), unit };
}

/** True for a word such as "Start" in place of the first distance. */
export function isStartMarker(cellText: string): boolean {
  return !/\d/.test(cellText) && splitWords(cellText).some(isStartWord);
}

/** True for a word such as "Finish" in place of the last distance or speed. */
export function isEndMarker(cellText: string): boolean {
  return !/\d/.test(cellText) && splitWords(cellText).some(isToWord);
}

/** True if the words before the first digit are a label such as "Total" or "Tempo total". */
export function hasTotalLabel(lineText: string): boolean {
  const words = splitWords(lineText.replace(/\d.*/, ''));
  const isLabelWord = (word: string): boolean =>
    isMeasureWord(word) || isTimeWord(word) || isSectionWord(word) || isAuxiliaryWord(word);
  return words.some(isTotalWord) && words.every(isLabelWord);
}

export function mentionsPause(cellText: string): boolean {
  return splitWords(cellText).some(isPauseWord);
}
