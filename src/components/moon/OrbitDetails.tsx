import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MoonPosition } from '@/astronomy';
import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/RowCard';
import { formatAzimuth, formatDegrees } from '@/helpers/format-angle';
import { formatDistance } from '@/helpers/format-distance';
import { useSettingsStore } from '@/stores/settings.store';

interface OrbitDetailsProps {
  position: MoonPosition;
}

export const OrbitDetails = ({
  position: { distanceKm, eclipticLonDeg, eclipticLatDeg },
}: OrbitDetailsProps): ReactElement => {
  const distanceUnit = useSettingsStore((state) => state.distanceUnit);
  const rows = [
    { label: 'Distance', value: formatDistance(distanceKm, distanceUnit) },
    { label: 'Ecliptic longitude', value: formatAzimuth(eclipticLonDeg, 2) },
    {
      label: 'Ecliptic latitude',
      value: `${eclipticLatDeg > 0 ? '+' : ''}${formatDegrees(eclipticLatDeg, 2)}`,
    },
  ];

  return (
    <RowCard>
      {rows.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className="min-h-12 flex-row items-center justify-between gap-2 py-2"
        >
          <AppText className="shrink">{label}</AppText>
          <AppText variant="label">{value}</AppText>
        </View>
      ))}
    </RowCard>
  );
};
