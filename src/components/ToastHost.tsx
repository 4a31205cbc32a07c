import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/store/toastStore';
import { ANIMATION_MS, darkColors, ImmersiveTheme, radius, shadows, spacing } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const TONE_ICONS = {
  info: { name: 'information-circle', color: 'blue' },
  success: { name: 'checkmark-circle', color: 'green' },
  error: { name: 'alert-circle', color: 'accent' },
} as const;

/** Shows the current toast below the top bar, clear of the keyboard, shutter and tab bar. */
export function ToastHost() {
  const { toast } = useToastStore();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isBrief = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(hideToast, isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'info', action } = toast;
  return (
    <ImmersiveTheme>
      <View style={[styles.layer, { top: top + 58 }]}>
        <Animated.View
          entering={FadeInUp.duration(ANIMATION_MS)}
          exiting={FadeOut.duration(ANIMATION_MS)}
          role="status"
          style={[styles.toast, !action && styles.passive]}
        >
          <Icon {...TONE_ICONS[tone]} size={20} />
          <Text variant="rowTitle" isCompact style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button
              label={action.label}
              variant="plain"
              size="small"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </Animated.View>
      </View>
    </ImmersiveTheme>
  );
}

const styles = StyleSheet.create({
  layer: {
    pointerEvents: 'box-none',
    alignItems: 'center',
    left: spacing.lg,
    position: 'absolute',
    right: spacing.lg,
  },
  toast: {
    alignItems: 'center',
    backgroundColor: darkColors.card,
    borderColor: darkColors.track,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingLeft: 14,
    paddingRight: spacing.xs,
  },
  passive: { paddingRight: spacing.lg, pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
});
