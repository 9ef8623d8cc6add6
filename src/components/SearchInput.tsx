import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Input } from './Input';
import { Touchable } from './Touchable';

interface SearchInputProps {
  label: string;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
}

export const SearchInput = ({
  label,
  placeholder,
  query,
  onChange,
}: SearchInputProps): ReactElement => (
  <View className="px-gutter pb-2">
    <Input
      aria-label={label}
      role="searchbox"
      placeholder={placeholder}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      returnKeyType="search"
      leading={
        <View className="-mr-2 pl-4">
          <Icon name="magnify" />
        </View>
      }
      trailing={
        query !== '' && (
          <Touchable
            aria-label="Clear search"
            onPress={() => onChange('')}
            className="size-touch items-center justify-center"
          >
            <Icon name="close-circle" size={18} />
          </Touchable>
        )
      }
    />
  </View>
);
