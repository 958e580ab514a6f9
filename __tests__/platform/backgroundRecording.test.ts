import { getFormatter } from '../../src/core/format/formatter';
import { ACCESS_POLL_INTERVAL_MS } from '../../src/services/recording/locationService';
import { NATIVE_LATENCY_MS } from './support/expoModules';
import { GRANTED, nativeState } from './support/nativeState';
import { createPhone, SPEED_MPS, startRecording, type Phone } from './support/phone';

const DENIED = { status: 'denied', granted: false, canAskAgain: true };

let phone: Phone;
beforeEach(async () => {
  phone = await createPhone();
});

test('1 km driven while hidden, in batches and across returns to the app, adds 1.00', async () => {
  const { services, getTrip } = await startRecording(phone);
  for (let quarterIndex = 0; quarterIndex < 4; quarterIndex++) {
    await phone.setAppState('background');
    await phone.driveSeconds(10, 4);
    await phone.setAppState('active');
  }
  await phone.advanceTime(3000);
  services.readings.refreshReadings();

  const { totalM } = services.stores.readings.getState();
  expect(getFormatter('en', 'km').formatDistance(totalM)).toBe('1.00');
  expect(getTrip().drivenM).toBeCloseTo(1000, 3);
  expect(phone.loggedErrors).toEqual([]);
});

test('fixes received while hidden are stored without a return to the app', async () => {
  await startRecording(phone);
  await phone.setAppState('background');
  await phone.driveSeconds(40, 5);
  expect(await phone.connection.getAll('SELECT round(driven_m) AS m FROM trips', [])).toEqual([
    { m: 1000 },
  ]);
});

test('moving from the watcher to the task and back adds no ascent or descent', async () => {
  nativeState.backgroundPermission = DENIED;
  const { getTrip } = await startRecording(phone);
  for (const backgroundPermission of [DENIED, GRANTED, DENIED]) {
    nativeState.backgroundPermission = backgroundPermission;
    await phone.driveSeconds(20);
  }
  expect(nativeState.taskStartCount).toBe(1);
  expect(getTrip().drivenM).toBeCloseTo(60 * SPEED_MPS, 0);
  expect(getTrip().elevation).toMatchObject({ ascentM: 0, descentM: 0 });
});

