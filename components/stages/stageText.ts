import type { TFunction } from 'i18next';
import type { Formatter } from '../../src/core/format/formatter';
import { STAGE_LIMITS, type StageRow } from '../../src/core/regularity/stage';
import { computeStageTotals } from '../../src/core/regularity/stageTimes';
import type { ImportCause } from '../../src/core/tableImport/importError';

/** Two decimals, as on the counters, or three where the road book has a third. */
export function formatRowDistance(distance: number, formatter: Formatter): string {
  return formatter.formatNumber(distance, 3).replace(/0$/, '');
}

export function formatIdealTime(timeS: number, formatter: Formatter): string {
  return formatter.formatStopwatch(Math.round(timeS * 10) * 100);
}

/** The length and ideal time of valid `rows`. */
export function describeTotals(
  rows: readonly StageRow[],
  formatter: Formatter,
  t: TFunction,
): string {
  const totals = computeStageTotals(rows, formatter.unit);
  if (!totals) return t('stages.openEnd');
  const distance = formatRowDistance(totals.distance, formatter);
  return `${distance} ${formatter.unit} · ${formatIdealTime(totals.idealTimeS, formatter)}`;
}

export function describeProblem(cause: ImportCause, formatter: Formatter, t: TFunction): string {
  return t(`stages.problem.${cause}`, {
    minSpeed: STAGE_LIMITS.minSpeed,
    maxSpeed: STAGE_LIMITS.maxSpeed,
    maxPauseS: STAGE_LIMITS.maxPauseS,
    maxDistance: formatter.formatNumber(STAGE_LIMITS.maxDistance, 3),
    maxRowCount: formatter.formatCount(STAGE_LIMITS.maxRowCount),
  });
}
