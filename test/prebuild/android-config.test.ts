import { AndroidConfig } from 'expo/config-plugins';

import { colors } from '@/theme';

import { describeAndroidWidgets } from './android-widgets';
import { type PrebuildOutput, runPrebuild } from './run-prebuild';

const { Manifest } = AndroidConfig;

describe('expo prebuild for Android', () => {
  let output: PrebuildOutput;
  let manifest: AndroidConfig.Manifest.AndroidManifest;

  beforeAll(async () => {
    output = runPrebuild('android');
    manifest = await Manifest.readAndroidManifestAsync(
      output.resolvePath('android/app/src/main/AndroidManifest.xml'),
    );
  });

  afterAll(() => output.remove());

  describeAndroidWidgets(() => output);

  const readResource = (relativePath: string) =>
    output.readText(`android/app/src/main/res/${relativePath}`);

  const getPermissionNames = (mergeRule: 'remove' | undefined) =>
    manifest.manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  it('requests only the permissions in use', () => {
    expect(getPermissionNames(undefined)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      // A development build loads its bundle from Metro.
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('removes the unused permissions that libraries declare', () => {
    expect(getPermissionNames('remove')).toEqual([
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('registers the moonvane URL scheme', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain(
      'moonvane',
    );
  });

  it('supports portrait only', () => {
    const activity = Manifest.getMainActivityOrThrow(manifest);

    expect(activity.$['android:screenOrientation']).toBe('portrait');
  });

  it('forces the dark appearance', () => {
    expect(readResource('values/strings.xml')).toMatch(
      /"expo_system_ui_user_interface_style"[^>]*>dark</,
    );
  });

  it('draws light status bar icons', () => {
    expect(readResource('values/styles.xml')).toContain(
      '<item name="android:windowLightStatusBar">false</item>',
    );
  });

  it.each([
    [
      'windowSplashScreenBackground',
      'splashscreen_background',
      colors.background,
    ],
    ['android:windowBackground', 'activityBackground', colors.background],
    ['colorAccent', 'colorPrimary', colors.accent],
  ])('sets %s to its theme color', (attribute, colorName, color) => {
    expect(readResource('values/styles.xml')).toContain(
      `<item name="${attribute}">@color/${colorName}</item>`,
    );
    expect(readResource('values/colors.xml')).toContain(
      `<color name="${colorName}">${color}</color>`,
    );
  });

  it('generates an adaptive icon with a monochrome layer', () => {
    expect(readResource('mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      '<monochrome',
    );
  });
});
