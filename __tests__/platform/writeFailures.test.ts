import * as fc from 'fast-check';
import { IDLE_TRIP } from '../../src/core/trip/trip';
import type { Services } from '../../src/services/createServices';
import { nativeState } from './support/nativeState';
import { createPhone, SPEED_MPS, startRecording, type Phone } from './support/phone';

interface StoredTrip {
  id: string;
  status: string;
  drivenM: number;
  pointCount: number;
  pointRowCount: number;
  nextPointIndex: number;
  lastPointDrivenM: number;
  waypointRowCount: number;
  nextWaypointNumber: number | null;
}

function listStoredTrips(phone: Phone) {
  return phone.connection.getAll<StoredTrip>(
    `SELECT id, status, trips.driven_m AS drivenM, point_count AS pointCount,
       count(point_index) AS pointRowCount,
       coalesce(max(point_index) + 1, 0) AS nextPointIndex,
       coalesce(max(track_points.driven_m), 0) AS lastPointDrivenM,
       (SELECT count(*) FROM waypoints WHERE waypoints.trip_id = trips.id) AS waypointRowCount,
       json_extract(state, '$.nextWaypointNumber') AS nextWaypointNumber
     FROM trips LEFT JOIN track_points ON trip_id = id GROUP BY id`,
    [],
  );
}

test('a full disk for ten minutes loses no distance and no point once space returns', async () => {
  const phone = await createPhone();
  const { services } = await startRecording(phone);
  await phone.setAppState('background');
  await phone.fillDisk();
  await phone.driveSeconds(600, 5);
  expect(services.stores.faults.getState().tripWrite).toBe(true);

  await phone.freeDisk();
  await phone.driveSeconds(1);
  expect(services.stores.faults.getState().tripWrite).toBe(false);
  expect(await listStoredTrips(phone)).toMatchObject([
    { drivenM: expect.closeTo(601 * SPEED_MPS, 2), pointRowCount: 602 },
  ]);
});

const COMMANDS = {
  start: ({ recording }) => recording.startRecording(),
  pause: ({ recording }) => recording.pauseRecording(),
  finish: ({ recording }) => void recording.finishTrip(),
  addWaypoint: ({ instruments }) => instruments.addWaypoint(),
  resetPartial: ({ counters }) => counters.pressResetPartial(),
  nudge: ({ counters }) => counters.nudge(1),
  nextNote: ({ counters }) => counters.stepNote(1),
  reverse: ({ counters }) => counters.setCountingMode('reverse'),
  undo: ({ counters }) => counters.undoCorrection(),
} satisfies Record<string, (services: Services) => void>;

const driveEvent = fc.record({
  kind: fc.constant('drive'),
  durationS: fc.integer({ min: 1, max: 30 }),
  batchSize: fc.integer({ min: 1, max: 5 }),
});
const commandEvent = fc.record({
  kind: fc.constant('command'),
  name: fc.constantFrom('start', ...(Object.keys(COMMANDS) as (keyof typeof COMMANDS)[])),
});
const systemEvent = fc.record({
  kind: fc.constantFrom('fillDisk', 'freeDisk', 'hide', 'show', 'restart'),
});
const failureEvent = fc.record({ kind: fc.constant('failStatement'), index: fc.nat({ max: 6 }) });
const events = fc.array(
  fc.oneof(driveEvent, commandEvent, commandEvent, systemEvent, failureEvent),
  { minLength: 15, maxLength: 40 },
);

function expectConsistentTrips(trips: StoredTrip[]) {
  expect(trips.filter(({ status }) => status !== 'finished').length).toBeLessThanOrEqual(1);
  for (const trip of trips) {
    expect(trip).toMatchObject({
      pointRowCount: trip.pointCount,
      nextPointIndex: trip.pointCount,
      lastPointDrivenM: trip.drivenM,
    });
    if (trip.nextWaypointNumber) expect(trip.waypointRowCount).toBe(trip.nextWaypointNumber - 1);
  }
}

test('random commands, fixes, write failures and restarts keep the stored trip consistent', async () => {
  const property = fc.asyncProperty(events, async (eventList) => {
    const phone = await createPhone();
    let { services } = await startRecording(phone);
    /** The trips that the present process has counted. A restart may lose unsaved changes. */
    const drivenMByTripId = new Map<string, number>();
    for (const event of eventList) {
      if (event.kind === 'drive') await phone.driveSeconds(event.durationS, event.batchSize);
      if (event.kind === 'command') COMMANDS[event.name](services);
      if (event.kind === 'failStatement') nativeState.statementCountBeforeFailure = event.index;
      if (event.kind === 'fillDisk') await phone.fillDisk();
      if (event.kind === 'freeDisk') await phone.freeDisk();
      if (event.kind === 'hide') phone.changeAppState('background');
      if (event.kind === 'show') phone.changeAppState('active');
      if (event.kind === 'restart') {
        services = await phone.launch();
        drivenMByTripId.clear();
      }
      await phone.flushUpdates();
      const { trip } = services.stores.session.getState();
      if (trip.status !== 'idle') drivenMByTripId.set(trip.id, trip.drivenM);
      expectConsistentTrips(await listStoredTrips(phone));
      expect(phone.listRunningSources().length).toBeLessThanOrEqual(1);
    }

    await phone.freeDisk();
    nativeState.statementCountBeforeFailure = Infinity;
    await services.retryFailedWrites();
    const { trip } = services.stores.session.getState();
    const restoredTrip = (await phone.launch()).stores.session.getState().trip;
    const storedTrips = await listStoredTrips(phone);
    expectConsistentTrips(storedTrips);
    for (const [id, drivenM] of drivenMByTripId) {
      expect(storedTrips).toContainEqual(expect.objectContaining({ id, drivenM }));
    }
    // The dashboard's state before Start is never stored.
    const { id, counters, noteNumber } = trip.status === 'idle' ? IDLE_TRIP : trip;
    expect(restoredTrip).toMatchObject({ id, counters, noteNumber });
  });
  await fc.assert(property, { numRuns: 40 });
});
