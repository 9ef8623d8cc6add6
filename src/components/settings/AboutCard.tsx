import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MoonDisc } from '@/components/MoonDisc';

import appConfig from '../../../app.json';

const GIBBOUS = {
  illuminationPct: 70,
  brightLimbAngleDeg: 270,
  northPoleAngleDeg: 0,
};

export const AboutCard = (): ReactElement => (
  <Card className="gap-3 p-4">
    <View className="flex-row items-center gap-3">
      <MoonDisc size={44} appearance={GIBBOUS} />
      <View accessible>
        <AppText variant="heading">{appConfig.expo.name}</AppText>
        <AppText variant="caption" color="secondary">
          Version {appConfig.expo.version}
        </AppText>
      </View>
    </View>
    <AppText variant="caption" color="secondary">
      Everything is worked out on this phone. The moon’s position is within 0.3°
      and sun times are within about a minute. Your compass is the larger error:
      keep it away from magnets and metal.
    </AppText>
    <AppText variant="caption" color="secondary">
      Moon image: USGS Astrogeology Research Program, from Clementine data.
      Public domain.
    </AppText>
  </Card>
);
