import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import storedRecords from '../fixtures/storage-v2.json';
import { createDevice } from '../support/device';

async function launchWithReleasedData() {
  const device = await createDevice();
  await device.connection.execute(
    readFileSync(join(__dirname, '../fixtures/database-v2.sql'), 'utf8'),
  );
  for (const [key, record] of Object.entries(storedRecords)) {
    device.platform.state.storedItems.set(key, JSON.stringify(record));
  }
  return { ...device, services: await device.launchServices() };
}

describe('data stored by schema version 2', () => {
  test('the finished trip keeps its distance and waypoint', async () => {
    const { services } = await launchWithReleasedData();
    expect(await services.trips.loadTripDetail('id-1')).toMatchObject({
      summary: { drivenM: expect.closeTo(100), pointCount: 6 },
      waypoints: [{ text: 'Ford, keep left' }],
    });
  });

  test('the open trip keeps its note, mode, gap and stage', async () => {
    const { services } = await launchWithReleasedData();
    expect(services.stores.session.getState().trip).toMatchObject({
      status: 'paused',
      noteNumber: 1,
      modeHistory: { current: 'hold' },
      gaps: { length: 1 },
      stageRun: { stage: { name: 'Fafe' } },
    });
  });

  test('the open trip counts on from its typed total with its factor', async () => {
    const { services, driveDistance } = await launchWithReleasedData();
    services.counters.setCountingMode('forward');
    services.recording.startRecording();
    await driveDistance(200);
    expect(services.stores.readings.getState().totalM).toBeCloseTo(1210);
  });

  test('the saved stage keeps its rows', async () => {
    const { services } = await launchWithReleasedData();
    expect(await services.stages.listStages()).toMatchObject([
      { rows: [{ speed: 49.9 }, { pauseS: 15 }] },
    ]);
  });

  test('the settings and stopwatches keep their values', async () => {
    const { settings, timers } = (await launchWithReleasedData()).services.stores;
    expect({ settings: settings.getState(), timers: timers.getState() }).toMatchObject(
      storedRecords,
    );
  });
});
