import { computeFactor } from '../../src/core/calibration/factor';
import { createDevice } from '../support/device';

async function launchServices() {
  const device = await createDevice();
  const services = await device.launchServices();
  return { ...device, services, getTrip: () => services.stores.session.getState().trip };
}

describe('the first fix', () => {
  test('the step that leads to it is not counted', async () => {
    const { services, driveAtSpeed, driveWithoutSignal, emitFix, getTrip } = await launchServices();
    await driveAtSpeed(100);
    services.recording.startRecording();
    await driveWithoutSignal(25, 1);
    await emitFix(90);
    expect(getTrip().drivenM).toBe(0);
  });

  test('drift from before Start is not counted', async () => {
    const { services, vehicle, parkCar, driveDistance, getTrip } = await launchServices();
    for (let second = 0; second < 15; second++) {
      vehicle.advance(1);
      await parkCar(1);
    }
    services.recording.startRecording();
    await driveDistance(500);
    expect(getTrip().drivenM).toBeCloseTo(500);
  });

  test.each([40, 600])(
    'a cached fix that is %i s old adds no distance and no gap',
    async (ageS) => {
      const { services, vehicle, driveWithoutSignal, parkCar, getTrip } = await launchServices();
      const cachedFix = vehicle.createFix(Date.now(), 20);
      await driveWithoutSignal(600, ageS);
      services.recording.startRecording();
      await services.recording.handleFixes([cachedFix]);
      await parkCar(3);
      expect(getTrip()).toMatchObject({ drivenM: 0, maxSpeedMps: 0, gaps: [] });
    },
  );
});

test('a fix that arrives during a transaction is stored by the next one', async () => {
  const { services, connection, vehicle } = await launchServices();
  const handleFixAt = (second: number) =>
    services.recording.handleFixes([vehicle.createFix(Date.now() + second * 1000, 0)]);
  services.recording.startRecording();
  const { run } = connection;
  jest.spyOn(connection, 'run').mockImplementationOnce((sql, parameters) => {
    void handleFixAt(1);
    return run(sql, parameters);
  });
  await handleFixAt(0);
  await services.retryFailedWrites();
  expect(await connection.getAll('SELECT point_index FROM track_points', [])).toHaveLength(2);
});

describe('a calibration run', () => {
  async function launchCalibration() {
    const app = await launchServices();
    await app.driveAtSpeed(100, 72);
    return { ...app, getRun: () => app.services.stores.session.getState().calibrationRun! };
  }

  test('Start and Stop count from the taps when the car passes the marks at speed', async () => {
    const { services, advanceTime, driveWithoutSignal, driveAtSpeed, getRun } =
      await launchCalibration();
    await advanceTime(100);
    services.recording.startCalibrationRun();
    await driveWithoutSignal(20, 0.9);
    await driveAtSpeed(1000, 72);
    await advanceTime(900);
    services.recording.stopCalibrationRun();
    await driveWithoutSignal(20, 0.1);
    await driveAtSpeed(100, 72);
    expect(getRun().measuredM).toBeCloseTo(18 + 1000 + 18);
  });

  test('Stop without a current fix marks it incomplete', async () => {
    const { services, driveAtSpeed, driveWithoutSignal, getRun } = await launchCalibration();
    services.recording.startCalibrationRun();
    await driveAtSpeed(1000, 72);
    await driveWithoutSignal(150, 8);
    services.recording.stopCalibrationRun();
    expect(computeFactor(getRun(), 1050).status).toBe('signalLost');
  });

  test.each([
    [1500, true],
    [0.5, false],
  ])('a long gap of %d m makes it incomplete: %s', async (distanceM, expected) => {
    const { services, driveWithoutSignal, emitFix, getRun } = await launchCalibration();
    services.recording.startCalibrationRun();
    await driveWithoutSignal(distanceM, 65);
    await emitFix();
    expect(getRun().hasLostSignal).toBe(expected);
  });
});
