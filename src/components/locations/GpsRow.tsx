import type { ReactElement } from 'react';
import { View } from 'react-native';

import { starGps } from '@/actions/locations';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { GPS_ROW_TITLE, useGpsStatus } from '@/hooks/use-gps-status';
import { useIsNarrow } from '@/hooks/use-is-narrow';

import { LocationCard } from './LocationCard';
import { LocationSummary } from './LocationSummary';

interface GpsRowProps {
  isStarred: boolean;
}

export const GpsRow = ({ isStarred }: GpsRowProps): ReactElement => {
  const { icon, description, action } = useGpsStatus();
  const isNarrow = useIsNarrow();
  return (
    <LocationCard
      name="GPS"
      isStarred={isStarred}
      onStar={starGps}
      footer={
        action && (
          <Touchable
            onPress={action.onPress}
            className={`mx-4 min-h-touch justify-center border-t border-border ${isNarrow ? 'pl-0' : 'pl-14'}`}
          >
            <AppText variant="label" color="accent">
              {action.label}
            </AppText>
          </Touchable>
        )
      }
    >
      <View accessible className="flex-1">
        <LocationSummary
          icon={icon}
          isHighlighted={isStarred && icon !== 'crosshairs-off'}
          title={GPS_ROW_TITLE}
          details={[description]}
        />
      </View>
    </LocationCard>
  );
};
