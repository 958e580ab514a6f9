import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createPreview, test, type Preview } from '../support/preview';
import { defineTour } from '../support/tour';

const LONG_TEXT = 'Deep ruts after the bridge, keep right of the wall. '.repeat(4).slice(0, 200);

async function openRow({ page, flushUpdates }: Preview, testId: string, rowIndex: number) {
  await page.getByTestId(testId).filter({ visible: true }).nth(rowIndex).click();
  await flushUpdates();
}

async function swipeRow(preview: Preview, name: string) {
  const { page } = preview;
  const { y } = (await page.getByText(name).boundingBox())!;
  await page.mouse.move(400, y);
  await page.mouse.down();
  await page.mouse.move(250, y, { steps: 10 });
  await page.mouse.up();
  await preview.advanceTime(1000);
  await preview.flushUpdates();
}

defineTour('The trips list', async (preview, inspectState) => {
  const { page, t, pressControl } = preview;
  await preview.openApp();
  await preview.openScreen('trips');
  await inspectState('trips-empty');

  await pressControl(t('common.goToDashboard'));
  await pressControl(t('dashboard.start'));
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
  await preview.driveDistance(600);
  await preview.pressDevControl('Add trips');
  await preview.openScreen('trips');
  await inspectState('trips');
  await openRow(preview, 'trip-row', 0);
  await inspectState('trip-open');
});

defineTour('Trip detail', async (preview, inspectState) => {
  const { page, t, pressControl } = preview;
  await preview.openApp();
  await preview.pressDevControl('Add trips');
  await preview.openScreen('trips');
  await openRow(preview, 'trip-row', 0);
  await inspectState('trip-detail');

  await openRow(preview, 'waypoint-row', 0);
  await pressControl(t('trips.waypoint.editText'));
  await page.getByRole('textbox').fill(LONG_TEXT);
  await pressControl(t('common.save'));
  await pressControl(t('trips.profile.speed'));
  await pressControl(t('common.rename'));
  await page.getByRole('textbox').fill(LONG_TEXT.slice(0, 80));
  await inspectState('text-dialog');
  await pressControl(t('common.save'));
  await page.evaluate(() =>
    etapaDev.services.settings.update({ unit: 'mi', coordinateFormat: 'DMS' }),
  );
  await inspectState('trip-long-text');
  await openRow(preview, 'waypoint-row', 0);
  await inspectState('waypoint');
  await pressControl(t('common.delete'));
  await inspectState('waypoint-delete');
  await pressControl(t('common.cancel'));
  await pressControl(t('common.close'));
  await pressControl(t('trips.delete.label'));
  await inspectState('trip-delete');
  await pressControl(t('common.cancel'));

  await pressControl(t('trips.export.label'));
  await inspectState('export');
  await page.evaluate(() => {
    etapaDev.services.exports.shareTrip = async () => 'storageFull';
  });
  await pressControl(t('trips.export.share'));
  await inspectState('export-failed');
  await page.evaluate(() => {
    etapaDev.services.exports.shareTrip = (_tripId, _options, monitor) =>
      new Promise(() => monitor?.onProgress?.(0.42));
  });
  await pressControl(t('trips.export.share'));
  await inspectState('export-progress');
});

// The layout audit does not apply: a swiped row is partly off screen, and a resize closes it.
defineTour('A swiped row', async (preview) => {
  const { page, t } = preview;
  await preview.openApp();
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

defineTour('An unsaved trip', async (preview, inspectState) => {
  const { page, t, pressControl } = preview;
  await preview.openApp();
  await pressControl(t('dashboard.start'));
  await preview.driveDistance(300);
  await page.evaluate(() => {
    const { database, platform } = etapaDev.services;
    // The failed writes are expected, and a console error would fail the tour.
    platform.logError = () => undefined;
    return database.read((connection) => connection.execute('PRAGMA query_only = ON'));
  });
  await page.evaluate(() => etapaDev.services.recording.finishTrip());
  await preview.openScreen('trips');
  await inspectState('trips-unsaved');
  await openRow(preview, 'trip-row', 0);
  await inspectState('trip-unsaved');
});

defineTour('A trip with little data', async (preview, inspectState) => {
  const { page, t, pressControl } = preview;
  await preview.openApp();
  await page.evaluate(() => etapaDev.simulator.store.setState({ signal: 'none' }));
  await pressControl(t('dashboard.start'));
  await preview.openScreen('trips');
  await openRow(preview, 'trip-row', 0);
  await inspectState('trip-no-points');

  await pressControl(t('common.back'));
  await page.evaluate(() =>
    etapaDev.simulator.store.setState({ signal: 'good', motion: 'parked' }),
  );
  await preview.advanceTime(1000);
  await openRow(preview, 'trip-row', 0);
  await inspectState('trip-one-point');
});

test('a swipe reveals Delete, which removes the trip after a confirmation', async ({ page }) => {
  const preview = createPreview(page);
  await preview.openApp();
  await preview.pressDevControl('Add trips');
  await preview.openScreen('trips');
  await swipeRow(preview, 'Fafe regularity');
  await page.getByTestId('swipe-delete').nth(1).click();
  await preview.pressControl('Delete');
  await expect(page.getByTestId('trip-row')).toHaveText([/Serra da Cabreira/, /Alvão trails/]);
});

test('the preview downloads an export', async ({ page }) => {
  const preview = createPreview(page);
  await preview.openApp();
  await preview.pressDevControl('Add trips');
  await preview.openScreen('trips');
  await openRow(preview, 'trip-row', 0);
  await preview.pressControl('Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    preview.pressControl('Share file'),
  ]);
  expect(download.suggestedFilename()).toBe('Serra da Cabreira.gpx');
  expect((await readFile(await download.path(), 'utf8')).match(/<wpt /g)).toHaveLength(3);
});
