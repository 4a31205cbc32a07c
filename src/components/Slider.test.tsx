import { act, render } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ServicesProvider } from '@/services/ServicesProvider';
import { applyLayout } from '@tests/support/renderApp';

import { Slider } from './Slider';

test('a drag that ends near the detent snaps to it, with one haptic', async () => {
  const haptics = { play: jest.fn() };
  const onChangeEnd = jest.fn();
  const range = { minimum: -100, maximum: 100, detent: 0 };
  render(
    <ServicesProvider value={{ haptics }}>
      <Slider label="Contrast" value={50} {...range} onChangeEnd={onChangeEnd} />
    </ServicesProvider>,
  );
  await applyLayout({ x: 0, y: 0, width: 400, height: 44 });

  const events = [300, 300, 250, 204, 203, 203].map((x) => ({ x }));
  await act(async () => fireGestureHandler(getByGestureTestId('Contrast slider'), events));

  expect(onChangeEnd.mock.calls).toEqual([[0]]);
  expect(haptics.play).toHaveBeenCalledTimes(1);
});
