import { defineTour } from '../support/tour';

defineTour('Settings', async (preview, inspectState) => {
  const { t, pressControl } = preview;
  await preview.openApp();
  await preview.openScreen('settings');
  await inspectState('settings-measuring');

  // A tablet shows every section at once, so the tabs are visited at the phone sizes only.
  for (const section of ['rally', 'tiles', 'display', 'privacy', 'remote'] as const) {
    await pressControl(t(`settings.section.${section}`));
    await inspectState(`settings-${section}`, { isPhoneOnly: true });
  }
  await pressControl(new RegExp(`^${t('settings.remote.command.resetPartial')}:`));
  await inspectState('settings-assign-key', { isPhoneOnly: true });

  await pressControl(t('common.cancel'));
  await preview.page.setViewportSize({ width: 1180, height: 820 });
  await preview.page.getByText(t('settings.privacy.collection.title')).waitFor();
  await preview.page
    .getByText(t('settings.privacy.version'), { exact: true })
    .scrollIntoViewIfNeeded();
  await inspectState('settings-end');
});

defineTour('Calibration', async (preview, inspectState) => {
  const { t, pressControl } = preview;
  await preview.openApp();
  await pressControl(t('dashboard.start'));
  await preview.openScreen('calibration');
  await inspectState('calibration-ready');

  await pressControl(t('settings.calibration.start'));
  await preview.driveDistance(200);
  await inspectState('calibration-measuring');
  await pressControl(t('settings.calibration.stop'));
  await inspectState('calibration-too-short');

  await pressControl(t('settings.calibration.restart'));
  await preview.driveDistance(4940, 200);
  await pressControl(t('settings.calibration.stop'));
  await preview.typeOnKeypad('50');
  await inspectState('calibration-out-of-range');
  await pressControl(t('common.keypad.delete'));
  await inspectState('calibration-result');

  await pressControl(t('settings.calibration.method.type'));
  await inspectState('calibration-typing');
  await preview.typeOnKeypad('0.98');
  await pressControl(t('common.save'));
  await inspectState('calibration-open-trip');
});
