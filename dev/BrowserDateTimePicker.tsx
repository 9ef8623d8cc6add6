import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';
import { Modal, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { clamp } from '@/helpers/math';
import { toLocalDateTime } from '@/helpers/time';
import type { DateTimePickerProps } from '@/services/types';
import { colors, fontFamilies } from '@/theme';

const INPUT_STYLE = {
  colorScheme: 'dark',
  background: colors.border,
  color: colors.primary,
  font: `18px ${fontFamilies.medium}`,
  borderRadius: 12,
  padding: 14,
  marginBottom: 12,
};

/** Replaces the native picker, which renders nothing in a browser. */
export const BrowserDateTimePicker = ({
  mode,
  valueMs,
  timezone,
  minimumMs,
  maximumMs,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement => {
  const [fields, setFields] = useState(() => {
    const value = toLocalDateTime(valueMs, timezone);
    return {
      date: value.toFormat('yyyy-MM-dd'),
      time: value.toFormat('HH:mm'),
    };
  });

  const confirmValue = (): void => {
    const value = DateTime.fromISO(`${fields.date}T${fields.time}`, {
      zone: timezone,
    });
    if (value.isValid) onConfirm(clamp(value.toMillis(), minimumMs, maximumMs));
  };

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View
        className="flex-1 items-center justify-center"
        style={{ backgroundColor: '#0009' }}
      >
        <Card style={{ width: 288, gap: 4, padding: 16 }}>
          <input
            type={mode}
            aria-label={`Choose ${mode}`}
            value={fields[mode]}
            onChange={(event) =>
              setFields({ ...fields, [mode]: event.target.value })
            }
            style={INPUT_STYLE}
          />
          <Button label="Done" onPress={confirmValue} />
          <Button label="Cancel" variant="plain" onPress={onCancel} />
        </Card>
      </View>
    </Modal>
  );
};
