import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { deleteLocation, starLocation } from '@/actions/locations';
import { Touchable } from '@/components/Touchable';
import { formatCoordinates } from '@/helpers/coordinates';
import { formatClockTime } from '@/helpers/format-time';
import { formatTimezoneName } from '@/helpers/format-timezone';
import { useSupportedTimezone } from '@/hooks/use-supported-timezone';
import { useTimeFormat } from '@/hooks/use-time-format';
import type { SavedLocation } from '@/types/location';

import { LocationCard } from './LocationCard';
import { LocationSummary } from './LocationSummary';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SavedLocationRowProps {
  location: SavedLocation;
  nowMs: number;
  isStarred: boolean;
  isSwiped: boolean;
  onSwipeChange: (locationId: string, isSwiped: boolean) => void;
}

export const SavedLocationRow = memo(function SavedLocationRow({
  location,
  nowMs,
  isStarred,
  isSwiped,
  onSwipeChange,
}: SavedLocationRowProps): ReactElement {
  const { id, name } = location;
  const timeFormat = useTimeFormat(useSupportedTimezone(location.timezone));
  const details = [
    formatCoordinates(location),
    `${formatTimezoneName(timeFormat.timezone)} · ${formatClockTime(nowMs, timeFormat)}`,
  ];

  const handleDelete = (): void => {
    onSwipeChange(id, false);
    deleteLocation(id);
  };

  const openForm = (): void => {
    // A swipe that ends over the row is not a tap.
    if (isSwiped) return;
    router.navigate({ pathname: '/location-form', params: { id } });
  };

  return (
    <View className="px-gutter pb-2">
      <SwipeToDelete
        name={name}
        isOpen={isSwiped}
        onOpenChange={(isOpen) => onSwipeChange(id, isOpen)}
        onDelete={handleDelete}
      >
        <LocationCard
          name={name}
          isStarred={isStarred}
          onStar={() => !isSwiped && starLocation(location)}
        >
          <Touchable
            aria-label={[name, ...details].join(', ')}
            accessibilityHint="Edits this place"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') handleDelete();
            }}
            onPress={openForm}
            className="flex-1"
          >
            <LocationSummary
              icon="map-marker"
              isHighlighted={isStarred}
              title={name}
              details={details}
            />
          </Touchable>
        </LocationCard>
      </SwipeToDelete>
    </View>
  );
});
