import type { Barcode, TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';

import type { CodeFormat } from '@/domain/codeFormat';
import type { Size } from '@/domain/geometry';
import type { DetectedCode } from '@/services/CodeDetector';

const CODE_FORMATS: Partial<Record<Barcode['format'], CodeFormat>> = {
  'qr-code': 'qr',
  'ean-13': 'ean13',
  'ean-8': 'ean8',
  'upc-a': 'upca',
  'code-128': 'code128',
  'code-39': 'code39',
};

export const ML_KIT_BARCODE_FORMATS = Object.keys(CODE_FORMATS) as TargetBarcodeFormat[];

/** `imageSize` is the upright size, in pixels, of the image that the bounding boxes refer to. */
export function toDetectedCodes(barcodes: Barcode[], imageSize: Size): DetectedCode[] {
  return barcodes.flatMap(({ format, rawValue, rawBytes, boundingBox }) => {
    const codeFormat = CODE_FORMATS[format];
    if (!codeFormat) return [];
    return {
      format: codeFormat,
      text: rawValue ?? null,
      bytes: rawBytes ? new Uint8Array(rawBytes).slice() : null,
      center: {
        x: (boundingBox.left + boundingBox.right) / 2 / imageSize.width,
        y: (boundingBox.top + boundingBox.bottom) / 2 / imageSize.height,
      },
    };
  });
}
