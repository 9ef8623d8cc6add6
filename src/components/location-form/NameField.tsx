import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { Input } from '@/components/Input';
import type { LocationFormApi } from '@/hooks/use-location-form';

import { Field } from './Field';

interface NameFieldProps {
  form: LocationFormApi;
}

export const NameField = ({ form }: NameFieldProps): ReactElement => (
  <Controller
    control={form.control}
    name="name"
    render={({ field, fieldState: { error, invalid } }) => (
      <Field label="Name" error={error?.message}>
        <Input
          ref={field.ref}
          aria-label="Name"
          accessibilityHint={error?.message}
          placeholder="e.g. Home"
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          isInvalid={invalid}
          autoCapitalize="sentences"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('latitude')}
        />
      </Field>
    )}
  />
);
