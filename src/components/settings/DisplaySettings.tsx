import type { ReactElement } from 'react';

import { setClock24h, setDistanceUnit } from '@/actions/settings';
import { RowCard } from '@/components/RowCard';
import { type Segment, SegmentedChoice } from '@/components/SegmentedChoice';
import { useSettingsStore } from '@/stores/settings.store';
import type { DistanceUnit } from '@/types/settings';

import { SettingRow } from './SettingRow';

const CONTROL_WIDTH = 156;

const CLOCKS = [
  { value: false, label: '12-hour' },
  { value: true, label: '24-hour' },
];

const UNITS: Segment<DistanceUnit>[] = [
  { value: 'km', label: 'km', accessibleName: 'Kilometres' },
  { value: 'mi', label: 'mi', accessibleName: 'Miles' },
];

export const DisplaySettings = (): ReactElement => {
  const clock24h = useSettingsStore((state) => state.clock24h);
  const distanceUnit = useSettingsStore((state) => state.distanceUnit);
  return (
    <RowCard>
      <SettingRow label="Time">
        <SegmentedChoice
          label="Time format"
          segments={CLOCKS}
          value={clock24h}
          onChange={setClock24h}
          minWidth={CONTROL_WIDTH}
        />
      </SettingRow>
      <SettingRow label="Distance">
        <SegmentedChoice
          label="Distance unit"
          segments={UNITS}
          value={distanceUnit}
          onChange={setDistanceUnit}
          minWidth={CONTROL_WIDTH}
        />
      </SettingRow>
    </RowCard>
  );
};
