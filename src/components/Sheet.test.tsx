import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, KeyboardAvoidingView } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PortalHost } from './Portal';
import { Sheet } from './Sheet';

const createApp = ({ isSheetOpen }) => (
  <SafeAreaInsetsContext value={{ top: 20, right: 0, bottom: 0, left: 0 }}>
    <PortalHost>{isSheetOpen && <Sheet title="Rename" onClose={() => {}} />}</PortalHost>
  </SafeAreaInsetsContext>
);

test('opening a sheet dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(createApp({ isSheetOpen: true }));
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a sheet stays above a keyboard that was open before it', async () => {
  const getOverlay = () => screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
  render(createApp({ isSheetOpen: false }));
  await act(async () => {
    const layout = { x: 0, y: 0, width: 320, height: 568 };
    await getOverlay().props.onLayout({ nativeEvent: { layout }, persist() {} });
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 308 } });
  });

  screen.rerender(createApp({ isSheetOpen: true }));

  expect(getOverlay().props.style).toContainEqual({ paddingBottom: 260 });
  expect(screen.getByRole('heading', { name: 'Rename' })).toBeOnTheScreen();
});
