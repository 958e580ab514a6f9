import { screen } from '@testing-library/react-native';
import { pressControl, typeOnKeypad, type RunningApp } from '../support/app';
import {
  expectCounters,
  expectValue,
  launchRecordingApp,
  pressAndConfirm,
  pressTile,
  selectMode,
  setTotal,
} from '../support/dashboard';

async function driveThroughTunnel(app: RunningApp) {
  await app.driveAtSpeed(200);
  await app.driveWithoutSignal(1500, 100);
  await app.driveDistance(100);
}

describe('Set total', () => {
  test('what is driven while typing is added', async () => {
    const app = await launchRecordingApp();
    await setTotal('12.37');
    await app.driveAtSpeed(100);
    await pressTile('total');
    expect(screen.getByText('12.47 when you tapped')).toBeOnTheScreen();
    await app.driveAtSpeed(120);
    await typeOnKeypad('12.40');
    await pressControl('Set');
    expectCounters('12.52', '0.22');
  });

  test('the step buttons change the captured reading', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(500);
    await pressTile('total');
    await pressControl('−0.10');
    await pressControl('+0.01');
    await pressControl('Set');
    expectValue('total', '0.41');
  });

  test('the average ignores it', async () => {
    const app = await launchRecordingApp({
      settings: { visibleTiles: ['average', 'time', 'heading'] },
    });
    await app.driveDistance(500, 90);
    await setTotal('50');
    await app.driveDistance(300, 18);
    expectValue('average', '36 km/h');
  });
});

describe('counting modes', () => {
  test('a wrong turn of 400 m retraced in Reverse leaves the roadbook’s distance', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(1000 + 400);
    await selectMode('Reverse');
    await app.driveDistance(400);
    await pressTile('partial');
    await app.driveDistance(250);
    expectCounters('1.25', '1.25');
    expect(await app.connection.getAll('SELECT driven_m FROM trips', [])).toEqual([
      { driven_m: expect.closeTo(2050) },
    ]);
  });

  test('Hold stops both counters', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(300);
    await selectMode('Hold');
    await app.driveDistance(400);
    expectCounters('0.30', '0.30');
  });

  test('a counter that is reversed past its start shows 0.00', async () => {
    const app = await launchRecordingApp();
    await selectMode('Reverse');
    await app.driveDistance(400);
    expectCounters('0.00', '0.00');
  });

  test('the mode and every correction survive a restart', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(500);
    await setTotal('20');
    await pressControl('Partial +0.01');
    await selectMode('Reverse');
    await app.restartApp();
    await pressControl('Resume');
    await app.driveDistance(100);
    expectCounters('19.90', '0.41');
  });
});

describe('Undo', () => {
  test('it restores a reset partial with the distance driven since', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(500);
    await pressAndConfirm(app, 'Reset partial');
    await app.driveDistance(100);
    await pressControl('Undo');
    expectCounters('0.60', '0.60');
  });

  test('its notice shows the partial at the first tap', async () => {
    const app = await launchRecordingApp();
    await app.driveAtSpeed(500);
    await pressControl('Reset partial');
    await app.driveAtSpeed(50);
    await pressControl('Confirm');
    expect(screen.getByText('Partial was 0.50 km')).toBeOnTheScreen();
  });

  test('it reverts Set total', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(500);
    await setTotal('20');
    await pressControl('Undo');
    expectValue('total', '0.50');
  });

  test('it reverts a series of ± presses at once', async () => {
    await launchRecordingApp();
    await pressControl('Partial +0.01');
    await pressControl('Partial +0.01');
    await pressControl('Undo');
    expectValue('partial', '0.00');
  });
});

describe('a gap over 60 s', () => {
  test('its straight line is added on request', async () => {
    const app = await launchRecordingApp();
    await driveThroughTunnel(app);
    expectCounters('0.30', '0.30');
    await pressControl('+1.50 km');
    expectCounters('1.80', '1.80');
  });

  test('Partial gets only the part after a reset inside it', async () => {
    const app = await launchRecordingApp();
    await app.driveAtSpeed(200);
    await app.advanceTime(80_000);
    await pressAndConfirm(app, 'Reset partial');
    await app.driveWithoutSignal(1500, 19.5);
    await app.emitFix();
    await pressControl('+1.50 km');
    expectCounters('1.70', '0.30');
  });

  test('the offer stays until it is answered, across a restart too', async () => {
    const app = await launchRecordingApp();
    await driveThroughTunnel(app);
    await app.restartApp();
    await pressControl('Resume');
    await app.parkCar(120);
    expect(screen.getByText('GPS lost for 1:41')).toBeOnTheScreen();
  });

  test('dismissing the offer adds nothing', async () => {
    const app = await launchRecordingApp();
    await driveThroughTunnel(app);
    await pressControl('Close');
    expect(screen.queryByText(/GPS lost/)).toBeNull();
    expectCounters('0.30', '0.30');
  });

  test('undoing the addition brings the offer back', async () => {
    const app = await launchRecordingApp();
    await driveThroughTunnel(app);
    await pressControl('+1.50 km');
    await pressControl('Undo');
    expect(screen.getByLabelText('+1.50 km')).toBeOnTheScreen();
  });
});

describe('Note +', () => {
  test('by default it leaves the partial', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(500);
    await pressControl('Next note');
    expectValue('partial', '0.50');
  });

  test('with the option on it resets the partial', async () => {
    const app = await launchRecordingApp({ settings: { shouldNoteResetPartial: true } });
    await app.driveDistance(500);
    await pressControl('Next note');
    expectCounters('0.50', '0.00');
  });

  test('with the option on, Undo restores the note and the partial', async () => {
    const app = await launchRecordingApp({ settings: { shouldNoteResetPartial: true } });
    await app.driveDistance(500);
    await pressControl('Next note');
    await pressControl('Undo');
    expectValue('partial', '0.50');
    expectValue('note', '0');
  });
});

test('the offer of Undo returns after the notice of a waypoint', async () => {
  const app = await launchRecordingApp();
  await app.driveDistance(500);
  await pressAndConfirm(app, 'Reset partial');
  await pressControl('Waypoint');
  await app.parkCar(4);
  await pressControl('Undo');
  expectValue('partial', '0.50');
});

test('choosing a counting mode keeps a distance that is being typed', async () => {
  await launchRecordingApp();
  await pressTile('total');
  await typeOnKeypad('7.5');
  await pressControl('Hold');
  await pressControl('Set');
  expectValue('total', '7.50');
});

test('the offer’s duration leaves out a gap from before Reset total', async () => {
  const app = await launchRecordingApp();
  await driveThroughTunnel(app);
  await pressAndConfirm(app, 'Reset total');
  await pressControl('Reset both');
  await driveThroughTunnel(app);
  expect(screen.getByText('GPS lost for 1:41')).toBeOnTheScreen();
});
