import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/IconButton';
import { spacing, TOUCH_TARGET } from '@/theme';

import { BlurPicker } from './BlurPicker';
import { LensButtons } from './LensButtons';
import { RotatingView } from './RotatingView';
import { useCameraControls, useCameraState } from './useCamera';

interface OptionsRowProps {
  zoom: SharedValue<number>;
  /** The panel lies over the frame, so the user can hide it to see the watermark. */
  isProPanelOpen: boolean;
  onProPanelToggle: (isOpen: boolean) => void;
}

/** The lens buttons and the current mode's own option, below the viewfinder. */
export function OptionsRow({ zoom, isProPanelOpen, onProPanelToggle }: OptionsRowProps) {
  const mode = useCameraState((state) => state.mode);
  const hasFailed = useCameraState((state) => state.sessionStatus === 'failed');
  const capabilities = useCameraControls((controls) => controls.capabilities);
  if (!capabilities || hasFailed) return <View style={styles.row} />;
  return (
    <View style={styles.row}>
      <LensButtons zoom={zoom} capabilities={capabilities} isCompact={mode === 'portrait'} />
      {mode === 'portrait' && <BlurPicker />}
      {mode === 'pro' && (
        <View style={styles.end}>
          <RotatingView>
            <IconButton
              label="Pro controls"
              icon="options-outline"
              isOn={isProPanelOpen}
              isFilled
              onPress={() => onProPanelToggle(!isProPanelOpen)}
            />
          </RotatingView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    marginTop: spacing.xs,
  },
  end: { position: 'absolute', right: '6%' },
});
