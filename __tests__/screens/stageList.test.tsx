import { act, fireEvent, screen } from '@testing-library/react-native';
import { getControl, launchApp, openScreen, pressControl, typeOnKeypad } from '../support/app';
import { expectCounters } from '../support/dashboard';
import { START_TIME } from '../support/device';
import {
  getStageRun,
  launchBlankEditor,
  launchListWithRunningStage,
  launchSampleEditor,
  launchStageList,
  SAMPLE_NAME,
  typeCells,
} from '../support/stageScreens';

async function deleteSampleStage() {
  await pressControl(`More for ${SAMPLE_NAME}`);
  await pressControl('Delete');
  await pressControl('Delete');
}

test('the empty list explains the feature', async () => {
  await launchApp();
  await openScreen('Stages');
  expect(screen.getByText(/speed table of a regularity stage/)).toBeOnTheScreen();
});

test('the list shows the length and ideal time of a stage that was just typed', async () => {
  await launchBlankEditor();
  await typeCells('6', '30', '9', '45');
  await pressControl('Back');
  expect(screen.getByText('2 speeds · 9.00 km · 16:00.0')).toBeOnTheScreen();
});

test('an incomplete stage cannot be started from the list', async () => {
  await launchBlankEditor();
  await typeOnKeypad('6');
  await pressControl('Back');
  expect(getControl('Start Stage 1')).toBeDisabled();
});

test('a renamed stage shows its new name', async () => {
  await launchStageList();
  await pressControl(`More for ${SAMPLE_NAME}`);
  await pressControl('Rename');
  fireEvent.changeText(getControl('Stage name'), "Sant'Ana; {{1}}");
  await pressControl('Save');
  expect(screen.getByText("Sant'Ana; {{1}}")).toBeOnTheScreen();
});

test('a duplicate is edited independently of its original', async () => {
  const app = await launchStageList();
  await pressControl(`More for ${SAMPLE_NAME}`);
  await pressControl('Duplicate');
  await pressControl(`${SAMPLE_NAME} (copy)`);
  await typeOnKeypad('4');
  const stages = await app.services.stages.listStages();
  expect(stages.map(({ rows }) => rows[0]?.endDistance)).toEqual([5, 4]);
});

test('a deleted stage leaves the list', async () => {
  await launchStageList();
  await deleteSampleStage();
  expect(screen.getByText('No stages yet')).toBeOnTheScreen();
});

test('deleting the running stage leaves its run alone', async () => {
  const app = await launchListWithRunningStage();
  await deleteSampleStage();
  expect(getStageRun(app)?.stage.rows).toHaveLength(3);
});

test('Start now in the editor counts from zero on the dashboard', async () => {
  const app = await launchSampleEditor();
  await pressControl('Start stage');
  await pressControl('Start now');
  await app.driveDistance(100);
  expect(getStageRun(app)?.start).toEqual({ clock: 'phone', timeMs: START_TIME.getTime() });
  expectCounters('0.10', '0.10');
});

test('a typed time arms the stage on the rally clock', async () => {
  const app = await launchStageList();
  await pressControl(`Start ${SAMPLE_NAME}`);
  await typeOnKeypad('100230');
  await pressControl('Zero and arm');
  expect(getStageRun(app)?.start).toEqual({
    clock: 'rally',
    timeMs: START_TIME.getTime() + 150_000,
  });
});

test('a running stage is kept if its replacement is cancelled', async () => {
  const app = await launchListWithRunningStage();
  const runId = getStageRun(app)?.id;
  await pressControl(`Start ${SAMPLE_NAME}`);
  expect(screen.getByText('A stage is running')).toBeOnTheScreen();
  await pressControl('Continue');
  await pressControl('Cancel');
  expect(getStageRun(app)?.id).toBe(runId);
});

test('without location permission the start asks for it first', async () => {
  const app = await launchStageList();
  app.platform.location.settings.permission = 'denied';
  await act(app.services.location.refreshAccess);
  await pressControl(`Start ${SAMPLE_NAME}`);
  expect(screen.queryByLabelText('Start now')).toBeNull();
  await pressControl('Allow location');
  expect(getControl('Start now')).toBeOnTheScreen();
});
