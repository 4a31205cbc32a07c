import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import {
  ANIMATION_MS,
  fixedColors,
  ImmersiveTheme,
  radius,
  spacing,
  useColors,
  useIsDark,
} from '@/theme';

import { Portal } from './Portal';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

const DISMISS_DISTANCE = 80;

export interface SheetProps {
  title: string;
  message?: string;
  /** Called for the backdrop, a swipe down and the back button. */
  onClose: () => void;
  children: ReactNode;
}

function SheetPanel({ title, message, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const offset = useSharedValue(windowHeight);
  useBackButton(true, onClose);

  // An `entering` animation ends at the frame measured at its start, even if the keyboard has
  // moved since. So the panel slides by a transform, and the scrim has a fixed height.
  useEffect(() => offset.set(withTiming(0, { duration: ANIMATION_MS })), [offset]);

  const drag = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0, { duration: ANIMATION_MS }));
    });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <View style={styles.layer}>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_MS)}
        exiting={FadeOut.duration(ANIMATION_MS)}
        style={[styles.scrim, { height: windowHeight }]}
      >
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        exiting={SlideOutDown.duration(ANIMATION_MS)}
        style={[styles.slide, { marginTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.panel, { backgroundColor: colors.card }, offsetStyle]}
        >
          <GestureDetector gesture={drag}>
            <View style={styles.header}>
              <View style={[styles.handle, { backgroundColor: colors.track }]} />
              <Text variant="title" role="heading" isCompact>
                {title}
              </Text>
            </View>
          </GestureDetector>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {message ? <Text color="secondaryText">{message}</Text> : null}
            {children}
          </ScrollView>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet(props: SheetProps) {
  // This runs before the portal's content mounts, so a field in the sheet can still take focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <ImmersiveTheme isEnabled={useIsDark()}>
        <SheetPanel {...props} />
      </ImmersiveTheme>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: fixedColors.scrim },
  backdrop: { flex: 1 },
  slide: { flexShrink: 1 },
  panel: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, flexShrink: 1 },
  header: { gap: 14, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: { alignSelf: 'center', borderRadius: radius.full, height: 5, width: 38 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
