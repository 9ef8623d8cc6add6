import type { ReactElement } from 'react';

import { useIsCompact } from '@/hooks/use-is-compact';

import { Button } from '../Button';
import { WelcomeEmblem } from './WelcomeEmblem';
import { type Explanation, WelcomeStep } from './WelcomeStep';

const EXPLANATIONS: Explanation[] = [
  {
    icon: 'map-marker-outline',
    title: 'Your location',
    text: 'Works out where the moon is in your sky. Moonvane never sends it anywhere.',
  },
  {
    icon: 'compass-outline',
    title: 'Compass and motion sensors',
    text: 'Point the top edge of your phone at the sky and follow the green arrow.',
  },
  {
    icon: 'widgets-outline',
    title: 'Widgets',
    text: 'Moon and sun times at a glance, on your home screen.',
  },
];

interface IntroductionStepProps {
  isBusy: boolean;
  onUseLocation: () => void;
  onAddPlace: () => void;
}

export const IntroductionStep = ({
  isBusy,
  onUseLocation,
  onAddPlace,
}: IntroductionStepProps): ReactElement => (
  <WelcomeStep
    illustration={<WelcomeEmblem size={useIsCompact() ? 112 : 240} />}
    title="Moonvane"
    subtitle="Find the moon, even with no signal."
    explanations={EXPLANATIONS}
  >
    <Button label="Use my location" isBusy={isBusy} onPress={onUseLocation} />
    <Button label="Add a place instead" variant="plain" onPress={onAddPlace} />
  </WelcomeStep>
);
