import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { MoonEventKind } from '@/astronomy';
import { AppText } from '@/components/AppText';
import { ClockText } from '@/components/sky/ClockText';
import { isUpcoming } from '@/helpers/countdown';
import type { MoonDayView } from '@/helpers/moon-view';
import { MAX_DENSE_FONT_SCALE } from '@/theme';

const EVENT_LABELS = { moonrise: 'Moonrise', moonset: 'Moonset' };
const MISSING_TEXT = 'none today';

interface EventColumnProps {
  kind: MoonEventKind;
  description: string;
  index: number;
  columnCount: number;
  children: ReactNode;
}

const EventColumn = ({
  kind,
  description,
  index,
  columnCount,
  children,
}: EventColumnProps): ReactElement => {
  const innerAlignment =
    index === columnCount - 1 ? 'items-end' : 'items-center';
  return (
    <View
      accessible
      aria-label={`${EVENT_LABELS[kind]}: ${description}`}
      className={`grow gap-0.5 ${index === 0 ? 'items-start' : innerAlignment}`}
    >
      <AppText
        variant="overline"
        color="secondary"
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={columnCount > 2 && { letterSpacing: 0 }}
      >
        {EVENT_LABELS[kind]}
      </AppText>
      {children}
    </View>
  );
};

interface MoonEventsProps {
  dayView: MoonDayView;
  timeMs: number;
}

/** The day's moonrises and moonsets in time order, then the kinds that it lacks. */
export const MoonEvents = ({
  dayView: { events, missingKinds },
  timeMs,
}: MoonEventsProps): ReactElement => {
  const columnCount = events.length + missingKinds.length;
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {events.map((event, index) => {
        const isPast = !isUpcoming(event.timeMs, timeMs);
        return (
          <EventColumn
            key={`${event.kind}-${event.timeMs}`}
            kind={event.kind}
            description={`${event.time}, ${event.bearing}${isPast ? ', past' : ''}`}
            index={index}
            columnCount={columnCount}
          >
            <ClockText
              time={event.time}
              variant={columnCount > 2 ? 'heading' : 'value'}
              color={isPast ? 'dimmed' : 'primary'}
            />
            <AppText
              variant="caption"
              color={isPast ? 'dimmed' : 'secondary'}
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            >
              {event.bearing}
            </AppText>
          </EventColumn>
        );
      })}
      {missingKinds.map((kind, index) => (
        <EventColumn
          key={kind}
          kind={kind}
          description={MISSING_TEXT}
          index={events.length + index}
          columnCount={columnCount}
        >
          <AppText
            variant="heading"
            color="secondary"
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            className="py-0.5"
          >
            {MISSING_TEXT}
          </AppText>
        </EventColumn>
      ))}
    </View>
  );
};
