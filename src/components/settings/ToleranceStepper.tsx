import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { setTargetTolerance } from '@/actions/settings';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useSettingsStore } from '@/stores/settings.store';
import { MAX_TOLERANCE_DEG, MIN_TOLERANCE_DEG } from '@/types/settings';

interface StepButtonProps {
  icon: 'minus' | 'plus';
  label: string;
  nextDeg: number;
  isDisabled: boolean;
}

const StepButton = ({
  icon,
  label,
  nextDeg,
  isDisabled,
}: StepButtonProps): ReactElement => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    onPress={() => {
      setTargetTolerance(nextDeg);
      AccessibilityInfo.announceForAccessibility(`${nextDeg} degrees`);
    }}
    className="size-touch items-center justify-center"
  >
    <Icon name={icon} color={isDisabled ? 'muted' : 'primary'} />
  </Touchable>
);

export const ToleranceStepper = (): ReactElement => {
  const toleranceDeg = useSettingsStore((state) => state.targetToleranceDeg);
  return (
    <View className="flex-row items-center rounded-xl bg-border">
      <StepButton
        icon="minus"
        label="Decrease tolerance"
        nextDeg={toleranceDeg - 1}
        isDisabled={toleranceDeg <= MIN_TOLERANCE_DEG}
      />
      <AppText
        variant="heading"
        maxFontSizeMultiplier={1.3}
        className="min-w-8 text-center"
      >
        {toleranceDeg}°
      </AppText>
      <StepButton
        icon="plus"
        label="Increase tolerance"
        nextDeg={toleranceDeg + 1}
        isDisabled={toleranceDeg >= MAX_TOLERANCE_DEG}
      />
    </View>
  );
};
