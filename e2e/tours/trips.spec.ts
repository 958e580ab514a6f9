import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createPreview, test, type Preview } from '../support/preview';
import { defineTour } from '../support/tour';

const LONG_TEXT = 'Deep ruts after the bridge, keep right of the wall. '.repeat(4).slice(0, 200);

async function openRow({ page, settle }: Preview, testId: string, rowIndex: number) {
  await page.getByTestId(testId).filter({ visible: true }).nth(rowIndex).click();
  await settle();
}

async function swipeRow(preview: Preview, name: string) {
  const { page } = preview;
  const { y } = (await page.getByText(name).boundingBox())!;
  await page.mouse.move(400, y);
  await page.mouse.down();
  await page.mouse.move(250, y, { steps: 10 });
  await page.mouse.up();
  await preview.wait(1000);
  await preview.settle();
}

defineTour('The trips list', async (preview, inspect) => {
  const { page, t, press } = preview;
  await preview.open();
  await preview.openScreen('trips');
  await inspect('trips-empty');

  await press(t('common.goToDashboard'));
  await press(t('dashboard.start'));
  await page.evaluate(() =>
    etapaDev.services.recording.startStage(
      {
        id: 'stage',
        name: 'Fafe 1',
        unit: 'km',
        rows: [{ endDistance: 0.5, speed: 80, pauseS: 0 }],
      },
      { clock: 'phone', timeMs: Date.now() },
    ),
  );
  await preview.drive(600);
  await preview.pressDevControl('Add trips');
  await preview.openScreen('trips');
  await inspect('trips');
  await openRow(preview, 'trip-row', 0);
  await inspect('trip-open');
});

defineTour('Trip detail', async (preview, inspect) => {
  const { page, t, press } = preview;
  await preview.open();
  await preview.pressDevControl('Add trips');
  await preview.openScreen('trips');
  await openRow(preview, 'trip-row', 0);
  await inspect('trip-detail');

  await openRow(preview, 'waypoint-row', 0);
  await press(t('trips.waypoint.editText'));
  await page.getByRole('textbox').fill(LONG_TEXT);
  await press(t('common.save'));
  await press(t('trips.profile.speed'));
  await press(t('common.rename'));
  await page.getByRole('textbox').fill(LONG_TEXT.slice(0, 80));
  await inspect('text-dialog');
  await press(t('common.save'));
  await page.evaluate(() =>
    etapaDev.services.settings.update({ unit: 'mi', coordinateFormat: 'DMS' }),
  );
  await inspect('trip-long-text');
  await openRow(preview, 'waypoint-row', 0);
  await inspect('waypoint');
  await press(t('common.delete'));
  await inspect('waypoint-delete');
  await press(t('common.cancel'));
  await press(t('common.close'));
  await press(t('trips.delete.label'));
  await inspect('trip-delete');
  await press(t('common.cancel'));

  await press(t('trips.export.label'));
  await inspect('export');
  await page.evaluate(() => {
    etapaDev.services.exports.shareTrip = async () => 'storageFull';
  });
  await press(t('trips.export.share'));
  await inspect('export-failed');
  await page.evaluate(() => {
    etapaDev.services.exports.shareTrip = (_tripId, _options, monitor) =>
      new Promise(() => monitor?.onProgress?.(0.42));
  });
  await press(t('trips.export.share'));
  await inspect('export-progress');
});

// The layout audit does not apply: a swiped row is partly off screen, and a resize closes it.
defineTour('A swiped row', async (preview) => {
  const { page, t } = preview;
  await preview.open();
  await preview.pressDevControl('Add trips');
  await preview.openScreen('trips');
  await swipeRow(preview, 'Fafe regularity');
  const label = page.getByTestId('swipe-delete').nth(1).getByText(t('common.delete'));
  await expect(label).toBeInViewport({ ratio: 1 });
  if (process.env.SCREENSHOT_DIRECTORY) {
    const language = await page.evaluate(
      () => etapaDev.services.stores.settings.getState().language,
    );
    await page.screenshot({
      path: `${process.env.SCREENSHOT_DIRECTORY}/trip-swiped-${language}.png`,
    });
  }
});

defineTour('An unsaved trip', async (preview, inspect) => {
  const { page, t, press } = preview;
  await preview.open();
  await press(t('dashboard.start'));
  await preview.drive(300);
  await page.evaluate(() => {
    const { database, platform } = etapaDev.services;
    // The failed writes are expected, and a console error would fail the tour.
    platform.logError = () => undefined;
    return database.read((connection) => connection.execute('PRAGMA query_only = ON'));
  });
  await page.evaluate(() => etapaDev.services.recording.finishTrip());
  await preview.openScreen('trips');
  await inspect('trips-unsaved');
  await openRow(preview, 'trip-row', 0);
  await inspect('trip-unsaved');
});

defineTour('A trip with little data', async (preview, inspect) => {
  const { page, t, press } = preview;
  await preview.open();
  await page.evaluate(() => etapaDev.simulator.store.setState({ signal: 'none' }));
  await press(t('dashboard.start'));
  await preview.openScreen('trips');
  await openRow(preview, 'trip-row', 0);
  await inspect('trip-no-points');

  await press(t('common.back'));
  await page.evaluate(() =>
    etapaDev.simulator.store.setState({ signal: 'good', motion: 'parked' }),
  );
  await preview.wait(1000);
  await openRow(preview, 'trip-row', 0);
  await inspect('trip-one-point');
});

test('a swipe reveals Delete, which removes the trip after a confirmation', async ({ page }) => {
  const preview = createPreview(page);
  await preview.open();
  await preview.pressDevControl('Add trips');
  await preview.openScreen('trips');
  await swipeRow(preview, 'Fafe regularity');
  await page.getByTestId('swipe-delete').nth(1).click();
  await preview.press('Delete');
  await expect(page.getByTestId('trip-row')).toHaveText([/Serra da Cabreira/, /Alvão trails/]);
});

test('the preview downloads an export', async ({ page }) => {
  const preview = createPreview(page);
  await preview.open();
  await preview.pressDevControl('Add trips');
  await preview.openScreen('trips');
  await openRow(preview, 'trip-row', 0);
  await preview.press('Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    preview.press('Share file'),
  ]);
  expect(download.suggestedFilename()).toBe('Serra da Cabreira.gpx');
  expect((await readFile(await download.path(), 'utf8')).match(/<wpt /g)).toHaveLength(3);
});
