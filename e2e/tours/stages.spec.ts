import { expect } from '@playwright/test';
import { createPreview, test, type Preview } from '../support/preview';
import { defineTour } from '../support/tour';

const SAMPLE_NAME = 'Fafe, stage 3';

async function chooseFile({ page, t, press, settle }: Preview, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(t('stages.import.chooseFile'));
  const file = { name: 'Lameirinha.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
  await expect(page.getByLabel(t('common.loading'))).toHaveCount(0);
  await settle();
}

async function typeCells({ t, press, typeOnKeypad }: Preview, cellTexts: string[]) {
  for (const cellText of cellTexts) {
    await typeOnKeypad(cellText);
    await press(t('stages.editor.next'));
  }
}

async function expectRowInView({ page, settle }: Preview, rowNumber: number) {
  await expect(async () => {
    await settle();
    await expect(page.getByTestId(`row-${rowNumber}`)).toBeInViewport({
      ratio: 0.95,
      timeout: 100,
    });
  }).toPass({ intervals: [0], timeout: 20_000 });
}

defineTour('The stage list and editor', async (preview, inspect) => {
  const { page, t, press, typeOnKeypad } = preview;
  await preview.open();
  await preview.openScreen('stages');
  await inspect('stages-empty');

  await press(t('stages.new'));
  await inspect('editor-new');
  await typeCells(preview, ['5.25', '42', '10', '46.8', '12.605', '45.55', '115']);
  await typeOnKeypad('38');
  await press(t('stages.table.cell.pauseS', { number: 2 }));
  await typeOnKeypad('30');
  await inspect('editor-filled');
  await press(t('stages.table.cell.endDistance', { number: 2 }));
  await typeOnKeypad('4');
  await press(t('stages.start.action'));
  await inspect('editor-error');

  await preview.pressDevControl('Add a stage');
  await press(t('common.back'));
  await press(t('stages.list.start', { name: SAMPLE_NAME }));
  await inspect('stage-start');
  await press(t('stages.start.now'));
  await preview.openScreen('stages');
  await inspect('stages-list');
  await press(t('stages.list.actions', { name: SAMPLE_NAME }));
  await inspect('stages-actions');
  await press(t('common.delete'));
  await inspect('stage-delete');
  await press(t('common.cancel'));
  await press(t('stages.list.start', { name: SAMPLE_NAME }));
  await inspect('stage-replace');
  await press(t('common.cancel'));

  await press(SAMPLE_NAME);
  await typeOnKeypad('4.5');
  await page.evaluate(() => {
    etapaDev.services.stages.saveStatus.setState({ hasFailed: true });
    etapaDev.services.stores.faults.setState({ action: true });
  });
  await inspect('editor-running-unsaved');
  await press(t('common.back'));
  await inspect('editor-unapplied');
});

defineTour('The import', async (preview, inspect) => {
  const { t, press } = preview;
  await preview.open();
  await preview.openScreen('stages');
  await press(t('stages.import.action'));
  await inspect('import-source');
  await chooseFile(preview, 'From;Speed\n0;45\n2,5;12 m/s');
  await inspect('import-error');
  await chooseFile(preview, '0;45\n2,5;49,9\n6,125;38\n9;42\n11,4;30\n14;47,5\n19;50\n22;36');
  await inspect('import-preview');
  await press(t('common.close'));
  await press(t('stages.import.action'));
  await chooseFile(preview, 'Note;To;Speed;Gear\n4;2,5;45;3\n9;6;49,9;4');
  await inspect('import-ignored-columns');
});

defineTour('The review of a run', async (preview, inspect) => {
  const { page, t, press } = preview;
  await preview.open();
  await press(t('dashboard.start'));
  await preview.wait(2000);
  await page.evaluate((name) => {
    const { recording, platform } = etapaDev.services;
    const rows = [
      { endDistance: 0.4, speed: 45, pauseS: 0 },
      { endDistance: 0.75, speed: 49.9, pauseS: 0 },
      { endDistance: 1.2, speed: 42, pauseS: 0 },
    ];
    const start = { clock: 'phone', timeMs: platform.getNowMs() + 1000 } as const;
    recording.startStage({ id: 'tour', name, unit: 'km', rows }, start);
  }, SAMPLE_NAME);
  await preview.drive(1250, 46);
  await preview.openScreen('trips');
  await preview.pressTile('trip-row');
  await preview.getControl(t('stages.review.open', { name: SAMPLE_NAME })).scrollIntoViewIfNeeded();
  await inspect('review-list');
  await press(t('stages.review.open', { name: SAMPLE_NAME }));
  await inspect('review');
});

test('the selected row stays in view in a table of 5,000 rows', async ({ page }) => {
  const preview = createPreview(page);
  await preview.open();
  await page.evaluate(() => {
    const rows = Array.from({ length: 4998 }, (_, rowIndex) => ({
      endDistance: (rowIndex + 1) / 10,
      speed: 30 + (rowIndex % 20),
      pauseS: 0,
    }));
    return etapaDev.services.stages.createStage({ name: 'Long', rows });
  });
  await preview.openScreen('stages');
  await preview.press('Long');

  await preview.press('Add speed change');
  await expectRowInView(preview, 4999);
  await typeCells(preview, ['500', '40']);
  await expectRowInView(preview, 5000);
  expect(await page.getByTestId(/^row-/).count()).toBeLessThan(60);
});
