import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadData, Skia } from '@shopify/react-native-skia';
import { getMockContext, render, waitFor } from 'expo-router/testing-library';
import { AppRegistry, AppState, Platform } from 'react-native';

import { disk } from '../support/nativeMocks/expoFileSystem';
import { library } from '../support/nativeMocks/expoMediaLibrary';
import { mockVisionCamera } from '../support/nativeMocks/visionCamera';
import { advanceTime, applyLayout, pressControl } from '../support/renderApp';

jest.mock('@modules/native-media', () => jest.requireActual('../support/nativeMocks/nativeMedia'));
jest.mock('expo-file-system', () => jest.requireActual('../support/nativeMocks/expoFileSystem'));
jest.mock('expo-media-library', () =>
  jest.requireActual('../support/nativeMocks/expoMediaLibrary'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-video', () => ({}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => jest.requireActual('@dev/node/nodeSqlite').openNodeSqlite(),
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-nitro-modules', () => ({
  callback: (f) => ({ f }),
  NitroModules: { hasHybridObject: () => true },
}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  ...jest.requireActual('../support/nativeMocks/workletRuntime'),
}));
jest.mock('@shopify/react-native-skia', () => ({
  ...jest.requireActual('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit),
  loadData: jest.fn(),
}));

const readProjectFile = (file) => new Uint8Array(readFileSync(path.join(__dirname, '../..', file)));
const FONT_FILE = 'node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';

/** Evaluates index.tsx, and returns the component that it registers. */
function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  // Metro provides `require.context`. In Jest, every module's `require` has this prototype.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = () => getMockContext('./app');
  try {
    jest.requireActual('../../index');
  } finally {
    delete requirePrototype.context;
  }
  return registerComponent.mock.lastCall[1]();
}

function mockPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  // Jest resolves platform extensions for iOS only.
  for (const adapter of ['codeDetector', 'textRecognizer']) {
    const adapterExports = () => jest.requireActual(`@/platform/${adapter}.${platform}`);
    jest.doMock(`@/platform/${adapter}`, adapterExports);
  }
  mockVisionCamera(platform).jpegBytes = readProjectFile('dev/scenes/coffee.jpg');
  jest.spyOn(Skia.Surface, 'MakeOffscreen').mockImplementation(Skia.Surface.Make);
  loadData.mockImplementation(async (_asset, decode) =>
    decode(Skia.Data.fromBytes(readProjectFile(FONT_FILE))),
  );
}

/**
 * Launches the production entry, then takes and keeps a photo through the real adapters.
 * Modules are evaluated once for each test file, so each platform needs its own file.
 */
export async function keepPhoto(platform) {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  mockPlatform(platform);
  const App = loadRootComponent();

  render(<App />);
  await advanceTime();
  await applyLayout();
  await advanceTime(100);
  await applyLayout();
  await pressControl('Take photo');
  await pressControl('Keep');
  await waitFor(() => expect(library.assetIds).not.toEqual([]));

  const images = [...disk.entries]
    .filter(([uri]) => uri.endsWith('.jpg'))
    .map(([uri, bytes]) => ({
      directoryUri: path.posix.dirname(uri),
      isDecodable: Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)) !== null,
    }));
  return { images, assetIds: library.assetIds };
}

export const EXPECTED_IMAGES = [
  { directoryUri: 'file:///app/documents/storage/thumbnails', isDecodable: true },
  { directoryUri: 'file:///app/documents/storage/captures', isDecodable: true },
];
