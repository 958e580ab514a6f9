import { screen } from '@testing-library/react-native';
import type { PickedDocument } from '../../src/platform/documentPicker';
import { launchApp, openScreen, pressControl } from '../support/app';
import { expectRow, launchSampleEditor } from '../support/stageScreens';

const TABLE_TEXT = 'Von;Bis;Schnitt (km/h)\n0;2,5;45\n2,5;6;42';

async function launchImportDialog() {
  const app = await launchApp();
  await openScreen('Stages');
  await pressControl('Import');
  return app;
}

async function pasteText(text: string) {
  const app = await launchImportDialog();
  app.platform.state.clipboardText = text;
  await pressControl('Paste copied text');
  return app;
}

async function chooseFile(document: Partial<PickedDocument>) {
  const app = await launchImportDialog();
  app.platform.state.documentToPick = {
    name: 'Lameirinha.csv',
    sizeBytes: TABLE_TEXT.length,
    readText: async () => TABLE_TEXT,
    ...document,
  };
  await pressControl('Choose a CSV file');
  return app;
}

test('pasted text is previewed with its ideal times before anything is saved', async () => {
  const app = await pasteText(TABLE_TEXT);
  expectRow(2, '2.50 6.00 42 — 08:20.0');
  expect(await app.services.stages.listStages()).toEqual([]);
});

test('a saved file opens in the editor under the name of the file', async () => {
  await chooseFile({});
  await pressControl('Save');
  expect(screen.getByRole('heading', { name: 'Lameirinha' })).toBeOnTheScreen();
  expectRow(2, '2.50 6.00 42 — 08:20.0');
});

test('the unit of a table that names none can be chosen', async () => {
  const app = await pasteText('to,speed\n2,30');
  await pressControl('mi');
  await pressControl('Save');
  expect(await app.services.stages.listStages()).toMatchObject([{ unit: 'mi' }]);
});

test('the preview of a table without a header asks for a check of the columns', async () => {
  await pasteText('0 45\n2.5 42');
  expect(screen.getByText(/recognised by their values/)).toBeOnTheScreen();
});

test('the preview names the columns of numbers that are not imported', async () => {
  await pasteText('Note;To;Speed;\n4;2,5;45;3\n9;6;42;4');
  expect(screen.getByText('Numbers not imported: Note, column 4')).toBeOnTheScreen();
});

test('a wrong table is reported with its row, cell and cause', async () => {
  await pasteText('from;to;speed\n0;2;45\n2,5;6;40');
  expect(screen.getByText('Row 3: “2,5”')).toBeOnTheScreen();
  expect(screen.getByText(/does not begin where the row before ends/)).toBeOnTheScreen();
});

test('a file over 1 MB is refused without being read', async () => {
  const readText = jest.fn();
  await chooseFile({ sizeBytes: 1_000_001, readText });
  expect(screen.getByText(/larger than 1 MB/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

test('a file that cannot be read is reported', async () => {
  await chooseFile({ readText: () => Promise.reject(new Error('EIO')) });
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});

test('cancelling the file picker returns to the choice of source', async () => {
  await launchImportDialog();
  await pressControl('Choose a CSV file');
  expect(screen.getByText(/One row per speed/)).toBeOnTheScreen();
});

test('an import in the editor replaces the rows until it is undone', async () => {
  const app = await launchSampleEditor();
  app.platform.state.clipboardText = TABLE_TEXT;
  await pressControl('Import');
  await pressControl('Paste copied text');
  await pressControl('Replace rows');
  expectRow(1, '0.00 2.50 45 — 03:20.0');
  await pressControl('Undo');
  expectRow(1, '0.00 5.00 31 — 09:40.6');
});
