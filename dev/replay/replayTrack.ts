import { COORDINATE_FORMATS, formatCoordinates } from '../../src/core/geo/coordinates';
import { computeIdealTimeS } from '../../src/core/regularity/speedTable';
import type { Stage } from '../../src/core/regularity/stage';
import { getReadingM } from '../../src/core/trip/counter';
import { createServices, type Services } from '../../src/services/createServices';
import { createFakePlatform } from '../fakes/fakePlatform';
import { connectToSqlJs, createSqlJsDatabase } from '../fakes/sqlJsConnection';
import { createDirectoryExportFiles } from './directoryExportFiles';
import { addTrackWaypoint, exportTrip } from './replayExport';
import type { Track } from './trackFile';

export interface ReplayOptions {
  /** Receives the trip's GPX and KML files, with the track's waypoints. */
  outputDirectory?: string;
  sampleIntervalMs?: number;
  /** Started at the first fix. */
  stage?: Stage;
}

interface Sample {
  timestampMs: number;
  totalDistanceM: number;
}

function getMeasuredTotalM({ stores }: Services): number {
  const { trip } = stores.session.getState();
  return getReadingM(trip.counters.total, trip.calibrationFactor);
}

function summarizeTrip(services: Services): object {
  const { trip, receiver } = services.stores.session.getState();
  const lastFix = receiver.odometer?.lastFix;
  return {
    totalDistanceM: getMeasuredTotalM(services),
    skippedDistanceM: trip.skippedM,
    movingTimeS: trip.movingTimeS,
    maxSpeedMps: trip.maxSpeedMps,
    ascentM: trip.elevation.ascentM,
    descentM: trip.elevation.descentM,
    ...(trip.stageRun && {
      idealTimeS: computeIdealTimeS(trip.stageRun.table, getMeasuredTotalM(services)),
    }),
    coordinates: Object.fromEntries(
      COORDINATE_FORMATS.map((format) => [
        format,
        (lastFix && formatCoordinates(lastFix, format)) ?? '—',
      ]),
    ),
  };
}

async function recordTrack(
  services: Services,
  clock: { nowMs: number },
  track: Track,
  options: ReplayOptions,
): Promise<object> {
  services.recording.startRecording();
  if (options.stage)
    services.recording.startStage(options.stage, { clock: 'phone', timeMs: clock.nowMs });

  const samples: Sample[] = [];
  let nextSampleMs = clock.nowMs;
  function sampleReadingsBefore(endMs: number): void {
    if (options.sampleIntervalMs === undefined) return;
    for (; nextSampleMs < endMs; nextSampleMs += options.sampleIntervalMs) {
      clock.nowMs = nextSampleMs;
      services.readings.refreshReadings();
      samples.push({
        timestampMs: clock.nowMs,
        totalDistanceM: services.stores.readings.getState().totalM,
      });
    }
  }

  const totalDistancesM: number[] = [];
  const waypoints = options.outputDirectory === undefined ? [] : track.waypoints;
  for (const [fixIndex, fix] of track.fixes.entries()) {
    if (fix.timestampMs > clock.nowMs) {
      sampleReadingsBefore(fix.timestampMs);
      clock.nowMs = fix.timestampMs;
    }
    await services.recording.handleFixes([fix]);
    totalDistancesM.push(getMeasuredTotalM(services));
    for (const waypoint of waypoints) {
      if (waypoint.fixIndex === fixIndex) await addTrackWaypoint(services, waypoint);
    }
  }
  sampleReadingsBefore(clock.nowMs + 1);

  return {
    name: track.name,
    ...summarizeTrip(services),
    totalDistancesM,
    ...(options.sampleIntervalMs !== undefined && { samples }),
  };
}

/** Feeds `track` to the app's services, on a clock that follows the newest timestamp. */
export async function replayTrack(track: Track, options: ReplayOptions): Promise<object> {
  const clock = {
    nowMs: track.fixes.find((fix) => Number.isFinite(fix.timestampMs))?.timestampMs ?? 0,
  };
  const platform = createFakePlatform(connectToSqlJs(await createSqlJsDatabase()));
  const files =
    options.outputDirectory === undefined
      ? null
      : createDirectoryExportFiles(options.outputDirectory);
  const services = createServices({
    ...platform,
    exportFiles: files ?? platform.exportFiles,
    getNowMs: () => clock.nowMs,
  });
  try {
    await services.start();
    const result = await recordTrack(services, clock, track, options);
    if (files) await exportTrip(services, track.name);
    const [error] = platform.state.loggedErrors;
    if (error) throw error;
    return files ? { ...result, filePaths: files.sharedPaths } : result;
  } finally {
    services.dispose();
  }
}
