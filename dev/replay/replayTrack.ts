import { COORDINATE_FORMATS, formatCoordinates } from '../../src/core/geo/coordinates';
import { getReadingM } from '../../src/core/trip/counter';
import { createServices, type Services } from '../../src/services/createServices';
import { createFakePlatform } from '../fakes/fakePlatform';
import { connectToSqlJs, createSqlJsDatabase } from '../fakes/sqlJsConnection';
import type { Track } from './trackFile';

export interface ReplayOptions {
  sampleIntervalMs?: number;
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
    coordinates: Object.fromEntries(
      COORDINATE_FORMATS.map((format) => [
        format,
        (lastFix && formatCoordinates(lastFix, format)) ?? '—',
      ]),
    ),
  };
}

/** Feeds `track` to the app's services, on a clock that follows the newest timestamp. */
export async function replayTrack(track: Track, options: ReplayOptions): Promise<object> {
  let nowMs = track.fixes.find((fix) => Number.isFinite(fix.timestampMs))?.timestampMs ?? 0;
  const platform = createFakePlatform(connectToSqlJs(await createSqlJsDatabase()));
  const services = createServices({ ...platform, getNowMs: () => nowMs });
  await services.start();
  services.recording.startRecording();

  const samples: Sample[] = [];
  let nextSampleMs = nowMs;
  function sampleReadingsBefore(endMs: number): void {
    if (options.sampleIntervalMs === undefined) return;
    for (; nextSampleMs < endMs; nextSampleMs += options.sampleIntervalMs) {
      nowMs = nextSampleMs;
      services.readings.refreshReadings();
      samples.push({
        timestampMs: nowMs,
        totalDistanceM: services.stores.readings.getState().totalM,
      });
    }
  }

  const totalDistancesM: number[] = [];
  for (const fix of track.fixes) {
    if (fix.timestampMs > nowMs) {
      sampleReadingsBefore(fix.timestampMs);
      nowMs = fix.timestampMs;
    }
    await services.recording.handleFixes([fix]);
    totalDistancesM.push(getMeasuredTotalM(services));
  }
  sampleReadingsBefore(nowMs + 1);

  const result = {
    name: track.name,
    ...summarizeTrip(services),
    totalDistancesM,
    ...(options.sampleIntervalMs !== undefined && { samples }),
  };
  services.dispose();
  const [error] = platform.state.loggedErrors;
  if (error) throw error;
  return result;
}
