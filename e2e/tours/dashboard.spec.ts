import { expect } from '@playwright/test';
import { TILE_IDS } from '../../src/core/settings/tiles';
import { createPreview, test } from '../support/preview';
import { defineTour } from '../support/tour';

defineTour(
  'The dashboard',
  async (preview, inspect) => {
    const { page, t, press, wait } = preview;
    await preview.open();
    await inspect('dashboard-idle');

    await press(t('dashboard.start'));
    await preview.pressTile('target-3');
    await press(t('dashboard.stopwatch.start'));
    await preview.depart(90_000, 54);
    await wait(42_000);
    await inspect('dashboard-recording');

    await press(t('dashboard.resetPartial'));
    await inspect('dashboard-confirm');
    await wait(400);
    await press(t('dashboard.confirm'));
    await inspect('dashboard-undo');
    await press(t('dashboard.waypoint.label'));
    await inspect('dashboard-waypoint');
    await preview.pressTile('partial-tile');
    await inspect('dashboard-split');

    await preview.pressDevControl('Weak');
    await wait(16_000);
    await inspect('dashboard-weak-signal');
    await preview.pressDevControl('Dropped');
    await wait(50_000);
    await press(t('dashboard.waypoint.label'));
    await inspect('dashboard-no-fix');
    await preview.pressDevControl('Good');
    await wait(5000);
    await inspect('dashboard-gap');
    await press(t('common.close'));

    await preview.pressTile('total-tile');
    await press(t('dashboard.mode.reverse'));
    await inspect('dashboard-reverse');
    await preview.restart();
    await inspect('dashboard-recovered');
    await page.evaluate(() => etapaDev.services.stores.faults.setState({ tripWrite: true }));
    await page.evaluate(() => etapaDev.simulator.store.setState({ signal: 'none' }));
    await inspect('dashboard-write-fault');
  },
  { scalesFonts: false },
);

defineTour(
  'The dashboard with the largest values',
  async (preview, inspect) => {
    const { page, t, press, wait } = preview;
    await preview.open({ settings: { activeTargetIndex: 0, targetSpeeds: [250, 120, 100] } });
    await press(t('dashboard.start'));
    await preview.depart(90_000, 250);
    await wait(3000);
    await page.evaluate(() => {
      etapaDev.services.recording.updateTrip((trip) => ({
        ...trip,
        noteNumber: 888,
        counters: {
          ...trip.counters,
          total: { ...trip.counters.total, offsetM: 9_990_000 },
          partial: { ...trip.counters.partial, offsetM: 990_000 },
        },
      }));
      etapaDev.services.settings.update({ coordinateFormat: 'DMS', rallyClockOffsetMs: -12_300 });
    });
    await inspect('dashboard-large-values');

    await page.evaluate(() => etapaDev.services.settings.update({ visibleTiles: [] }));
    await inspect('dashboard-no-tiles');
    await press(t('dashboard.menu'));
    await inspect('menu-hidden-controls');
    await page.getByTestId('modal-backdrop').click({ position: { x: 620, y: 20 } });

    await page.evaluate(
      (visibleTiles) => etapaDev.services.settings.update({ visibleTiles }),
      [...TILE_IDS],
    );
    await inspect('dashboard-all-tiles-1');
    await preview.pressTile('tile-pager');
    await inspect('dashboard-all-tiles-2');
    await preview.pressTile('tile-pager');
    await press(t('dashboard.pause'));
    await inspect('dashboard-all-tiles-3-paused');
  },
  { scalesFonts: false },
);

test('at 800×360 the partial’s digits are a quarter of the screen’s height', async ({ page }) => {
  await createPreview(page).open();
  const digitHeight = await page.getByTestId('partial-value').evaluate((element) => {
    const { fontSize, fontFamily } = getComputedStyle(element);
    const context = document.createElement('canvas').getContext('2d')!;
    context.font = `${fontSize} ${fontFamily}`;
    return context.measureText('1').actualBoundingBoxAscent;
  });
  expect(digitHeight).toBeGreaterThanOrEqual(90);
});
