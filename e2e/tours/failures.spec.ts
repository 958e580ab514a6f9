import { defineTour } from '../support/tour';

defineTour('A failed start-up', async (preview, inspect) => {
  await preview.open();
  await preview.page.evaluate(() =>
    etapaDev.services.stores.startup.setState({ status: 'failed' }),
  );
  await inspect('startup-failed');
});
