import { act, screen } from '@testing-library/react-native';
import { getControl, launchApp, pressControl, type RunningApp } from '../support/app';
import {
  expectCounters,
  expectDeviation,
  launchRecordingApp,
  selectMode,
  setTotal,
} from '../support/dashboard';

const SHORT_TABLE = [
  [0.5, 36],
  [1, 72],
] as const;

async function startStage(
  app: RunningApp,
  table: readonly (readonly [number, number])[],
  delayMs = 0,
) {
  const rows = table.map(([endDistance, speed]) => ({ endDistance, speed, pauseS: 0 }));
  await act(async () =>
    app.services.recording.startStage(
      { id: 'stage', name: 'Stage', unit: 'km', rows },
      { clock: 'rally', timeMs: Date.now() + delayMs },
    ),
  );
  await app.emitFix();
}

async function launchStage() {
  const app = await launchApp();
  await startStage(app, SHORT_TABLE);
  return app;
}

const getDeviationS = () =>
  parseFloat(screen.getByTestId('deviation-seconds').props.children[0].replace('−', '-'));

test('a car that follows the 31/29/17 table stays within 0.5 s, across partial resets', async () => {
  const app = await launchApp();
  await startStage(app, [
    [5, 31],
    [10, 29],
    [12, 17],
  ]);
  const deviationsS = [];
  for (const speedKmh of [...Array(20).fill(31), ...Array(20).fill(29), ...Array(8).fill(17)]) {
    await app.driveAtSpeed(240, speedKmh);
    await pressControl('Reset partial');
    await app.driveAtSpeed(5, speedKmh);
    await pressControl('Confirm');
    await app.driveAtSpeed(5, speedKmh);
    deviationsS.push(Math.abs(getDeviationS()));
  }
  expect(Math.max(...deviationsS)).toBeLessThan(0.5);
  expectCounters('12.00', '0.01');
});

test('arming zeroes both counters and shows a countdown', async () => {
  const app = await launchRecordingApp();
  await app.driveDistance(300);
  await startStage(app, SHORT_TABLE, 30_000);
  expectCounters('0.00', '0.00');
  expect(screen.getByTestId('stage-countdown')).toHaveTextContent('−0:30');
});

test('time runs from the official instant when the car leaves late', async () => {
  const app = await launchApp();
  await startStage(app, SHORT_TABLE, 10_000);
  await app.parkCar(14);
  await app.driveAtSpeed(100, 36);
  expectDeviation('Behind', '−4.0 s');
});

test('the current speed, the next speed and the distance to it replace the targets', async () => {
  const app = await launchStage();
  await app.driveAtSpeed(200, 36);
  expect(screen.getByTestId('stage-speed')).toHaveTextContent('36');
  expect(screen.getByTestId('stage-next-speed')).toHaveTextContent('72 km/h');
  expect(screen.getByTestId('stage-remaining')).toHaveTextContent('0.30 km');
  expect(screen.queryByTestId('target-1')).toBeNull();
});

test('the ± buttons correct Total too', async () => {
  const app = await launchStage();
  await app.driveAtSpeed(200, 36);
  await pressControl('Partial +0.01');
  expectCounters('0.21', '0.21');
  expectDeviation('Ahead', '+1.0 s');
});

test('Reset total is disabled', async () => {
  await launchStage();
  expect(getControl('Reset total')).toBeDisabled();
});

test('Reverse goes back across a speed change', async () => {
  const app = await launchStage();
  await app.driveDistance(600);
  await selectMode('Reverse');
  await app.driveDistance(200);
  expect(screen.getByTestId('stage-speed')).toHaveTextContent('36');
});

test('the stage survives a restart', async () => {
  const app = await launchStage();
  await app.driveAtSpeed(200, 36);
  await app.restartApp();
  await app.advanceTime(3000);
  expectDeviation('Behind', '−3.0 s');
});

test('the result is the deviation at the last distance, which lies between two fixes', async () => {
  const app = await launchStage();
  await app.driveAtSpeed(1200, 54);
  await app.parkCar(20);
  expect(screen.getByText('+8.3 s · Ahead')).toBeOnTheScreen();
});

test('a correction back below the last distance resumes the stage', async () => {
  const app = await launchStage();
  await app.driveDistance(1100);
  await setTotal('0.9');
  await app.parkCar(9);
  expect(screen.queryByText('Stage complete')).toBeNull();
  expect(screen.getByTestId('stage-remaining')).toHaveTextContent('0.10 km');
});

test('ending the stage brings the target buttons back', async () => {
  const app = await launchStage();
  await app.driveDistance(1100);
  await pressControl('End stage');
  expect(screen.getByTestId('target-1')).toBeOnTheScreen();
});
