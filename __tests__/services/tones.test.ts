import { createDevice, type DeviceOptions } from '../support/device';

async function launchRecording(
  settings: DeviceOptions['settings'] = { areAlertTonesEnabled: true },
) {
  const device = await createDevice({ settings });
  const services = await device.launchServices();
  services.recording.startRecording();
  await device.advanceTime(0);
  return { ...device, services, playedTones: device.platform.state.playedTones };
}

const STAGE = {
  id: 'stage',
  name: 'Stage',
  unit: 'km' as const,
  rows: [
    { endDistance: 0.2, speed: 36, pauseS: 0 },
    { endDistance: 0.4, speed: 50, pauseS: 0 },
    { endDistance: null, speed: 36, pauseS: 0 },
  ],
};
const COUNTDOWN = [...Array(5).fill('countdown'), 'start'];

test('the last five seconds before a start time sound', async () => {
  const { services, advanceTime, playedTones } = await launchRecording();
  services.instruments.setStartTime(Date.now() + 20_000);
  await advanceTime(30_000);
  expect(playedTones).toEqual(COUNTDOWN);
});

test('a stage and a start time at the same instant sound once', async () => {
  const { services, advanceTime, playedTones } = await launchRecording();
  services.instruments.setStartTime(Date.now() + 20_000);
  services.recording.startStage(STAGE, { clock: 'rally', timeMs: Date.now() + 20_000 });
  await advanceTime(30_000);
  expect(playedTones).toEqual(COUNTDOWN);
});

test('a cleared start time is silent', async () => {
  const { services, advanceTime, playedTones } = await launchRecording();
  services.instruments.setStartTime(Date.now() + 20_000);
  services.instruments.setStartTime(null);
  await advanceTime(30_000);
  expect(playedTones).toEqual([]);
});

test('a confirmed reset sounds', async () => {
  const { services, advanceTime, playedTones } = await launchRecording();
  services.counters.pressResetPartial();
  await advanceTime(500);
  services.counters.pressResetPartial();
  expect(playedTones).toEqual(['reset']);
});

test('a loss of signal sounds once', async () => {
  const { driveAtSpeed, advanceTime, playedTones } = await launchRecording();
  await driveAtSpeed(200);
  await advanceTime(60_000);
  expect(playedTones).toEqual(['signalLost']);
});

test('alert tones are off by default', async () => {
  const { driveAtSpeed, advanceTime, playedTones } = await launchRecording({});
  await driveAtSpeed(200);
  await advanceTime(60_000);
  expect(playedTones).toEqual([]);
});

test('each speed change of a stage sounds', async () => {
  const { services, driveDistance, playedTones } = await launchRecording({});
  services.recording.startStage(STAGE, { clock: 'phone', timeMs: Date.now() });
  await driveDistance(600);
  expect(playedTones).toEqual(['speedChange', 'speedChange']);
});
