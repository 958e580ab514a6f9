import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, openScreen, pressControl, flushUpdates } from '../support/app';
import { expectCounters, launchRecordingApp } from '../support/dashboard';
import { finishTrip, launchTripsScreen, pressRow } from '../support/tripScreens';

const EMPTY_TEXT = 'No trips yet — start one on the dashboard';

function pressSwipeDelete() {
  fireEvent.press(screen.getByTestId('swipe-delete', { includeHiddenElements: true }));
}

test('acceptance 1: a fresh install shows 0.00 and an empty Trips list', async () => {
  await launchApp();
  expectCounters('0.00', '0.00');
  await openScreen('Trips');
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('the empty list leads to the dashboard', async () => {
  await launchApp();
  await openScreen('Trips');
  await pressControl('Go to dashboard');
  expectCounters('0.00', '0.00');
});

test('a row shows the name, date, duration and waypoint count', async () => {
  await launchTripsScreen({ fixCount: 373, fixIntervalS: 10, waypointTexts: ['A', 'B'] });
  expect(screen.getByTestId('trip-row')).toHaveTextContent(
    /Serra9 Jan 2027 · 10:00 · 1 h 02 min · 2 waypoints/,
  );
});

test('the open trip shows its status and live calibrated distance', async () => {
  const app = await launchRecordingApp({
    settings: { isCalibrationEnabled: true, calibrationFactor: 1.05 },
  });
  await openScreen('Trips');
  await app.driveDistance(1000);
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/Recording.*1\.05 km/);
  expect(screen.getByText('1 trip · 1.05 km')).toBeOnTheScreen();
});

test('the open trip offers no way to delete it', async () => {
  await launchRecordingApp();
  await openScreen('Trips');
  expect(screen.queryByTestId('swipe-delete', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByTestId('trip-row')).toHaveProp('accessibilityActions', []);
  await pressRow('trip-row');
  expect(screen.queryByLabelText('Delete trip')).toBeNull();
});

test('the swipe button deletes a trip after a confirmation', async () => {
  await launchTripsScreen();
  pressSwipeDelete();
  await pressControl('Delete');
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('a cancelled confirmation keeps the trip', async () => {
  const app = await launchTripsScreen();
  pressSwipeDelete();
  await pressControl('Cancel');
  expect(await app.services.trips.listTrips()).toHaveLength(1);
});

test('a screen reader deletes a trip through an action', async () => {
  await launchTripsScreen();
  fireEvent(screen.getByTestId('trip-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushUpdates();
  await pressControl('Delete');
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('a failed deletion is reported and keeps the row', async () => {
  const app = await launchTripsScreen();
  jest.spyOn(app.connection, 'run').mockRejectedValue(new Error('disk I/O error'));
  pressSwipeDelete();
  await pressControl('Delete');
  expect(screen.getByText('That did not work')).toBeOnTheScreen();
  expect(screen.getByTestId('trip-row')).toBeOnTheScreen();
});

test('a list that failed to load can be retried', async () => {
  const app = await launchApp();
  await pressControl('Menu');
  const getAll = jest
    .spyOn(app.connection, 'getAll')
    .mockRejectedValue(new Error('disk I/O error'));
  await pressControl('Trips');
  getAll.mockRestore();
  await pressControl('Retry');
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('a trip that finished on a full disk is marked as not saved', async () => {
  const app = await launchRecordingApp();
  await app.fillDisk();
  await app.driveDistance(3000);
  await finishTrip(app);
  await pressControl('Show trips');
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/Not saved/);
});
