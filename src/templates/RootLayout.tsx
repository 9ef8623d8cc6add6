import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ToastHost';
import { useAppLifecycle } from '@/hooks/use-app-lifecycle';
import { useWidgetPublisher } from '@/hooks/use-widget-publisher';
import { colors, fontFamilies } from '@/theme';

const FONTS = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semibold]: Inter_600SemiBold,
  ...MaterialCommunityIcons.font,
};

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

// Neither is a native modal, which would cover the toast on iOS.
const FORM_OPTIONS = { animation: 'fade_from_bottom' } as const;
const SHEET_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
} as const;

void SplashScreen.preventAutoHideAsync();

export const RootLayout = (): ReactElement | null => {
  const isStarted = useAppLifecycle();
  useWidgetPublisher(isStarted);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = isStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
            <Stack.Screen name="welcome" options={{ animation: 'none' }} />
            <Stack.Screen name="location-form" options={FORM_OPTIONS} />
            <Stack.Screen name="location-picker" options={SHEET_OPTIONS} />
            <Stack.Screen name="default-location" options={SHEET_OPTIONS} />
          </Stack>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
};
