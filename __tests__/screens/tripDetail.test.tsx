import { fireEvent, screen } from '@testing-library/react-native';
import { openScreen, pressControl } from '../support/app';
import { launchRecordingApp, pressAndConfirm } from '../support/dashboard';
import { finishTrip, launchTripDetail, pressRow, saveText } from '../support/tripScreens';

function expectSummary(name: string, expectedText: string) {
  expect(screen.getByTestId(`summary-${name}`)).toHaveTextContent(expectedText);
}

test('the summary separates moving time from duration', async () => {
  const app = await launchRecordingApp();
  await app.driveAtSpeed(1000, 90);
  await app.parkCar(60);
  await finishTrip(app);
  expectSummary('distance', '1.00 km');
  expectSummary('duration', '1:40');
  expectSummary('moving-time', '0:40');
  expectSummary('max-speed', '90 km/h');
  expectSummary('moving-average', '90 km/h');
  expectSummary('overall-average', '36 km/h');
});

test('Reset total does not change the distance of the trip', async () => {
  const app = await launchRecordingApp();
  await app.driveDistance(500);
  await pressAndConfirm(app, 'Reset total');
  await pressControl(/^Reset/);
  await app.driveDistance(250);
  await finishTrip(app);
  expectSummary('distance', '0.75 km');
});

test("the open trip's route appears as it is driven", async () => {
  const app = await launchRecordingApp();
  await openScreen('Trips');
  await pressRow('trip-row');
  await app.driveDistance(300);
  expect(screen.getByLabelText('Route from start to end')).toBeOnTheScreen();
});

test('a new name shows in the list after going back', async () => {
  await launchTripDetail();
  await pressControl('Rename');
  await saveText('Trip name', '1/2 09:38 <A & B>');
  await pressControl('Back');
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/1\/2 09:38 <A & B>/);
});

test('deleting the trip returns to the list without it', async () => {
  await launchTripDetail();
  await pressControl('Delete trip');
  await pressControl('Delete');
  expect(screen.getByText(/^No trips yet/)).toBeOnTheScreen();
});

test('the Speed chip shows the speed profile', async () => {
  await launchTripDetail();
  await pressControl('Speed');
  expect(screen.getByLabelText(/^Speed over distance, from 0 to \d+ km\/h$/)).toBeOnTheScreen();
});

test.each([
  [0, 'No track recorded'],
  [1, 'No distance driven'],
])('a trip with %d points says %j', async (fixCount, expectedText) => {
  await launchTripDetail({ fixCount });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a trip without altitudes says so', async () => {
  const app = await launchTripDetail();
  await pressControl('Back');
  await app.connection.execute('UPDATE track_points SET alt_m = NULL');
  await pressRow('trip-row');
  expect(screen.getByText('No altitude recorded')).toBeOnTheScreen();
});

test('a waypoint shows its note, time, distance and position in the chosen format', async () => {
  const app = await launchRecordingApp({
    origin: { lat: 48.8584, lon: 2.2945 },
    settings: { coordinateFormat: 'DMS' },
  });
  await pressControl('Waypoint');
  await finishTrip(app);
  expect(screen.getByTestId('waypoint-row')).toHaveTextContent(
    /^1Waypoint 1Note 0 · 10:00 · 0\.00 km48°51'30\.2"N 2°17'40\.2"E/,
  );
});

test("a waypoint's edited text shows in its row", async () => {
  await launchTripDetail({ waypointTexts: ['Ford'] });
  await pressRow('waypoint-row');
  await pressControl('Edit text');
  await saveText('Waypoint 1', 'Bridge');
  expect(screen.getByTestId('waypoint-row')).toHaveTextContent(/Bridge/);
});

test("a waypoint's text has a counter up to 200", async () => {
  await launchTripDetail({ waypointTexts: [''] });
  await pressRow('waypoint-row');
  await pressControl('Add text');
  fireEvent.changeText(screen.getByLabelText('Waypoint 1'), 'Gate');
  expect(screen.getByText('4 / 200')).toBeOnTheScreen();
});

test('deleting a waypoint keeps the numbers of the others', async () => {
  await launchTripDetail({ waypointTexts: ['Ford', 'Gate'] });
  await pressRow('waypoint-row');
  await pressControl('Delete');
  await pressControl('Delete');
  expect(screen.getByTestId('waypoint-row')).toHaveTextContent(/^2Gate/);
});

test('a trip that finished on a full disk appears once it is saved', async () => {
  const app = await launchRecordingApp();
  await app.fillDisk();
  await app.driveDistance(3000);
  await finishTrip(app);
  expect(screen.getByText('This trip is not saved yet')).toBeOnTheScreen();
  await app.freeDisk();
  await pressControl('Retry');
  expectSummary('distance', '3.00 km');
});
