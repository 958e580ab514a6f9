import type { Services } from '../../src/services/createServices';
import { insertSimulatedTrip, type TripPlan } from './simulatedTrip';

/** Few points keep the samples quick to store. */
const LOG_INTERVAL_S = 10;

interface SampleTrip extends Omit<TripPlan, 'startedAtMs' | 'fixCount'> {
  ageDays: number;
  startMinuteOfDay: number;
  durationMin: number;
}

const SAMPLE_TRIPS: readonly SampleTrip[] = [
  {
    name: 'Serra da Cabreira',
    origin: { lat: 41.6342, lon: -8.1413 },
    seed: 4,
    cruiseSpeedKmh: 44,
    ageDays: 1,
    startMinuteOfDay: 8 * 60 + 12,
    durationMin: 179,
    waypointTexts: ['Ford, keep left', 'Viewpoint', 'Gate, close behind you'],
  },
  {
    name: 'Fafe regularity',
    seed: 7,
    cruiseSpeedKmh: 52,
    ageDays: 6,
    startMinuteOfDay: 9 * 60 + 30,
    durationMin: 52,
    waypointTexts: ['Time control', ''],
  },
  {
    name: 'Alvão trails',
    origin: { lat: 41.3611, lon: -7.8013 },
    seed: 12,
    cruiseSpeedKmh: 31,
    ageDays: 13,
    startMinuteOfDay: 10 * 60 + 5,
    durationMin: 182,
    waypointTexts: [
      'Tarmac ends',
      'Washed-out climb: low range, stay right of the rut and watch for loose rock',
      'Spring',
      '',
      'Lunch at the dam',
      'Fuel',
    ],
  },
];

export async function addSampleTrips(services: Services): Promise<void> {
  for (const { ageDays, startMinuteOfDay, durationMin, ...plan } of SAMPLE_TRIPS) {
    const start = new Date(services.platform.getNowMs());
    start.setDate(start.getDate() - ageDays);
    await insertSimulatedTrip(services, {
      ...plan,
      startedAtMs: start.setHours(0, startMinuteOfDay, 0, 0),
      logIntervalS: LOG_INTERVAL_S,
      fixCount: durationMin * 60,
    });
  }
}
