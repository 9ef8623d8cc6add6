import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useRef,
} from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';

interface SwipeToDeleteProps {
  name: string;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals a Delete button when its children are swiped to the left. */
export const SwipeToDelete = ({
  name,
  isOpen,
  onOpenChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement => {
  const swipeableRef = useRef<SwipeableMethods>(null);

  // A recycled row is closed too: reset() would leave its tap gesture enabled, which cancels presses on a phone.
  useLayoutEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.close() : undefined;
  }, [isOpen]);

  const renderDeleteButton = (): ReactElement => (
    // A closed row keeps this button in the tree, so it is hidden from screen readers until the row opens.
    <View aria-hidden={!isOpen} className="pl-2">
      <Touchable
        aria-label={`Delete ${name}`}
        tabIndex={isOpen ? 0 : -1}
        onPress={onDelete}
        className="min-w-[84px] flex-1 items-center justify-center gap-1 rounded-card bg-destructive px-3"
      >
        <Icon name="trash-can-outline" size={22} color="primary" />
        <AppText variant="caption">Delete</AppText>
      </Touchable>
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={{ overflow: 'visible' }}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
    >
      {children}
    </ReanimatedSwipeable>
  );
};
