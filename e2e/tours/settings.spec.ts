import { defineTour } from '../support/tour';

defineTour('Settings', async (preview, inspect) => {
  const { t, press } = preview;
  await preview.open();
  await preview.openScreen('settings');
  await inspect('settings-measuring');

  // A tablet shows every section at once, so the tabs are visited at the phone sizes only.
  for (const section of ['rally', 'tiles', 'display', 'privacy', 'remote'] as const) {
    await press(t(`settings.section.${section}`));
    await inspect(`settings-${section}`, { isPhoneOnly: true });
  }
  await press(new RegExp(`^${t('settings.remote.command.resetPartial')}:`));
  await inspect('settings-assign-key', { isPhoneOnly: true });

  await press(t('common.cancel'));
  await preview.page.setViewportSize({ width: 1180, height: 820 });
  await preview.page.getByText(t('settings.privacy.collection.title')).waitFor();
  await preview.page
    .getByText(t('settings.privacy.version'), { exact: true })
    .scrollIntoViewIfNeeded();
  await inspect('settings-end');
});

defineTour('Calibration', async (preview, inspect) => {
  const { t, press } = preview;
  await preview.open();
  await press(t('dashboard.start'));
  await preview.openScreen('calibration');
  await inspect('calibration-ready');

  await press(t('settings.calibration.start'));
  await preview.drive(200);
  await inspect('calibration-measuring');
  await press(t('settings.calibration.stop'));
  await inspect('calibration-too-short');

  await press(t('settings.calibration.restart'));
  await preview.drive(4940, 200);
  await press(t('settings.calibration.stop'));
  await preview.typeOnKeypad('50');
  await inspect('calibration-out-of-range');
  await press(t('common.keypad.delete'));
  await inspect('calibration-result');

  await press(t('settings.calibration.method.type'));
  await inspect('calibration-typing');
  await preview.typeOnKeypad('0.98');
  await press(t('common.save'));
  await inspect('calibration-open-trip');
});
