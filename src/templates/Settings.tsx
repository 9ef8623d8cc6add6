import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapShield } from '@/components/DoubleTapShield';
import { IconButton } from '@/components/IconButton';
import { NavigationHeader } from '@/components/NavigationHeader';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { AboutCard } from '@/components/settings/AboutCard';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { LocationSettings } from '@/components/settings/LocationSettings';
import { SettingRow } from '@/components/settings/SettingRow';
import { ToleranceStepper } from '@/components/settings/ToleranceStepper';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useToastClearance } from '@/hooks/use-toast-clearance';
import { GUTTER } from '@/theme';

export const Settings = (): ReactElement => {
  const closeScreen = useCloseScreen();
  const insets = useSafeAreaInsets();
  useToastClearance(0);

  return (
    <Screen>
      <NavigationHeader title="Settings">
        <IconButton
          icon="chevron-left"
          label="Back"
          color="primary"
          onPress={closeScreen}
        />
      </NavigationHeader>
      <ScrollView
        contentContainerStyle={{
          marginTop: -12,
          paddingHorizontal: GUTTER,
          paddingBottom: insets.bottom + GUTTER,
        }}
        indicatorStyle="white"
      >
        <SectionTitle title="Location" />
        <LocationSettings />
        <SectionTitle title="Finder" />
        <RowCard>
          <SettingRow label="Target tolerance">
            <ToleranceStepper />
          </SettingRow>
        </RowCard>
        <SectionTitle title="Display" />
        <DisplaySettings />
        <SectionTitle title="About" />
        <AboutCard />
      </ScrollView>
      <DoubleTapShield />
    </Screen>
  );
};
