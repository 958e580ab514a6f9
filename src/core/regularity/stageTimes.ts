import type { DistanceUnit } from '../units';
import { computeIdealTimeS, createSpeedTable } from './speedTable';
import type { StageRow } from './stage';

/** The ideal time of arrival at each row's end. An open end has none. `rows` must be valid. */
export function listArrivalTimesS(rows: readonly StageRow[], unit: DistanceUnit): number[] {
  if (rows.length === 0) return [];
  const table = createSpeedTable(rows, unit);
  const arrivalTimesS = table.sections.slice(1).map((section) => section.arrivalTimeS);
  if (table.endM !== null) arrivalTimesS.push(computeIdealTimeS(table, table.endM));
  return arrivalTimesS;
}

/** The length in the stage's unit and its ideal time, or null for an open end. */
export function computeStageTotals(
  rows: readonly StageRow[],
  unit: DistanceUnit,
): { distance: number; idealTimeS: number } | null {
  const distance = rows.at(-1)?.endDistance ?? null;
  const idealTimeS = listArrivalTimesS(rows, unit).at(-1);
  return distance === null || idealTimeS === undefined ? null : { distance, idealTimeS };
}
