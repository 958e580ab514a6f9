import { act, screen } from '@testing-library/react-native';
import type { FakeLocationSettings } from '../../dev/fakes/fakeLocationSource';
import { ACCESS_POLL_INTERVAL_MS } from '../../src/services/recording/locationService';
import {
  getControl,
  launchAppOn,
  openScreen,
  pressControl,
  flushUpdates,
  type RunningApp,
} from '../support/app';
import { expectCounters, expectValue, launchRecordingApp } from '../support/dashboard';
import { createDevice, type DeviceOptions } from '../support/device';

async function launchWithAccess(access: Partial<FakeLocationSettings>, options?: DeviceOptions) {
  const device = await createDevice(options);
  Object.assign(device.platform.location.settings, access);
  return launchAppOn(device);
}

/** Leaves the app, changes the system settings and returns. */
async function changeSystemSettings(app: RunningApp, changes: Partial<FakeLocationSettings>) {
  act(() => app.platform.setLifecycleState('background'));
  await flushUpdates();
  Object.assign(app.platform.location.settings, changes);
  act(() => app.platform.setLifecycleState('active'));
  await flushUpdates();
}

const FULL_ACCESS = { permission: 'granted', isLocationEnabled: true } as const;
const PROBLEMS = [
  ['Location denied', { permission: 'denied' }, 'appSettings'],
  ['Location blocked', { permission: 'blocked' }, 'appSettings'],
  ['Location not precise', { permission: 'approximate' }, 'appSettings'],
  ['Location is off', { permission: 'blocked', isLocationEnabled: false }, 'locationSettings'],
] as const;

describe('the first launch', () => {
  test('explains before the system asks', async () => {
    const app = await launchWithAccess({ permission: 'undetermined' });
    expect(screen.getByText('Your position is used only on this device.')).toBeOnTheScreen();
    expect(app.platform.location.prompts).toEqual([]);
  });

  test('opens the dashboard when location is allowed', async () => {
    await launchWithAccess({ permission: 'undetermined' });
    await pressControl('Allow location');
    expectCounters('0.00', '0.00');
    expect(getControl('Start')).toBeEnabled();
  });
});

describe('acceptance 11: with the permission denied', () => {
  async function denyPermission() {
    const app = await launchWithAccess({ permission: 'undetermined', permissionAnswer: 'denied' });
    await pressControl('Allow location');
    return app;
  }

  test('the dashboard is read-only and its GPS tiles show "No GPS"', async () => {
    await denyPermission();
    await pressControl('Continue without GPS');
    for (const tileName of ['speed', 'heading', 'partialAverage']) expectValue(tileName, 'No GPS');
    expect(getControl('Start')).toBeDisabled();
  });

  test('Retry on the permission screen reopens the request', async () => {
    const app = await denyPermission();
    await pressControl('Retry');
    expect(app.platform.location.prompts).toEqual(['permission', 'permission']);
  });

  test('Retry on the dashboard reopens the request and enables Start', async () => {
    const app = await denyPermission();
    await pressControl('Continue without GPS');
    app.platform.location.settings.permissionAnswer = 'granted';
    await pressControl('Retry');
    expect(getControl('Start')).toBeEnabled();
  });

  test('the next launch skips the permission screen', async () => {
    const app = await denyPermission();
    await pressControl('Continue without GPS');
    await app.restartApp();
    expectValue('speed', 'No GPS');
  });
});

test('Retry opens the system settings when no prompt can appear', async () => {
  const app = await launchWithAccess({ permission: 'blocked' });
  await pressControl('Retry');
  expect(app.platform.location.prompts).toEqual(['appSettings']);
});

