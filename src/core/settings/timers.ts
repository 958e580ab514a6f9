import * as v from 'valibot';
import { ZERO_STOPWATCH } from '../time/stopwatch';

/** Both stopwatches. They hold timestamps, so they survive sleep and a restart. */
export const timersSchema = v.object({
  stopwatch: v.fallback(
    v.object({ accumulatedMs: v.number(), runningSinceMs: v.nullable(v.number()) }),
    ZERO_STOPWATCH,
  ),
  /** The instant on the rally clock at which the start-time stopwatch reads 0. */
  startTimeMs: v.fallback(v.nullable(v.number()), null),
});

export type Timers = v.InferOutput<typeof timersSchema>;
