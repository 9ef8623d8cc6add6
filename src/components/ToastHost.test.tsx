import { advanceTime, pressButton, renderApp } from '@test/support/render-app';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '@/actions/toast';

import {
  ACTION_DURATION_MS,
  NOTICE_DURATION_MS,
  SCREEN_READER_DURATION_MS,
} from './ToastCard';

const UNDO_TOAST = {
  message: 'Deleted Home.',
  action: { label: 'Undo', onPress: () => {} },
};

const renderToast = async (toast, isScreenReaderEnabled = false) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(
    isScreenReaderEnabled,
  );
  await renderApp('/settings');
  await act(async () => showToast(toast));
};

describe('ToastHost', () => {
  it.each([
    [NOTICE_DURATION_MS, { message: 'Added Home.' }, false],
    [ACTION_DURATION_MS, UNDO_TOAST, false],
    [SCREEN_READER_DURATION_MS, UNDO_TOAST, true],
  ])('hides after %d ms', async (durationMs, toast, isScreenReaderEnabled) => {
    await renderToast(toast, isScreenReaderEnabled);

    await advanceTime(durationMs - 1);
    expect(screen.getByText(toast.message)).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.queryByText(toast.message)).toBeNull();
  });

  it('announces the message and its action', async () => {
    await renderToast(UNDO_TOAST);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Deleted Home. Undo is at the bottom of the screen.',
    );
  });

  it('can be dismissed', async () => {
    await renderToast(UNDO_TOAST);

    await pressButton('Dismiss');

    expect(screen.queryByText(UNDO_TOAST.message)).toBeNull();
  });
});
