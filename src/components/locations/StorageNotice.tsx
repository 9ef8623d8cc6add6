import type { ReactElement } from 'react';
import { View } from 'react-native';

import { synchronizeStorage } from '@/actions/storage';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TextButton } from '@/components/TextButton';
import type { StorageFault } from '@/stores/storage.store';

const MESSAGES: Record<StorageFault, string> = {
  readFailed: 'Your earlier places couldn’t be opened. Nothing was erased.',
  writeFailed: 'Your latest changes aren’t saved on this phone yet.',
  newerFormat: 'Update Moonvane to save changes to your places.',
};

interface StorageNoticeProps {
  fault: StorageFault;
}

/** Stays on the Locations screen for as long as the list differs from what is stored. */
export const StorageNotice = ({ fault }: StorageNoticeProps): ReactElement => (
  <View className="mb-2 flex-row items-center gap-3 rounded-card bg-error/10 px-4">
    <Icon name="alert-circle-outline" color="error" />
    <AppText variant="caption" className="flex-1 py-3">
      {MESSAGES[fault]}
    </AppText>
    {fault !== 'newerFormat' && (
      <TextButton label="Retry" onPress={() => void synchronizeStorage()} />
    )}
  </View>
);
