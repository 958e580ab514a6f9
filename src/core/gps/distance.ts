import { measureGeodesic, type Position } from '../geo/geodesic';
import { convertToMps } from '../units';
import type { Fix } from './fix';

const JITTER_STEP_M = 2;
const JITTER_SPEED_MPS = convertToMps(1, 'km');
const JITTER_RADIUS_M = 20;
const COMMIT_DISTANCE_M = 10;
const COMMIT_SPEED_MPS = convertToMps(10, 'km');

/**
 * Distance is measured from a reference position instead of from the previous fix, so that noise
 * at low speed is not summed.
 */
export interface DistanceReference {
  position: Position;
  /** Distance already counted beyond `position`. Noise never lowers it. */
  pendingM: number;
}

export function createDistanceReference(position: Position): DistanceReference {
  return { position, pendingM: 0 };
}

/** Returns the distance that `fix` adds. `stepM` is the distance from `previousFix` to `fix`. */
export function countDistance(
  reference: DistanceReference,
  previousFix: Fix,
  fix: Fix,
  stepM: number,
): { reference: DistanceReference; addedM: number } {
  const fromReferenceM =
    reference.position === previousFix ? stepM : measureGeodesic(reference.position, fix).distanceM;

  const isJitter =
    stepM < JITTER_STEP_M && fix.speedMps !== null && fix.speedMps < JITTER_SPEED_MPS;
  if (isJitter && fromReferenceM < JITTER_RADIUS_M) return { reference, addedM: 0 };

  const pendingM = Math.max(reference.pendingM, fromReferenceM);
  const shouldCommit =
    fromReferenceM >= COMMIT_DISTANCE_M || (fix.speedMps ?? 0) >= COMMIT_SPEED_MPS;
  return {
    reference: shouldCommit
      ? { position: fix, pendingM: pendingM - fromReferenceM }
      : { position: reference.position, pendingM },
    addedM: pendingM - reference.pendingM,
  };
}
