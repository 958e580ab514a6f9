import { EXPORT_FORMAT_NAMES } from '../../src/core/export/formats';
import type { ExportOptions } from '../../src/services/trips/exportChunks';
import { createDevice, type DeviceOptions } from '../support/device';
import { addTrip, parseExport, spyOnTrackQueries } from '../support/trips';

const GPX_OPTIONS: ExportOptions = {
  formatName: 'gpx',
  includesTrack: true,
  includesWaypoints: true,
};

async function launchTripServices(options?: DeviceOptions) {
  const device = await createDevice(options);
  const services = await device.launchServices();
  const files = device.platform.exportFiles;

  async function exportAndParse(tripId: string, changes: Partial<ExportOptions> = {}) {
    const exportOptions = { ...GPX_OPTIONS, ...changes };
    expect(await services.exports.shareTrip(tripId, exportOptions)).toBe('shared');
    return parseExport(exportOptions.formatName, files.sharedFiles.at(-1)!.text);
  }

  function startTrip() {
    services.recording.startRecording();
    return services.stores.session.getState().trip.id;
  }

  return { device, services, files, exportAndParse, startTrip };
}

describe.each(EXPORT_FORMAT_NAMES)('%s', (formatName) => {
  test('a pause and a gap each start a segment', async () => {
    const { device, services, exportAndParse, startTrip } = await launchTripServices();
    const tripId = startTrip();
    await device.driveDistance(100);
    services.recording.pauseRecording();
    services.recording.startRecording();
    await device.driveDistance(100);
    await device.driveWithoutSignal(1000, 90);
    await device.driveDistance(100);
    expect((await exportAndParse(tripId, { formatName })).segments).toHaveLength(3);
  });

  test('a German export has decimal points', async () => {
    const { device, services, exportAndParse, startTrip } = await launchTripServices({
      settings: { language: 'de' },
    });
    const tripId = startTrip();
    await device.driveDistance(250);
    services.instruments.addWaypoint();
    const { lat, lon, altM } = device.vehicle.createFix(0, 0);
    expect((await exportAndParse(tripId, { formatName })).waypoints).toMatchObject([
      {
        position: [expect.closeTo(lon, 6), expect.closeTo(lat, 6), expect.closeTo(altM!, 0)],
        comment: 'Bild 0, 0.25 km',
      },
    ]);
  });
});

test('a long trip is read in pages and loses no point', async () => {
  const { device, services, exportAndParse } = await launchTripServices();
  const tripId = await addTrip(services, { fixCount: 2500 });
  const queries = spyOnTrackQueries(device);
  expect((await exportAndParse(tripId)).segments.flat()).toHaveLength(2500);
  expect(queries).toHaveLength(3);
});

test('more waypoints than one page are all exported in order', async () => {
  const { services, exportAndParse } = await launchTripServices();
  const waypointTexts = Array.from({ length: 250 }, (_, index) => `Gate ${index}`);
  const tripId = await addTrip(services, { fixCount: 600, waypointTexts });
  expect((await exportAndParse(tripId)).waypoints.map(({ text }) => text)).toEqual(waypointTexts);
});

test('progress rises with each page to 1', async () => {
  const { services } = await launchTripServices();
  const tripId = await addTrip(services, { fixCount: 2500 });
  const values: number[] = [];
  await services.exports.shareTrip(tripId, GPX_OPTIONS, {
    onProgress: (value) => values.push(value),
  });
  expect(values).toEqual([0, 0.4, 0.8, 1, 1]);
});

test('an open trip with unsaved points is not exported without them', async () => {
  const { device, services, startTrip } = await launchTripServices();
  const tripId = startTrip();
  await device.emitFix();
  await device.fillDisk();
  await device.driveDistance(3000);
  expect(await services.exports.shareTrip(tripId, GPX_OPTIONS)).toBe('unsaved');
});

test('a stored trip is exported while another cannot be saved', async () => {
  const { device, services, startTrip } = await launchTripServices();
  const tripId = await addTrip(services);
  startTrip();
  await device.fillDisk();
  await device.driveDistance(3000);
  expect(await services.exports.shareTrip(tripId, GPX_OPTIONS)).toBe('shared');
});

type Launched = Awaited<ReturnType<typeof launchTripServices>>;

function throwError(): never {
  throw new Error('Injected failure');
}

describe.each<[string, (launched: Launched) => unknown]>([
  ['storageFull', ({ files }) => files.limitChunkCount(2)],
  ['write', ({ files }) => jest.spyOn(files, 'createFile').mockImplementation(throwError)],
  ['share', ({ files }) => jest.spyOn(files, 'shareFile').mockImplementation(throwError)],
  [
    'read',
    ({ device }) => device.connection.execute('DELETE FROM track_points WHERE point_index = 5'),
  ],
])('the failure %s', (failure, injectFailure) => {
  test('is named and leaves no file', async () => {
    const launched = await launchTripServices();
    const tripId = await addTrip(launched.services, { waypointTexts: ['Ford'] });
    await injectFailure(launched);
    expect(await launched.services.exports.shareTrip(tripId, GPX_OPTIONS)).toBe(failure);
    expect(launched.files.chunksByFileName.size).toBe(0);
  });
});

test('a full disk leaves the trip untouched', async () => {
  const { services, files, exportAndParse } = await launchTripServices();
  const tripId = await addTrip(services, { waypointTexts: ['Ford'] });
  await exportAndParse(tripId);
  files.limitChunkCount(2);
  await services.exports.shareTrip(tripId, GPX_OPTIONS);
  files.limitChunkCount(Infinity);
  await exportAndParse(tripId);
  expect(files.sharedFiles[1]).toEqual(files.sharedFiles[0]);
});

test('the next launch deletes old exports', async () => {
  const { device, services, files, exportAndParse } = await launchTripServices();
  await exportAndParse(await addTrip(services));
  await device.launchServices();
  expect(files.chunksByFileName.size).toBe(0);
});

test('start-up succeeds when old exports cannot be deleted', async () => {
  const device = await createDevice();
  jest.spyOn(device.platform.exportFiles, 'deleteAllFiles').mockImplementation(throwError);
  const services = await device.launchServices();
  expect(services.stores.startup.getState().status).toBe('ready');
});
