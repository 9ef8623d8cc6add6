import plist from '@expo/plist';

import { colors } from '@/theme';

import { describeIosWidgets } from './ios-widgets';
import { type PrebuildOutput, runPrebuild } from './run-prebuild';

describe('expo prebuild for iOS', () => {
  let output: PrebuildOutput;
  let infoPlist: Record<string, unknown>;

  beforeAll(() => {
    output = runPrebuild('ios');
    infoPlist = plist.parse(output.readText('ios/Moonvane/Info.plist'));
  });

  afterAll(() => output.remove());

  describeIosWidgets(() => output);

  it.each([
    ['NSLocationWhenInUseUsageDescription', 'where the moon and sun are'],
    ['NSLocationAlwaysAndWhenInUseUsageDescription', 'widgets'],
    ['NSMotionUsageDescription', 'where your phone is pointing'],
  ])('states the purpose in %s', (key, purpose) => {
    expect(infoPlist[key]).toContain(purpose);
  });

  it('declares no unused permission', () => {
    const keys = Object.keys(infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(keys.sort()).toEqual([
      // expo-dev-client adds this key and removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('declares no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('registers the moonvane URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: expect.arrayContaining(['moonvane']),
    });
  });

  it('supports portrait only', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  it('forces the dark appearance with a light status bar', () => {
    expect(infoPlist).toMatchObject({
      UIUserInterfaceStyle: 'Dark',
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
    });
  });

  it('uses the theme background for the root view', () => {
    const argb = parseInt(colors.background.replace('#', 'ff'), 16);

    expect(infoPlist.RCTRootViewBackgroundColor).toBe(argb);
  });

  it('uses the theme background for the splash screen', () => {
    const colorSet = JSON.parse(
      output.readText(
        'ios/Moonvane/Images.xcassets/SplashScreenBackground.colorset/Contents.json',
      ),
    );
    const { red, green, blue } = colorSet.colors[0].color.components;
    const hexChannels = [red, green, blue].map((channel) =>
      Math.round(channel * 255)
        .toString(16)
        .padStart(2, '0'),
    );

    expect(`#${hexChannels.join('')}`).toBe(colors.background);
  });
});
