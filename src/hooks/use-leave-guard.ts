import { useNavigation } from 'expo-router';
import {
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useCloseScreen } from './use-close-screen';

interface LeaveGuardOptions {
  hasChanges: boolean;
  /** Set while an overlay is open. Going back then calls it, and the screen stays. */
  closeOverlay: (() => void) | null;
}

interface LeaveGuard {
  /** True while the user is to be asked whether to discard the changes. */
  isAsking: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Runs commit at most once, and closes the screen without a question. commit returns false to stay. */
  commitAndLeave: (commit: () => boolean | void) => void;
}

/** Intercepts every way to leave the calling screen: its own button, Android back and the iOS swipe. */
export const useLeaveGuard = ({
  hasChanges,
  closeOverlay,
}: LeaveGuardOptions): LeaveGuard => {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isCommittedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges || closeOverlay !== null, ({ data }) => {
    Keyboard.dismiss();
    if (isCommittedRef.current) navigation.dispatch(data.action);
    else if (closeOverlay) closeOverlay();
    // Going back while the question is open cancels it.
    else setPendingAction(pendingAction ? null : data.action);
  });

  return {
    isAsking: pendingAction !== null,
    confirmLeave: () => {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelLeave: () => setPendingAction(null),
    commitAndLeave: (commit) => {
      if (isCommittedRef.current || commit() === false) return;
      isCommittedRef.current = true;
      closeScreen();
    },
  };
};
