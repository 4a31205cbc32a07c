import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadData, Skia } from '@shopify/react-native-skia';
import { getMockContext, render, waitFor } from 'expo-router/testing-library';
import { AppRegistry, AppState } from 'react-native';

import { disk } from './support/nativeMocks/expoFileSystem';
import { mockVisionCamera } from './support/nativeMocks/visionCamera';
import { advanceTime, applyLayout, pressControl } from './support/renderApp';

jest.mock('@modules/native-media', () => jest.requireActual('./support/nativeMocks/nativeMedia'));
jest.mock('expo-file-system', () => jest.requireActual('./support/nativeMocks/expoFileSystem'));
jest.mock('expo-media-library', () => jest.requireActual('./support/nativeMocks/expoMediaLibrary'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-video', () => ({}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => jest.requireActual('@dev/node/nodeSqlite').openNodeSqlite(),
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-nitro-modules', () => ({
  callback: (f) => ({ f }),
  NitroModules: { hasHybridObject: () => true },
}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  ...jest.requireActual('./support/nativeMocks/workletRuntime'),
}));
jest.mock('@shopify/react-native-skia', () => ({
  ...jest.requireActual('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit),
  loadData: jest.fn(),
}));

const readProjectFile = (file) => new Uint8Array(readFileSync(path.join(__dirname, '..', file)));
const FONT_FILE = 'node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';

/** Evaluates index.tsx, and returns the component that it registers. */
function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  // Metro provides `require.context`. In Jest, every module's `require` has this prototype.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = () => getMockContext('./app');
  try {
    jest.requireActual('../index');
  } finally {
    delete requirePrototype.context;
  }
  return registerComponent.mock.lastCall[1]();
}

test('the production entry saves a photo through the real adapters', async () => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  mockVisionCamera('ios').jpegBytes = readProjectFile('dev/scenes/coffee.jpg');
  jest.spyOn(Skia.Surface, 'MakeOffscreen').mockImplementation(Skia.Surface.Make);
  loadData.mockImplementation(async (_asset, decode) =>
    decode(Skia.Data.fromBytes(readProjectFile(FONT_FILE))),
  );
  const App = loadRootComponent();

  render(<App />);
  await advanceTime();
  await applyLayout();
  await advanceTime(100);
  await applyLayout();
  await pressControl('Take photo');

  const listJpegUris = () => [...disk.entries.keys()].filter((uri) => uri.endsWith('.jpg'));
  await waitFor(() => expect(listJpegUris()).toHaveLength(2));
  for (const uri of listJpegUris()) {
    expect(uri).toMatch('file:///app/documents/storage/');
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(disk.entries.get(uri)));
    expect(image.width()).toBeGreaterThan(0);
  }
});
