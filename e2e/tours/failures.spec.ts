import { defineTour } from '../support/tour';

defineTour('A failed start-up', async (preview, inspectState) => {
  await preview.openApp();
  await preview.page.evaluate(() =>
    etapaDev.services.stores.startup.setState({ status: 'failed' }),
  );
  await inspectState('startup-failed');
});

defineTour('A screen that throws', async (preview, inspectState) => {
  await preview.openApp();
  await preview.page.evaluate(() => {
    // This error is expected in the console.
    console.error = () => undefined;
    etapaDev.services.stores.settings.setState({ visibleTiles: undefined });
  });
  await preview.page.getByText(preview.t('common.crash.title')).waitFor();
  await inspectState('screen-failed');
});
