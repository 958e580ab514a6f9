import { act, screen } from '@testing-library/react-native';
import { launchApp, openScreen, pressControl, type RunningApp } from '../support/app';
import { expectCounters, expectValue, launchRecordingApp } from '../support/dashboard';

async function pressKey(app: RunningApp, key: string, isRepeat = false) {
  await act(async () => app.platform.emitKeyPress({ key, isRepeat }));
}

async function assignKey(app: RunningApp, command: string, key: string) {
  await openScreen('Settings');
  await pressControl('Remote and sound');
  await pressControl(new RegExp(`^${command}:`));
  await pressKey(app, key);
}

test('two presses of the reset key reset the partial', async () => {
  const app = await launchRecordingApp();
  await app.driveDistance(500);
  await pressKey(app, 'Enter');
  await app.advanceTime(500);
  await pressKey(app, 'Enter');
  expectCounters('0.50', '0.00');
});

test('a held key never confirms a reset', async () => {
  const app = await launchRecordingApp();
  await app.driveDistance(500);
  await pressKey(app, 'Enter');
  await app.advanceTime(500);
  await pressKey(app, 'Enter', true);
  expectCounters('0.50', '0.50');
});

test('a held ± key repeats', async () => {
  const app = await launchRecordingApp();
  await pressKey(app, 'ArrowUp');
  await pressKey(app, 'ArrowUp', true);
  expectValue('partial', '0.02');
});

test('keys do nothing while a dialog is open', async () => {
  const app = await launchRecordingApp();
  await pressControl('Menu');
  await pressKey(app, 'ArrowRight');
  expect(app.services.stores.session.getState().trip.noteNumber).toBe(0);
});

test('keys do nothing on another screen', async () => {
  const app = await launchRecordingApp();
  await openScreen('Settings');
  await pressKey(app, 'ArrowRight');
  await pressControl('Back');
  expectValue('note', '0');
});

test('a key is assigned by pressing it', async () => {
  const app = await launchRecordingApp();
  await assignKey(app, 'Next note', '87');
  await pressControl('Back');
  await pressKey(app, '87');
  expectValue('note', '1');
});

test('assigning a key takes it from its previous command', async () => {
  const app = await launchApp();
  await assignKey(app, 'Next note', 'Enter');
  expect(screen.getByLabelText('Reset partial: No key')).toBeOnTheScreen();
});

test('keys do not change a read-only dashboard', async () => {
  const app = await launchRecordingApp();
  app.platform.location.settings.permission = 'denied';
  await act(() => app.services.location.refreshAccess());
  await pressKey(app, 'ArrowUp');
  expectValue('partial', '0.00');
});
