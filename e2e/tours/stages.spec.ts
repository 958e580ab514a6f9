import { expect } from '@playwright/test';
import { createPreview, test, type Preview } from '../support/preview';
import { defineTour } from '../support/tour';

const SAMPLE_NAME = 'Fafe, stage 3';

async function chooseFile({ page, t, pressControl, flushUpdates }: Preview, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(t('stages.import.chooseFile'));
  const file = { name: 'Lameirinha.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
  await expect(page.getByLabel(t('common.loading'))).toHaveCount(0);
  await flushUpdates();
}

async function typeCells({ t, pressControl, typeOnKeypad }: Preview, cellTexts: string[]) {
  for (const cellText of cellTexts) {
    await typeOnKeypad(cellText);
    await pressControl(t('stages.editor.next'));
  }
}

async function expectRowInView({ page, flushUpdates }: Preview, rowNumber: number) {
  await expect(async () => {
    await flushUpdates();
    await expect(page.getByTestId(`row-${rowNumber}`)).toBeInViewport({
      ratio: 0.95,
      timeout: 100,
    });
  }).toPass({ intervals: [0], timeout: 20_000 });
}

defineTour('The stage list and editor', async (preview, inspectState) => {
  const { page, t, pressControl, typeOnKeypad } = preview;
  await preview.openApp();
  await preview.openScreen('stages');
  await inspectState('stages-empty');

  await pressControl(t('stages.new'));
  await inspectState('editor-new');
  await typeCells(preview, ['5.25', '42', '10', '46.8', '12.605', '45.55', '115']);
  await typeOnKeypad('38');
  await pressControl(t('stages.table.cell.pauseS', { number: 2 }));
  await typeOnKeypad('30');
  await inspectState('editor-filled');
  await pressControl(t('stages.table.cell.endDistance', { number: 2 }));
  await typeOnKeypad('4');
  await pressControl(t('stages.start.action'));
  await inspectState('editor-error');

  await preview.pressDevControl('Add a stage');
  await pressControl(t('common.back'));
  await pressControl(t('stages.list.start', { name: SAMPLE_NAME }));
  await inspectState('stage-start');
  await pressControl(t('stages.start.now'));
  await preview.openScreen('stages');
  await inspectState('stages-list');
  await pressControl(t('stages.list.actions', { name: SAMPLE_NAME }));
  await inspectState('stages-actions');
  await pressControl(t('common.delete'));
  await inspectState('stage-delete');
  await pressControl(t('common.cancel'));
  await pressControl(t('stages.list.start', { name: SAMPLE_NAME }));
  await inspectState('stage-replace');
  await pressControl(t('common.cancel'));

  await pressControl(SAMPLE_NAME);
  await typeOnKeypad('4.5');
  await page.evaluate(() => {
    etapaDev.services.stages.saveStatus.setState({ hasFailed: true });
    etapaDev.services.stores.faults.setState({ action: true });
  });
  await inspectState('editor-running-unsaved');
  await pressControl(t('common.back'));
  await inspectState('editor-unapplied');
});

defineTour('The import', async (preview, inspectState) => {
  const { t, pressControl } = preview;
  await preview.openApp();
  await preview.openScreen('stages');
  await pressControl(t('stages.import.action'));
  await inspectState('import-source');
  await chooseFile(preview, 'From;Speed\n0;45\n2,5;12 m/s');
  await inspectState('import-error');
  await chooseFile(preview, '0;45\n2,5;49,9\n6,125;38\n9;42\n11,4;30\n14;47,5\n19;50\n22;36');
  await inspectState('import-preview');
  await pressControl(t('common.close'));
  await pressControl(t('stages.import.action'));
  await chooseFile(preview, 'Note;To;Speed;Gear\n4;2,5;45;3\n9;6;49,9;4');
  await inspectState('import-ignored-columns');
});

defineTour('The review of a run', async (preview, inspectState) => {
  const { page, t, pressControl } = preview;
  await preview.openApp();
  await pressControl(t('dashboard.start'));
  await preview.advanceTime(2000);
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
  await preview.driveDistance(1250, 46);
  await preview.openScreen('trips');
  await preview.pressTile('trip-row');
  await preview.getControl(t('stages.review.open', { name: SAMPLE_NAME })).scrollIntoViewIfNeeded();
  await inspectState('review-list');
  await pressControl(t('stages.review.open', { name: SAMPLE_NAME }));
  await inspectState('review');
});

test('the selected row stays in view in a table of 5,000 rows', async ({ page }) => {
  const preview = createPreview(page);
  await preview.openApp();
  await page.evaluate(() => {
    const rows = Array.from({ length: 4998 }, (_, rowIndex) => ({
      endDistance: (rowIndex + 1) / 10,
      speed: 30 + (rowIndex % 20),
      pauseS: 0,
    }));
    return etapaDev.services.stages.createStage({ name: 'Long', rows });
  });
  await preview.openScreen('stages');
  await preview.pressControl('Long');

  await preview.pressControl('Add speed change');
  await expectRowInView(preview, 4999);
  await typeCells(preview, ['500', '40']);
  await expectRowInView(preview, 5000);
  expect(await page.getByTestId(/^row-/).count()).toBeLessThan(60);
});
