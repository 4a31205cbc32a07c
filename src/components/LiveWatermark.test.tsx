import { act, render, screen } from '@testing-library/react-native';

import { getActivePreset, updateSettings } from '@/application/preferences';
import { saveActivePreset } from '@/application/watermarkPresets';
import { ServicesProvider } from '@/services/ServicesProvider';
import { AppContextProvider } from '@/store/AppContextProvider';
import { createTestContext } from '@tests/support/testContext';

import { LiveWatermark } from './LiveWatermark';

test('a paused watermark keeps its location until it runs again', async () => {
  const context = await createTestContext();
  const preset = getActivePreset(context.preferences.getState());
  await saveActivePreset(context, { ...preset, showPlace: true, placeStyle: 'coords' });
  await updateSettings(context, { watermarkOn: true });
  jest.useFakeTimers();
  const setLatitude = (latitude) =>
    act(async () =>
      context.locationTracker.state.setState({
        isWatching: true,
        fix: { latitude, longitude: 2, accuracyMeters: 5, timestampMs: Date.now() },
      }),
    );
  const createWatermark = (isRunning) => (
    <ServicesProvider value={context.services}>
      <AppContextProvider value={context}>
        <LiveWatermark isRunning={isRunning} rotation={0} />
      </AppContextProvider>
    </ServicesProvider>
  );
  render(createWatermark(true));
  await setLatitude(41.5);

  screen.rerender(createWatermark(false));
  await setLatitude(42.5);
  expect(screen.getByRole('img', { name: /41\.50000/ })).toBeOnTheScreen();

  screen.rerender(createWatermark(true));
  expect(screen.getByRole('img', { name: /42\.50000/ })).toBeOnTheScreen();
});
