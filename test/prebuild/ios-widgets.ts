import fs from 'node:fs';

import plist from '@expo/plist';

import { colors } from '@/theme';
import { WIDGET_LINKS } from '@/widgets/links';
import { SNAPSHOT_STORAGE_KEY } from '@/widgets/snapshot';

import type { PrebuildOutput } from './run-prebuild';

const APP_GROUP = 'group.app.moonvane';

/** Declares the widget extension's tests on the output of the caller's prebuild. */
export const describeIosWidgets = (getOutput: () => PrebuildOutput) =>
  describe('widget extension', () => {
    const readText = (relativePath: string) =>
      getOutput().readText(relativePath);
    const hasFile = (relativePath: string) =>
      fs.existsSync(getOutput().resolvePath(`targets/widget/${relativePath}`));
    const readProject = () =>
      readText('ios/Moonvane.xcodeproj/project.pbxproj');
    const readInfoPlist = () =>
      plist.parse(readText('targets/widget/Info.plist'));

    it('is an app extension for iOS 17', () => {
      const project = readProject();

      expect(project).toContain('com.apple.product-type.app-extension');
      expect(project).toMatch(
        /IPHONEOS_DEPLOYMENT_TARGET = "?17\.0"?;[^}]*PRODUCT_BUNDLE_IDENTIFIER = "?app\.moonvane\.widget"?;/,
      );
    });

    it.each(['WidgetKit', 'SwiftUI', 'JavaScriptCore', 'CoreLocation'])(
      'links %s',
      (name) => {
        expect(readProject()).toContain(`${name}.framework in Frameworks`);
      },
    );

    it.each([
      'ios/Moonvane/Moonvane.entitlements',
      'ios/.targets/MoonvaneWidgets/generated.entitlements',
    ])('has the app group in %s', (relativePath) => {
      expect(plist.parse(readText(relativePath))).toMatchObject({
        'com.apple.security.application-groups': [APP_GROUP],
      });
    });

    it.each([
      'ios/Moonvane/PrivacyInfo.xcprivacy',
      'targets/widget/PrivacyInfo.xcprivacy',
    ])('declares its use of the app group’s defaults in %s', (relativePath) => {
      const manifest = plist.parse(readText(relativePath));

      expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
      });
    });

    it('reads the key and the app group that the app writes', () => {
      const source = readText('targets/widget/SnapshotStore.swift');

      expect(source).toContain(`"${APP_GROUP}"`);
      expect(source).toContain(`"${SNAPSHOT_STORAGE_KEY}"`);
    });

    it.each(Object.values(WIDGET_LINKS))('opens %s', (link) => {
      expect(readText('targets/widget/MoonvaneWidgets.swift')).toContain(
        `"${link}"`,
      );
    });

    it('asks for the location', () => {
      expect(readInfoPlist().NSWidgetWantsLocation).toBe(true);
    });

    it('bundles the engine as a resource', () => {
      expect(readProject()).toMatch(/explicitFolders = \([^)]*assets\/engine/);
      expect(
        readText('targets/widget/assets/engine/widget-engine.js'),
      ).toContain('var MoonvaneWidgets=');
    });

    it('bundles each font that it declares', () => {
      const fontPaths = readInfoPlist().UIAppFonts;

      expect(readProject()).toMatch(/explicitFolders = \([^)]*assets\/fonts/);
      expect(
        fontPaths.filter((path) => hasFile(`assets/${path}`)),
      ).toHaveLength(3);
    });

    it('has the photograph of the moon', () => {
      expect(hasFile('Assets.xcassets/moon.imageset/Contents.json')).toBe(true);
    });

    it('has a theme colour for each colour that the layouts name', () => {
      const names = [
        ...readText('targets/widget/Theme.swift').matchAll(/"theme-(.+?)"/g),
      ].map((match) => match[1]);

      expect(names).toContain('sun');
      expect(
        names.filter(
          (name) =>
            name in colors && hasFile(`Assets.xcassets/theme-${name}.colorset`),
        ),
      ).toEqual(names);
    });
  });
