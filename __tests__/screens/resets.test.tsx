import { fireEvent, screen } from '@testing-library/react-native';
import { getControl, pressControl } from '../support/app';
import {
  expectCounters,
  expectValue,
  launchRecordingApp,
  pressAndConfirm,
} from '../support/dashboard';

describe('Reset partial', () => {
  test('acceptance 3: a tap and Confirm zero Partial and keep Total', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(1000);
    await pressAndConfirm(app, 'Reset partial');
    expectCounters('1.00', '0.00');
  });

  test('acceptance 4: a double tap resets nothing', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(1000);
    await pressControl('Reset partial');
    await app.advanceTime(200);
    await pressControl('Confirm');
    expectCounters('1.00', '1.00');
  });

  test('a burst of taps that lasts over 300 ms resets nothing', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(1000);
    for (let tapIndex = 0; tapIndex < 6; tapIndex++) {
      await pressControl(/^(Reset partial|Confirm)$/);
      await app.advanceTime(200);
    }
    expectCounters('1.00', '1.00');
  });

  test('the confirm state ends after 2 s', async () => {
    const app = await launchRecordingApp();
    await pressControl('Reset partial');
    await app.advanceTime(2001);
    expect(screen.queryByLabelText('Confirm')).toBeNull();
  });

  test('it counts from the first tap', async () => {
    const app = await launchRecordingApp();
    await app.driveAtSpeed(500);
    await pressControl('Reset partial');
    await app.driveAtSpeed(50);
    await pressControl('Confirm');
    expectCounters('0.55', '0.05');
  });

  test('30 s into a 40 s tunnel at 90 km/h, it leaves the tunnel at 0.25', async () => {
    const app = await launchRecordingApp();
    await app.driveAtSpeed(100);
    await app.advanceTime(30_000);
    await pressAndConfirm(app, 'Reset partial');
    await app.driveWithoutSignal(1000, 9.5);
    await app.emitFix(90);
    expectCounters('1.10', '0.25');
  });

  test('it restarts the partial average and leaves the note number', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(500, 90);
    await pressControl('Next note');
    await pressAndConfirm(app, 'Reset partial');
    await app.driveDistance(200, 36);
    expectValue('partialAverage', '36 km/h');
    expectValue('note', '1');
  });
});

describe('Reset total', () => {
  test('it zeroes both counters from the first tap once the dialog is confirmed', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(1000);
    await pressAndConfirm(app, 'Reset total');
    await app.driveDistance(200);
    await pressControl('Reset both');
    expectCounters('0.20', '0.20');
  });

  test('cancelling the dialog changes nothing', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(1000);
    await pressAndConfirm(app, 'Reset total');
    await pressControl('Cancel');
    expectCounters('1.00', '1.00');
  });

  test('it clears the average and keeps the maximum speed', async () => {
    const app = await launchRecordingApp({ settings: { visibleTiles: ['average', 'maxSpeed'] } });
    await app.driveDistance(500);
    await pressAndConfirm(app, 'Reset total');
    await pressControl('Reset both');
    await app.parkCar(9);
    expectValue('average', '— km/h');
    expectValue('maxSpeed', '90 km/h');
  });
});

describe('the ± buttons', () => {
  test('they change Partial and leave Total', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(500);
    await pressControl('Partial +0.01');
    expectCounters('0.50', '0.51');
  });

  test('they step by 0.01 of a mile with calibration on', async () => {
    await launchRecordingApp({
      settings: { unit: 'mi', isCalibrationEnabled: true, calibrationFactor: 1.1 },
    });
    for (let pressIndex = 0; pressIndex < 10; pressIndex++) await pressControl('Partial +0.01');
    expectValue('partial', '0.10');
  });

  test('they stop at 0', async () => {
    await launchRecordingApp();
    await pressControl('Partial −0.01');
    await pressControl('Partial +0.01');
    expectValue('partial', '0.01');
  });

  test('they repeat while held, and stop at the release', async () => {
    const app = await launchRecordingApp();
    fireEvent(getControl('Partial +0.01'), 'longPress');
    await app.advanceTime(500);
    fireEvent(getControl('Partial +0.01'), 'pressOut');
    await app.advanceTime(500);
    expectValue('partial', '0.05');
  });
});
