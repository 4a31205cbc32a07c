import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { CaptureMode } from '@/domain/capture';
import { darkColors, radius, spacing, TOUCH_TARGET } from '@/theme';

import { useModeSelection } from './useModeSelection';

const MODE_LABELS: Record<CaptureMode, string> = {
  photo: 'Photo',
  video: 'Video',
  night: 'Night',
  portrait: 'Portrait',
  pro: 'Pro',
};

export function ModeStrip() {
  const { mode, modes, selectMode, swipe } = useModeSelection('mode-strip-swipe');
  return (
    <GestureDetector gesture={swipe}>
      <View role="tablist" aria-label="Camera mode" style={styles.strip}>
        {modes.map((item) => (
          <Touchable
            key={item}
            label={MODE_LABELS[item]}
            role="tab"
            aria-selected={item === mode}
            onPress={() => selectMode(item)}
            style={styles.target}
          >
            <View style={[styles.tab, item === mode && styles.selected]}>
              <Text
                variant="label"
                color={item === mode ? 'accent' : 'secondaryText'}
                isCompact
                numberOfLines={1}
              >
                {MODE_LABELS[item]}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignSelf: 'center',
    flexDirection: 'row',
    maxWidth: 360,
    paddingHorizontal: spacing.sm,
    width: '100%',
  },
  target: { flexGrow: 1, height: TOUCH_TARGET, justifyContent: 'center', minWidth: TOUCH_TARGET },
  tab: { alignItems: 'center', borderRadius: radius.full, height: 34, justifyContent: 'center' },
  selected: { backgroundColor: darkColors.card },
});
