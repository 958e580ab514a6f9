import { defineTour } from '../support/tour';

defineTour('The dashboard’s dialogs', async (preview, inspectState) => {
  const { page, t, pressControl, advanceTime } = preview;
  await preview.openApp();
  await pressControl(t('dashboard.start'));
  await preview.driveDistance(1280, 200);

  await pressControl(t('dashboard.menu'));
  await inspectState('menu');
  await pressControl(t('common.tile.startTime'));
  await preview.typeOnKeypad('29');
  await inspectState('start-time-invalid');
  await pressControl(t('common.timeDialog.nextMinute'));
  await pressControl(t('dashboard.set'));
  await preview.pressTile('start-time-tile');
  await inspectState('start-time');
  await pressControl(t('common.cancel'));

  await preview.pressTile('total-tile');
  await inspectState('set-total');
  await pressControl(t('common.cancel'));

  await page.getByTestId('target-2').hover();
  await page.mouse.down();
  await advanceTime(700);
  await page.mouse.up();
  await preview.typeOnKeypad('0');
  await inspectState('target-speed-invalid');
  await pressControl(t('common.cancel'));

  await pressControl(t('dashboard.resetTotal.label'));
  await advanceTime(400);
  await pressControl(t('dashboard.confirm'));
  await inspectState('reset-total');
  await pressControl(t('common.cancel'));

  await pressControl(t('dashboard.pause'));
  await pressControl(t('dashboard.finish.short'));
  await inspectState('finish-trip');
});

defineTour(
  'The dashboard during a stage',
  async (preview, inspectState) => {
    const { page, t, pressControl, advanceTime } = preview;
    await preview.openApp();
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
    await inspectState('stage-armed');
    await advanceTime(11_000);
    await preview.startDriving(900, 46);
    await advanceTime(20_000);
    await inspectState('stage-running');
    await advanceTime(30_000);
    await inspectState('stage-last-section');
    await pressControl(t('dashboard.menu'));
    await pressControl(t('dashboard.stage.endLabel'));
    await inspectState('stage-end-dialog');
    await pressControl(t('common.cancel'));
    await advanceTime(25_000);
    await inspectState('stage-complete');
  },
  { scalesFonts: false },
);
