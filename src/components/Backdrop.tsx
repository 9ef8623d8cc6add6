import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

interface BackdropProps {
  onPress: () => void;
}

/** Dims the screen behind a sheet or a dialog. Screen readers use the dialog's own close control. */
export const Backdrop = ({ onPress }: BackdropProps): ReactElement => (
  <Pressable
    aria-hidden
    tabIndex={-1}
    onPress={onPress}
    className="absolute inset-0 bg-black/70"
  />
);
