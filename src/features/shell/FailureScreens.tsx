import { router, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useColors } from '@/theme';

/** These screens can render outside the navigator, so they do not use `Screen`. */
function FailureScreen(props: ComponentProps<typeof EmptyState>) {
  return (
    <View style={[styles.screen, { backgroundColor: useColors().page }]}>
      <StatusBar style="auto" />
      <EmptyState {...props} />
    </View>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <FailureScreen
      icon="alert-circle-outline"
      title="Something went wrong"
      message="Your captures and scans are safe on this phone."
      action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
    />
  );
}

export function DatabaseRecoveryScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <FailureScreen
      icon="shield-checkmark-outline"
      tone="amber"
      title="Jotlens can’t open its data"
      message="Nothing has been erased. Free up storage, restart the phone or update Jotlens, then try again. Don’t uninstall: that deletes your captures and scans."
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function NotFoundScreen() {
  return (
    <FailureScreen
      icon="compass-outline"
      title="This page doesn’t exist"
      message="The link that opened Jotlens doesn’t lead anywhere."
      action={{ label: 'Open Camera', icon: 'camera-outline', onPress: () => router.replace('/') }}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
