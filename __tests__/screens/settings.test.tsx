import { act, screen } from '@testing-library/react-native';
import { launchApp, openScreen, pressControl } from '../support/app';
import { expectCounters, expectValue, launchRecordingApp } from '../support/dashboard';

async function changeSettings(...labels: string[]) {
  await openScreen('Settings');
  for (const label of labels) await pressControl(label);
  await pressControl('Back');
}

test('acceptance 5: in miles, 1.609 km shows 1.00', async () => {
  const app = await launchRecordingApp();
  await changeSettings('Miles');
  await app.driveDistance(1609);
  expectCounters('1.00', '1.00');
  expect(screen.getByText('TOTAL mi')).toBeOnTheScreen();
});

test('acceptance 12: choosing French switches every label at once', async () => {
  await launchApp();
  await openScreen('Settings');
  await pressControl('Display');
  await pressControl('Français');
  expect(screen.getByText('Réglages')).toBeOnTheScreen();
  await pressControl('Retour');
  expect(screen.getByText('Partiel à zéro')).toBeOnTheScreen();
  expect(
    screen.queryByText(/Start|Reset|SPEED|PARTIAL|HEADING|STOPWATCH|Ready|Hold to/),
  ).toBeNull();
  expectCounters('0,00', '0,00');
});

test('a setting survives a restart', async () => {
  const app = await launchApp();
  await changeSettings('Miles');
  await app.restartApp();
  expect(screen.getByText('SPEED mph')).toBeOnTheScreen();
});

test('a stricter accuracy filter applies to the next fix', async () => {
  const app = await launchRecordingApp();
  await changeSettings('Decrease: GPS accuracy filter');
  const fix = { ...app.vehicle.createFix(Date.now() + 1, 0), accuracyM: 18 };
  await act(() => app.platform.location.emitFixes([fix]));
  expect(screen.getByTestId('signal-badge')).toHaveTextContent('Weak GPS±18 m');
});

test('the logging interval thins the stored points', async () => {
  const app = await launchApp();
  await changeSettings('Increase: Logging interval');
  await pressControl('Start');
  await app.driveAtSpeed(500);
  expect(await app.connection.getAll('SELECT point_index FROM track_points', [])).toHaveLength(11);
});

test('a preset replaces the tiles', async () => {
  await launchApp();
  await changeSettings('Tiles', 'Touring');
  expectValue('altitude', '— m');
  expect(screen.queryByTestId('note-value')).toBeNull();
});

test('a tile can be moved', async () => {
  const app = await launchApp({ settings: { visibleTiles: ['heading', 'time'] } });
  await changeSettings('Tiles', 'Move Time up');
  expect(app.services.stores.settings.getState().visibleTiles).toEqual(['time', 'heading']);
});

test('a tile that does not fit is on the next page', async () => {
  await launchApp();
  await changeSettings('Tiles', 'Altitude');
  await pressControl('Tiles, page 1 of 2');
  expectValue('altitude', '— m');
});

test('a tap on the official minute sets the rally clock', async () => {
  const app = await launchApp();
  await app.advanceTime(57_700);
  await changeSettings('Rally', 'Tap on the official minute');
  expectValue('time', '10:01:00');
});

test('a failed write shows an error, keeps the value and is retried', async () => {
  const app = await launchApp();
  jest.spyOn(app.platform.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await changeSettings('Miles');
  expect(screen.getByText('Settings not saved')).toBeOnTheScreen();
  await pressControl('Retry');
  await app.restartApp();
  expect(screen.getByText('SPEED mph')).toBeOnTheScreen();
});