describe.each(PROBLEMS)('"%s"', (title, access, expectedPage) => {
  test('is shown on the permission screen with a way to the system settings', async () => {
    const app = await launchWithAccess(access);
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressControl('Open settings');
    expect(app.platform.location.prompts).toEqual([expectedPage]);
  });

  test('gives way to the dashboard after a return from the system settings', async () => {
    const app = await launchWithAccess(access);
    await changeSystemSettings(app, FULL_ACCESS);
    expect(getControl('Start')).toBeEnabled();
  });

  test('during a trip says that nothing is counted, and why', async () => {
    const app = await launchRecordingApp();
    await changeSystemSettings(app, access);
    expect(screen.getByText('Not counting')).toBeOnTheScreen();
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('during a trip ends by itself, and the count continues', async () => {
    const app = await launchRecordingApp();
    await app.driveDistance(300);
    await changeSystemSettings(app, access);
    await changeSystemSettings(app, FULL_ACCESS);
    await app.driveDistance(200);
    expect(screen.queryByText(title)).toBeNull();
    expectCounters('0.50', '0.50');
  });
});

test('the dashboard follows the quick settings with no change of app state', async () => {
  const app = await launchRecordingApp();
  app.platform.location.settings.isLocationEnabled = false;
  await app.advanceTime(ACCESS_POLL_INTERVAL_MS);
  expect(screen.getByText('Location is off')).toBeOnTheScreen();
  app.platform.location.settings.isLocationEnabled = true;
  await app.advanceTime(ACCESS_POLL_INTERVAL_MS);
  expect(screen.queryByText('Location is off')).toBeNull();
});

describe('background access', () => {
  const EXPLANATION = 'Keep counting in the background?';
  const WARNING = 'Counting pauses when it is hidden.';

  async function startFirstTrip(backgroundPermissionAnswer: 'granted' | 'blocked' = 'granted') {
    const app = await launchWithAccess({
      backgroundPermission: 'undetermined',
      backgroundPermissionAnswer,
    });
    await pressControl('Start');
    return app;
  }

  test('is explained at the first Start without delaying the count', async () => {
    const app = await startFirstTrip();
    await app.driveDistance(300);
    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
    await pressControl('Not now');
    expectCounters('0.30', '0.30');
  });

  test('once allowed, starts the task and shows no warning', async () => {
    const app = await startFirstTrip();
    await pressControl('Allow');
    expect(app.platform.location.listRunningSources()).toEqual(['task']);
    expect(screen.queryByText(WARNING)).toBeNull();
  });

  test('once refused, leaves a warning whose remedy opens the system settings', async () => {
    const app = await startFirstTrip('blocked');
    await pressControl('Allow');
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
    await pressControl('Allow');
    expect(app.platform.location.prompts).toEqual(['backgroundPermission', 'appSettings']);
  });

  test('has a warning that can be dismissed', async () => {
    await startFirstTrip();
    await pressControl('Not now');
    await pressControl('Close');
    expect(screen.queryByText(WARNING)).toBeNull();
  });

  test('is not explained again after a restart', async () => {
    const app = await startFirstTrip();
    await pressControl('Not now');
    await app.restartApp();
    await pressControl('Resume');
    expect(screen.queryByText(EXPLANATION)).toBeNull();
  });

  test('warns when the task cannot start', async () => {
    const app = await launchWithAccess({});
    app.platform.location.startBackgroundUpdates = () => Promise.reject(new Error('Not allowed'));
    await pressControl('Start');
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });
});

describe('the background row in Settings', () => {
  test('says that counting pauses, and turns on when allowed', async () => {
    await launchWithAccess({ backgroundPermission: 'undetermined' });
    await openScreen('Settings');
    expect(screen.getByText(/^Off\. Counting pauses/)).toBeOnTheScreen();
    await pressControl('Allow');
    expect(screen.getByText(/^On\. Counting continues/)).toBeOnTheScreen();
  });

  test('opens the system settings when no prompt can appear', async () => {
    const app = await launchWithAccess({ backgroundPermission: 'blocked' });
    await openScreen('Settings');
    await pressControl('Open settings');
    expect(app.platform.location.prompts).toEqual(['appSettings']);
  });

  test('asks for the foreground permission first', async () => {
    const app = await launchWithAccess(
      { permission: 'denied', backgroundPermission: 'undetermined' },
      { settings: { hasPassedPermissionScreen: true } },
    );
    await openScreen('Settings');
    await pressControl('Allow');
    expect(app.platform.location.prompts).toEqual(['permission', 'backgroundPermission']);
  });
});
