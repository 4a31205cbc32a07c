import { render } from '@testing-library/react-native';

import { VideoPlayer } from './VideoPlayer';

let mockPlayer;

jest.mock('expo-video', () => ({
  VideoView: () => null,
  useVideoPlayer: function useVideoPlayer(_uri, setUp) {
    const [player] = jest.requireActual('react').useState(() => {
      mockPlayer = new globalThis.expo.EventEmitter();
      mockPlayer.play = () => (mockPlayer.playing = true);
      mockPlayer.pause = () => (mockPlayer.playing = false);
      setUp(mockPlayer);
      return mockPlayer;
    });
    return player;
  },
}));

const PROPS = { uri: 'file:///a.mp4', isPlaying: true, isLooping: false, hasControls: true };

test('follows isPlaying and isLooping', () => {
  const { rerender } = render(<VideoPlayer {...PROPS} />);
  expect([mockPlayer.playing, mockPlayer.loop]).toEqual([true, false]);
  rerender(<VideoPlayer {...PROPS} isPlaying={false} isLooping />);
  expect([mockPlayer.playing, mockPlayer.loop]).toEqual([false, true]);
});

test('calls onError only for the error status', () => {
  const onError = jest.fn();
  render(<VideoPlayer {...PROPS} onError={onError} />);
  mockPlayer.emit('statusChange', { status: 'loading' });
  mockPlayer.emit('statusChange', { status: 'error' });
  expect(onError).toHaveBeenCalledTimes(1);
});
