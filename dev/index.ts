import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Asset } from 'expo-asset';

const canvasKitUri = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm')).uri;

// Skia binds to CanvasKit when it is first imported, so the app loads afterwards.
void LoadSkiaWeb({ locateFile: () => canvasKitUri }).then(() =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('./browser/startPreview').startPreview(),
);
