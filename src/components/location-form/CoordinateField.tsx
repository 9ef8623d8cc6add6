import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { Input } from '@/components/Input';
import { SegmentedChoice } from '@/components/SegmentedChoice';
import type { Axis } from '@/helpers/coordinates';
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

const PAIR_HINT = 'Paste a pair into either field to fill both.';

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
  const label = AXIS_LABELS[axis];
  const isLast = axis === 'longitude';
  return (
    <Controller
      control={form.control}
      name={axis}
      render={({ field, fieldState: { error, invalid } }) => (
        <Field
          label={label}
          error={error?.message}
          hint={isLast ? PAIR_HINT : undefined}
        >
          <Input
            ref={field.ref}
            aria-label={label}
            accessibilityHint={error?.message}
            placeholder={PLACEHOLDERS[axis]}
            value={field.value.text}
            onChangeText={(text) => {
              // A pair that is still being typed is split on blur or on save.
              const isPaste = !isSingleKeystroke(field.value.text, text);
              if (isPaste && fillCoordinatePair(form, text)) return;
              field.onChange(changeCoordinateText(field.value, text, axis));
            }}
            onBlur={() => {
              fillCoordinatePair(form, field.value.text);
              field.onBlur();
            }}
            isInvalid={invalid}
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
                  value={field.value.isNegative}
                  onChange={(isNegative) =>
                    field.onChange(
                      changeHemisphere(field.value, isNegative, axis),
                    )
                  }
                  minWidth={92}
                />
              </View>
            }
          />
        </Field>
      )}
    />
  );
};
