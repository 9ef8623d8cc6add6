import './widget-gallery.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
// The library does not export this function; package.json pins its version.
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { renderAndroidWidget } from '@/widgets/android/render-widget';
import { buildWidgetEntry } from '@/widgets/timeline';

import { NativeTree } from './NativeTree';
import { GALLERY_SIZES, GALLERY_STATES, PICKER_PREVIEWS } from './states';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold };

interface GalleryWidgetProps {
  stateId: string;
  widgetName: string;
  width: number;
  height: number;
}

const GalleryWidget = ({ stateId, ...info }: GalleryWidgetProps) => {
  const { snapshot, time } = GALLERY_STATES.find(({ id }) => id === stateId)!;
  const entry = buildWidgetEntry(snapshot, Date.parse(time));
  const { widgetName, width, height } = info;
  return (
    <div
      className="widget"
      title={`${widgetName} ${width}×${height}`}
      style={{ width, height }}
    >
      <NativeTree tree={buildWidgetTree(renderAndroidWidget(entry, info))} />
    </div>
  );
};

/** Every state of the Android widgets, at every size. */
export const WidgetGallery = (): ReactElement | null => {
  const [areFontsLoaded] = useFonts(FONTS);
  if (!areFontsLoaded) return null;

  return (
    <main id="widget-gallery">
      <h1>Android widgets</h1>
      <a href="/">Back to the app</a>
      <section id="picker-previews">
        <h2>picker-previews</h2>
        {PICKER_PREVIEWS.map((preview) => (
          <GalleryWidget key={preview.widgetName} {...preview} />
        ))}
      </section>
      {GALLERY_STATES.map(({ id }) => (
        <section key={id} id={id} className="state">
          <h2>{id}</h2>
          {GALLERY_SIZES.map((size) => (
            <div key={`${size.width}x${size.height}`} className="pair">
              <GalleryWidget stateId={id} widgetName="MoonSmall" {...size} />
              <GalleryWidget stateId={id} widgetName="SunSmall" {...size} />
            </div>
          ))}
        </section>
      ))}
    </main>
  );
};
