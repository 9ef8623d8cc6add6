import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { DoubleTapShield } from '@/components/DoubleTapShield';
import { TabBar, TABS } from '@/components/TabBar';
import { useFirstLaunchStore } from '@/stores/first-launch.store';

export const TabsLayout = (): ReactElement => {
  const hasCompletedFirstLaunch = useFirstLaunchStore(
    (state) => state.hasCompletedFirstLaunch,
  );
  if (!hasCompletedFirstLaunch) return <Redirect href="/welcome" />;

  return (
    <>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
      <DoubleTapShield />
    </>
  );
};
