import { convertToMeters, convertToMps, type DistanceUnit } from '../units';
import type { StageRow } from './stage';

export interface SpeedSection {
  startM: number;
  /** Ideal time of arrival at `startM`, before the pause. */
  arrivalTimeS: number;
  pauseS: number;
  speedMps: number;
}

/** Stage rows in SI units with cumulative times, so that a lookup is a binary search. */
export interface SpeedTable {
  sections: readonly SpeedSection[];
  /** Null for an open end. */
  endM: number | null;
}

export interface Deviation {
  /** Positive when ahead of the ideal time. */
  timeS: number;
  distanceM: number;
}

/** `rows` must be non-empty, with increasing distances and positive speeds. */
export function createSpeedTable(rows: readonly StageRow[], unit: DistanceUnit): SpeedTable {
  const sections: SpeedSection[] = [];
  let startM = 0;
  let arrivalTimeS = 0;
  for (const { endDistance, speed, pauseS } of rows) {
    const speedMps = convertToMps(speed, unit);
    sections.push({ startM, arrivalTimeS, pauseS, speedMps });
    if (endDistance === null) return { sections, endM: null };
    const endM = convertToMeters(endDistance, unit);
    arrivalTimeS += pauseS + (endM - startM) / speedMps;
    startM = endM;
  }
  return { sections, endM: startM };
}

export function getSection(table: SpeedTable, sectionIndex: number): SpeedSection {
  const section = table.sections[sectionIndex];
  if (!section) {
    throw new RangeError(
      `sectionIndex ${sectionIndex} is outside ${table.sections.length} sections`,
    );
  }
  return section;
}

/** The index of the last section whose `key` is at most `value`, or 0. */
export function findSectionIndex(
  table: SpeedTable,
  key: 'startM' | 'arrivalTimeS',
  value: number,
): number {
  let lowIndex = 0;
  let highIndex = table.sections.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if ((table.sections[middleIndex]?.[key] ?? Infinity) <= value) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

export function computeIdealTimeS(table: SpeedTable, distanceM: number): number {
  const section = getSection(table, findSectionIndex(table, 'startM', distanceM));
  return section.arrivalTimeS + section.pauseS + (distanceM - section.startM) / section.speedMps;
}

function computeIdealDistanceM(table: SpeedTable, elapsedS: number): number {
  const section = getSection(table, findSectionIndex(table, 'arrivalTimeS', elapsedS));
  const drivingTimeS = Math.max(0, elapsedS - section.arrivalTimeS - section.pauseS);
  return section.startM + drivingTimeS * section.speedMps;
}

/** Serves the target buttons too: a target speed is a table of one open-ended row. */
export function computeDeviation(
  table: SpeedTable,
  distanceM: number,
  elapsedS: number,
): Deviation {
  return {
    timeS: computeIdealTimeS(table, distanceM) - elapsedS,
    distanceM: distanceM - computeIdealDistanceM(table, elapsedS),
  };
}
