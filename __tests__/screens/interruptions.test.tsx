import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { openScreen, pressControl, flushUpdates } from '../support/app';
import { expectCounters, launchRecordingApp } from '../support/dashboard';

describe("Android's back button", () => {
  type BackListener = Parameters<typeof BackHandler.addEventListener>[1];
  let listeners: BackListener[] = [];

  beforeEach(() => {
    listeners = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners.unshift(listener);
      return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
    });
  });

  /** Like Android, offers the press to the newest listener first. */
  async function pressBack() {
    const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
    act(() => void listeners.some((listener) => listener(event)));
    await flushUpdates();
  }

  test('closes the menu', async () => {
    await launchRecordingApp();
    await pressControl('Menu');
    await pressBack();
    expect(screen.queryByLabelText('Finish trip')).toBeNull();
  });

  test('closes the finish dialog without finishing the trip', async () => {
    await launchRecordingApp();
    await pressControl('Menu');
    await pressControl('Finish trip');
    await pressBack();
    expect(screen.queryByText('Finish this trip?')).toBeNull();
    expect(screen.getByTestId('trip-status')).toHaveTextContent('Recording');
  });

  test('returns from another screen to the dashboard', async () => {
    await launchRecordingApp();
    await openScreen('Trips');
    await pressBack();
    expect(screen.getByTestId('trip-status')).toHaveTextContent('Recording');
  });

  test('on the dashboard leaves the trip recording', async () => {
    const app = await launchRecordingApp();
    await pressBack();
    await app.driveDistance(300);
    expectCounters('0.30', '0.30');
  });
});

test('after a screen crashes, recording continues and the dashboard can be reopened', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await launchRecordingApp();
  const { useKeyPresses } = app.platform;
  await pressControl('Menu');
  app.platform.useKeyPresses = () => {
    throw new Error('Render failure');
  };
  await pressControl('Close');
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();

  await app.driveDistance(400);
  app.platform.useKeyPresses = useKeyPresses;
  await pressControl('Go to dashboard');
  expectCounters('0.40', '0.40');
});
