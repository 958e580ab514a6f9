import { screen } from '@testing-library/react-native';
import {
  getControl,
  launchApp,
  openScreen,
  pressControl,
  typeOnKeypad,
  type RunningApp,
} from '../support/app';
import { expectCounters, expectValue, launchRecordingApp, setTotal } from '../support/dashboard';

async function typeFactor(text: string) {
  await openScreen('Calibration');
  await pressControl('Type a factor');
  await typeOnKeypad(text);
  await pressControl('Save');
}

async function measureDistance(app: RunningApp, distanceM: number) {
  await openScreen('Calibration');
  await pressControl('Start measuring');
  await app.driveDistance(distanceM);
  await pressControl('Stop measuring');
}

test('acceptance 6: with factor 1.050, 1.000 km shows 1.05', async () => {
  const app = await launchApp();
  await typeFactor('1.050');
  await pressControl('Start');
  await app.driveDistance(1000);
  expectCounters('1.05', '1.05');
});

test('a driven distance and the official distance give the factor', async () => {
  const app = await launchApp();
  await measureDistance(app, 988);
  await typeOnKeypad('1');
  expect(screen.getByTestId('calibration-factor')).toHaveTextContent('1.0121');
});

test('the run measures uncalibrated distance', async () => {
  const app = await launchRecordingApp({
    settings: { isCalibrationEnabled: true, calibrationFactor: 1.1 },
  });
  await measureDistance(app, 600);
  expect(screen.getByTestId('calibration-measured')).toHaveTextContent('0.600 km');
});

test('the run continues on the dashboard', async () => {
  const app = await launchApp();
  await openScreen('Calibration');
  await pressControl('Start measuring');
  await pressControl('Back');
  await app.driveDistance(700);
  await openScreen('Calibration');
  expect(screen.getByTestId('calibration-measured')).toHaveTextContent('0.700 km');
});

test('a run under 0.5 km is refused with the reason', async () => {
  const app = await launchApp();
  await measureDistance(app, 450);
  expect(screen.getByText(/Too short.*0.500 km/)).toBeOnTheScreen();
});

test('a factor out of range is refused with the reason', async () => {
  await launchApp();
  await typeFactor('1.2');
  expect(screen.getByText(/must be from 0.900 to 1.100/)).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});

describe('a change during a trip', () => {
  test('accepting it recalculates the counters and the average', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(1000, 72);
    await typeFactor('1.1');
    await pressControl('Use for this trip');
    expectCounters('1.10', '1.10');
    expectValue('partialAverage', '79 km/h');
  });

  test('declining it leaves the trip', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(1000);
    await typeFactor('1.1');
    await pressControl('From the next trip');
    expectCounters('1.00', '1.00');
  });

  test('a typed total keeps its value', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(1000);
    await setTotal('20');
    await typeFactor('1.1');
    await pressControl('Use for this trip');
    expectValue('total', '20.00');
  });

  test('switching calibration off asks too', async () => {
    await launchRecordingApp({ settings: { isCalibrationEnabled: true, calibrationFactor: 1.1 } });
    await openScreen('Settings');
    await pressControl('Use calibration');
    expect(screen.getByText('Use it for this trip too?')).toBeOnTheScreen();
  });
});
