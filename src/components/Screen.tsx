import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ImmersiveTheme, spacing, useColors, useIsDark } from '@/theme';

interface ScreenProps {
  /** `tab` leaves the bottom inset to the tab bar. `immersive` is dark in both themes. */
  variant?: 'page' | 'tab' | 'immersive';
  children: ReactNode;
}

function ScreenSurface({ variant, children }: ScreenProps) {
  const { top, bottom } = useSafeAreaInsets();
  const isDark = useIsDark();
  const isFocused = useIsFocused();
  const surface = {
    backgroundColor: useColors().page,
    paddingTop: top,
    paddingBottom: variant === 'tab' ? 0 : bottom,
  };
  return (
    <View style={[styles.fill, surface]}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={variant !== 'immersive'}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The root of every screen: its background, safe area, status bar and keyboard avoidance. */
export function Screen(props: ScreenProps) {
  return (
    <ImmersiveTheme isEnabled={props.variant === 'immersive'}>
      <ScreenSurface {...props} />
    </ImmersiveTheme>
  );
}

/** The scrolling column of cards below a screen's header. */
export function ScreenContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
});
