import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { iconFontAssets } from '@/components/Icon';
import { PortalHost } from '@/components/Portal';
import { ToastHost } from '@/components/ToastHost';
import { AppContextProvider } from '@/store/AppContextProvider';
import { darkColors, fontAssets } from '@/theme';

import { DatabaseRecoveryScreen } from './FailureScreens';
import { useAppStartup } from './useAppStartup';
import { useForegroundChecks } from './useForegroundChecks';

const IMMERSIVE_OPTIONS = {
  animation: 'fade',
  animationDuration: 200,
  gestureEnabled: false,
} as const;

function Navigator() {
  useForegroundChecks();
  return (
    <PortalHost>
      <Stack screenOptions={{ headerShown: false, contentStyle: styles.root }}>
        <Stack.Screen name="(tabs)" />
        {/* From iOS 26, a swipe anywhere goes back, which competes with the opacity slider. */}
        <Stack.Screen name="watermark" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="review" options={IMMERSIVE_OPTIONS} />
        <Stack.Screen name="viewer" options={IMMERSIVE_OPTIONS} />
        <Stack.Screen name="editor" options={IMMERSIVE_OPTIONS} />
        <Stack.Screen name="scanner" options={IMMERSIVE_OPTIONS} />
        <Stack.Screen name="document/corners" options={IMMERSIVE_OPTIONS} />
        <Stack.Screen name="document/page" options={IMMERSIVE_OPTIONS} />
      </Stack>
    </PortalHost>
  );
}

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const { context, hasFailed, retry } = useAppStartup();
  const canShowText = areFontsLoaded || fontError !== null;
  return (
    <GestureHandlerRootView style={styles.root}>
      {canShowText && hasFailed && <DatabaseRecoveryScreen onRetry={retry} />}
      {canShowText && context && (
        <AppContextProvider value={context}>
          <Navigator />
          <ToastHost />
        </AppContextProvider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: darkColors.page, flex: 1 },
});
