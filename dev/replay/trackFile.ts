import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import type { Fix } from '../../src/core/gps/fix';

const optionalNumber = v.nullish(v.number(), null);

const trackSchema = v.object({
  name: v.string(),
  fixes: v.array(
    v.pipe(
      v.object({
        t: v.nullable(v.number()),
        lat: v.nullable(v.number()),
        lon: v.nullable(v.number()),
        altM: optionalNumber,
        speedMps: optionalNumber,
        headingDeg: optionalNumber,
        accuracyM: optionalNumber,
      }),
      v.transform(({ t, lat, lon, ...rest }): Fix => ({
        ...rest,
        timestampMs: t ?? NaN,
        lat: lat ?? NaN,
        lon: lon ?? NaN,
      })),
    ),
  ),
  waypoints: v.optional(
    v.array(
      v.object({ fixIndex: v.pipe(v.number(), v.integer()), note: v.optional(v.string(), '') }),
    ),
    [],
  ),
});

export type Track = v.InferOutput<typeof trackSchema>;

function hasValidFixIndexes({ fixes, waypoints }: Track): boolean {
  return waypoints.every(({ fixIndex }) => fixIndex >= 0 && fixIndex < fixes.length);
}

export function readTrackFile(path: string): Track {
  const result = v.safeParse(
    v.pipe(
      v.string(),
      v.parseJson(),
      trackSchema,
      v.check(hasValidFixIndexes, 'Every waypoint needs a fixIndex from 0 to fixes.length - 1'),
    ),
    readFileSync(path, 'utf8'),
  );
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(`${path}: ${v.getDotPath(issue) ?? 'root'}: ${issue.message}`);
}
