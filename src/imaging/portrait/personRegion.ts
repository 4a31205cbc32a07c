'worklet';

import type { Rect, Size } from '@/domain/geometry';

import { MODEL_SIDE } from './modelInput';

/** Of the frame's area. Below this the model's detections are mostly false. */
const MIN_PERSON_AREA = 0.015;
/** Of the largest component's area. Smaller components are bystanders or noise. */
const MIN_COMPANION_AREA = 0.1;
/** Of the bounding box's longer side. */
const MARGIN = 0.08;

interface Component {
  area: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Measures the 4-connected component at `startIndex`, and clears it in `isPerson`. */
function extractComponent(isPerson: Uint8Array, startIndex: number): Component {
  const component = { area: 0, left: MODEL_SIDE, top: MODEL_SIDE, right: 0, bottom: 0 };
  const stack: number[] = [];
  const visitPixel = (index: number) => {
    if (!isPerson[index]) return;
    isPerson[index] = 0;
    stack.push(index);
  };
  visitPixel(startIndex);
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const x = index % MODEL_SIDE;
    const y = (index - x) / MODEL_SIDE;
    component.area++;
    if (x < component.left) component.left = x;
    if (x >= component.right) component.right = x + 1;
    if (y < component.top) component.top = y;
    if (y >= component.bottom) component.bottom = y + 1;
    if (x > 0) visitPixel(index - 1);
    if (x < MODEL_SIDE - 1) visitPixel(index + 1);
    if (y > 0) visitPixel(index - MODEL_SIDE);
    if (y < MODEL_SIDE - 1) visitPixel(index + MODEL_SIDE);
  }
  return component;
}

function findComponents(probabilities: Float32Array): Component[] {
  const isPerson = new Uint8Array(probabilities.length);
  for (let index = 0; index < isPerson.length; index++) {
    if (probabilities[index] > 0.5) isPerson[index] = 1;
  }
  const components: Component[] = [];
  for (let index = isPerson.indexOf(1); index >= 0; index = isPerson.indexOf(1, index)) {
    components.push(extractComponent(isPerson, index));
  }
  return components;
}

/**
 * Returns the bounding box of the main people with a margin, in whole pixels of `imageSize`, or
 * null when there are none. `probabilities` is the model's output for the whole image.
 */
export function findPersonRegion(probabilities: Float32Array, imageSize: Size): Rect | null {
  const components = findComponents(probabilities);
  const largestArea = components.reduce((area, component) => Math.max(area, component.area), 0);
  if (largestArea < MIN_PERSON_AREA * probabilities.length) return null;

  const people = components.filter((item) => item.area >= MIN_COMPANION_AREA * largestArea);
  const scaleX = imageSize.width / MODEL_SIDE;
  const scaleY = imageSize.height / MODEL_SIDE;
  const left = Math.min(...people.map((person) => person.left)) * scaleX;
  const top = Math.min(...people.map((person) => person.top)) * scaleY;
  const right = Math.max(...people.map((person) => person.right)) * scaleX;
  const bottom = Math.max(...people.map((person) => person.bottom)) * scaleY;

  const margin = MARGIN * Math.max(right - left, bottom - top);
  const x = Math.max(0, Math.floor(left - margin));
  const y = Math.max(0, Math.floor(top - margin));
  return {
    x,
    y,
    width: Math.min(imageSize.width, Math.ceil(right + margin)) - x,
    height: Math.min(imageSize.height, Math.ceil(bottom + margin)) - y,
  };
}
