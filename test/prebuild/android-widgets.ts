import fs from 'node:fs';

import { fontFamilies } from '@/theme';
import { ANDROID_WIDGET_NAMES } from '@/widgets/android/render-widget';

import type { PrebuildOutput } from './run-prebuild';

const MAIN_DIRECTORY = 'android/app/src/main';

/** Declares the widget providers' tests on the output of the caller's prebuild. */
export const describeAndroidWidgets = (getOutput: () => PrebuildOutput) =>
  describe('widget providers', () => {
    const readText = (relativePath: string) =>
      getOutput().readText(`${MAIN_DIRECTORY}/${relativePath}`);
    const hasFile = (relativePath: string) =>
      fs.existsSync(
        getOutput().resolvePath(`${MAIN_DIRECTORY}/${relativePath}`),
      );
    const readClass = (name: string) =>
      readText(`java/app/moonvane/widget/${name}.java`);

    describe.each(ANDROID_WIDGET_NAMES)('%s', (name) => {
      const resourceName = name.toLowerCase();
      const readProviderInfo = () =>
        readText(`res/xml/widgetprovider_${resourceName}.xml`);

      it('is a receiver in the manifest', () => {
        expect(readText('AndroidManifest.xml')).toContain(
          `<receiver android:name=".widget.${name}"`,
        );
      });

      it('extends the class that schedules the alarm', () => {
        expect(readClass(name)).toContain(
          `class ${name} extends RefreshingWidgetProvider`,
        );
      });

      it('keeps the system update that restarts the alarm', () => {
        expect(readProviderInfo()).toContain('updatePeriodMillis="1800000"');
      });

      it('is resizable', () => {
        expect(readProviderInfo()).toContain(
          'resizeMode="horizontal|vertical"',
        );
      });

      it('has a preview and a description for the picker', () => {
        expect(hasFile(`res/drawable/${resourceName}_preview.png`)).toBe(true);
        expect(readText('res/values/strings.xml')).toContain(
          `name="widget_${resourceName}_description"`,
        );
      });
    });

    it('schedules an inexact alarm that does not wake the device', () => {
      const source = readClass('RefreshingWidgetProvider');

      expect(source).toContain('extends RNWidgetProvider');
      expect(source).toMatch(/setWindow\(\s*AlarmManager\.ELAPSED_REALTIME,/);
    });

    it.each(Object.values(fontFamilies))('bundles %s', (fontFamily) => {
      expect(hasFile(`assets/fonts/${fontFamily}.ttf`)).toBe(true);
    });
  });
