import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { setPreviewTime } from '@/actions/view';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { floorToMinute } from '@/helpers/time';
import { buildStepperLabels } from '@/helpers/time-labels';
import type { DisplayedTime } from '@/hooks/use-displayed-time';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useServices } from '@/hooks/use-services';
import type { DateTimePickerProps } from '@/services/types';

import { ClockText } from './ClockText';
import { StepperArrow } from './StepperArrow';
import { MAX_STEPPER_FONT_SCALE, StepperField } from './StepperField';
import { TimezoneNote } from './TimezoneNote';

type PickerMode = DateTimePickerProps['mode'];

interface TimeStepperProps {
  time: DisplayedTime;
}

/** Sets the preview time. A preview changes colours and words but no size, so nothing moves during a drag. */
export const TimeStepper = ({ time }: TimeStepperProps): ReactElement => {
  const { DateTimePicker } = useServices();
  const isNarrow = useIsNarrow();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const { timeMs, nowMs, isPreview, format, limits } = time;
  const labels = buildStepperLabels(timeMs, nowMs, format);
  const status = isPreview ? 'Preview' : 'Live';
  const captionColor = isPreview ? 'accent' : 'secondary';

  return (
    <View>
      <View className="min-h-[52px] flex-row gap-1.5">
        <View
          className={`flex-1 flex-row rounded-full border ${isPreview ? 'border-accent/60 bg-accent/10' : 'border-surface bg-surface'}`}
        >
          <StepperArrow direction={-1} time={time} />
          {/* The text may extend into the arrows' padding on narrow phones. */}
          <View className="-mx-3.5 flex-1 flex-row">
            <StepperField
              label={`Date: ${labels.fullDate}`}
              hint="Choose a date to preview"
              caption={labels.day}
              captionColor={captionColor}
              onPress={() => setPickerMode('date')}
            >
              <AppText
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_STEPPER_FONT_SCALE}
              >
                {labels.date}
              </AppText>
            </StepperField>
            <View className="my-3 w-px bg-white/15" />
            <StepperField
              label={`Time: ${labels.time}, ${status}`}
              hint="Choose a time to preview"
              caption={status}
              captionColor={captionColor}
              onPress={() => setPickerMode('time')}
            >
              <ClockText
                time={labels.time}
                variant="label"
                color="primary"
                maxFontScale={MAX_STEPPER_FONT_SCALE}
              />
            </StepperField>
          </View>
          <StepperArrow direction={1} time={time} />
        </View>
        <Touchable
          aria-label="Now"
          accessibilityHint="Return to the current time"
          disabled={!isPreview}
          onPress={() => setPreviewTime(null)}
          className={`items-center justify-center rounded-full ${isNarrow ? 'w-touch' : 'w-[60px]'} ${isPreview ? 'bg-accent' : 'bg-surface'}`}
        >
          <AppText
            variant={isNarrow ? 'chip' : 'label'}
            color={isPreview ? 'target-edge' : 'muted'}
            maxFontSizeMultiplier={MAX_STEPPER_FONT_SCALE}
          >
            Now
          </AppText>
        </Touchable>
      </View>
      <TimezoneNote timeMs={timeMs} timezone={format.timezone} />
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          valueMs={floorToMinute(timeMs)}
          {...format}
          {...limits}
          onConfirm={(pickedMs) => {
            setPickerMode(null);
            setPreviewTime(pickedMs);
          }}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </View>
  );
};
