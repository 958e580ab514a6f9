import { screen } from '@testing-library/react-native';
import { launchApp, press } from '../support/app';
import { expectCounters, expectValue, launchRecordingApp } from '../support/dashboard';

test('acceptance 1: a fresh install shows 0.00 on both counters', async () => {
  await launchApp();
  expectCounters('0.00', '0.00');
});

test('acceptance 2: a route of 1.000 km shows 1.00 on both counters', async () => {
  const app = await launchRecordingApp();
  await app.drive(1000);
  expectCounters('1.00', '1.00');
});

test('before Start, speed is live and the counters stay at 0.00', async () => {
  const app = await launchApp();
  await app.cruise(200, 72);
  expectValue('speed', '72');
  expectCounters('0.00', '0.00');
});

test('a started trip waits for the first fix', async () => {
  await launchApp();
  await press('Start');
  expect(screen.getByTestId('trip-status')).toHaveTextContent('Waiting');
});

test('distance driven while paused is not counted', async () => {
  const app = await launchRecordingApp();
  await app.drive(300);
  await press('Pause');
  await app.drive(500);
  await press('Resume');
  await app.drive(200);
  expectCounters('0.50', '0.50');
});

test('after a crash the trip reopens paused with its distance and a notice', async () => {
  const app = await launchRecordingApp();
  await app.cruise(400);
  await app.restart();
  expectCounters('0.40', '0.40');
  expect(screen.getByTestId('trip-status')).toHaveTextContent('Paused');
  expect(screen.getByText('Trip recovered')).toBeOnTheScreen();
});
