import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Asset } from 'expo-asset';

/* eslint-disable @typescript-eslint/no-require-imports -- Skia binds to CanvasKit when it is first imported, so the app loads afterwards. */
const canvasKitUri = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm')).uri;

void LoadSkiaWeb({ locateFile: () => canvasKitUri }).then(() =>
  require('./browser/startPreview').startPreview(),
);
