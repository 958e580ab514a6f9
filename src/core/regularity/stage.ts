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
