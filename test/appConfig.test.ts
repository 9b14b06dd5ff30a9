import { execFileSync } from 'node:child_process';

/** Runs the config plugins, as `expo prebuild` does, without writing a native project. */
function introspectConfig(variant) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output.toString())._internal.modResults;
}

function listRequestedPermissions({ android }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
}

describe('a release build', () => {
  let nativeConfig;
  beforeAll(() => {
    nativeConfig = introspectConfig('');
  });

  it('requests no Android permission', () => {
    expect(listRequestedPermissions(nativeConfig)).toEqual([]);
  });

  it('requests no iOS permission', () => {
    expect(
      Object.keys(nativeConfig.ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ).toEqual([]);
  });

  it("opts out of Android's cloud backup", () => {
    expect(nativeConfig.android.manifest.manifest.application[0].$['android:allowBackup']).toBe(
      'false',
    );
  });

  it('has room on Android to read the largest backup', () => {
    const [application] = nativeConfig.android.manifest.manifest.application;
    expect(application.$['android:largeHeap']).toBe('true');
  });

  it('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(nativeConfig.ios.infoPlist.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations',
    );
  });

  it('is not mirrored on a right-to-left iPhone', () => {
    expect(nativeConfig.ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  it('is not mirrored on a right-to-left Android phone', () => {
    expect(nativeConfig.android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  it('makes Android 15 break lines as React Native measures them', () => {
    const theme = nativeConfig.android.styles.resources.style.find(
      ({ $ }) => $.name === 'AppTheme',
    );
    expect(theme.item).toContainEqual({
      $: { name: 'android:useBoundsForWidth', 'tools:targetApi': '35' },
      _: 'false',
    });
  });

  it("gives Android's dialogs an accent for each color scheme", () => {
    const { colors, colorsNight } = nativeConfig.android;
    expect(colors.resources.color).toContainEqual({ $: { name: 'colorAccent' }, _: '#3F6B53' });
    expect(colorsNight.resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: '#9FC8AD',
    });
  });
});

it('keeps only INTERNET in a development build', () => {
  expect(listRequestedPermissions(introspectConfig('development'))).toEqual([
    'android.permission.INTERNET',
  ]);
});

it('installs a Reanimated that keeps settled styles after a pause', () => {
  const { version } = require('react-native-reanimated/package.json');
  expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});
