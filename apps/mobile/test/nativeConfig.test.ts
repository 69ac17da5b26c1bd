import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../package.json';
import { darkColors, lightColors } from '../src/theme/colors';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const NATIVE_LOCALES = ['en', 'es', 'uk', 'de', 'fr', 'ja', 'zh-Hans'];

function runJsonCommand(command: string, { directory = '.', apiUrl = '' } = {}) {
  const output = execFileSync('npx', [...command.split(' '), '--json'], {
    cwd: path.join(APP_DIRECTORY, directory),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

describe('release configuration', () => {
  const config = runJsonCommand('expo config --type introspect', {
    apiUrl: 'https://api.example.com',
  });
  const { android, ios } = config._internal.modResults;
  const manifest = android.manifest.manifest;
  const gradleProperties = Object.fromEntries(
    android.gradleProperties.map(({ key, value }) => [key, value]),
  );

  function listPermissions(isRemoved: boolean): string[] {
    const permissions = manifest['uses-permission'].filter(
      ({ $ }) => ($['tools:node'] === 'remove') === isRemoved,
    );
    return permissions.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort();
  }

  test('has its own name and identifiers', () => {
    expect(config).toMatchObject({
      name: 'Pinstep',
      ios: { bundleIdentifier: 'app.pinstep' },
      android: { package: 'app.pinstep' },
    });
  });

  test('Android asks only for the camera, the network and vibration', () => {
    expect(listPermissions(false)).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  test('Android removes the permissions that libraries would add', () => {
    expect(listPermissions(true)).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('iOS describes only the camera and the photo library', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('leaves out the barcode scanner and its vendor SDK', () => {
    expect(gradleProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
    expect(ios.podfileProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-camera');
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });

  test('Android uploads no backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('an iOS backup includes the plans along with their photos', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('AsyncStorage on Android has room for far more than 1,000 plans', () => {
    expect(gradleProperties.AsyncStorage_db_size_in_MB).toBe('512');
  });

  test('allows no unencrypted connection', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  });

  test('offers the seven languages in the per-app language setting', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(NATIVE_LOCALES);
    expect(manifest.application[0].$['android:localeConfig']).toBe('@xml/locales_config');
  });

  test.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    '%s has its own text in each language',
    (key) => {
      const texts = NATIVE_LOCALES.map(
        (locale) =>
          JSON.parse(readFileSync(path.join(APP_DIRECTORY, config.locales[locale]), 'utf8')).ios[
            key
          ],
      );
      expect(new Set(texts.filter(Boolean)).size).toBe(NATIVE_LOCALES.length);
    },
  );

  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');

  test('every icon and splash image exists', () => {
    const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
    const images = [config.icon, foregroundImage, monochromeImage, splash.image, splash.dark.image];
    expect(images.filter((image) => !existsSync(path.join(APP_DIRECTORY, image)))).toEqual([]);
  });

  test('the splash screens have the background colours of the theme', () => {
    expect([splash.backgroundColor, splash.dark.backgroundColor]).toEqual([
      lightColors.background,
      darkColors.background,
    ]);
  });
});

test.each(['', 'http://api.example.com', 'api.example.com'])(
  'a release build with the API address "%s" fails',
  (apiUrl) => {
    expect(() => runJsonCommand('expo config', { apiUrl })).toThrow(/EXPO_PUBLIC_API_URL/);
  },
);

test('the dev project needs no API address', () => {
  expect(runJsonCommand('expo config --type introspect', { directory: 'dev' }).name).toBe(
    'Pinstep Dev',
  );
});

test.each(['ios', 'android'])(
  'the dev project links the same %s modules as the app',
  (platform) => {
    function listNativeModules(directory: string): string[] {
      const { modules } = runJsonCommand(
        `expo-modules-autolinking resolve --platform ${platform}`,
        { directory },
      );
      const { dependencies } = runJsonCommand(
        `expo-modules-autolinking react-native-config --platform ${platform}`,
        { directory },
      );
      return [...modules.map((module) => module.packageName), ...Object.keys(dependencies)].sort();
    }
    const appModules = listNativeModules('.');
    expect(appModules).toContain('expo-camera');
    expect(listNativeModules('dev')).toEqual(appModules);
  },
);
