import { Images } from 'react-native-nitro-image';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';

import type { CodeDetector } from '@/services/CodeDetector';

import { ML_KIT_BARCODE_FORMATS, toDetectedCodes } from './mlKitBarcodes';

export const codeDetector: CodeDetector = {
  async detectInImage(fileUri) {
    const image = await Images.loadFromFileAsync(decodeURIComponent(new URL(fileUri).pathname));
    const scanner = createBarcodeScanner({ barcodeFormats: ML_KIT_BARCODE_FORMATS });
    try {
      return toDetectedCodes(await scanner.scanCodesInImageAsync(image), image);
    } finally {
      scanner.dispose();
      image.dispose();
    }
  },
};
