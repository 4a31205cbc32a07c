import { act, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

/** The width that `applyLayout` gives a slider, and that of its thumb. */
const SLIDER_WIDTH = 390;
const THUMB_SIZE = 26;

/** Sends one drag. The first and last events start and end it; the others are its updates. */
export async function dragControl(testId, events) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      events[0],
      events[0],
      ...events,
      events.at(-1),
    ]),
  );
  await advanceTime(50);
}

/** Drags a slider through `values`. */
export function dragSlider(name, values) {
  const { props } = screen.getByRole('adjustable', { name });
  const [minimum, maximum] = [props['aria-valuemin'], props['aria-valuemax']];
  const getX = (value) =>
    THUMB_SIZE / 2 + ((value - minimum) / (maximum - minimum)) * (SLIDER_WIDTH - THUMB_SIZE);
  return dragControl(
    `${name} slider`,
    values.map((value) => ({ x: getX(value) })),
  );
}
