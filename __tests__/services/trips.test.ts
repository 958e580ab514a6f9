import { addSampleTrips } from '../../dev/samples/sampleTrips';
import { createDevice } from '../support/device';
import { addTrip, countRows, spyOnTrackQueries } from '../support/trips';

async function launchTripServices() {
  const device = await createDevice();
  return { device, services: await device.launchServices() };
}

test('start-up and a list of 1,000 trips read no track points', async () => {
  const { device, services } = await launchTripServices();
  for (let index = 0; index < 999; index++) await addTrip(services, { fixCount: 2 });
  services.recording.startRecording();
  await device.driveDistance(100);
  services.dispose();

  const rowCounts = spyOnTrackQueries(device);
  const relaunched = await device.launchServices();
  expect(await relaunched.trips.listTrips()).toHaveLength(1000);
  expect(rowCounts).toEqual([]);
});

test('the summary of a long trip reads no points, and its drawings read 1,000', async () => {
  const { device, services } = await launchTripServices();
  const tripId = await addTrip(services, { fixCount: 3500 });
  const rowCounts = spyOnTrackQueries(device);
  await services.trips.loadTripDetail(tripId);
  await services.trips.loadTrackSample(tripId);
  expect(rowCounts).toEqual([1000]);
});

test('deleting a trip removes its points and waypoints, and no others', async () => {
  const { device, services } = await launchTripServices();
  await addTrip(services, { fixCount: 10, waypointTexts: ['Kept'] });
  await services.trips.deleteTrip(await addTrip(services, { waypointTexts: ['A', 'B'] }));
  expect(await countRows(device, 'track_points')).toBe(10);
  expect(await countRows(device, 'waypoints')).toBe(1);
});

test('the open trip cannot be deleted', async () => {
  const { services } = await launchTripServices();
  services.recording.startRecording();
  const { id } = services.stores.session.getState().trip;
  await expect(services.trips.deleteTrip(id)).rejects.toThrow('is open');
});

test('the open trip keeps a new name as it records', async () => {
  const { device, services } = await launchTripServices();
  services.recording.startRecording();
  await services.trips.renameTrip(services.stores.session.getState().trip.id, "Rob's; --");
  await device.driveDistance(100);
  expect(await services.trips.listTrips()).toMatchObject([{ name: "Rob's; --" }]);
});

test('a waypoint text of 201 characters is rejected', async () => {
  const { services } = await launchTripServices();
  await expect(services.trips.setWaypointText('id', 'x'.repeat(201))).rejects.toThrow('201');
});

test('a waypoint keeps the text after a NUL character', async () => {
  const { services } = await launchTripServices();
  const tripId = await addTrip(services, { waypointTexts: [''] });
  await services.trips.setWaypointText(`${tripId}-1`, 'keep\0 left');
  expect((await services.trips.loadTripDetail(tripId))?.waypoints[0]?.text).toBe('keep left');
});

test('sample trips leave the open trip alone', async () => {
  const { device, services } = await launchTripServices();
  services.recording.startRecording();
  await device.driveDistance(100);
  const [openTrip] = await services.trips.listTrips();
  await addSampleTrips(services);
  const finishedTrip = expect.objectContaining({ status: 'finished' });
  expect(await services.trips.listTrips()).toEqual([
    openTrip,
    finishedTrip,
    finishedTrip,
    finishedTrip,
  ]);
});

describe('with a trip that finished on a full disk', () => {
  async function finishOnFullDisk() {
    const { device, services } = await launchTripServices();
    const oldTripId = await addTrip(services, { fixCount: 1000 });
    services.recording.startRecording();
    await device.emitFix();
    await device.fillDisk();
    await device.driveDistance(3000);
    return { device, services, oldTripId, tripId: await services.recording.finishTrip() };
  }

  test('its outdated row is not offered as its detail', async () => {
    const { services, tripId } = await finishOnFullDisk();
    expect(await services.trips.loadTripDetail(tripId)).toBeNull();
  });

  test('deleting an old trip stores it in full', async () => {
    const { device, services, oldTripId } = await finishOnFullDisk();
    await services.trips.deleteTrip(oldTripId);
    expect(await device.connection.getAll('SELECT status, driven_m FROM trips', [])).toEqual([
      { status: 'finished', driven_m: expect.closeTo(3000, 0) },
    ]);
  });

  test('once deleted, it does not return when space is free', async () => {
    const { device, services, oldTripId, tripId } = await finishOnFullDisk();
    await services.trips.deleteTrip(tripId);
    await device.freeDisk();
    expect(await services.trips.listTrips()).toMatchObject([{ id: oldTripId }]);
  });
});

test('an open trip that was never stored is listed', async () => {
  const { device, services } = await launchTripServices();
  jest.spyOn(device.connection, 'run').mockRejectedValue(new Error('database or disk is full'));
  services.recording.startRecording();
  expect(await services.trips.listTrips()).toMatchObject([{ status: 'recording' }]);
});
