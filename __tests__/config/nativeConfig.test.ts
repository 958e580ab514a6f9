import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, compileModsAsync, type InfoPlist } from 'expo/config-plugins';
import appConfig from '../../app.config';
import withAndroidPrivacy from '../../plugins/withAndroidPrivacy';
import { LANGUAGES } from '../../src/core/settings/settings';
import { THEME_COLORS } from '../../src/theme';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const PROJECT_ROOT = path.join(__dirname, '../..');
const USAGE_DESCRIPTION_KEYS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

function introspectConfig(): { android: { manifest: Manifest }; ios: { infoPlist: InfoPlist } } {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(json)._internal.modResults;
}

function listPermissions({ manifest }: Manifest, status: 'declared' | 'removed') {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (status === 'removed'))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

const { android, ios } = introspectConfig();

describe('the Android manifest', () => {
  test('declares only the permissions that the app uses', () => {
    expect(listPermissions(android.manifest, 'declared')).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ]);
  });

  test('removes the network and storage permissions that libraries add', () => {
    expect(listPermissions(android.manifest, 'removed')).toEqual(
      expect.arrayContaining(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
    );
  });

  test('turns off backups and device transfer', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('declares no audio service', () => {
    const { service = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
    expect(service).toEqual([]);
  });

  test('allows both landscape directions', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest);
    expect(activity.$['android:screenOrientation']).toBe('sensorLandscape');
  });
});

describe('the Android project', () => {
  const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'etapa-'));
  const sourceDirectory = path.join(projectRoot, 'android/app/src');
  const getManifestPath = (name: string) => path.join(sourceDirectory, name, 'AndroidManifest.xml');

  beforeAll(async () => {
    for (const sourceSet of ['main', 'debug', 'debugOptimized']) {
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        getManifestPath(sourceSet),
        android.manifest,
      );
    }
    const config: ExpoConfig = { name: appConfig.name, slug: appConfig.slug };
    await compileModsAsync(withAndroidPrivacy(config), { projectRoot, platforms: ['android'] });
  });
  afterAll(() => fs.rmSync(projectRoot, { recursive: true }));

  test.each([
    ['main', false],
    ['debug', true],
    ['debugOptimized', true],
  ])('source set %s has network access: %s', async (sourceSet, expectedAccess) => {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      getManifestPath(sourceSet),
    );
    expect(listPermissions(manifest, 'declared').includes('INTERNET')).toBe(expectedAccess);
  });

  test('excludes its files, and so the database, from device transfer', () => {
    const rulesPath = path.join(sourceDirectory, 'main/res/xml/data_extraction_rules.xml');
    expect(fs.readFileSync(rulesPath, 'utf8')).toMatch(/<device-transfer>.*domain="file"/s);
  });
});

describe('Info.plist', () => {
  test('has location as its only background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('asks for location and nothing else', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test('allows both landscape directions and no other, on an iPad too', () => {
    expect(ios.infoPlist).toMatchObject({
      UIRequiresFullScreen: true,
      UISupportedInterfaceOrientations: [
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ],
    });
  });

  test("lists the app's languages", () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });
});

test.each(LANGUAGES)('the permission texts exist in language %s', (language) => {
  const localePath = path.join(PROJECT_ROOT, String(appConfig.locales?.[language]));
  const locale = JSON.parse(fs.readFileSync(localePath, 'utf8'));
  expect(Object.keys(locale.ios).sort()).toEqual(USAGE_DESCRIPTION_KEYS);
});

test("the icon's background is the default theme's", () => {
  expect(appConfig.android?.adaptiveIcon?.backgroundColor).toBe(THEME_COLORS.dark.background);
});
