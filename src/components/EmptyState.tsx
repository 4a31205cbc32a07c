import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { spacing, useColors, useIsTextLarge, type Tone } from '@/theme';

import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  illustration?: ReactNode;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** Fills its parent with a message and the next step: for empty, error and permission states. */
export function EmptyState({ title, message, icon, tone, illustration, action }: EmptyStateProps) {
  // Large text overflows a small phone, where the action would be out of view.
  const isTextLarge = useIsTextLarge();
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {!isTextLarge && (illustration ?? (icon && <IconTile name={icon} tone={tone} size={72} />))}
        <View style={styles.texts}>
          <Text variant="title" role="heading" isCentered>
            {title}
          </Text>
          <Text color="secondaryText" isCentered>
            {message}
          </Text>
        </View>
        {action && !isTextLarge && <Button {...action} style={styles.action} />}
      </ScrollView>
      {action && isTextLarge && <Button {...action} size="small" style={styles.pinnedAction} />}
    </>
  );
}

export function LoadFailedState({ subject, onRetry }: { subject: string; onRetry: () => void }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={`Couldn’t load ${subject}`}
      message="Nothing has been deleted."
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function LoadingState() {
  return (
    <View style={styles.content}>
      <ActivityIndicator aria-label="Loading" color={useColors().secondaryText} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 20,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  texts: { gap: spacing.sm, maxWidth: 300 },
  action: { paddingHorizontal: spacing.xl },
  pinnedAction: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