describe('the running source', () => {
  test('is the watcher before Start', async () => {
    await phone.launch();
    expect(phone.listRunningSources()).toEqual(['watcher']);
  });

  test('is the task alone during a trip', async () => {
    await startRecording(phone);
    expect(phone.listRunningSources()).toEqual(['task']);
  });

  test('is the task during a calibration run with no trip', async () => {
    const services = await phone.launch();
    services.recording.startCalibrationRun();
    await phone.flushUpdates();
    expect(phone.listRunningSources()).toEqual(['task']);
  });

  test('is none, with no timer, while the app is hidden and the trip is paused', async () => {
    const { services } = await startRecording(phone);
    services.recording.pauseRecording();
    await phone.setAppState('background');
    expect(phone.listRunningSources()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([0, 1, 2, 3].map((halfCount) => (halfCount * NATIVE_LATENCY_MS) / 2))(
    'is one task after Start, Pause and Start %d ms apart',
    async (intervalMs) => {
      const { recording, stores } = await phone.launch();
      recording.startRecording();
      await phone.advanceTime(intervalMs);
      recording.pauseRecording();
      await phone.advanceTime(intervalMs);
      recording.startRecording();
      await phone.driveSeconds(41);
      expect(phone.listRunningSources()).toEqual(['task']);
      expect(stores.session.getState().trip.drivenM).toBeCloseTo(1000, 3);
      expect(phone.loggedErrors).toEqual([]);
    },
  );

  test('is one watcher after a Pause that overlaps the start of the task', async () => {
    const { recording } = await phone.launch();
    recording.startRecording();
    await phone.advanceTime(NATIVE_LATENCY_MS / 2);
    recording.pauseRecording();
    await phone.flushUpdates();
    expect(phone.listRunningSources()).toEqual(['watcher']);
  });

  test('is a new watcher after even a brief stay in the background', async () => {
    await phone.launch();
    const [firstWatcher] = nativeState.watchers;
    phone.changeAppState('background');
    await phone.setAppState('active');
    expect(phone.listRunningSources()).toEqual(['watcher']);
    expect(nativeState.watchers).not.toContain(firstWatcher);
  });

  test('is a new watcher after the previous one ended with an error', async () => {
    await phone.launch();
    const [firstWatcher] = nativeState.watchers;
    firstWatcher?.onError('Cannot obtain current location');
    await phone.advanceTime(ACCESS_POLL_INTERVAL_MS + NATIVE_LATENCY_MS);
    expect(phone.listRunningSources()).toEqual(['watcher']);
    expect(nativeState.watchers).not.toContain(firstWatcher);
  });
});

describe('a task left by a process that has ended', () => {
  test('is replaced by the watcher when the user opens the app', async () => {
    await startRecording(phone);
    await phone.launch();
    expect(phone.listRunningSources()).toEqual(['watcher']);
  });

  test('waits for start-up, leaves the trip paused and stops when it runs with no UI', async () => {
    await startRecording(phone);
    await phone.driveSeconds(40);
    const services = phone.createProcess('background');
    const statusAfterTask = phone
      .runTask(phone.createTaskData())
      .then(() => services.stores.startup.getState().status);
    await phone.flushUpdates();
    await Promise.all([services.start(), phone.flushUpdates()]);

    expect(await statusAfterTask).toBe('ready');
    expect(phone.listRunningSources()).toEqual([]);
    expect(
      await phone.connection.getAll('SELECT status, round(driven_m) AS m FROM trips', []),
    ).toEqual([{ status: 'paused', m: 1000 }]);
  });

  test('stops itself when start-up fails', async () => {
    await startRecording(phone);
    nativeState.database = null;
    const services = phone.createProcess('background');
    await Promise.all([
      phone.runTask(phone.createTaskData()),
      services.start(),
      phone.flushUpdates(),
    ]);
    expect(services.stores.startup.getState().status).toBe('failed');
    expect(phone.listRunningSources()).toEqual([]);
  });
});

test('a task error with no data is logged and the count continues', async () => {
  const { getTrip } = await startRecording(phone);
  await phone.runTask(null, { code: 0, message: 'locationUnknown' });
  await phone.driveSeconds(40);
  expect(phone.loggedErrors).toEqual([new Error('Location task error 0: locationUnknown')]);
  expect(phone.listRunningSources()).toEqual(['task']);
  expect(getTrip().drivenM).toBeCloseTo(1000, 3);
});

describe('a task that cannot start', () => {
  beforeEach(() => {
    nativeState.taskStartError = new Error('Foreground service not allowed');
  });

  test('sets the warning, is logged once and leaves the watcher counting', async () => {
    const { services, getTrip } = await startRecording(phone);
    await phone.driveSeconds(40);
    expect(services.stores.location.getState().hasBackgroundStartFailed).toBe(true);
    expect(phone.loggedErrors).toEqual([nativeState.taskStartError]);
    expect(phone.listRunningSources()).toEqual(['watcher']);
    expect(getTrip().drivenM).toBeCloseTo(1000, 3);
  });

  test('is retried until it starts', async () => {
    const { services } = await startRecording(phone);
    nativeState.taskStartError = null;
    await phone.driveSeconds(5);
    expect(services.stores.location.getState().hasBackgroundStartFailed).toBe(false);
    expect(phone.listRunningSources()).toEqual(['task']);
  });
});

describe('location switched off', () => {
  test('before Start delays the task until it is on again, with no change of app state', async () => {
    nativeState.isLocationEnabled = false;
    await startRecording(phone);
    expect(phone.listRunningSources()).toEqual([]);
    nativeState.isLocationEnabled = true;
    await phone.driveSeconds(5);
    expect(nativeState.isTaskDelivering).toBe(true);
  });

  test('and on again while the app is hidden continues the count', async () => {
    const { getTrip } = await startRecording(phone);
    nativeState.isLocationEnabled = false;
    await phone.setAppState('background');
    nativeState.isLocationEnabled = true;
    await phone.driveSeconds(40);
    expect(getTrip().drivenM).toBeCloseTo(1000, 3);
  });
});

describe('start-up', () => {
  test('succeeds when the permission cannot be read, and the watcher starts later', async () => {
    nativeState.permissionReadError = new Error('Permissions module is unavailable');
    const services = await phone.launch();
    expect(services.stores.startup.getState().status).toBe('ready');
    nativeState.permissionReadError = null;
    await phone.advanceTime(ACCESS_POLL_INTERVAL_MS);
    expect(phone.listRunningSources()).toEqual(['watcher']);
  });

  test('leaves one watcher when it runs twice', async () => {
    const services = await phone.launch();
    await Promise.all([services.start(), phone.flushUpdates()]);
    expect(phone.listRunningSources()).toEqual(['watcher']);
  });
});
