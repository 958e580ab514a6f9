import { fireEvent, screen } from '@testing-library/react-native';
import { getControl, launchApp, pressControl, flushUpdates, typeOnKeypad } from '../support/app';
import { expectDeviation, launchRecordingApp, pressAndConfirm } from '../support/dashboard';

const TARGET_36 = { settings: { targetSpeeds: [36, 40, 50], activeTargetIndex: 0 } };

async function typeSecondTarget(text: string) {
  fireEvent(screen.getByTestId('target-2'), 'longPress');
  await flushUpdates();
  await typeOnKeypad(text);
  await pressControl('Save');
}

test('acceptance 7: a long press and 47 change the button for good', async () => {
  const app = await launchApp();
  await typeSecondTarget('47');
  await app.restartApp();
  expect(screen.getByTestId('target-2')).toHaveTextContent('47 km/h');
});

test.each(['0', '251'])('acceptance 7: %s is refused', async (text) => {
  await launchApp();
  await typeSecondTarget(text);
  expect(screen.getByText('Enter a whole number from 1 to 250.')).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});

test('the editor is an accessibility action too', async () => {
  await launchApp();
  fireEvent(screen.getByTestId('target-2'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  await flushUpdates();
  expect(screen.getByText('Target speed 2')).toBeOnTheScreen();
});

test('a faster car is ahead by seconds and distance', async () => {
  const app = await launchRecordingApp(TARGET_36);
  await app.driveAtSpeed(400, 72);
  expectDeviation('Ahead', '+20.0 s');
  expect(screen.getByTestId('deviation-distance')).toHaveTextContent('+0.20 km');
});

test('a stop counts against the target', async () => {
  const app = await launchRecordingApp(TARGET_36);
  await app.driveAtSpeed(100, 36);
  await app.parkCar(12);
  expectDeviation('Behind', '−12.0 s');
});

test('the comparison runs on during a pause', async () => {
  const app = await launchRecordingApp(TARGET_36);
  await pressControl('Pause');
  await app.advanceTime(7000);
  expectDeviation('Behind', '−7.0 s');
});

test('at the target speed the deviation is steady between fixes', async () => {
  const app = await launchRecordingApp(TARGET_36);
  await app.driveAtSpeed(100, 36);
  for (let tickIndex = 0; tickIndex < 9; tickIndex++) {
    await app.advanceTime(100);
    expectDeviation('On time', '0.0 s');
  }
});

test('in a tunnel the deviation keeps its last value', async () => {
  const app = await launchRecordingApp(TARGET_36);
  await app.driveAtSpeed(100, 36);
  await app.advanceTime(20_000);
  expectDeviation('On time', '0.0 s');
});

test('Reset partial restarts the comparison from the first tap', async () => {
  const app = await launchRecordingApp(TARGET_36);
  await app.parkCar(30);
  await pressAndConfirm(app, 'Reset partial');
  expectDeviation('Behind', '−0.5 s');
});

test('tapping the active target clears it', async () => {
  await launchRecordingApp(TARGET_36);
  await pressControl('Target speed 36 km/h');
  expect(screen.queryByTestId('deviation-status')).toBeNull();
});
