import type { ExpoConfig } from 'expo/config';
import {
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withXcodeProject,
} from 'expo/config-plugins';

const GREEN = '#0B7A4B';

interface Build {
  name: string;
  appId: string | undefined;
  schemes: string[];
  /** The way from the Expo project to the assets folder. */
  assets: string;
  /** Settings that the build needs besides its platform's Maps key. */
  needs: string[];
}

const setting = (name: string, environment = process.env): string | undefined =>
  environment[name]?.trim() || undefined;

/** Mods run only when a native project is generated, so bundling alone needs no keys. */
const requiring =
  (names: string[]) =>
  <Mod>(mod: Mod): Mod => {
    const missing = names.filter(name => !setting(name));
    if (missing.length > 0) throw new Error(`Set ${missing.join(', ')} in .env.`);
    return mod;
  };

/** Without SOURCEMAP_FILE, an Xcode build keeps Hermes debug info in the bytecode. */
const withIosSourceMap = (config: ExpoConfig): ExpoConfig =>
  withXcodeProject(config, mod => {
    const sourceMapPath = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    mod.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return mod;
  });

/** The expo-notifications plugin adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement = (config: ExpoConfig): ExpoConfig =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const plugins = (assets: string): ExpoConfig['plugins'] => [
  // An app built with the iOS 27 SDK terminates at launch without the UIScene life cycle.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Kitna uses your location to set your pickup and show the cabs and autos near you.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-notifications', { icon: `${assets}/notification-icon.png`, color: GREEN }],
  [
    'expo-splash-screen',
    { image: `${assets}/splash.png`, imageWidth: 180, backgroundColor: GREEN },
  ],
  'expo-web-browser',
  [
    'react-native-maps',
    {
      iosGoogleMapsApiKey: setting('GOOGLE_MAPS_IOS_API_KEY'),
      androidGoogleMapsApiKey: setting('GOOGLE_MAPS_ANDROID_API_KEY'),
    },
  ],
];

export const createExpoConfig = ({ name, appId, schemes, assets, needs }: Build): ExpoConfig => {
  const config: ExpoConfig = {
    name,
    slug: 'kitna',
    version: '1.2.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: GREEN,
    icon: `${assets}/icon.png`,
    scheme: schemes,
    ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
    android: {
      package: appId,
      // The offline copies hold addresses, contacts and the ride's OTP.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-icon.png`,
        monochromeImage: `${assets}/monochrome-icon.png`,
        backgroundColor: GREEN,
      },
      // Makes reminders punctual where Android grants it. They are inexact without it.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: plugins(assets),
  };
  return withAndroidManifest(
    withInfoPlist(
      withIosSourceMap(withoutPushEntitlement(config)),
      requiring([...needs, 'GOOGLE_MAPS_IOS_API_KEY']),
    ),
    requiring([...needs, 'GOOGLE_MAPS_ANDROID_API_KEY']),
  );
};

export default (): ExpoConfig => {
  const appId = setting('EXPO_PUBLIC_APP_ID');
  const facebookAppId = setting('EXPO_PUBLIC_FACEBOOK_APP_ID');
  return createExpoConfig({
    name: 'Kitna',
    appId,
    // Where Google and Facebook send the rider back after sign-in.
    schemes: appId && facebookAppId ? [appId, `fb${facebookAppId}`] : [],
    assets: './assets',
    needs: ['EXPO_PUBLIC_APP_ID', 'EXPO_PUBLIC_FACEBOOK_APP_ID'],
  });
};
