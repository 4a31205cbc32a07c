import type { CameraOutput } from 'react-native-vision-camera';
import { createBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { ML_KIT_BARCODE_FORMATS, toDetectedCodes } from '../mlKitBarcodes';
import type { CodeListener } from './codeOutput';

export function createCodeOutput(listener: CodeListener): CameraOutput {
  const output = createBarcodeScannerOutput({
    barcodeFormats: ML_KIT_BARCODE_FORMATS,
    outputResolution: 'preview',
    onBarcodeScanned(barcodes) {
      // A result can arrive after the output is unbound, when it has no resolution.
      const resolution = output.currentResolution;
      if (!resolution) return;
      // Bounding boxes refer to the portrait image, while the resolution is the sensor's.
      const sides = [resolution.width, resolution.height];
      const portraitSize = { width: Math.min(...sides), height: Math.max(...sides) };
      listener.onCodesDetected(toDetectedCodes(barcodes, portraitSize));
    },
    onError: listener.onError,
  });
  return output;
}
