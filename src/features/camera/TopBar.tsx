import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAppliedFlash } from '@/application/camera/cameraControls';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useSettings, useUpdateSettings } from '@/store/usePreferences';
import { darkColors, radius, spacing } from '@/theme';

import { RotatingView } from './RotatingView';
import {
  selectIsLongCapture,
  useCameraController,
  useCameraControls,
  useCameraState,
} from './useCamera';

const NEXT_FLASH_MODES = { off: 'auto', auto: 'on', on: 'off' } as const;
const NEXT_TIMER_SECONDS = { 0: 3, 3: 10, 10: 0 } as const;

interface TopBarProps {
  /** Receives the new state of a control, in words. */
  onChange: (label: string) => void;
}

type BarButtonProps = ComponentProps<typeof IconButton> & { badge?: string };

function BarButton({ badge, ...rest }: BarButtonProps) {
  return (
    <RotatingView>
      <IconButton {...rest} />
      {badge && !rest.disabled && (
        <View aria-hidden style={styles.badge}>
          <Text variant="caption" color="navy" allowFontScaling={false}>
            {badge}
          </Text>
        </View>
      )}
    </RotatingView>
  );
}

function BarToggle(props: BarButtonProps & TopBarProps & { onToggle: (isOn: boolean) => void }) {
  const { onChange, onToggle, ...rest } = props;
  const toggleValue = () => {
    onToggle(!rest.isOn);
    onChange(`${rest.label} ${rest.isOn ? 'off' : 'on'}`);
  };
  return <BarButton {...rest} onPress={toggleValue} />;
}

/** A button that steps through more than two values, and so is not a switch. */
function BarStepper(props: BarButtonProps) {
  return <BarButton {...props} role="button" aria-checked={undefined} />;
}

function LightButton({ onChange }: TopBarProps) {
  const { controls } = useCameraController();
  const mode = useCameraState((state) => state.mode);
  const capabilities = useCameraControls((values) => values.capabilities);
  const isTorchOn = useCameraControls((values) => values.isTorchOn);
  const appliedFlash = useCameraControls(getAppliedFlash);

  if (mode === 'video') {
    return (
      <BarToggle
        label="Torch"
        icon="flashlight-outline"
        isOn={isTorchOn}
        disabled={!capabilities?.hasTorch}
        onToggle={(isOn) => controls.setState({ isTorchOn: isOn })}
        onChange={onChange}
      />
    );
  }
  const flash = mode === 'night' ? 'off' : appliedFlash;
  return (
    <BarStepper
      label={`Flash ${flash}`}
      icon={flash === 'off' ? 'flash-off-outline' : 'flash'}
      badge={flash === 'auto' ? 'A' : undefined}
      isOn={flash !== 'off'}
      disabled={mode === 'night' || !capabilities?.hasFlash}
      onPress={() => {
        controls.setState({ flash: NEXT_FLASH_MODES[flash] });
        onChange(`Flash ${NEXT_FLASH_MODES[flash]}`);
      }}
    />
  );
}

function formatTimerLabel(timerSeconds: number): string {
  return timerSeconds === 0 ? 'Timer off' : `Timer ${timerSeconds} seconds`;
}

function openWatermarkSetup(): void {
  router.navigate('/watermark');
}

export function TopBar({ onChange }: TopBarProps) {
  const { dispatch } = useCameraController();
  const { timerSeconds, gridOn, levelOn, watermarkOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const isPhotoMode = useCameraState((state) => state.mode === 'photo');
  const isMotionOn = useCameraState((state) => state.isMotionOn);
  const isLongCapture = useCameraState(selectIsLongCapture);

  return (
    <View style={styles.bar}>
      <LightButton onChange={onChange} />
      <BarStepper
        label={formatTimerLabel(timerSeconds)}
        icon="timer-outline"
        badge={timerSeconds > 0 ? String(timerSeconds) : undefined}
        isOn={timerSeconds > 0}
        disabled={isLongCapture}
        onPress={() => {
          void updateSettings({ timerSeconds: NEXT_TIMER_SECONDS[timerSeconds] });
          onChange(formatTimerLabel(NEXT_TIMER_SECONDS[timerSeconds]));
        }}
      />
      <BarToggle
        label="Grid"
        icon="grid-outline"
        isOn={gridOn}
        onToggle={(isOn) => updateSettings({ gridOn: isOn })}
        onChange={onChange}
      />
      <BarToggle
        label="Level"
        icon="git-commit-outline"
        isOn={levelOn}
        onToggle={(isOn) => updateSettings({ levelOn: isOn })}
        onChange={onChange}
      />
      <BarToggle
        label="Motion photo"
        icon="radio-button-on"
        isOn={isMotionOn && isPhotoMode}
        disabled={isLongCapture || !isPhotoMode}
        onToggle={(isOn) => dispatch({ type: 'motionSelected', isOn })}
        onChange={onChange}
      />
      <BarToggle
        label="Watermark"
        icon="pricetag-outline"
        isOn={watermarkOn}
        disabled={isLongCapture}
        onToggle={(isOn) => updateSettings({ watermarkOn: isOn })}
        onChange={onChange}
        onLongPress={openWatermarkSetup}
        accessibilityActions={[{ name: 'setUp', label: 'Set up the watermark' }]}
        onAccessibilityAction={openWatermarkSetup}
      />
      <BarButton
        label="Settings"
        icon="settings-outline"
        disabled={isLongCapture}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: spacing.xs },
  badge: {
    alignItems: 'center',
    backgroundColor: darkColors.accent,
    borderRadius: radius.full,
    bottom: 2,
    height: 16,
    justifyContent: 'center',
    minWidth: 16,
    paddingHorizontal: 3,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
  },
});
