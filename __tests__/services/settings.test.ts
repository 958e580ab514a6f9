import * as fc from 'fast-check';
import { createDevice } from '../support/device';

async function loadSettingsFrom(json: string) {
  const device = await createDevice();
  device.platform.state.storedItems.set('settings', json);
  return (await device.launchServices()).stores.settings.getState();
}

test('a damaged field falls back to its default alone', async () => {
  const settings = await loadSettingsFrom('{"unit":"mi","calibrationFactor":7,"theme":"pink"}');
  expect(settings).toMatchObject({ unit: 'mi', calibrationFactor: 1, theme: 'dark' });
});

test('any stored text gives the default settings', async () => {
  const expectedSettings = await loadSettingsFrom('{}');
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async (json) => {
      expect(await loadSettingsFrom(json)).toEqual(expectedSettings);
    }),
    { numRuns: 25 },
  );
});

test.each([
  [['de', 'en'], 'de'],
  [['ja', 'fr'], 'fr'],
  [['ja'], 'en'],
])('device languages %j select %s', async (deviceLanguageCodes, expectedLanguage) => {
  const device = await createDevice();
  device.platform.deviceLanguageCodes = deviceLanguageCodes;
  expect((await device.launchServices()).i18n.language).toBe(expectedLanguage);
});
