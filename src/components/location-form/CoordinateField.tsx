import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { Input } from '@/components/Input';
import { SegmentedChoice } from '@/components/SegmentedChoice';
import { type Axis, parseCoordinatePair } from '@/helpers/coordinates';
import {
  AXIS_LABELS,
  changeCoordinateText,
  changeHemisphere,
} from '@/helpers/location-form';
import {
  fillCoordinatePair,
  type LocationFormApi,
} from '@/hooks/use-location-form';

import { Field } from './Field';
import { splitTypedPair } from './split-typed-pair';

/** Both have digits, marks and letters; the numeric keypads lack the last two. */
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

const HEMISPHERES = {
  latitude: [
    { value: false, label: 'N', accessibleName: 'North' },
    { value: true, label: 'S', accessibleName: 'South' },
  ],
  longitude: [
    { value: false, label: 'E', accessibleName: 'East' },
    { value: true, label: 'W', accessibleName: 'West' },
  ],
};

const PAIR_HINT = 'You can paste both into either field.';

const PLACEHOLDERS = { latitude: 'e.g. 51.48', longitude: 'e.g. 13.23' };

/** True when next is previous with one character inserted or deleted, at any index. */
const isSingleKeystroke = (previous: string, next: string): boolean => {
  const [shorter, longer] =
    previous.length < next.length ? [previous, next] : [next, previous];
  return longer
    .split('')
    .some(
      (_, index) =>
        longer.slice(0, index) + longer.slice(index + 1) === shorter,
    );
};

interface CoordinateFieldProps {
  form: LocationFormApi;
  axis: Axis;
}

export const CoordinateField = ({
  form,
  axis,
}: CoordinateFieldProps): ReactElement => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: axis });
  const label = AXIS_LABELS[axis];
  const isLast = axis === 'longitude';
  // A typed pair is validated once it is split.
  const error = parseCoordinatePair(value.text)
    ? undefined
    : fieldState.error?.message;

  const handleTextChange = (text: string): void => {
    // Fast typing can deliver several keystrokes before value is rendered again.
    const previous = form.getValues(axis);
    const isPaste = !isSingleKeystroke(previous.text, text);
    if (isPaste && fillCoordinatePair(form, text)) return;
    onChange(changeCoordinateText(previous, text, axis));
  };

  const handleHemisphereChange = (isNegative: boolean): void => {
    splitTypedPair(form);
    onChange(changeHemisphere(form.getValues(axis), isNegative, axis));
  };

  return (
    <Field label={label} error={error} hint={isLast ? PAIR_HINT : undefined}>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={error}
        placeholder={PLACEHOLDERS[axis]}
        value={value.text}
        onChangeText={handleTextChange}
        onBlur={() => {
          splitTypedPair(form);
          onBlur();
        }}
        isInvalid={error !== undefined}
        keyboardType={KEYBOARD_TYPE}
        autoCapitalize="none"
        returnKeyType={isLast ? 'done' : 'next'}
        submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={() => !isLast && form.setFocus('longitude')}
        trailing={
          <View className="pr-1">
            <SegmentedChoice
              label={`${label} hemisphere`}
              segments={HEMISPHERES[axis]}
              value={value.isNegative}
              onChange={handleHemisphereChange}
              minWidth={92}
            />
          </View>
        }
      />
    </Field>
  );
};
