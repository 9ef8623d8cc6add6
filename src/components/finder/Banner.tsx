import type { ReactElement } from 'react';
import { View } from 'react-native';

import { preventLineBreaks } from '@/helpers/line-breaks';
import type { ColorName } from '@/theme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

const BANNER_CLASSES =
  'min-h-touch flex-row items-center gap-3 rounded-card bg-white/[0.06] px-3.5 py-2';

interface BannerProps {
  icon: IconName;
  iconColor?: ColorName;
  message: string;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
}

export const Banner = ({
  icon,
  iconColor = 'sun',
  message,
  action,
}: BannerProps): ReactElement => {
  const content = (
    <>
      <Icon name={icon} color={iconColor} />
      <AppText variant="caption" className="flex-1">
        {message}
        {action && (
          <AppText variant="link" color="accent-light">
            {` ${preventLineBreaks(action.label)}`}
          </AppText>
        )}
      </AppText>
    </>
  );
  return action ? (
    <Touchable
      aria-label={`${message} ${action.label}`}
      onPress={action.onPress}
      className={BANNER_CLASSES}
    >
      {content}
    </Touchable>
  ) : (
    <View role="alert" className={BANNER_CLASSES}>
      {content}
    </View>
  );
};
