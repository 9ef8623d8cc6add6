import { memo, type ReactElement } from 'react';

import type { SunEventKind } from '@/astronomy';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { RowCard } from '@/components/RowCard';
import { ClockText } from '@/components/sky/ClockText';
import {
  formatNextOccurrence,
  type SunDayView,
  type SunEventView,
  type SunRow,
} from '@/helpers/sun-view';
import { type ColorName, MAX_DENSE_FONT_SCALE } from '@/theme';

import { SunTableRow } from './SunTableRow';

const EVENT_STYLES: Record<SunEventKind, { icon: IconName; color: ColorName }> =
  {
    firstLight: { icon: 'weather-sunset', color: 'twilight' },
    sunrise: { icon: 'weather-sunset-up', color: 'sun' },
    solarNoon: { icon: 'white-balance-sunny', color: 'sun' },
    sunset: { icon: 'weather-sunset-down', color: 'sun' },
    lastLight: { icon: 'weather-night', color: 'twilight' },
  };

interface EventRowProps {
  row: SunRow;
  nextEvent: SunEventView;
}

const EventRow = ({ row, nextEvent }: EventRowProps): ReactElement => {
  const { icon, color } = EVENT_STYLES[row.kind];
  const isNextKind = row.kind === nextEvent.kind;
  const isNextEvent = isNextKind && row.timeMs === nextEvent.timeMs;
  const nextOccurrence = formatNextOccurrence(row, nextEvent);
  const valueColor =
    row.timeMs === null || nextOccurrence ? 'secondary' : 'primary';

  return (
    <SunTableRow
      icon={icon}
      color={color}
      label={row.label}
      detail={row.detail}
      note={nextOccurrence}
      isHighlighted={isNextKind}
      description={[
        row.text,
        row.dayOffset && `${row.dayOffset} day`,
        row.detail,
        nextOccurrence && `next: ${nextOccurrence}`,
        isNextEvent && 'next event',
      ]
        .filter(Boolean)
        .join(', ')}
    >
      <ClockText
        time={row.text}
        variant="label"
        color={isNextEvent ? color : valueColor}
      />
      {row.dayOffset !== '' && (
        <AppText
          variant="chip"
          color="secondary"
          maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
          className="-ml-1.5"
        >
          {row.dayOffset}
        </AppText>
      )}
    </SunTableRow>
  );
};

interface SunTableProps {
  dayView: SunDayView;
  nextEvent: SunEventView;
}

/** Memoized: a drag renders it only when the next event changes. */
export const SunTable = memo(function SunTable({
  dayView: { rows, dayLength },
  nextEvent,
}: SunTableProps): ReactElement {
  return (
    <RowCard>
      {rows.map((row) => (
        <EventRow key={row.kind} row={row} nextEvent={nextEvent} />
      ))}
      <SunTableRow
        icon="timer-sand"
        color="secondary"
        label="Day length"
        description={dayLength}
      >
        <AppText variant="label" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
          {dayLength}
        </AppText>
      </SunTableRow>
    </RowCard>
  );
});
