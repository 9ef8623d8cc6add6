import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useIsCompact } from '@/hooks/use-is-compact';

import { Button } from '../Button';
import { Card } from '../Card';
import { Glow } from '../Glow';
import { Icon } from '../Icon';
import { MoonDisc } from '../MoonDisc';
import { type Explanation, WelcomeStep } from './WelcomeStep';

const GIBBOUS = {
  illuminationPct: 72,
  brightLimbAngleDeg: 280,
  northPoleAngleDeg: 10,
};

const EXPLANATIONS: Explanation[] = [
  {
    icon: 'hiking',
    title: 'Right wherever you go',
    text: 'With location allowed “always”, widgets keep up even when Moonvane is closed.',
  },
  {
    icon: 'shield-check-outline',
    title: 'Private and optional',
    text: 'Your location stays on this phone. You can change this later in Settings.',
  },
];

const WidgetTiles = (): ReactElement => {
  const isCompact = useIsCompact();
  const tileSize = isCompact ? 96 : 144;
  const tileClasses =
    'items-center justify-center overflow-hidden border border-border';
  const createTileStyle = (rotationDeg: number): ViewStyle => ({
    width: tileSize,
    height: tileSize,
    transform: [{ rotate: `${rotationDeg}deg` }],
  });
  return (
    <View aria-hidden className="flex-row gap-4 py-5">
      <Card className={tileClasses} style={createTileStyle(-6)}>
        <MoonDisc size={tileSize * 0.625} appearance={GIBBOUS} hasGlow />
      </Card>
      <Card className={tileClasses} style={createTileStyle(6)}>
        <Glow size={tileSize * 1.3} color="sun" opacity={0.28} />
        <Icon name="weather-sunset" size={tileSize * 0.55} color="sun" />
      </Card>
    </View>
  );
};

interface WidgetPermissionStepProps {
  isBusy: boolean;
  onAllow: () => void;
  onSkip: () => void;
}

export const WidgetPermissionStep = ({
  isBusy,
  onAllow,
  onSkip,
}: WidgetPermissionStepProps): ReactElement => (
  <WelcomeStep
    illustration={<WidgetTiles />}
    title="Widgets that travel"
    subtitle="Let them follow you as you move."
    explanations={EXPLANATIONS}
  >
    <Button label="Allow always" isBusy={isBusy} onPress={onAllow} />
    <Button label="Not now" variant="plain" onPress={onSkip} />
  </WelcomeStep>
);
