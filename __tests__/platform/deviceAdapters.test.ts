import { Accuracy, ActivityType } from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { NO_FIX_TIMEOUT_MS } from '../../src/core/gps/receiver';
import { GRANTED, nativeState } from './support/nativeState';
import { createPhone, startRecording, type Phone } from './support/phone';

const isAndroid = Platform.OS === 'android';
const COUNTS = { usedCount: 9, inViewCount: 21 };

let phone: Phone;
beforeEach(async () => {
  phone = await createPhone();
});

test.each([
  ['granted', { ...GRANTED, android: { accuracy: 'fine' }, ios: { accuracy: 'full' } }],
  ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
  ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }],
  ['undetermined', { status: 'undetermined', canAskAgain: true, ios: { accuracy: 'reduced' } }],
  ['denied', { status: 'denied', canAskAgain: true }],
  ['blocked', { status: 'denied', canAskAgain: false }],
])('the permission is %s for the response %j', async (expectedPermission, response) => {
  nativeState.permission = response;
  const { stores } = await phone.launch();
  expect(stores.location.getState().permission).toBe(expectedPermission);
});

test('the watcher asks for every fix at navigation accuracy', async () => {
  await phone.launch();
  expect([...nativeState.watchers][0]?.options).toEqual({
    accuracy: Accuracy.BestForNavigation,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

test('the task neither pauses nor snaps to roads', async () => {
  await startRecording(phone);
  expect(nativeState.taskOptions).toMatchObject({
    accuracy: Accuracy.BestForNavigation,
    distanceInterval: 0,
    activityType: ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
  });
});

test('the recording notification is in the chosen language', async () => {
  const { settings, recording } = await phone.launch();
  settings.update({ language: 'de' });
  recording.startRecording();
  await phone.flushUpdates();
  expect(nativeState.taskOptions?.foregroundService?.notificationTitle).toBe('Etapa zählt');
});

test('only Android 13 and later ask to show that notification', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  const { platform } = await phone.launch();
  expect(await platform.location.requestBackgroundPermission()).toBe('granted');
  expect(request).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('the remedy for switched-off location opens the nearest system page', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  nativeState.isLocationEnabled = false;
  await (await phone.launch()).location.resolveProblem();
  if (isAndroid)
    expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  else expect(openSettings).toHaveBeenCalled();
});

test('only iOS excludes the database directory from backups in code', async () => {
  await phone.launch();
  expect(nativeState.pathsExcludedFromBackup).toEqual(isAndroid ? [] : ['/Documents/SQLite']);
});

describe('satellite counts', () => {
  const emitCounts = () => nativeState.satelliteListeners.forEach((listener) => listener(COUNTS));

  test('exist on Android only', async () => {
    const { stores } = await phone.launch();
    emitCounts();
    expect(stores.location.getState().satellites).toEqual(isAndroid ? COUNTS : null);
  });

  test('are cleared when the receiver stops reporting', async () => {
    const { stores } = await phone.launch();
    emitCounts();
    await phone.advanceTime(NO_FIX_TIMEOUT_MS);
    expect(stores.location.getState().satellites).toBeNull();
  });

  test('are not observed while the app is hidden', async () => {
    await startRecording(phone);
    await phone.setAppState('background');
    expect(nativeState.satelliteListeners.size).toBe(0);
  });
});

describe('the screen', () => {
  test('stays awake during a trip', async () => {
    await startRecording(phone);
    expect(nativeState.keepAwakeTags.size).toBe(1);
  });

  test('may sleep after the trip is finished', async () => {
    const { services } = await startRecording(phone);
    await services.recording.finishTrip();
    expect(nativeState.keepAwakeTags.size).toBe(0);
  });

  test('is kept awake once a process launched with no UI gets a window', async () => {
    await startRecording(phone);
    await phone.launch('background');
    expect(nativeState.keepAwakeTags.size).toBe(0);
    await phone.setAppState('active');
    expect(nativeState.keepAwakeTags.size).toBe(1);
  });
});
