import type { ReactElement } from 'react';

import { setPreviewTime } from '@/actions/view';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { stepDay, type StepDirection } from '@/helpers/preview-time';
import type { DisplayedTime } from '@/hooks/use-displayed-time';

interface StepperArrowProps {
  direction: StepDirection;
  time: DisplayedTime;
}

export const StepperArrow = ({
  direction,
  time: { timeMs, day, limits, format },
}: StepperArrowProps): ReactElement => {
  const isNext = direction > 0;
  const isAtLimit = isNext
    ? day.endMs > limits.maximumMs
    : day.startMs <= limits.minimumMs;
  return (
    <Touchable
      aria-label={isNext ? 'Next day' : 'Previous day'}
      disabled={isAtLimit}
      onPress={() =>
        setPreviewTime(stepDay(timeMs, direction, format.timezone))
      }
      className="z-10 w-touch items-center justify-center"
    >
      <Icon
        name={isNext ? 'chevron-right' : 'chevron-left'}
        size={24}
        color={isAtLimit ? 'muted' : 'primary'}
      />
    </Touchable>
  );
};
