import { Gesture } from 'react-native-gesture-handler';

import { CAPTURE_MODES, type CaptureMode } from '@/domain/capture';
import { useServices } from '@/services/ServicesProvider';

import { useCameraController, useCameraControls, useCameraState } from './useCamera';

const SWIPE_DISTANCE = 30;

/** `swipeTestId` names the returned gesture, which selects the neighbouring mode. */
export function useModeSelection(swipeTestId: string) {
  const controller = useCameraController();
  const { haptics } = useServices();
  const mode = useCameraState((state) => state.mode);
  const isPortraitAvailable = useCameraControls((controls) => controls.isPortraitAvailable);
  const modes = CAPTURE_MODES.filter((item) => item !== 'portrait' || isPortraitAvailable);

  const selectMode = (nextMode: CaptureMode) => {
    controller.dispatch({ type: 'modeSelected', mode: nextMode });
    if (controller.state.getState().mode !== mode) haptics.play('selection');
  };
  const swipe = Gesture.Pan()
    .withTestId(swipeTestId)
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, hasSucceeded) => {
      const nextMode = modes[modes.indexOf(mode) - Math.sign(translationX)];
      if (hasSucceeded && nextMode) selectMode(nextMode);
    });
  return { mode, modes, selectMode, swipe };
}
