import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/domain/geometry';
import { ANIMATION_MS } from '@/theme';

const ZOOM_STEPS = [1, 2, 4];

/** Zoom by pinching, or in steps with a button. */
export function useCodeZoom(maximumZoom: number) {
  const zoom = useSharedValue(1);
  const [settledZoom, setSettledZoom] = useState(1);

  return {
    zoom,
    settledZoom,
    pinch: Gesture.Pinch()
      .onChange((event) => zoom.set(clamp(zoom.get() * event.scaleChange, 1, maximumZoom)))
      .onEnd(() => scheduleOnRN(setSettledZoom, zoom.get())),
    stepZoom() {
      const nextZoom = ZOOM_STEPS.find((step) => step > settledZoom && step <= maximumZoom) ?? 1;
      zoom.set(withTiming(nextZoom, { duration: ANIMATION_MS }));
      setSettledZoom(nextZoom);
    },
  };
}
