import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatProValue, listProStops, type ProControl } from '@/domain/camera/proControls';
import type { CameraCapabilities } from '@/services/Camera';
import { useServices } from '@/services/ServicesProvider';
import { darkColors, radius, spacing, TOUCH_TARGET } from '@/theme';

import { ProRuler } from './ProRuler';
import { useAppliedProSettings, useCameraController } from './useCamera';

/** More opaque than a pill, so that the secondary text keeps its contrast over a bright scene. */
const PANEL_COLOR = 'rgba(8, 17, 27, 0.92)';

const CONTROL_NAMES: Record<ProControl, { short: string; full: string }> = {
  ev: { short: 'EV', full: 'Exposure' },
  iso: { short: 'ISO', full: 'ISO' },
  wbKelvin: { short: 'WB', full: 'White balance' },
};
const CONTROLS = Object.keys(CONTROL_NAMES) as ProControl[];

export function ProPanel({ capabilities }: { capabilities: CameraCapabilities }) {
  const settings = useAppliedProSettings();
  const { controls } = useCameraController();
  const { haptics } = useServices();
  const [selectedControl, setSelectedControl] = useState<ProControl>('ev');
  const stops = listProStops(selectedControl, capabilities);

  const selectStop = (index: number) => {
    const { proSettings } = controls.getState();
    if (proSettings[selectedControl] === stops[index]) return;
    controls.setState({ proSettings: { ...proSettings, [selectedControl]: stops[index] } });
    haptics.play('selection');
  };
  const isSupported = (control: ProControl) => listProStops(control, capabilities).length > 0;
  const formatControlValue = (control: ProControl) =>
    isSupported(control) ? formatProValue(control, settings[control]) : 'Unavailable';

  return (
    <View style={styles.panel}>
      <View role="tablist" aria-label="Pro controls" style={styles.tabs}>
        {CONTROLS.map((control) => {
          const isSelected = control === selectedControl;
          return (
            <Touchable
              key={control}
              label={`${CONTROL_NAMES[control].full}, ${formatControlValue(control)}`}
              role="tab"
              aria-selected={isSelected}
              onPress={() => setSelectedControl(control)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Text variant="caption" color="secondaryText" isCompact>
                {CONTROL_NAMES[control].short}
              </Text>
              <Text
                variant={isSupported(control) ? 'button' : 'secondary'}
                color={isSelected ? 'accent' : 'text'}
                isTabular
                isCompact
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatControlValue(control)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {stops.length > 0 ? (
        <ProRuler
          label={CONTROL_NAMES[selectedControl].full}
          valueText={formatControlValue(selectedControl)}
          stopCount={stops.length}
          selectedIndex={stops.indexOf(settings[selectedControl])}
          onSelect={selectStop}
        />
      ) : (
        <View style={styles.notice}>
          <Text variant="secondary" isCentered isCompact>
            {CONTROL_NAMES[selectedControl].full} can’t be set on this camera.
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: PANEL_COLOR,
    borderRadius: radius.sheet - spacing.xs,
    bottom: spacing.md,
    left: spacing.md,
    padding: spacing.sm,
    paddingBottom: 0,
    position: 'absolute',
    right: spacing.md,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    alignItems: 'center',
    borderRadius: radius.button,
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
  },
  selected: { backgroundColor: darkColors.card },
  notice: { justifyContent: 'center', minHeight: TOUCH_TARGET },
});
