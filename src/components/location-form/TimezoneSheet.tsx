import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { showToast } from '@/actions/toast';
import { AppText } from '@/components/AppText';
import { OptionList } from '@/components/OptionList';
import { OptionRow } from '@/components/OptionRow';
import { SearchInput } from '@/components/SearchInput';
import { Sheet } from '@/components/Sheet';
import {
  createTimezoneOptions,
  findSupportedTimezone,
  findTimezoneOption,
  searchTimezones,
  type TimezoneOption,
} from '@/helpers/timezones';
import { useDeviceStore } from '@/stores/device.store';

interface TimezoneSheetProps {
  timezone: string;
  onSelect: (timezone: string) => void;
  onClose: () => void;
}

export const TimezoneSheet = ({
  timezone,
  onSelect,
  onClose,
}: TimezoneSheetProps): ReactElement => {
  const deviceTimezone = useDeviceStore((state) => state.timezone);
  const [query, setQuery] = useState('');
  const options = useMemo(() => createTimezoneOptions(), []);
  const selectedOption = findTimezoneOption(options, timezone);
  const deviceOption = findTimezoneOption(options, deviceTimezone);

  const visibleOptions =
    query === ''
      ? [...new Set([selectedOption, deviceOption, ...options])].filter(
          (option) => option !== undefined,
        )
      : searchTimezones(options, query);

  const selectOption = (option: TimezoneOption): void => {
    const supportedTimezone =
      option === deviceOption
        ? deviceTimezone
        : findSupportedTimezone(option.timezone);
    if (supportedTimezone) {
      onSelect(supportedTimezone);
      onClose();
    } else {
      showToast({
        message: `This phone doesn’t know ${option.title} time. Choose a nearby city with the same time.`,
        isError: true,
      });
    }
  };

  return (
    <Sheet title="Time zone" onClose={onClose} isFullHeight>
      <SearchInput
        label="Search time zones"
        placeholder="City or country"
        query={query}
        onChange={setQuery}
      />
      <View className="flex-1">
        <OptionList
          query={query}
          noMatchMessage="No time zone found. Try the country or its nearest large city."
          data={visibleOptions}
          keyExtractor={(option) => option.timezone}
          ListHeaderComponent={
            query === '' ? (
              <AppText
                variant="caption"
                color="secondary"
                className="px-gutter pb-2"
              >
                Daylight saving is applied automatically.
              </AppText>
            ) : null
          }
          renderItem={({ item }) => (
            <OptionRow
              title={item.title}
              description={
                item === deviceOption ? 'This phone' : item.description
              }
              note={item.offsetLabel}
              isSelected={item === selectedOption}
              onPress={() => selectOption(item)}
            />
          )}
        />
      </View>
    </Sheet>
  );
};
