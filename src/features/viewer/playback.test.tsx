import { fireEvent, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { insertCaptureRows } from '@dev/sampleData/captureRows';
import { pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testContext';

const PlayingMarker = ({ uri, isPlaying }) => isPlaying && <View testID={uri} />;

async function openViewer(fields) {
  const context = await createTestContext();
  context.services.VideoPlayer = PlayingMarker;
  const [capture] = await insertCaptureRows(context, [fields]);
  await renderApp(context, `/viewer?id=${capture.id}`);
  const isPlaying = (path) => !!screen.queryByTestId(context.services.fileStorage.getUri(path));
  return { capture, isPlaying };
}

test('a video plays on request and offers no Edit', async () => {
  const { capture, isPlaying } = await openViewer({ kind: 'video', durationMs: 2000 });
  expect(isPlaying(capture.localUri)).toBe(false);
  await pressControl('Play video');
  expect(isPlaying(capture.localUri)).toBe(true);
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('a motion photo plays while it is held, and offers Edit', async () => {
  const { capture, isPlaying } = await openViewer({ kind: 'motion', clipUri: 'clips/1.mp4' });
  fireEvent(screen.getByTestId('motion-photo'), 'longPress');
  expect(isPlaying(capture.clipUri)).toBe(true);
  fireEvent(screen.getByTestId('motion-photo'), 'pressOut');
  expect(isPlaying(capture.clipUri)).toBe(false);
  expect(screen.getByRole('button', { name: 'Edit' })).toBeEnabled();
});
