import type { AccessibilityProps } from 'react-native';

import type { Point } from '@/domain/geometry';

const DIRECTIONS: Record<string, Point> = {
  'Move left': { x: -1, y: 0 },
  'Move right': { x: 1, y: 0 },
  'Move up': { x: 0, y: -1 },
  'Move down': { x: 0, y: 1 },
};
const SCALE_STEP = 1.15;

/** Returns the screen reader's alternatives to dragging, resizing and tapping. */
export function createNudgeActions(handlers: {
  /** `direction` is a unit vector. */
  onMove: (direction: Point) => void;
  onScale: (scale: number) => void;
  onActivate?: () => void;
}): AccessibilityProps {
  const names = [...Object.keys(DIRECTIONS), 'Enlarge', 'Shrink'];
  return {
    accessibilityActions: [{ name: 'activate' }, ...names.map((name) => ({ name, label: name }))],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      if (actionName === 'activate') handlers.onActivate?.();
      else if (actionName in DIRECTIONS) handlers.onMove(DIRECTIONS[actionName]);
      else handlers.onScale(actionName === 'Enlarge' ? SCALE_STEP : 1 / SCALE_STEP);
    },
  };
}
