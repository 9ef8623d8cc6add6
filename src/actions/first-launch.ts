import { useFirstLaunchStore } from '@/stores/first-launch.store';

export const completeFirstLaunch = (): void => {
  useFirstLaunchStore.setState({ hasCompletedFirstLaunch: true });
};
