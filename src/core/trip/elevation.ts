const SAMPLE_SPACING_M = 10;
const WINDOW_SAMPLE_COUNT = 5;
const MIN_CHANGE_M = 3;

export interface Elevation {
  ascentM: number;
  descentM: number;
  altitudesM: readonly number[];
  distanceSinceSampleM: number;
  /** The smoothed altitude at the last counted change. */
  countedLevelM: number | null;
}

export const INITIAL_ELEVATION: Elevation = {
  ascentM: 0,
  descentM: 0,
  altitudesM: [],
  distanceSinceSampleM: 0,
  countedLevelM: null,
};

/** Keeps the sums only, so that a change of altitude during a pause or a gap is not counted. */
export function restartElevation({ ascentM, descentM }: Elevation): Elevation {
  return { ...INITIAL_ELEVATION, ascentM, descentM };
}

/** Samples by distance instead of by time, so that altitude drift while parked adds nothing. */
export function advanceElevation(
  elevation: Elevation,
  distanceM: number,
  altM: number | null,
): Elevation {
  const distanceSinceSampleM = elevation.distanceSinceSampleM + distanceM;
  if (altM === null || distanceM === 0 || distanceSinceSampleM < SAMPLE_SPACING_M) {
    return { ...elevation, distanceSinceSampleM };
  }

  const altitudesM = [...elevation.altitudesM, altM].slice(-WINDOW_SAMPLE_COUNT);
  const sampled = { ...elevation, altitudesM, distanceSinceSampleM: 0 };
  if (altitudesM.length < WINDOW_SAMPLE_COUNT) return sampled;

  const levelM = altitudesM.reduce((sum, value) => sum + value, 0) / WINDOW_SAMPLE_COUNT;
  if (elevation.countedLevelM === null) return { ...sampled, countedLevelM: levelM };

  const changeM = levelM - elevation.countedLevelM;
  if (Math.abs(changeM) < MIN_CHANGE_M) return sampled;
  return {
    ...sampled,
    countedLevelM: levelM,
    ascentM: elevation.ascentM + Math.max(0, changeM),
    descentM: elevation.descentM + Math.max(0, -changeM),
  };
}
