import { defineTour } from '../support/tour';

defineTour('The dashboard’s dialogs', async (preview, inspect) => {
  const { page, t, press, wait } = preview;
  await preview.open();
  await press(t('dashboard.start'));
  await preview.drive(1280, 200);

  await press(t('dashboard.menu'));
  await inspect('menu');
  await press(t('common.tile.startTime'));
  await preview.typeOnKeypad('29');
  await inspect('start-time-invalid');
  await press(t('common.timeDialog.nextMinute'));
  await press(t('dashboard.set'));
  await preview.pressTile('start-time-tile');
  await inspect('start-time');
  await press(t('common.cancel'));

  await preview.pressTile('total-tile');
  await inspect('set-total');
  await press(t('common.cancel'));

  await page.getByTestId('target-2').hover();
  await page.mouse.down();
  await wait(700);
  await page.mouse.up();
  await preview.typeOnKeypad('0');
  await inspect('target-speed-invalid');
  await press(t('common.cancel'));

  await press(t('dashboard.resetTotal.label'));
  await wait(400);
  await press(t('dashboard.confirm'));
  await inspect('reset-total');
  await press(t('common.cancel'));

  await press(t('dashboard.pause'));
  await press(t('dashboard.finish.short'));
  await inspect('finish-trip');
});

defineTour(
  'The dashboard during a stage',
  async (preview, inspect) => {
    const { page, t, press, wait } = preview;
    await preview.open();
    await page.evaluate(() => {
      const rows = [
        { endDistance: 0.5, speed: 45.5, pauseS: 0 },
        { endDistance: 0.8, speed: 49.95, pauseS: 2 },
      ];
      etapaDev.services.recording.startStage(
        { id: 'stage', name: 'Fafe', unit: 'km', rows },
        { clock: 'rally', timeMs: Date.now() + 12_000 },
      );
    });
    await inspect('stage-armed');
    await wait(11_000);
    await preview.depart(900, 46);
    await wait(20_000);
    await inspect('stage-running');
    await wait(30_000);
    await inspect('stage-last-section');
    await press(t('dashboard.menu'));
    await press(t('dashboard.stage.endLabel'));
    await inspect('stage-end-dialog');
    await press(t('common.cancel'));
    await wait(25_000);
    await inspect('stage-complete');
  },
  { scalesFonts: false },
);
