import { memo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { MoonEventKind } from '@/astronomy';
import { AppText } from '@/components/AppText';
import { ClockText } from '@/components/sky/ClockText';
import type { MoonDayView } from '@/helpers/moon-view';
import { useSettingsStore } from '@/stores/settings.store';
import { MAX_DENSE_FONT_SCALE } from '@/theme';

const EVENT_LABELS = { moonrise: 'Moonrise', moonset: 'Moonset' };
const MISSING_TEXT = 'none today';
/** Window widths from which two events, each with its bearing beside its time, fit in a row. */
const MIN_ONE_LINE_WIDTH_24H = 375;
const MIN_ONE_LINE_WIDTH_12H = 430;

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
  const { width, fontScale } = useWindowDimensions();
  const minWidth = useSettingsStore((state) =>
    state.clock24h ? MIN_ONE_LINE_WIDTH_24H : MIN_ONE_LINE_WIDTH_12H,
  );
  const isOneLine = columnCount === 2 && width / fontScale >= minWidth;
  const innerAlignment =
    index === columnCount - 1 ? 'items-end' : 'items-center';
  const alignment = index === 0 ? 'items-start' : innerAlignment;
  return (
    <View
      accessible
      aria-label={`${EVENT_LABELS[kind]}: ${description}`}
      className={`grow gap-0.5 ${alignment}`}
    >
      <AppText
        variant="overline"
        color="secondary"
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={columnCount > 2 && { letterSpacing: 0 }}
      >
        {EVENT_LABELS[kind]}
      </AppText>
      <View
        className={
          isOneLine ? 'flex-row items-baseline gap-1.5' : `gap-0.5 ${alignment}`
        }
      >
        {children}
      </View>
    </View>
  );
};

interface MoonEventsProps {
  dayView: MoonDayView;
  pastEventCount: number;
}

/** The day's moonrises and moonsets in time order, then the kinds that it lacks. */
export const MoonEvents = memo(function MoonEvents({
  dayView: { events, missingKinds },
  pastEventCount,
}: MoonEventsProps): ReactElement {
  const columnCount = events.length + missingKinds.length;
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {events.map((event, index) => {
        const isPast = index < pastEventCount;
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
});
