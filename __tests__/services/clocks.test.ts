import { createDevice } from '../support/device';

async function launchRecording() {
  const device = await createDevice();
  const services = await device.launchServices();
  services.recording.startRecording();
  await device.advanceTime(0);
  let receiverTimeMs = Date.now() - 180_000;

  /** Drives at 25 m/s with a receiver whose clock is three minutes behind the phone's. */
  async function driveSeconds(secondCount: number) {
    for (let second = 0; second < secondCount; second++) {
      await device.advanceTime(1000);
      device.vehicle.advance(25);
      await services.recording.handleFixes([
        device.vehicle.createFix((receiverTimeMs += 1000), 25),
      ]);
    }
  }
  await driveSeconds(1);
  return { ...device, services, driveSeconds };
}

test('a reset is placed correctly when the receiver’s clock differs from the phone’s', async () => {
  const { services, driveSeconds } = await launchRecording();
  await driveSeconds(10);
  services.counters.pressResetPartial();
  await driveSeconds(1);
  services.counters.pressResetPartial();
  await driveSeconds(3);
  expect(services.stores.readings.getState().partialM).toBeCloseTo(100);
});

test('setting the phone’s clock back does not stop the counters', async () => {
  const { services, driveSeconds } = await launchRecording();
  services.counters.pressResetPartial();
  await driveSeconds(1);
  services.counters.pressResetPartial();
  jest.setSystemTime(Date.now() - 3_600_000);
  await driveSeconds(19);
  expect(services.stores.session.getState().trip.counters.partial.countedM).toBeCloseTo(500);
});

test('a backlog delivered one fix at a time is placed before a reset that it precedes', async () => {
  const { services, vehicle, advanceTime } = await launchRecording();
  const backlog = [];
  const lastTimestampMs = services.stores.session.getState().receiver.odometer!.lastFix.timestampMs;
  for (let second = 1; second <= 20; second++) {
    vehicle.advance(25);
    backlog.push(vehicle.createFix(lastTimestampMs + second * 1000, 25));
  }
  await advanceTime(19_000);
  services.counters.pressResetPartial();
  await advanceTime(1000);
  services.counters.pressResetPartial();
  for (const fix of backlog) await services.recording.handleFixes([fix]);
  expect(services.stores.readings.getState().partialM).toBeCloseTo(25);
});

test('setting the clock back after a reset during a pause does not stop the partial', async () => {
  const { services, advanceTime, driveSeconds } = await launchRecording();
  services.recording.pauseRecording();
  services.counters.pressResetPartial();
  await advanceTime(500);
  services.counters.pressResetPartial();
  services.recording.startRecording();
  jest.setSystemTime(Date.now() - 3_600_000);
  await driveSeconds(21);
  expect(services.stores.session.getState().trip.counters.partial.countedM).toBeCloseTo(500);
});
