import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { findActiveLens, formatZoom, roundZoom } from '@/domain/camera/zoom';
import { clamp } from '@/domain/geometry';
import type { CameraCapabilities } from '@/services/Camera';
import { ANIMATION_MS, darkColors, radius, TOUCH_TARGET } from '@/theme';

import { RotatingView } from './RotatingView';

interface LensButtonsProps {
  zoom: SharedValue<number>;
  capabilities: CameraCapabilities;
  /** Shows only the active lens, and a tap selects the next one. */
  isCompact: boolean;
}

export function LensButtons({ zoom, capabilities, isCompact }: LensButtonsProps) {
  const { lensZoomFactors } = capabilities;
  const { minimum, maximum } = capabilities.zoomRange;
  const [shownZoom, setShownZoom] = useState(1);
  const activeLens = findActiveLens(lensZoomFactors, shownZoom);
  const nextLens = lensZoomFactors.find((lens) => lens > activeLens) ?? lensZoomFactors[0];

  useEffect(() => zoom.set(clamp(zoom.get(), minimum, maximum)), [zoom, minimum, maximum]);
  useAnimatedReaction(
    () => roundZoom(zoom.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setShownZoom, current);
    },
  );

  return (
    <View role="radiogroup" aria-label="Zoom" style={styles.group}>
      <View style={styles.track} />
      {(isCompact ? [activeLens] : lensZoomFactors).map((lens) => {
        const isActive = lens === activeLens;
        return (
          <Touchable
            key={lens}
            label={`Zoom ${roundZoom(lens)}×`}
            role="radio"
            aria-checked={isActive}
            onPress={() =>
              zoom.set(withTiming(isCompact ? nextLens : lens, { duration: ANIMATION_MS }))
            }
            style={styles.target}
          >
            <RotatingView>
              <View style={[styles.lens, isActive && styles.active]}>
                <Text
                  variant={isActive ? 'caption' : 'label'}
                  color={isActive ? 'accent' : 'text'}
                  allowFontScaling={false}
                >
                  {isActive ? `${formatZoom(shownZoom)}×` : formatZoom(lens)}
                </Text>
              </View>
            </RotatingView>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  track: {
    backgroundColor: darkColors.card,
    borderRadius: radius.full,
    inset: 2,
    position: 'absolute',
  },
  target: {
    alignItems: 'center',
    height: TOUCH_TARGET,
    justifyContent: 'center',
    width: TOUCH_TARGET,
  },
  lens: {
    alignItems: 'center',
    borderRadius: radius.full,
    height: 34,
    justifyContent: 'center',
    width: 34,
  },
  active: { backgroundColor: darkColors.accentTint },
});
