import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { computeMoonPosition, type MoonPosition } from '@/astronomy';
import { formatBearing, formatDegrees } from '@/helpers/format-angle';
import { formatClockTime } from '@/helpers/format-time';
import { HOUR_MS, toLocalDateTime } from '@/helpers/time';
import type { FinderSky } from '@/hooks/use-finder-sky';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useTimeFormat } from '@/hooks/use-time-format';

import { FittedText } from '../FittedText';
import { RowCard } from '../RowCard';

const UPCOMING_HOURS = [1, 2, 3];

interface TableRowProps {
  cells: [time: string, azimuth: string, altitude: string];
  variant: 'heading' | 'body' | 'caption';
  isDimmed: boolean;
}

const TableRow = ({
  cells,
  variant,
  isDimmed,
}: TableRowProps): ReactElement => {
  const isCompact = useIsCompact();
  return (
    <View
      accessible
      className={`flex-row items-center ${isCompact ? 'min-h-9' : 'min-h-touch'}`}
    >
      {cells.map((text, index) => (
        <FittedText
          key={index}
          variant={variant}
          color={isDimmed ? 'secondary' : 'primary'}
          className={`flex-1 ${index > 0 ? 'text-right' : ''}`}
        >
          {text}
        </FittedText>
      ))}
    </View>
  );
};

const createRowProps = (
  label: string,
  moon: MoonPosition,
): Omit<TableRowProps, 'variant'> => ({
  cells: [
    label,
    formatBearing(moon.azimuthDeg),
    formatDegrees(moon.altitudeDeg),
  ],
  isDimmed: !moon.isUp,
});

interface PositionTableProps {
  sky: FinderSky;
}

/** The moon's position now and at the next whole hours. */
export const PositionTable = ({
  sky: { nowMs, moon, location },
}: PositionTableProps): ReactElement => {
  const { observer } = location;
  const timeFormat = useTimeFormat(observer.timezone);
  const hourStartMs = toLocalDateTime(nowMs, observer.timezone)
    .startOf('hour')
    .toMillis();
  const upcomingRows = useMemo(
    () =>
      UPCOMING_HOURS.map((hourCount) => {
        const timeMs = hourStartMs + hourCount * HOUR_MS;
        return createRowProps(
          formatClockTime(timeMs, timeFormat),
          computeMoonPosition(timeMs, observer),
        );
      }),
    [hourStartMs, observer, timeFormat],
  );

  return (
    <RowCard>
      <TableRow
        cells={['Time', 'Azimuth', 'Altitude']}
        variant="caption"
        isDimmed
      />
      <TableRow {...createRowProps('Now', moon)} variant="heading" />
      {upcomingRows.map((row, index) => (
        <TableRow key={index} {...row} variant="body" />
      ))}
    </RowCard>
  );
};
