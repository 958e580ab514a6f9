import { expect } from '@playwright/test';
import { TILE_IDS } from '../../src/core/settings/tiles';
import { createPreview, test } from '../support/preview';
import { defineTour } from '../support/tour';

defineTour(
  'The dashboard',
  async (preview, inspectState) => {
    const { page, t, pressControl, advanceTime } = preview;
    await preview.openApp();
    await inspectState('dashboard-idle');

    await pressControl(t('dashboard.start'));
    await preview.pressTile('target-3');
    await pressControl(t('dashboard.stopwatch.start'));
    await preview.startDriving(90_000, 54);
    await advanceTime(42_000);
    await inspectState('dashboard-recording');

    await pressControl(t('dashboard.resetPartial'));
    await inspectState('dashboard-confirm');
    await advanceTime(400);
    await pressControl(t('dashboard.confirm'));
    await inspectState('dashboard-undo');
    await pressControl(t('dashboard.waypoint.label'));
    await inspectState('dashboard-waypoint');
    await preview.pressTile('partial-tile');
    await inspectState('dashboard-split');

    await preview.pressDevControl('Weak');
    await advanceTime(16_000);
    await inspectState('dashboard-weak-signal');
    await preview.pressDevControl('Dropped');
    await advanceTime(50_000);
    await pressControl(t('dashboard.waypoint.label'));
    await inspectState('dashboard-no-fix');
    await preview.pressDevControl('Good');
    await advanceTime(5000);
    await inspectState('dashboard-gap');
    await pressControl(t('common.close'));

    await preview.pressTile('total-tile');
    await pressControl(t('dashboard.mode.reverse'));
    await inspectState('dashboard-reverse');
    await preview.restartApp();
    await inspectState('dashboard-recovered');
    await page.evaluate(() => etapaDev.services.stores.faults.setState({ tripWrite: true }));
    await page.evaluate(() => etapaDev.simulator.store.setState({ signal: 'none' }));
    await inspectState('dashboard-write-fault');
  },
  { scalesFonts: false },
);

defineTour(
  'The dashboard with the largest values',
  async (preview, inspectState) => {
    const { page, t, pressControl, advanceTime } = preview;
    await preview.openApp({ settings: { activeTargetIndex: 0, targetSpeeds: [250, 120, 100] } });
    await pressControl(t('dashboard.start'));
    await preview.startDriving(90_000, 250);
    await advanceTime(3000);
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
    await inspectState('dashboard-large-values');

    await page.evaluate(() => etapaDev.services.settings.update({ visibleTiles: [] }));
    await inspectState('dashboard-no-tiles');
    await pressControl(t('dashboard.menu'));
    await inspectState('menu-hidden-controls');
    await page.getByTestId('modal-backdrop').click({ position: { x: 620, y: 20 } });

    await page.evaluate(
      (visibleTiles) => etapaDev.services.settings.update({ visibleTiles }),
      [...TILE_IDS],
    );
    await inspectState('dashboard-all-tiles-1');
    await preview.pressTile('tile-pager');
    await inspectState('dashboard-all-tiles-2');
    await preview.pressTile('tile-pager');
    await pressControl(t('dashboard.pause'));
    await inspectState('dashboard-all-tiles-3-paused');
  },
  { scalesFonts: false },
);

test('at 800×360 the partial’s digits are a quarter of the screen’s height', async ({ page }) => {
  await createPreview(page).openApp();
  const digitHeight = await page.getByTestId('partial-value').evaluate((element) => {
    const { fontSize, fontFamily } = getComputedStyle(element);
    const context = document.createElement('canvas').getContext('2d')!;
    context.font = `${fontSize} ${fontFamily}`;
    return context.measureText('1').actualBoundingBoxAscent;
  });
  expect(digitHeight).toBeGreaterThanOrEqual(90);
});
