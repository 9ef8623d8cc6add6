import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MoonDisc } from '@/components/MoonDisc';
import { Touchable } from '@/components/Touchable';
import { getPrincipalPhaseAppearance } from '@/helpers/disc-geometry';
import type { MoonPhaseView } from '@/helpers/moon-view';
import { MAX_DENSE_FONT_SCALE } from '@/theme';

const DISC_SIZE = 44;

const PHASE_LABELS = {
  new: 'New',
  firstQuarter: 'First quarter',
  full: 'Full',
  lastQuarter: 'Last quarter',
};

interface PhaseButtonProps {
  phaseView: MoonPhaseView;
  latitude: number;
  isDisabled: boolean;
  onSelect: (timeMs: number) => void;
}

/** Memoized: a drag renders it only when a phase passes. */
const PhaseButton = memo(function PhaseButton({
  phaseView: { phase, timeMs, date },
  latitude,
  isDisabled,
  onSelect,
}: PhaseButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${PHASE_LABELS[phase]}, ${date}`}
      accessibilityHint="Preview this phase"
      disabled={isDisabled}
      onPress={() => onSelect(timeMs)}
      className="flex-1 items-center"
    >
      <MoonDisc
        size={DISC_SIZE}
        appearance={getPrincipalPhaseAppearance(phase, latitude)}
      />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        className="mt-2"
      >
        {date}
      </AppText>
      <AppText
        variant="chip"
        color="secondary"
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        className="px-1 text-center"
      >
        {PHASE_LABELS[phase]}
      </AppText>
    </Touchable>
  );
});

interface NextPhasesProps {
  phases: MoonPhaseView[];
  latitude: number;
  /** Later phases cannot be previewed. */
  maximumMs: number;
  onSelect: (timeMs: number) => void;
}

export const NextPhases = ({
  phases,
  latitude,
  maximumMs,
  onSelect,
}: NextPhasesProps): ReactElement => (
  <Card className="gap-3 py-4">
    <AppText
      variant="overline"
      color="secondary"
      role="heading"
      className="px-4"
    >
      Next phases
    </AppText>
    <View className="flex-row px-1.5">
      {phases.map((phaseView, index) => (
        <PhaseButton
          // A pressed phase leaves the list; an index key keeps the focus in its slot.
          key={index}
          phaseView={phaseView}
          latitude={latitude}
          isDisabled={phaseView.timeMs > maximumMs}
          onSelect={onSelect}
        />
      ))}
    </View>
  </Card>
);
