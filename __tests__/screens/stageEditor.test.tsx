import { screen, within } from '@testing-library/react-native';
import { getControl, openScreen, pressControl, typeOnKeypad } from '../support/app';
import {
  expectRow,
  getStageRun,
  launchBlankEditor,
  launchListWithRunningStage,
  launchSampleEditor,
  launchStageList,
  SAMPLE_NAME,
  typeCells,
} from '../support/stageScreens';

async function launchEditorOfRunningStage() {
  const app = await launchListWithRunningStage();
  await pressControl(SAMPLE_NAME);
  return app;
}

test('Next goes from distance to speed to a new row, each with its ideal time', async () => {
  await launchBlankEditor();
  await typeCells('5.25', '42', '10.005', '46.85');
  expectRow(1, '0.00 5.25 42 — 07:30.0');
  expectRow(2, '5.25 10.005 46.85 — 13:35.4');
  expect(getControl('Row 3, distance')).toBeSelected();
});

test('a pause delays its own row and the rows after it', async () => {
  await launchSampleEditor();
  await pressControl('Row 2, pause at its start');
  await typeOnKeypad('30');
  expectRow(1, '0.00 5.00 31 — 09:40.6');
  expectRow(2, '5.00 10.00 29 30 20:31.3');
});

test('a last row without a distance is an open end', async () => {
  await launchBlankEditor();
  await typeCells('', '40');
  expectRow(1, '0.00 open 40 — —');
});

test('a distance that does not increase is reported on its row', async () => {
  await launchBlankEditor();
  await typeCells('5', '40', '4');
  expect(within(screen.getByTestId('row-2')).getByText(/must be greater/)).toBeOnTheScreen();
});

test('a number that is still being typed is not reported', async () => {
  await launchBlankEditor();
  await typeCells('5', '40');
  await typeOnKeypad('1');
  expect(screen.queryByText(/must be greater/)).toBeNull();
});

test('Start stage with an incomplete row selects the empty cell and names the problem', async () => {
  await launchBlankEditor();
  await typeOnKeypad('5');
  await pressControl('Start stage');
  expect(getControl('Row 1, speed')).toBeSelected();
  expect(screen.getByText('The speed is missing.')).toBeOnTheScreen();
});

test('a row is inserted above the selected one', async () => {
  await launchSampleEditor();
  await pressControl('Row 2, speed');
  await pressControl('Insert row above');
  await typeCells('7', '60');
  expectRow(2, '5.00 7.00 60 — 11:40.6');
  expectRow(3, '7.00 10.00 29 — 17:53.1');
});

test('deleting a row extends the next one', async () => {
  await launchSampleEditor();
  await pressControl('Delete row');
  expectRow(1, '0.00 10.00 29 — 20:41.4');
});

test('Undo restores a deleted row', async () => {
  await launchSampleEditor();
  await pressControl('Delete row');
  await pressControl('Undo');
  expectRow(1, '0.00 5.00 31 — 09:40.6');
});

test('Undo restores an overwritten value in one step', async () => {
  await launchSampleEditor();
  await typeOnKeypad('4.75');
  await pressControl('Undo');
  expectRow(1, '0.00 5.00 31 — 09:40.6');
});

test('an incomplete row survives a crash', async () => {
  const app = await launchBlankEditor();
  await typeCells('5', '40');
  await typeOnKeypad('7.2');
  await app.restartApp();
  await openScreen('Stages');
  await pressControl('Stage 1');
  expect(getControl('Row 2, distance')).toHaveTextContent('7.20');
});

test('a stage keeps its unit when the setting changes', async () => {
  await launchStageList({ settings: { unit: 'mi' } });
  await pressControl(SAMPLE_NAME);
  expect(screen.getByText('KM/H')).toBeOnTheScreen();
  expectRow(1, '0.00 5.00 31 — 09:40.6');
});

describe('while the database refuses writes', () => {
  async function launchEditorWithFailedSave() {
    const app = await launchSampleEditor();
    await app.connection.execute('PRAGMA query_only = ON');
    await typeOnKeypad('4');
    return app;
  }

  test('the failed save is shown', async () => {
    await launchEditorWithFailedSave();
    expect(screen.getByText('Stage not saved')).toBeOnTheScreen();
  });

  test('the edit outlives the editor', async () => {
    await launchEditorWithFailedSave();
    await pressControl('Back');
    await pressControl(SAMPLE_NAME);
    expect(getControl('Row 1, distance')).toHaveTextContent('4.00');
  });

  test('Retry stores the edit once writes succeed again', async () => {
    const app = await launchEditorWithFailedSave();
    await app.connection.execute('PRAGMA query_only = OFF');
    await pressControl('Retry');
    await app.restartApp();
    const [stage] = await app.services.stages.listStages();
    expect(stage?.rows[0]?.endDistance).toBe(4);
  });
});

describe('while the stage is running', () => {
  test('typed numbers do not reach the run', async () => {
    const app = await launchEditorOfRunningStage();
    await typeCells('4', '3');
    expect(getStageRun(app)?.stage.rows[0]).toEqual({ endDistance: 5, speed: 31, pauseS: 0 });
  });

  test('Apply changes updates the run and returns to the dashboard', async () => {
    const app = await launchEditorOfRunningStage();
    await typeCells('4', '36');
    await pressControl('Apply changes');
    expect(getStageRun(app)?.stage.rows[0]).toEqual({ endDistance: 4, speed: 36, pauseS: 0 });
    expect(getControl('Menu')).toBeOnTheScreen();
  });

  test('an invalid table is not applied', async () => {
    const app = await launchEditorOfRunningStage();
    await typeOnKeypad('11');
    await pressControl('Apply changes');
    expect(getStageRun(app)?.stage.rows[0]?.endDistance).toBe(5);
    expect(getControl('Row 2, distance')).toBeSelected();
  });

  test('leaving with unapplied changes needs a confirmation', async () => {
    await launchEditorOfRunningStage();
    await typeOnKeypad('4');
    await pressControl('Back');
    expect(screen.getByText('Leave without applying?')).toBeOnTheScreen();
    await pressControl('Leave');
    expect(getControl('New stage')).toBeOnTheScreen();
  });
});
