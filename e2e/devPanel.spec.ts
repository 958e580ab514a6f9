import { expect } from '@playwright/test';
import { createPreview, test } from './support/preview';

test('Start sets the simulated car in motion', async ({ page }) => {
  const preview = createPreview(page);
  await preview.openApp();
  await page.evaluate(() => etapaDev.simulator.store.setState({ motion: 'automatic' }));
  await preview.pressControl('Start');
  await preview.advanceTime(4000);
  await expect(page.getByTestId('total-value')).not.toHaveText('0.00');
});

test('the dev panel drives exactly 1.000 km', async ({ page }) => {
  const preview = createPreview(page);
  await preview.openApp();
  await preview.pressControl('Start');
  await preview.advanceTime(1000);
  await preview.pressDevControl('130');
  await preview.pressDevControl('Drive 1.000 km');
  await preview.advanceTime(35_000);
  expect(
    await page.evaluate(() => etapaDev.services.stores.readings.getState().totalM),
  ).toBeCloseTo(1000);
});
