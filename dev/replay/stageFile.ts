import { readFileSync } from 'node:fs';
import type { Stage } from '../../src/core/regularity/stage';
import { parseSpeedTable } from '../../src/core/tableImport/parseSpeedTable';
import { DISTANCE_UNITS } from '../../src/core/units';

/** `unitText` applies if the table names no unit. */
export function readStageFile(path: string, unitText = 'km'): Stage {
  const defaultUnit = DISTANCE_UNITS.find((unit) => unit === unitText);
  if (!defaultUnit) throw new Error(`--unit must be km or mi, got "${unitText}"`);
  const result = parseSpeedTable(readFileSync(path, 'utf8'), defaultUnit);
  if (result.status === 'failed') throw new Error(`${path}: ${JSON.stringify(result.error)}`);
  return { id: path, name: path, unit: result.unit, rows: result.rows };
}
