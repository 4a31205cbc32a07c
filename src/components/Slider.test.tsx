import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { makeMutable } from 'react-native-reanimated';

import { ServicesProvider } from '@/services/ServicesProvider';

import { Slider } from './Slider';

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
  fireEvent(screen.getByLabelText('Opacity'), 'layout', {
    nativeEvent: { layout: { width: 126 } },
  });
  await act(async () => {
    getByGestureTestId('Opacity slider').handlers.onUpdate({ x: 13 + 80 });
    await jest.runOnlyPendingTimersAsync();
  });

  screen.rerender(createSlider(40));

  expect(liveValue.get()).toBe(80);
});
