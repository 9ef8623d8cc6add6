import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/hooks/use-is-narrow';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

export const OPTION_ROW_HEIGHT = 64;

interface OptionRowProps {
  title: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** A short text before the check mark. */
  note?: string;
}

/** One choice in a sheet's list. */
export const OptionRow = ({
  title,
  description,
  isSelected,
  onPress,
  icon,
  note,
}: OptionRowProps): ReactElement => {
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, description, note].filter(Boolean).join(', ')}
      onPress={onPress}
      className={`mx-2 flex-row items-center gap-3 rounded-2xl px-3 py-2 ${isSelected ? 'bg-accent/10' : 'bg-transparent'}`}
      style={{ minHeight: OPTION_ROW_HEIGHT }}
    >
      {icon && !isNarrow && (
        <IconBadge name={icon} color={isSelected ? 'accent' : 'secondary'} />
      )}
      <View className="flex-1">
        <AppText variant="heading">{title}</AppText>
        <AppText
          variant="caption"
          color="secondary"
          numberOfLines={icon ? 2 : 1}
        >
          {description}
        </AppText>
      </View>
      {Boolean(note) && (
        <AppText variant="caption" color="secondary">
          {note}
        </AppText>
      )}
      {isSelected && <Icon name="check" size={22} color="accent" />}
    </Touchable>
  );
};
