import type { KeyValueStorage } from '../../src/platform/platform';
import { createFakeLocationSource, type FakeLocationSource } from './fakeLocationSource';

const PERMISSION_KEY = 'dev.isPermissionGranted';

/** A fake source that asks on the first launch and then remembers the grant, as a phone does. */
export function createPreviewLocationSource(storage: KeyValueStorage): FakeLocationSource {
  const source = createFakeLocationSource({ permission: 'undetermined' });
  return {
    ...source,
    async getPermission() {
      if (
        source.settings.permission === 'undetermined' &&
        (await storage.getItem(PERMISSION_KEY))
      ) {
        source.settings.permission = 'granted';
      }
      return source.getPermission();
    },
    async requestPermission() {
      const permission = await source.requestPermission();
      if (permission === 'granted') await storage.setItem(PERMISSION_KEY, 'true');
      return permission;
    },
  };
}
