import { screen } from '@testing-library/react-native';
import { launchApp, launchAppOn, pressControl } from '../support/app';
import { expectCounters, expectValue, finishTrip, launchRecordingApp } from '../support/dashboard';
import { createDevice } from '../support/device';

test('acceptance 1: a fresh install shows 0.00 on both counters', async () => {
  await launchApp();
  expectCounters('0.00', '0.00');
});

test('acceptance 2: a route of 1.000 km shows 1.00 on both counters', async () => {
  const app = await launchRecordingApp();
  await app.driveDistance(1000);
  expectCounters('1.00', '1.00');
});

test('before Start, speed is live and the counters stay at 0.00', async () => {
  const app = await launchApp();
  await app.driveAtSpeed(200, 72);
  expectValue('speed', '72');
  expectCounters('0.00', '0.00');
});

test('a started trip waits for the first fix', async () => {
  await launchApp();
  await pressControl('Start');
  expect(screen.getByTestId('trip-status')).toHaveTextContent('Waiting');
});

test('distance driven while paused is not counted', async () => {
  const app = await launchRecordingApp();
  await app.driveDistance(300);
  await pressControl('Pause');
  await app.driveDistance(500);
  await pressControl('Resume');
  await app.driveDistance(200);
  expectCounters('0.50', '0.50');
});

test('after a crash the trip reopens paused with its distance and a notice', async () => {
  const app = await launchRecordingApp();
  await app.driveAtSpeed(400);
  await app.restartApp();
  expectCounters('0.40', '0.40');
  expect(screen.getByTestId('trip-status')).toHaveTextContent('Paused');
  expect(screen.getByText('Trip recovered')).toBeOnTheScreen();
});

test('a paused trip reopens with no recovery notice', async () => {
  const app = await launchRecordingApp();
  await pressControl('Pause');
  await app.restartApp();
  expect(screen.queryByText('Trip recovered')).toBeNull();
});

test('after 5 s with no fix the badge says so and the speed keeps its value', async () => {
  const app = await launchRecordingApp();
  await app.driveAtSpeed(100, 72);
  await app.advanceTime(5000);
  expect(screen.getByText('No fix')).toBeOnTheScreen();
  expectValue('speed', '72');
});

test('Finish returns the dashboard to 0.00', async () => {
  const app = await launchRecordingApp();
  await app.driveDistance(300);
  await finishTrip();
  await pressControl('Back');
  expectCounters('0.00', '0.00');
});

test('the screen stays awake from Start until Finish', async () => {
  const app = await launchRecordingApp();
  await pressControl('Pause');
  expect(app.platform.state.isKeptAwake).toBe(true);
  await finishTrip();
  expect(app.platform.state.isKeptAwake).toBe(false);
});

test('a failed write shows an error and the counting continues', async () => {
  const app = await launchRecordingApp();
  await app.fillDisk();
  await app.driveDistance(3000);
  expect(screen.getByText('Trip not saved')).toBeOnTheScreen();
  expectCounters('3.00', '3.00');
});

test('a failed write is repeated with the next fix', async () => {
  const app = await launchRecordingApp();
  await app.fillDisk();
  await app.driveDistance(3000);
  await app.freeDisk();
  await app.parkCar(1);
  await app.restartApp();
  expectCounters('3.00', '3.00');
});

test('a database that fails to open shows Retry and keeps its trip', async () => {
  const device = await createDevice();
  const openDatabase = jest.spyOn(device.platform, 'openDatabase');
  const app = await launchAppOn(device);
  await pressControl('Start');
  await app.driveDistance(400);
  openDatabase.mockRejectedValueOnce(new Error('database is locked'));
  await app.restartApp();
  expect(screen.getByText('Your trips could not be opened')).toBeOnTheScreen();
  await pressControl('Retry');
  expectCounters('0.40', '0.40');
});
