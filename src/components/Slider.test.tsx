import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { makeMutable } from 'react-native-reanimated';

import { ServicesProvider } from '@/services/ServicesProvider';

import { Slider } from './Slider';

function setWidth(label, width) {
  fireEvent(screen.getByLabelText(label), 'layout', { nativeEvent: { layout: { width } } });
}

test('a drag that ends near the detent snaps to it, with one haptic', async () => {
  const haptics = { play: jest.fn() };
  const onChangeEnd = jest.fn();
  const range = { minimum: -100, maximum: 100, detent: 0 };
  render(
    <ServicesProvider value={{ haptics }}>
      <Slider label="Contrast" value={50} {...range} onChangeEnd={onChangeEnd} />
    </ServicesProvider>,
  );
  setWidth('Contrast', 400);

  const events = [300, 300, 250, 204, 203, 203].map((x) => ({ x }));
  await act(async () => fireGestureHandler(getByGestureTestId('Contrast slider'), events));

  expect(onChangeEnd.mock.calls).toEqual([[0]]);
  expect(haptics.play).toHaveBeenCalledTimes(1);
});

test('a late value does not move the thumb during a drag', async () => {
  jest.useFakeTimers();
  const liveValue = makeMutable(0);
  const createSlider = (value) => (
    <ServicesProvider value={{}}>
      <Slider label="Opacity" minimum={0} maximum={100} value={value} liveValue={liveValue} />
    </ServicesProvider>
  );
  render(createSlider(0));
  // A track of 100 points, which starts half a thumb from the edge.
  setWidth('Opacity', 126);
  await act(async () => {
    getByGestureTestId('Opacity slider').handlers.onUpdate({ x: 13 + 80 });
    await jest.runOnlyPendingTimersAsync();
  });

  screen.rerender(createSlider(40));

  expect(liveValue.get()).toBe(80);
});
