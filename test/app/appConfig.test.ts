import type { ExportedConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import appConfig from '../../app.config';
import manifest from '../../package.json';
import { SAMPLE_SETTINGS } from './device/sampleSettings';

/** The Info.plist and manifest as Expo's plugins would make them, worked out in memory. */
const nativeConfig = (project: string, settings: object = {}): ExportedConfig =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', project, '--type', 'introspect', '--json'],
      {
        env: {
          ...process.env,
          ...SAMPLE_SETTINGS,
          ...settings,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_NO_DOTENV: '1',
        },
        encoding: 'utf8',
        stdio: 'pipe',
      },
    ),
  );

type Element = { $: Record<string, string> };

let modResults;
beforeAll(() => {
  modResults = nativeConfig('.')._internal?.modResults;
});

// Expo 57 selects 4.5.1, which drops a sheet's settled style while JavaScript timers are paused.
test('`expo install --fix` keeps Reanimated at 4.5.5', () => {
  expect(manifest.dependencies['react-native-reanimated']).toBe('4.5.5');
  expect(manifest.expo.install.exclude).toContain('react-native-reanimated');
});

describe('iOS', () => {
  test('Info.plist has the redirects, the Maps key and one permission text', () => {
    const plist = modResults.ios.infoPlist;

    expect(plist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(
      expect.arrayContaining(['com.example.kitna', 'fb4242']),
    );
    expect(plist.GMSApiKey).toBe('ios-maps-key');
    expect(Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
      ['NSLocationWhenInUseUsageDescription', expect.stringContaining('pickup')],
    ]);
  });

  test('there is no push entitlement or background mode', () => {
    expect(modResults.ios.entitlements).toEqual({});
    expect(modResults.ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('Info.plist adopts the UIScene life cycle', () => {
    const { UISceneConfigurations } = modResults.ios.infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('the Xcode Release configuration sets SOURCEMAP_FILE', async () => {
    const { mods } = appConfig() as ExportedConfig;
    const project = { addBuildProperty: jest.fn() };
    await mods?.ios?.xcodeproj?.({ modResults: project, modRequest: {} } as never);

    expect(project.addBuildProperty.mock.calls).toEqual([
      ['SOURCEMAP_FILE', expect.stringContaining('.map'), 'Release'],
    ]);
  });

  test('the development build is an app of its own that finds the shared pictures', () => {
    const { icon = '', ios } = nativeConfig('dev/phone', { EXPO_PUBLIC_FACEBOOK_APP_ID: '' });

    expect(ios?.bundleIdentifier).toBe('com.kitna.dev');
    expect(existsSync(join('dev/phone', icon))).toBe(true);
  });
});

describe('Android', () => {
  test('the manifest has the redirects, the Maps key, no backup and no spare permission', () => {
    const { manifest } = modResults.android.manifest;
    const [application] = manifest.application;
    const permissions = (manifest['uses-permission'] as Element[])
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
    const schemes = (application.activity[0]['intent-filter'] as { data?: Element[] }[])
      .flatMap(({ data = [] }) => data)
      .map(({ $ }) => $['android:scheme']);

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
    expect(schemes).toEqual(['com.example.kitna', 'fb4242']);
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-maps-key' },
    });
  });

  test('the manifest disables predictive back, so BackHandler receives back presses', () => {
    const { manifest } = modResults.android.manifest;

    expect(manifest.application[0].$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('a native project is not made without its Maps key', () => {
    expect(() => nativeConfig('.', { GOOGLE_MAPS_ANDROID_API_KEY: ' ' })).toThrow(
      'Set GOOGLE_MAPS_ANDROID_API_KEY in .env.',
    );
  });
});
