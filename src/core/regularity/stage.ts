import type { DistanceUnit } from '../units';

/** One stretch of constant speed. It begins where the previous row ends, or at 0. */
export interface StageRow {
  /** In the stage's unit. Null on the last row means an open end. */
  endDistance: number | null;
  /** In the stage's unit per hour. */
  speed: number;
  /** Added to the ideal time where the row begins. */
  pauseS: number;
}

export interface Stage {
  id: string;
  name: string;
  unit: DistanceUnit;
  rows: readonly StageRow[];
}

/** A row as typed so far. */
export interface DraftRow extends Omit<StageRow, 'speed'> {
  speed: number | null;
}

/** A stage as it is edited and stored. Its rows may be incomplete or invalid. */
export interface StageDraft extends Omit<Stage, 'rows'> {
  rows: readonly DraftRow[];
}

export type RowField = keyof StageRow;

export const BLANK_ROW: DraftRow = { endDistance: null, speed: null, pauseS: 0 };

export const STAGE_LIMITS = {
  maxNameLength: 60,
  maxRowCount: 5000,
  maxDistance: 9999.999,
  minSpeed: 1,
  maxSpeed: 250,
  maxPauseS: 9999,
} as const;

export function isBlankRow({ endDistance, speed, pauseS }: DraftRow): boolean {
  return endDistance === null && speed === null && pauseS === 0;
}
