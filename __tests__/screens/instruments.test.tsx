import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressControl, flushUpdates, typeOnKeypad } from '../support/app';
import { expectValue, launchRecordingApp, pressAndConfirm, pressTile } from '../support/dashboard';

const PARIS = { lat: 48.8584, lon: 2.2945 };

describe('coordinates', () => {
  test('acceptance 8: taps cycle to DMS and then to UTM', async () => {
    const app = await launchApp({ origin: PARIS });
    await app.emitFix();
    await pressTile('coordinates');
    await pressTile('coordinates');
    expectValue('coordinates', `48°51'30.2"N 2°17'40.2"E`);
    await pressTile('coordinates');
    expectValue('coordinates', /^31U /);
  });

  test('a long press copies them', async () => {
    const app = await launchApp({ origin: PARIS });
    await app.emitFix();
    fireEvent(screen.getByTestId('coordinates-tile'), 'longPress');
    await flushUpdates();
    expect(app.platform.state.clipboardText).toBe('48.85840°N 2.29450°E');
  });
});

describe('start time', () => {
  async function setStartTime(digits: string) {
    await pressControl('Menu');
    await pressControl('Start time');
    await typeOnKeypad(digits);
    await pressControl('Set');
  }

  test('acceptance 9: set 10 s ahead, it counts down, passes 0 and counts up', async () => {
    const app = await launchApp();
    await setStartTime('100010');
    expectValue('startTime', '−0:10');
    await app.advanceTime(10_000);
    expectValue('startTime', '0:00');
    await app.advanceTime(3000);
    expectValue('startTime', '+0:03');
  });

  test('an impossible time is refused', async () => {
    await launchApp();
    await setStartTime('106100');
    expect(screen.getByText('Enter a time up to 23:59:59.')).toBeOnTheScreen();
  });

  test('the shortcut sets the next full minute', async () => {
    const app = await launchApp();
    await app.advanceTime(20_000);
    await pressControl('Menu');
    await pressControl('Start time');
    await pressControl('Next minute');
    await pressControl('Set');
    expectValue('startTime', '−0:40');
  });

  test('it can be cleared from its tile', async () => {
    await launchApp();
    await setStartTime('1005');
    await pressTile('start-time');
    await pressControl('Clear');
    expectValue('startTime', '—');
  });

  test('it follows the rally clock', async () => {
    await launchApp({ settings: { rallyClockOffsetMs: 4000 } });
    await setStartTime('100010');
    expectValue('startTime', '−0:06');
  });

  test('setting it turns to the page that has its tile', async () => {
    await launchApp({
      settings: {
        visibleTiles: ['note', 'time', 'heading', 'coordinates', 'altitude', 'startTime'],
      },
    });
    await setStartTime('100010');
    expectValue('startTime', '−0:10');
  });
});

describe('stopwatch', () => {
  test('it runs on across a restart', async () => {
    const app = await launchApp();
    await pressControl('Start stopwatch');
    await app.advanceTime(5000);
    await app.restartApp();
    await app.advanceTime(2500);
    expectValue('stopwatch', '00:07.5');
  });

  test('it holds its value when stopped', async () => {
    const app = await launchApp();
    await pressControl('Start stopwatch');
    await app.advanceTime(1200);
    await pressControl('Stop stopwatch');
    await app.advanceTime(5000);
    expectValue('stopwatch', '00:01.2');
  });

  test('a confirmed reset restarts it from the first tap', async () => {
    const app = await launchApp();
    await pressControl('Start stopwatch');
    await app.advanceTime(5000);
    await pressAndConfirm(app, 'Reset stopwatch');
    expectValue('stopwatch', '00:00.5');
  });

  test('when its tile is hidden, its controls are in the menu', async () => {
    const app = await launchApp({ settings: { visibleTiles: [] } });
    await pressControl('Menu');
    await pressControl('Start stopwatch');
    await app.advanceTime(1000);
    expectValue('stopwatch', '00:01.0');
  });
});

describe('waypoints and splits', () => {
  test('a waypoint records the note and the readings shown between fixes', async () => {
    const app = await launchRecordingApp();
    await pressControl('Next note');
    await app.driveAtSpeed(500);
    await app.advanceTime(800);
    await pressControl('Waypoint');
    expect(await app.connection.getAll('SELECT * FROM waypoints', [])).toMatchObject([
      { sequence_number: 1, note_number: 1, total_distance_m: expect.closeTo(520) },
    ]);
  });

  test('a waypoint is refused without a current fix', async () => {
    const app = await launchRecordingApp();
    await app.advanceTime(5000);
    await pressControl('Waypoint');
    expect(screen.getByText('Waypoint not saved')).toBeOnTheScreen();
    expect(await app.connection.getAll('SELECT * FROM waypoints', [])).toEqual([]);
  });

  test('a split keeps its values while the counters run on', async () => {
    const app = await launchRecordingApp();
    await app.driveAtSpeed(500);
    await pressTile('partial');
    await app.driveAtSpeed(100);
    expect(screen.getByText('Total 0.50 · Partial 0.50')).toBeOnTheScreen();
    expect(screen.getByText('Split at 10:00:20.0')).toBeOnTheScreen();
    expectValue('partial', '0.60');
  });
});

test('the note number stops at 0', async () => {
  await launchRecordingApp();
  await pressControl('Previous note');
  expectValue('note', '0');
});

test('the heading keeps its last value at a stop', async () => {
  const app = await launchApp();
  await app.driveAtSpeed(50);
  const { headingDeg } = app.vehicle.createFix(0, 1);
  await app.parkCar(3);
  expectValue('heading', new RegExp(`^0*${Math.round(headingDeg!)}°`));
});

test('satellites read "—" when the source gives none', async () => {
  await launchApp({ settings: { visibleTiles: ['satellites'] } });
  expectValue('satellites', '—');
});

test('the Time tile shows and marks a rally clock offset', async () => {
  await launchApp({ settings: { rallyClockOffsetMs: 2300 } });
  expectValue('time', '10:00:02');
  expect(screen.getByText('RALLY +2.3')).toBeOnTheScreen();
});
